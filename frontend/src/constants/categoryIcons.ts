import type { IconName } from '../components/common/Icon';
import type { Category } from '../domain/content/commonSchema';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  housing: 'home',
  income: 'pocket',
  work: 'briefcase',
  family: 'users',
  education: 'book-open',
  health: 'heart',
  disability: 'life-buoy',
  senior: 'sun',
  energy: 'zap',
  transport: 'navigation',
  bank: 'credit-card',
  procedures: 'file-text',
};
