import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import Svg, { Text as SvgText } from 'react-native-svg';

import { getResources } from '../../domain/followUp/estimateBudget';
import type { CurvePoint } from '../../domain/followUp/wageModel';
import { formatWholeEuros } from '../../domain/text/formatNumber';
import { useTheme } from '../../styles/theme';
import { typography } from '../../styles/tokens';

interface Props {
  /** By ascending wage; the wages need not be evenly spaced. */
  points: CurvePoint[];
  width: number;
  currentWage: number;
  targetWage: number;
}

export const PLOT_HEIGHT = 224;
const CHART_HEIGHT = 180;
const CHART_TOP_MARGIN = 10;
const Y_LABEL_WIDTH = 56;
const EDGE_MARGIN = 8;
const MARKER_SIZE = 12;
const SECTION_COUNT = 4;
const SECTION_UNIT_EUROS = 100;
const X_LABELS = [
  { ratio: 0, anchor: 'start' },
  { ratio: 0.5, anchor: 'middle' },
  { ratio: 1, anchor: 'end' },
] as const;

const WagePlot = ({ points, width, currentWage, targetWage }: Props) => {
  const { colors } = useTheme();
  const minWage = points[0]?.wage ?? 0;
  const wageRange = (points.at(-1)?.wage ?? 0) - minWage;
  const lineWidth = width - Y_LABEL_WIDTH - 2 * EDGE_MARGIN;
  const highestResources = Math.max(...points.map(({ budget }) => getResources(budget)));
  const sectionEuros =
    (Math.floor(highestResources / SECTION_COUNT / SECTION_UNIT_EUROS) + 1) * SECTION_UNIT_EUROS;

  // The library places each point at the `spacing` of the one before it.
  const getSpacing = ({ wage }: CurvePoint, index: number) =>
    (((points[index + 1]?.wage ?? wage) - wage) / wageRange) * lineWidth;
  const resourceData = points.map((point, index): lineDataItem => ({
    value: getResources(point.budget),
    spacing: getSpacing(point, index),
    hideDataPoint: point.wage !== currentWage && point.wage !== targetWage,
    dataPointShape: point.wage === targetWage ? 'rectangular' : 'circular',
    dataPointColor: point.wage === targetWage ? colors.success : colors.textPrimary,
    dataPointRadius: MARKER_SIZE / 2,
    dataPointWidth: MARKER_SIZE,
    dataPointHeight: MARKER_SIZE,
  }));
  const incomeData = points.map((point, index) => ({
    value: point.budget.income,
    spacing: getSpacing(point, index),
  }));

  // The library's own labels are boxed by the spacing of their point, which clips them.
  const labelProps = {
    fill: colors.textSecondary,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.tabLabel.fontSize,
  };

  return (
    <View style={styles.frame}>
      <LineChart
        disableScroll
        hideYAxisText
        hideDataPoints2
        data={resourceData}
        data2={incomeData}
        width={lineWidth + 2 * EDGE_MARGIN}
        height={CHART_HEIGHT}
        initialSpacing={EDGE_MARGIN}
        endSpacing={0}
        yAxisLabelWidth={Y_LABEL_WIDTH}
        yAxisThickness={0}
        maxValue={sectionEuros * SECTION_COUNT}
        noOfSections={SECTION_COUNT}
        color1={colors.progress}
        thickness1={3}
        zIndex1={2}
        color2={colors.controlBorder}
        thickness2={1.5}
        zIndex2={1}
        rulesType="solid"
        rulesColor={colors.surfaceTint}
        xAxisColor={colors.controlBorder}
      />
      <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
        {Array.from({ length: SECTION_COUNT + 1 }, (_, index) => (
          <SvgText
            key={index}
            {...labelProps}
            textAnchor="end"
            x={Y_LABEL_WIDTH - EDGE_MARGIN / 2}
            y={CHART_TOP_MARGIN + 4 + CHART_HEIGHT * (1 - index / SECTION_COUNT)}
          >
            {formatWholeEuros(index * sectionEuros)}
          </SvgText>
        ))}
        {X_LABELS.map(({ ratio, anchor }) => (
          <SvgText
            key={anchor}
            {...labelProps}
            textAnchor={anchor}
            x={Y_LABEL_WIDTH + EDGE_MARGIN + ratio * lineWidth}
            y={PLOT_HEIGHT - EDGE_MARGIN}
          >
            {formatWholeEuros(minWage + ratio * wageRange)}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ frame: { height: PLOT_HEIGHT, overflow: 'hidden' } });

export default WagePlot;
