import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type BenefitComparison,
  type Budget,
  compareBenefits,
  findUncertainty,
  getResources,
} from '../../domain/followUp/estimateBudget';
import type { FieldName } from '../../domain/profile/registry';
import { isMonthlyEstimate, isUndecided, type ResultRow } from '../../domain/results/resultRow';
import { formatWholeEuros } from '../../domain/text/formatNumber';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import ComparisonRow from './ComparisonRow';
import UncertaintyBanner from './UncertaintyBanner';

interface Props {
  before: Budget;
  after: Budget;
  onAsk: (fields: FieldName[]) => void;
}

/** An adjustment without a cause is a loss that the rows already show. */
const sumAdjustments = ({ summary }: Budget): number =>
  summary.totalAdjustments
    .filter(({ causeCode }) => causeCode !== null)
    .reduce((total, { amount }) => total - amount, 0);

const BudgetComparison = ({ before, after, onAsk }: Props) => {
  const { t } = useTranslation(['followUp', 'common']);
  const { monthly, others } = compareBenefits(before, after);
  const { blockingRows, blockingFields, uncountedRows } = findUncertainty([before, after]);
  const isComparable = blockingRows.length + blockingFields.length === 0;
  const openRows = uncountedRows.filter(row => row.status === 'maybe');

  const describeResult = (row: ResultRow): string => {
    const { status, amount, benefit, variant } = row;
    if (isUndecided(row)) return t('comparison.undecided');
    if (status === 'not_eligible') return t('comparison.refused');
    if (row.isReplacingCurrentPay) return t('comparison.inIncome');
    if (!amount) return benefit.variantLabels?.[variant ?? ''] ?? t('comparison.eligible');
    if (isMonthlyEstimate(row)) return formatWholeEuros(amount);

    const value = `${formatWholeEuros(amount)} ${t(`common:periods.${benefit.period}`)}`;
    return benefit.estimate === 'maximum' ? t('comparison.maximum', { value }) : value;
  };

  const renderBenefit = (pair: BenefitComparison) => (
    <ComparisonRow
      key={pair.before.code}
      label={pair.before.benefit.title}
      before={describeResult(pair.before)}
      after={describeResult(pair.after)}
    />
  );
  const renderAmount = (label: string, getAmount: (budget: Budget) => number, isTotal = false) => (
    <ComparisonRow
      label={label}
      isTotal={isTotal}
      before={formatWholeEuros(getAmount(before))}
      after={formatWholeEuros(getAmount(after))}
    />
  );

  return (
    <>
      <Section title={t('comparison.title')} description={t('comparison.description')}>
        <RowGroup>
          {renderAmount(t('comparison.income'), budget => budget.income)}
          {monthly.map(renderBenefit)}
          {sumAdjustments(before) + sumAdjustments(after) < 0 &&
            renderAmount(t('comparison.adjustments'), sumAdjustments)}
          {isComparable && renderAmount(t('comparison.total'), getResources, true)}
          {before.rent !== after.rent && renderAmount(t('comparison.rent'), budget => budget.rent)}
        </RowGroup>
      </Section>
      {others.length > 0 && (
        <Section title={t('comparison.others')} description={t('comparison.othersDescription')}>
          <RowGroup>{others.map(renderBenefit)}</RowGroup>
        </Section>
      )}
      {isComparable && openRows.length > 0 && (
        <UncertaintyBanner
          title={t('uncertainty.uncounted')}
          rows={openRows}
          fields={openRows.flatMap(row => row.missingFields)}
          onAsk={onAsk}
        />
      )}
    </>
  );
};

export default memo(BudgetComparison);
