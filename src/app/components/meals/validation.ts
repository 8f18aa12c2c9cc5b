import { limits } from '../../../api/generated/limits';
import type { Nutrients } from '../../../api/types';
import { i18n } from '../../../i18n';
import { formatNumber, parseNumber } from '../../../utils/numbers';
import { NO_NUTRIENTS, pickNutrients } from '../../../utils/nutrients';

export type NutrientTexts = Partial<Record<keyof Nutrients, string>>;

interface ParsedNutrients {
  /** Null when there are `errors`. */
  nutrients: Nutrients | null;
  errors: NutrientTexts;
}

/** A key missing from `texts` takes its value from `defaults`. Blank grams are 0. */
export function parseNutrients(
  texts: NutrientTexts,
  defaults: Nutrients = NO_NUTRIENTS,
): ParsedNutrients {
  const nutrients = pickNutrients(defaults);
  const errors: NutrientTexts = {};
  for (const [key, text] of Object.entries(texts) as [keyof Nutrients, string][]) {
    const isBlank = text.trim() === '';
    const value = isBlank ? 0 : parseNumber(text);
    const { maximum } = limits.NutrientsInput[key];
    if (isBlank && key === 'kcal') errors[key] = i18n.t('meals.manual.kcalRequired');
    else if (value === null) errors[key] = i18n.t('meals.manual.invalidNumber');
    else if (value > maximum) {
      errors[key] = i18n.t('meals.manual.numberTooLarge', { max: formatNumber(maximum) });
    } else nutrients[key] = value;
  }
  return { nutrients: Object.keys(errors).length === 0 ? nutrients : null, errors };
}

/** Counts code points of the trimmed text, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns the error message, or null for a valid description. */
export function validateDescription(text: string): string | null {
  const { minLength, maxLength } = limits.NewTextMeal.text;
  const length = countCharacters(text);
  if (length < minLength) return i18n.t('meals.typeMeal.tooShort', { min: minLength });
  if (length > maxLength) return i18n.t('meals.typeMeal.tooLong', { length, max: maxLength });
  return null;
}

export function validateName(name: string): string | null {
  return name.trim() === '' ? i18n.t('meals.manual.nameRequired') : null;
}

/** Fits a description into a name field: one line, within the length limit. */
export function convertToName(text: string): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  return characters.slice(0, limits.KnownFood.name.maxLength).join('');
}
