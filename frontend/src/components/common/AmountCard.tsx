import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from './AppText';

interface Props extends PropsWithChildren {
  label: string;
  /** A formatted amount. Without one, `text` says what is provided. */
  amount?: string;
  /** « par mois », « par an », « en une fois ». */
  period?: string;
  text?: string;
}

/** The screen's one headline figure; `children` holds at most two facts. */
const AmountCard = ({ label, amount, period, text, children }: Props) => {
  const { colors, cardShadow } = useTheme();

  return (
    <View style={[styles.card, cardShadow, { backgroundColor: colors.surface }]}>
      <View accessible style={[styles.top, { backgroundColor: colors.hero }]}>
        <View aria-hidden style={styles.decoration}>
          <Svg width={120} height={120}>
            <Circle cx={108} cy={12} r={92} fill={colors.surface} opacity={0.12} />
            <Circle cx={108} cy={12} r={62} fill={colors.surface} opacity={0.14} />
            <Circle cx={108} cy={12} r={32} fill={colors.accent} />
          </Svg>
        </View>
        <AppText variant="bodyStrong" color="onHero" style={styles.label}>
          {label}
        </AppText>
        {amount !== undefined && (
          <View style={styles.amountLine}>
            <AppText variant="display" color="onHero" isTabular>
              {amount}
            </AppText>
            {period !== undefined && (
              <AppText variant="bodyStrong" color="onHero">
                {period}
              </AppText>
            )}
          </View>
        )}
        {text !== undefined && (
          <AppText variant={amount === undefined ? 'heading' : 'caption'} color="onHero">
            {text}
          </AppText>
        )}
      </View>
      <View style={[styles.stripe, { backgroundColor: colors.accent }]} />
      <View style={styles.bottom}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  top: {
    padding: spacing.screen,
    gap: spacing.xs,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  decoration: { position: 'absolute', top: 0, right: 0 },
  label: { marginRight: spacing.xxl },
  amountLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  stripe: { height: 4 },
  bottom: { padding: spacing.lg, gap: spacing.md },
});

export default AmountCard;
