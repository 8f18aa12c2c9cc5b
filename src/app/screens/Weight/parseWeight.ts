import { limits } from '../../../api/generated/limits';
import { i18n } from '../../../i18n';
import { formatNumber, parseNumber, roundTo } from '../../../utils/numbers';
import { convertToKilograms, getWeightRange, type WeightUnit } from '../../../utils/units';

const EXAMPLE_WEIGHTS: Record<WeightUnit, number> = { kg: 70.5, lb: 155.5 };

export type ParsedWeight = { weightKg: number } | { error: string };

/** Keeps two decimals of `text`, which is as many as `formatWeight` shows. */
export function parseWeight(text: string, unit: WeightUnit): ParsedWeight {
  const value = parseNumber(text);
  if (value === null) {
    const example = formatNumber(EXAMPLE_WEIGHTS[unit], 1);
    return { error: i18n.t('weight.form.errors.notNumber', { example }) };
  }
  const weightKg = convertToKilograms(roundTo(value, 2), unit);
  const { minimum, maximum } = limits.WeightValues.weightKg;
  if (weightKg < minimum || weightKg > maximum) {
    const range = { ...getWeightRange(unit), unit: i18n.t(`common.units.${unit}`) };
    return { error: i18n.t('weight.form.errors.outOfRange', range) };
  }
  return { weightKg };
}
