import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CurvePoint } from '../../domain/followUp/wageModel';
import { formatWholeEuros } from '../../domain/text/formatNumber';
import { useTheme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Skeleton from '../common/Skeleton';
import WagePlot, { PLOT_HEIGHT } from './WagePlot';

interface Props {
  /** States the result; it is all that a screen reader gets of the chart. */
  sentence: string;
  points: CurvePoint[] | null;
  currentWage: number;
  targetWage: number;
}

const WageChart = ({ sentence, points, currentWage, targetWage }: Props) => {
  const { t } = useTranslation('followUp');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const legend = [
    { label: t('chart.resources'), style: [styles.line, { backgroundColor: colors.progress }] },
    {
      label: t('chart.income'),
      style: [styles.thinLine, { backgroundColor: colors.controlBorder }],
    },
    {
      label: t('chart.current', { wage: formatWholeEuros(currentWage) }),
      style: [styles.circle, { backgroundColor: colors.textPrimary }],
    },
    {
      label: t('chart.target', { wage: formatWholeEuros(targetWage) }),
      style: [styles.square, { backgroundColor: colors.success }],
    },
  ];

  return (
    <View accessible role="img" aria-label={sentence}>
      <Card aria-hidden>
        <AppText variant="bodyStrong">{sentence}</AppText>
        <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {points && width > 0 ? (
            <WagePlot
              points={points}
              width={width}
              currentWage={currentWage}
              targetWage={targetWage}
            />
          ) : (
            <Skeleton heights={[PLOT_HEIGHT]} />
          )}
        </View>
        <AppText isCentered variant="caption" color="textSecondary">
          {t('chart.axis')}
        </AppText>
        <View style={styles.legend}>
          {legend.map(({ label, style }) => (
            <View key={label} style={styles.legendItem}>
              <View style={style} />
              <AppText variant="caption" style={styles.legendLabel}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { minHeight: PLOT_HEIGHT, pointerEvents: 'none' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  legendLabel: { flexShrink: 1 },
  line: { width: 12, height: 4, borderRadius: radius.full },
  thinLine: { width: 12, height: 2 },
  circle: { width: 12, height: 12, borderRadius: radius.full },
  square: { width: 12, height: 12 },
});

export default WageChart;
