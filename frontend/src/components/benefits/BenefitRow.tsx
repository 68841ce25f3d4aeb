import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '../../constants/categoryIcons';
import type { ResultRow } from '../../domain/results/resultRow';
import { useBenefitValue } from '../../hooks/benefits/useBenefitValue';
import { spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';

interface Props {
  row: ResultRow;
  /** Replaces the description of the benefit: what is missing, or why it is refused. */
  caption?: string;
  onPress: () => void;
}

const BenefitRow = ({ row, caption, onPress }: Props) => {
  const { t } = useTranslation('benefits');
  const { amount, period, isMaximum, description } = useBenefitValue(row);
  const { title, category, payer, claimWindow, isAutomatic, period: benefitPeriod } = row.benefit;
  const isClaimWindowShown = benefitPeriod === 'yearly' && !isAutomatic && !row.isReceived;
  const defaultCaption = [description ?? payer, isClaimWindowShown && claimWindow]
    .filter(Boolean)
    .join(' ');

  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      tone={row.status === 'not_eligible' ? 'neutral' : 'info'}
      title={title}
      caption={caption ?? defaultCaption}
      onPress={onPress}
      highlight={
        amount !== undefined && (
          <View style={styles.amountLine}>
            {isMaximum && <AppText variant="caption">{t('upTo')}</AppText>}
            <AppText variant="heading" color={row.isReceived ? 'textPrimary' : 'success'} isTabular>
              {amount}
            </AppText>
            <AppText variant="caption">{period}</AppText>
          </View>
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  amountLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs + 2,
  },
});

export default BenefitRow;
