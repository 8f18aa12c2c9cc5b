import { i18n } from '../../../i18n';
import { formatNumber } from '../../../utils/numbers';
import { convertFromKilograms, type WeightUnit } from '../../../utils/units';

/** Formats a value that is already in `unit`. */
export function formatWeightValue(value: number, unit: WeightUnit, fractionDigits = 1): string {
  return i18n.t('common.quantity', {
    value: formatNumber(value, fractionDigits),
    unit: i18n.t(`common.units.${unit}`),
  });
}

/** Formats a stored weight as it was typed. */
export function formatWeight(weightKg: number, unit: WeightUnit): string {
  return formatWeightValue(convertFromKilograms(weightKg, unit), unit, 2);
}
