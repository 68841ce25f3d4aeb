import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { computeGain, findUncertainty } from '../../domain/followUp/estimateBudget';
import type { CurvePoint } from '../../domain/followUp/wageModel';
import type { FieldName } from '../../domain/profile/registry';
import { formatWholeEuros } from '../../domain/text/formatNumber';
import Section from '../common/Section';
import UncertaintyBanner from './UncertaintyBanner';
import WageChart from './WageChart';

interface Props {
  /** Null while it is being computed. */
  curve: CurvePoint[] | null;
  current: CurvePoint;
  target: CurvePoint;
  onAsk: (fields: FieldName[]) => void;
}

const WageCurveSection = ({ curve, current, target, onAsk }: Props) => {
  const { t } = useTranslation('followUp');
  const points = [...(curve ?? []).filter(({ wage }) => wage !== target.wage), target].sort(
    (first, second) => first.wage - second.wage
  );
  const { blockingRows, blockingFields } = findUncertainty(
    [current, ...points].map(({ budget }) => budget)
  );
  // A benefit that no answer can settle would draw a false drop, so its points are left out.
  const isReliable = ({ budget }: CurvePoint) =>
    !blockingRows.some(row => budget.summary.rows.includes(row));

  const raise = target.wage - current.wage;
  const gain = computeGain(current.budget, target.budget);
  const sentence = t('chart.sentence', {
    change: t(raise > 0 ? 'chart.raise' : 'chart.cut', {
      amount: formatWholeEuros(Math.abs(raise)),
    }),
    result:
      gain === 0
        ? t('chart.same')
        : t(gain > 0 ? 'chart.more' : 'chart.less', { amount: formatWholeEuros(Math.abs(gain)) }),
  });

  return (
    <Section title={t('chart.title')}>
      {blockingFields.length === 0 && isReliable(current) && isReliable(target) ? (
        <WageChart
          sentence={sentence}
          points={curve && points.filter(isReliable)}
          currentWage={current.wage}
          targetWage={target.wage}
        />
      ) : (
        <UncertaintyBanner
          title={t('uncertainty.curve')}
          rows={blockingRows}
          fields={blockingFields}
          onAsk={onAsk}
        />
      )}
    </Section>
  );
};

export default memo(WageCurveSection);
