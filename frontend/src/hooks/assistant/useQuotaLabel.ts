import { useTranslation } from 'react-i18next';

import { FREE_TOPIC_LIMIT } from '../../domain/quota/entitlement';
import { useQuota } from '../account/useQuota';

export const useQuotaLabel = (): string => {
  const { t } = useTranslation('assistant');
  const { remainingTopicCount } = useQuota();

  return remainingTopicCount === null
    ? t('quota.unlimited')
    : t('quota.remaining', { count: remainingTopicCount, limit: FREE_TOPIC_LIMIT });
};
