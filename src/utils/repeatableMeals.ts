import type { MealSlot } from '../api/types';
import type { LocalMeal } from '../store/mealQueries';

const FREQUENT_MEAL_COUNT = 4;
const MAX_MEAL_COUNT = 8;
const SAME_SLOT_WEIGHT = 3;

/** An unreviewed photo estimate is often the wrong food, and its copy would carry no flag. */
function isRepeatable(meal: LocalMeal): boolean {
  return (
    meal.status === 'ready' &&
    meal.rejectionCode === null &&
    meal.foods.length > 0 &&
    meal.foods.every((food) => food.status === 'ready') &&
    !(meal.source === 'photo' && meal.needsReview)
  );
}

/**
 * The meals for "Log again": the most frequent ones, favoring `slot`, then the most recent.
 * `meals` is oldest first. Meals of one name are represented by the latest.
 */
export function selectRepeatableMeals(meals: LocalMeal[], slot: MealSlot): LocalMeal[] {
  const groups = new Map<string | undefined, { meal: LocalMeal; score: number }>();
  for (const meal of meals.filter(isRepeatable).reverse()) {
    const key = meal.name?.toLowerCase();
    const group = groups.get(key) ?? { meal, score: 0 };
    group.score += meal.slot === slot ? SAME_SLOT_WEIGHT : 1;
    // A copy has no photo of its own.
    group.meal = { ...group.meal, photoKey: group.meal.photoKey ?? meal.photoKey };
    groups.set(key, group);
  }
  const recentGroups = [...groups.values()];
  const frequentGroups = [...recentGroups]
    .sort((first, second) => second.score - first.score)
    .slice(0, FREQUENT_MEAL_COUNT);
  return [...new Set([...frequentGroups, ...recentGroups])]
    .slice(0, MAX_MEAL_COUNT)
    .map((group) => group.meal);
}
