import type { Food, Meal } from '../api/types';

/** False once a description has replaced the photo's foods. */
export function isEstimatedFromPhoto(meal: Meal): boolean {
  return meal.source === 'photo' && (meal.text === null || meal.failureCode !== null);
}

/**
 * The portion for an alternative to `food`, or null to keep the current one. A photo's portion
 * belongs to the misrecognized food: 8 strawberries must not become 8 apples.
 */
export function findAlternativePortion(
  meal: Meal,
  food: Food,
): Pick<Food, 'amount' | 'unit'> | null {
  if (!isEstimatedFromPhoto(meal) || food.userEdited) return null;
  return { amount: meal.portionFactor, unit: 'serving' };
}
