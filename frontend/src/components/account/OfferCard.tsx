import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import type { Offer } from '../../services/billingService';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import SelectionMark from '../common/SelectionMark';
import Touchable from '../common/Touchable';

interface Props {
  offer: Offer;
  isSelected: boolean;
  onPress: () => void;
}

/** The stores require the billed amount to be the most visible text of an offer. */
const OfferCard = ({ offer: { planId, price }, isSelected, onPress }: Props) => {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { haptics } = useServices();

  const handlePress = () => {
    haptics.playSelection();
    onPress();
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[
        styles.card,
        {
          backgroundColor: isSelected ? colors.surfaceTint : colors.surface,
          borderColor: isSelected ? colors.link : colors.surfaceTint,
        },
      ]}
    >
      <SelectionMark role="radio" isSelected={isSelected} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t(`plan.${planId}`)}</AppText>
        <View style={styles.priceLine}>
          <AppText variant="title" isTabular>
            {price}
          </AppText>
          <AppText>{t(`paywall.periods.${planId}`)}</AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {t(`paywall.renewal.${planId}`)}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});

export default OfferCard;
