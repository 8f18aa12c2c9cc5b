import type { Food, Meal } from '../../../api/types';
import { isEstimatedFromPhoto } from '../../../utils/photoMeals';

/** The server's thresholds for Needs review. */
const MIN_MEAL_CONFIDENCE = 0.6;
const MIN_FOOD_CONFIDENCE = 0.5;
const MAX_UNCERTAIN_FOOD_COUNT = 3;

function isFoodUncertain(food: Food): boolean {
  return food.confidence < MIN_FOOD_CONFIDENCE;
}

function isMealUncertain(meal: Meal): boolean {
  return (meal.confidence ?? 1) < MIN_MEAL_CONFIDENCE || meal.foods.some(isFoodUncertain);
}

/** The foods of an unreviewed photo for which to ask "Which is closest?". */
export function listUncertainFoods(meal: Meal): Food[] {
  if (!isEstimatedFromPhoto(meal) || !meal.needsReview || !isMealUncertain(meal)) return [];
  return meal.foods
    .filter((food, index) => (index === 0 || isFoodUncertain(food)) && food.alternatives.length > 0)
    .slice(0, MAX_UNCERTAIN_FOOD_COUNT);
}

/** A key of `meals.detail.confidence`. */
export function chooseConfidenceNote(
  meal: Meal,
): 'manual' | 'copy' | 'low' | 'suggestions' | 'reviewed' | 'photo' | 'high' {
  if (meal.source === 'manual' || meal.source === 'copy') return meal.source;
  const hasOnlySuggestions = meal.suggestions.length > 0 && !isMealUncertain(meal);
  if (meal.needsReview) return hasOnlySuggestions ? 'suggestions' : 'low';
  if (meal.kcalLow === null || isMealUncertain(meal)) return 'reviewed';
  return isEstimatedFromPhoto(meal) ? 'photo' : 'high';
}
