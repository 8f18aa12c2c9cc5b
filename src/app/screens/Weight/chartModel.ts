import type { WeightEntry } from '../../../api/types';
import type { DateRange } from '../../../database/datedTable';
import { countDaysBetween, shiftLocalDate, type LocalDate } from '../../../utils/dates';
import { convertFromKilograms, type WeightUnit } from '../../../utils/units';
import { getTrendWeight, TREND_WINDOW_DAYS, type WeightPoint } from './trend';

export const CHART_RANGES = ['month', 'quarter', 'year', 'all'] as const;
export type ChartRange = (typeof CHART_RANGES)[number];

const RANGE_DAY_COUNTS: Record<ChartRange, number> = {
  month: 30,
  quarter: 90,
  year: 365,
  all: Infinity,
};
const MIN_AXIS_DAY_COUNT = 6;
const TREND_SAMPLE_COUNT = 60;
export const MAX_DOT_COUNT = 150;
const WEIGHT_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
const MIN_SECTION_COUNT = 2;
const MAX_SECTION_COUNT = 4;
/** Keeps a dot off the chart's edge, as a fraction of the axis step. */
const AXIS_MARGIN = 0.1;

type DatedWeight = Pick<WeightEntry, 'date' | 'weightKg'>;

interface WeightAxis {
  min: number;
  step: number;
  sectionCount: number;
}

export interface ChartModel {
  /** The day offsets at the ends of the time axis. */
  startOffset: number;
  endOffset: number;
  weightAxis: WeightAxis;
  /** The ends of the trend; without one, both are the newest entry. */
  first: WeightPoint;
  last: WeightPoint;
  /** Oldest first. Beyond `MAX_DOT_COUNT` entries, an evenly spaced subset with the newest. */
  dots: WeightPoint[];
  /** Samples at equal intervals of time. Empty when all entries are from one day. */
  trend: WeightPoint[];
}

/** The shortest range that shows entries from two days. `newestEntries` is newest first. */
export function getDefaultRange(newestEntries: DatedWeight[], today: LocalDate): ChartRange {
  const [newestDate = today, secondDate] = new Set(newestEntries.map((entry) => entry.date));
  const ageInDays = countDaysBetween(secondDate ?? newestDate, today);
  return CHART_RANGES.find((range) => ageInDays <= RANGE_DAY_COUNTS[range]) ?? 'all';
}

/** The dates of `range`, and the earlier ones that affect its trend. */
export function getQueryRange(range: ChartRange, today: LocalDate): DateRange {
  if (range === 'all') return {};
  return { from: shiftLocalDate(today, -RANGE_DAY_COUNTS[range] - TREND_WINDOW_DAYS) };
}

/** `entries` is newest first. Returns null when none of them is within `range`. */
export function buildChartModel(
  entries: DatedWeight[],
  range: ChartRange,
  today: LocalDate,
  unit: WeightUnit,
): ChartModel | null {
  const points = entries
    .map((entry) => ({
      dayOffset: countDaysBetween(today, entry.date),
      weight: convertFromKilograms(entry.weightKg, unit),
    }))
    .reverse();
  const visiblePoints = points.filter((point) => point.dayOffset >= -RANGE_DAY_COUNTS[range]);
  const oldest = points[0];
  const newest = visiblePoints.at(-1);
  if (!oldest || !newest) return null;

  const firstOffset = Math.max(oldest.dayOffset, -RANGE_DAY_COUNTS[range]);
  const lastOffset = newest.dayOffset;
  const endOffset = Math.max(lastOffset, 0);
  const trend = firstOffset < lastOffset ? sampleTrend(points, firstOffset, lastOffset) : [];
  return {
    startOffset: Math.min(firstOffset, endOffset - MIN_AXIS_DAY_COUNT),
    endOffset,
    weightAxis: buildWeightAxis([...visiblePoints, ...trend].map((point) => point.weight)),
    first: trend[0] ?? newest,
    last: trend.at(-1) ?? newest,
    dots: selectDots(visiblePoints),
    trend,
  };
}

function sampleTrend(points: WeightPoint[], firstOffset: number, lastOffset: number) {
  return Array.from({ length: TREND_SAMPLE_COUNT }, (_, index): WeightPoint => {
    const dayOffset = firstOffset + ((lastOffset - firstOffset) * index) / (TREND_SAMPLE_COUNT - 1);
    return { dayOffset, weight: getTrendWeight(points, dayOffset) };
  });
}

function selectDots(points: WeightPoint[]): WeightPoint[] {
  const stride = Math.ceil(points.length / MAX_DOT_COUNT);
  return points.filter((_, index) => (points.length - 1 - index) % stride === 0);
}

/** The axis with the smallest round step that covers `weights`. */
function buildWeightAxis(weights: number[]): WeightAxis {
  const minWeight = weights.reduce((first, second) => Math.min(first, second));
  const maxWeight = weights.reduce((first, second) => Math.max(first, second));
  for (const step of WEIGHT_STEPS) {
    const minIndex = Math.max(Math.floor(minWeight / step - AXIS_MARGIN), 0);
    const maxIndex = Math.ceil(maxWeight / step + AXIS_MARGIN);
    const sectionCount = Math.max(maxIndex - minIndex, MIN_SECTION_COUNT);
    if (sectionCount <= MAX_SECTION_COUNT) return { min: minIndex * step, step, sectionCount };
  }
  throw new RangeError(`No step in WEIGHT_STEPS covers ${minWeight} to ${maxWeight}`);
}
