import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultSummary } from '../../domain/results/summarizeResults';
import { formatWholeEuros } from '../../domain/text/formatNumber';
import AmountCard from '../common/AmountCard';
import IconLine from '../common/IconLine';

interface Props extends PropsWithChildren {
  summary: ResultSummary;
}

/** The total still to claim, the same on Home and on Results. */
const TotalCard = ({ summary: { monthlyTotal, claimableCount, groups }, children }: Props) => {
  const { t } = useTranslation(['benefits', 'common']);
  // « Aucune aide » would be false while a benefit is undecided.
  const undecidedCount = groups.maybe.length + groups.unavailable.length;
  const counts =
    claimableCount === 0 && undecidedCount > 0
      ? t('total.undecided', { count: undecidedCount })
      : [
          t('total.claimable', { count: claimableCount }),
          groups.maybe.length > 0 && t('total.maybe', { count: groups.maybe.length }),
          groups.unavailable.length > 0 &&
            t('total.unavailable', { count: groups.unavailable.length }),
        ]
          .filter(Boolean)
          .join(', ');

  if (monthlyTotal === 0) {
    return (
      <AmountCard label={t('total.neutralLabel')} text={counts}>
        {children}
      </AmountCard>
    );
  }
  return (
    <AmountCard
      label={t('total.label')}
      amount={formatWholeEuros(monthlyTotal)}
      period={t('common:periods.monthly')}
      text={t('total.caption')}
    >
      <IconLine icon="check-circle" iconColor="success" text={counts} />
      {children}
    </AmountCard>
  );
};

export default TotalCard;
