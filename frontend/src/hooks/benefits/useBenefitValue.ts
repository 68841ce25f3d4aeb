import { useTranslation } from 'react-i18next';

import type { ResultRow } from '../../domain/results/resultRow';
import { formatWholeEuros } from '../../domain/text/formatNumber';

export interface BenefitValue {
  /** Absent for a benefit that has no amount, or that is not due. */
  amount?: string;
  period: string;
  isMaximum: boolean;
  /** What the benefit provides, or what qualifies its amount. */
  description?: string;
}

/** Words what `row` is worth. A benefit without an amount is never shown as « 0 € ». */
export const useBenefitValue = ({ benefit, amount, variant }: ResultRow): BenefitValue => {
  const { t } = useTranslation();
  const roundedAmount = Math.round(amount ?? 0);
  const provides = benefit.variantLabels?.[variant ?? ''] ?? benefit.provides;

  return {
    amount: roundedAmount > 0 ? formatWholeEuros(roundedAmount) : undefined,
    period: t(`periods.${benefit.period}`),
    isMaximum: benefit.estimate === 'maximum',
    description: roundedAmount > 0 ? benefit.amountNote : provides,
  };
};
