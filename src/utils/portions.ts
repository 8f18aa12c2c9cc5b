import pluralize from 'pluralize';
import type { Food } from '../api/types';
import { formatFraction, formatNumber, roundTo } from './numbers';

const METRIC_UNITS = ['g', 'ml'];
/** Abbreviations and adjectives, which have no plural. */
const INVARIANT_UNIT =
  /\b(g|kg|ml|l|oz|lb|tbsp|tsp|mini|small|medium|regular|large|jumbo|tall|grande|venti|whole)$/;

export function isMetricUnit(unit: string): boolean {
  return METRIC_UNITS.includes(unit);
}

export function formatUnit(unit: string, amount: number): string {
  return amount <= 1 || INVARIANT_UNIT.test(unit) ? unit : pluralize(unit);
}

/** "1¼ cups", "2 large", "150 g". */
export function formatPortion({ amount, unit }: Pick<Food, 'amount' | 'unit'>): string {
  const number = isMetricUnit(unit)
    ? formatNumber(amount, amount < 10 ? 1 : 0)
    : formatFraction(amount);
  return `${number} ${formatUnit(unit, amount)}`;
}

function getStepSize(amount: number, unit: string): number {
  if (isMetricUnit(unit)) return amount < 10 ? 1 : amount < 50 ? 5 : amount < 200 ? 10 : 25;
  return amount < 1 ? 0.25 : amount < 3 ? 0.5 : 1;
}

/** The next round amount in `direction`. An amount with no positive one below it is unchanged. */
export function stepAmount(amount: number, unit: string, direction: 1 | -1): number {
  const offsetAmount = amount + direction * 1e-6;
  const stepSize = getStepSize(offsetAmount, unit);
  const round = direction === 1 ? Math.ceil : Math.floor;
  const nextAmount = round(offsetAmount / stepSize) * stepSize;
  return nextAmount > 0 ? nextAmount : amount;
}

/** The round amount of `option.unit` that is closest in weight to `grams`. */
export function convertGramsToAmount(grams: number, option: Food['units'][number]): number {
  const amount = grams / option.grams;
  if (amount >= 10) return Math.round(amount);
  if (amount >= 0.75) return Math.round(amount * 4) / 4;
  return Math.max(0.01, roundTo(amount, amount < 0.25 ? 2 : 1));
}
