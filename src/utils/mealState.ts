import type { LocalMeal } from '../store/mealQueries';

export type MealState = LocalMeal['status'] | 'waiting' | 'rejected';

/** The server's status, refined by the outbox and the connection. */
export function getMealState(meal: LocalMeal, isOffline: boolean): MealState {
  if (meal.rejectionCode !== null) return 'rejected';
  return meal.status === 'estimating' && isOffline ? 'waiting' : meal.status;
}
