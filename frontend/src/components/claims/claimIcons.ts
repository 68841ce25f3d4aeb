import type { ClaimType } from '../../domain/claims/assessment';
import type { IconName } from '../common/Icon';

export const CLAIM_ICONS: Record<ClaimType, IconName> = {
  deposit: 'key',
  bank_fees: 'credit-card',
  cdd_bonus: 'briefcase',
};
