import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';

import { formatShortDate, shiftLocalDate, type LocalDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { Text } from '../../components';
import { typography, useTheme } from '../../styles/theme';
import type { ChartModel } from './chartModel';

const PLOT_HEIGHT = 150;
/** The plot, and the space that `LineChart` adds above and below it. */
export const CHART_HEIGHT = PLOT_HEIGHT + 42;
const AXIS_LABEL_WIDTH = 30;
/** Horizontal space for the dots at the ends of the time axis. */
const PLOT_INSET = 6;
const DENSE_DOT_COUNT = 40;

interface WeightChartProps {
  model: ChartModel;
  today: LocalDate;
}

export const WeightChart = memo(function WeightChart({ model, today }: WeightChartProps) {
  const [width, setWidth] = useState(0);
  const { startOffset, endOffset } = model;
  // An odd number of days has no date at the middle of the axis; half a day is the error.
  const labelOffsets = [startOffset, Math.round((startOffset + endOffset) / 2), endOffset];
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.plot}>
        {width > 0 && <Plot model={model} width={width - AXIS_LABEL_WIDTH} />}
      </View>
      <View style={styles.dateLabels}>
        {labelOffsets.map((dayOffset) => (
          <Text key={dayOffset} variant="footnote" maxFontSizeMultiplier={1} style={styles.label}>
            {formatShortDate(shiftLocalDate(today, dayOffset), today)}
          </Text>
        ))}
      </View>
    </View>
  );
});

function Plot({ model, width }: { model: ChartModel; width: number }) {
  const { colors } = useTheme();
  const { startOffset, endOffset, weightAxis, first, last, dots, trend } = model;
  const dayWidth = (width - 2 * PLOT_INSET) / (endOffset - startOffset);
  const hasTrend = trend.length > 0;

  // Both series start at `initialSpacing`, so the dots start with a hidden one at that position.
  const dotData: lineDataItem[] = [first, ...dots].map((point, index) => ({
    value: point.weight,
    spacing: ((dots[index] ?? point).dayOffset - point.dayOffset) * dayWidth,
    hideDataPoint: index === 0,
  }));
  const trendData = (hasTrend ? trend : [first]).map((point) => ({ value: point.weight }));
  const denseDotRadius = dots.length > DENSE_DOT_COUNT ? 1.5 : 3;

  return (
    <LineChart
      width={width}
      height={PLOT_HEIGHT}
      initialSpacing={PLOT_INSET + (first.dayOffset - startOffset) * dayWidth}
      spacing={hasTrend ? ((last.dayOffset - first.dayOffset) * dayWidth) / (trend.length - 1) : 0}
      endSpacing={PLOT_INSET}
      disableScroll
      data={trendData}
      color1={colors.primary}
      thickness1={3}
      strokeLinecap1="round"
      hideDataPoints1
      areaChart1={hasTrend}
      startFillColor1={colors.primary}
      endFillColor1={colors.primary}
      startOpacity1={0.28}
      endOpacity1={0}
      data2={dotData}
      color2="transparent"
      dataPointsColor2={hasTrend ? colors.textSecondary : colors.primary}
      dataPointsRadius2={hasTrend ? denseDotRadius : 5}
      yAxisOffset={weightAxis.min}
      maxValue={weightAxis.step * weightAxis.sectionCount}
      stepValue={weightAxis.step}
      noOfSections={weightAxis.sectionCount}
      yAxisLabelTexts={Array.from({ length: weightAxis.sectionCount + 1 }, (_, index) =>
        formatNumber(weightAxis.min + index * weightAxis.step),
      )}
      yAxisLabelWidth={AXIS_LABEL_WIDTH}
      yAxisTextStyle={[typography.footnote, styles.label, { color: colors.textSecondary }]}
      allowFontScaling={false}
      yAxisThickness={0}
      xAxisColor={colors.divider}
      rulesType="solid"
      rulesColor={colors.divider}
    />
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 24, pointerEvents: 'none' },
  dateLabels: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: AXIS_LABEL_WIDTH,
  },
  label: { fontSize: 11 },
});
