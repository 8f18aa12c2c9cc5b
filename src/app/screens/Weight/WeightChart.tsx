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
/** Appended to a hexadecimal color. */
const DOT_ALPHA = 'A6';
const DATE_LABEL_ALIGNMENTS = [undefined, 'center', 'right'] as const;

interface WeightChartProps {
  model: ChartModel;
  today: LocalDate;
}

export const WeightChart = memo(function WeightChart({ model, today }: WeightChartProps) {
  const [width, setWidth] = useState(0);
  const { startOffset, endOffset } = model;
  const labelOffsets = [startOffset, Math.round((startOffset + endOffset) / 2), endOffset];
  return (
    <View testID="weight-chart" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <View style={styles.plot}>
        {width > 0 && <Plot model={model} width={width - AXIS_LABEL_WIDTH} />}
      </View>
      <View style={styles.dateLabels}>
        {labelOffsets.map((dayOffset, index) => (
          <Text
            key={dayOffset}
            variant="footnote"
            align={DATE_LABEL_ALIGNMENTS[index]}
            maxFontSizeMultiplier={1}
            style={[styles.label, styles.dateLabel]}
          >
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
  const isDense = dots.length > DENSE_DOT_COUNT;
  const dotRadius = isDense ? 1.5 : 3;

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
      zIndex1={isDense ? 2 : 0}
      thickness1={3}
      strokeLinecap1="round"
      hideDataPoints1
      areaChart1={hasTrend}
      startFillColor1={colors.primary}
      endFillColor1={colors.primary}
      startOpacity1={0.28}
      endOpacity1={0}
      data2={dotData}
      zIndex2={1}
      color2="transparent"
      dataPointsColor2={hasTrend ? colors.textSecondary + DOT_ALPHA : colors.primary}
      dataPointsRadius2={hasTrend ? dotRadius : 5}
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
      xAxisLength={width}
      rulesLength={width}
      rulesType="solid"
      rulesColor={colors.divider}
    />
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT + 24, pointerEvents: 'none' },
  dateLabels: {
    flexDirection: 'row',
    marginLeft: AXIS_LABEL_WIDTH,
  },
  dateLabel: { flex: 1 },
  label: { fontSize: 11 },
});
