import { useTranslation } from 'react-i18next';

import { MAX_LIST_LENGTH } from '../../domain/claims/InputReader';
import type { ClaimInputError } from '../../domain/claims/inputValues';

/** Returns a function that words an error, from the claims' own texts or else the common ones. */
export const useInputErrorText = (): ((code: ClaimInputError) => string) => {
  const { t } = useTranslation(['claims', 'common']);

  return code =>
    ({
      ...t('common:inputErrors', { returnObjects: true }),
      ...t('inputErrors', { returnObjects: true, maxCount: MAX_LIST_LENGTH }),
    })[code];
};
