/** Smooths weight entries. Time is in whole days, and the unit of `weight` is the caller's. */

export interface WeightPoint {
  /** Days after today; negative in the past. */
  dayOffset: number;
  weight: number;
}

const KERNEL_DEVIATION_DAYS = 7;
/** Entries farther than this from a day do not affect its trend. */
export const TREND_WINDOW_DAYS = 3 * KERNEL_DEVIATION_DAYS;
/** In days squared. Keeps two entries on adjacent days from defining a steep slope. */
const SLOPE_REGULARIZATION = 1;

/**
 * The trend of `points` (oldest first, not empty) at `dayOffset`. It is a straight line between
 * the days that have entries, and constant before the first and after the last.
 */
export function getTrendWeight(points: WeightPoint[], dayOffset: number): number {
  const previous = points.findLast((point) => point.dayOffset <= dayOffset) ?? points[0]!;
  const next = points.find((point) => point.dayOffset >= dayOffset) ?? previous;
  const previousWeight = fitLocalLine(points, previous.dayOffset);
  if (previous.dayOffset === next.dayOffset) return previousWeight;
  const fraction = (dayOffset - previous.dayOffset) / (next.dayOffset - previous.dayOffset);
  return previousWeight + fraction * (fitLocalLine(points, next.dayOffset) - previousWeight);
}

/** Linear regression with Gaussian kernel weights. Unlike a moving average, it does not lag. */
function fitLocalLine(points: WeightPoint[], dayOffset: number): number {
  const samples = points
    .filter((point) => Math.abs(point.dayOffset - dayOffset) <= TREND_WINDOW_DAYS)
    .map((point) => {
      const x = point.dayOffset - dayOffset;
      return { x, y: point.weight, kernel: Math.exp(-((x / KERNEL_DEVIATION_DAYS) ** 2) / 2) };
    });
  const kernelSum = samples.reduce((sum, sample) => sum + sample.kernel, 0);
  const getMean = (getValue: (sample: { x: number; y: number }) => number): number =>
    samples.reduce((sum, sample) => sum + sample.kernel * getValue(sample), 0) / kernelSum;

  const meanX = getMean(({ x }) => x);
  const meanY = getMean(({ y }) => y);
  const covariance = getMean(({ x, y }) => (x - meanX) * (y - meanY));
  const variance = getMean(({ x }) => (x - meanX) ** 2);
  return meanY - (meanX * covariance) / (variance + SLOPE_REGULARIZATION);
}
