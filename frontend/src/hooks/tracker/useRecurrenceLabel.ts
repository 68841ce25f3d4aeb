import { useTranslation } from 'react-i18next';

/** Returns a function that words a period in months, 0 meaning no repetition. */
export const useRecurrenceLabel = (): ((monthCount: number) => string) => {
  const { t } = useTranslation('tracker');

  return monthCount => {
    if (monthCount === 0) return t('repeat.never');
    if (monthCount === 1) return t('repeat.monthly');
    return monthCount === 12 ? t('repeat.yearly') : t('repeat.everyMonths', { monthCount });
  };
};
