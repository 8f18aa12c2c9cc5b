/** What the device knows of the allowance, so that the Paywall opens before any request. */
import type { Profile } from '../api/types';
import { getProfile } from './accountStore';
import { readMeals } from './mealQueries';

export function isSubscribed({ proActive, proExpiresAt }: Profile): boolean {
  return proActive && proExpiresAt !== null && new Date(proExpiresAt) > new Date();
}

export async function canEstimateMeal(): Promise<boolean> {
  const profile = getProfile();
  if (isSubscribed(profile)) return true;
  if (profile.freeEstimateUsed) return false;
  // A queued meal has claimed the free estimate, although the profile does not say so yet.
  const meals = await readMeals({});
  return !meals.some((meal) => meal.status === 'estimating' && meal.rejectionCode === null);
}

export function canReestimate(mealId: string): boolean {
  const profile = getProfile();
  const isFreeMeal = profile.freeEstimateMealId === mealId;
  return isSubscribed(profile) || (isFreeMeal && profile.freeReestimatesLeft > 0);
}
