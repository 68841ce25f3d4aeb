import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type Budget,
  computeGain,
  findUncertainty,
  getResources,
} from '../../domain/followUp/estimateBudget';
import type { FieldName } from '../../domain/profile/registry';
import { formatWholeEuros } from '../../domain/text/formatNumber';
import AmountCard from '../common/AmountCard';
import IconLine from '../common/IconLine';
import UncertaintyBanner from './UncertaintyBanner';

interface Props {
  before: Budget;
  after: Budget;
  isChanged: boolean;
  onAsk: (fields: FieldName[]) => void;
}

const GainCard = ({ before, after, isChanged, onAsk }: Props) => {
  const { t } = useTranslation(['followUp', 'common']);
  const { blockingRows, blockingFields } = findUncertainty([before, after]);

  if (blockingRows.length + blockingFields.length > 0) {
    return (
      <UncertaintyBanner
        title={t('uncertainty.comparison')}
        rows={blockingRows}
        fields={blockingFields}
        onAsk={onAsk}
      />
    );
  }

  const gain = computeGain(before, after);
  const resources = getResources(after);
  const isGainShown = isChanged && gain !== 0;
  const totalLabel = t(isChanged ? 'gain.unchanged' : 'gain.today');

  return (
    <View aria-live="polite" collapsable={false}>
      <AmountCard
        label={isGainShown ? t(gain > 0 ? 'gain.more' : 'gain.less') : totalLabel}
        amount={formatWholeEuros(isGainShown ? Math.abs(gain) : resources)}
        period={t('common:periods.monthly')}
      >
        <IconLine
          icon="pie-chart"
          text={t('gain.breakdown', {
            income: formatWholeEuros(after.income),
            benefits: formatWholeEuros(after.benefits),
          })}
        />
        {after.rent !== before.rent && <IconLine icon="home" text={t('gain.rent')} />}
      </AmountCard>
    </View>
  );
};

export default memo(GainCard);
