import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../store/todayStore';

import { formatShortDate, shiftLocalDate } from '../../../utils/dates';
import { formatNumber, roundTo } from '../../../utils/numbers';
import { Card, ChipGroup, IconTile, Notice, Skeleton, Text } from '../../components';
import { useUnits } from '../../hooks/useUnits';
import { spacing } from '../../styles/theme';
import { CHART_RANGES, type ChartModel } from './chartModel';
import { formatWeightValue } from './formatWeight';
import type { Chart } from './useChart';
import { CHART_HEIGHT, WeightChart } from './WeightChart';

/** The chart and the three lines of text above it. */
const CONTENT_HEIGHT = CHART_HEIGHT + 100;

export function TrendCard({ chart }: { chart: Chart }) {
  const { range, selectRange, model, isError } = chart;
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.content}>
        {model && <TrendContent key={range} model={model} />}
        {model === null && (
          <View style={styles.empty}>
            <IconTile icon="analytics" tone="neutral" size={56} />
            <Text color="textSecondary" align="center">
              {t('weight.chart.emptyRange')}
            </Text>
          </View>
        )}
        {model === undefined &&
          (isError ? (
            <Notice tone="error" message={t('weight.loadError')} />
          ) : (
            <Skeleton height={CONTENT_HEIGHT} />
          ))}
      </View>
      <View style={styles.ranges}>
        <ChipGroup
          label={t('weight.chart.rangeLabel')}
          options={CHART_RANGES.map((value) => ({
            value,
            label: t(`weight.chart.ranges.${value}`),
          }))}
          value={range}
          onChange={selectRange}
        />
      </View>
    </Card>
  );
}

function TrendContent({ model }: { model: ChartModel }) {
  const { t } = useTranslation();
  const today = useToday();
  const unit = useUnits().weightUnit;
  const hasTrend = model.trend.length > 0;
  const { first, last } = model;
  const fractionDigits = hasTrend ? 1 : 2;
  const summaryValues = {
    startWeight: formatWeightValue(first.weight, unit),
    startDate: formatShortDate(shiftLocalDate(today, first.dayOffset), today),
    endWeight: formatWeightValue(last.weight, unit, fractionDigits),
    endDate: formatShortDate(shiftLocalDate(today, last.dayOffset), today),
  };
  const change = roundTo(roundTo(last.weight, 1) - roundTo(first.weight, 1), 1);
  const changeText = t(change === 0 ? 'weight.chart.noChange' : 'weight.chart.change', {
    change: `${change < 0 ? '−' : '+'}${formatWeightValue(Math.abs(change), unit)}`,
    date: summaryValues.startDate,
  });

  return (
    <>
      <View accessible>
        <Text variant="caption">{t(hasTrend ? 'weight.chart.trend' : 'weight.chart.latest')}</Text>
        <Text variant="number">
          {formatNumber(last.weight, fractionDigits)}
          <Text color="textSecondary" style={styles.unit}>
            {` ${t(`common.units.${unit}`)}`}
          </Text>
        </Text>
        <Text variant="caption">{hasTrend ? changeText : t('weight.chart.needsAnotherDay')}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t(`weight.chart.${hasTrend ? 'summary' : 'singleDaySummary'}`, summaryValues)}
      >
        <WeightChart model={model} today={today} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  content: { minHeight: CONTENT_HEIGHT, justifyContent: 'center', gap: spacing.md },
  ranges: { marginRight: -spacing.md },
  empty: { alignItems: 'center', gap: spacing.md },
  unit: { letterSpacing: 0 },
});
