import { useTranslation } from 'react-i18next';

import type { ClaimMessage } from '../../domain/claims/assessment';

/** Returns a function that words a message of the claims domain. */
export const useClaimMessages = (): ((message: ClaimMessage) => string) => {
  const { t } = useTranslation('claims');

  return ({ code, values }) => t(`messages.${code}`, { replace: values });
};
