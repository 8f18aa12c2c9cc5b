import type { LocalMeal } from '../../../store/mealQueries';
import type { IconName } from '../../components';

/** Keyed like `meals.problems`. */
export const PROBLEM_ICONS = {
  noFoodInText: 'search',
  noFoodInPhoto: 'search',
  invalidImage: 'image-outline',
  imageTooLarge: 'image-outline',
  estimateFailed: 'refresh',
  subscriptionRequired: 'sparkles',
  rateLimited: 'time-outline',
  tooManyFoods: 'list',
  invalidInput: 'alert-circle-outline',
} as const satisfies Record<string, IconName>;

export type Problem = keyof typeof PROBLEM_ICONS;

export function identifyProblem(meal: LocalMeal): Problem {
  switch (meal.rejectionCode ?? meal.failureCode) {
    case 'no_food_found':
      return meal.text === null ? 'noFoodInPhoto' : 'noFoodInText';
    case 'invalid_image':
    case 'unknown_photo':
      return 'invalidImage';
    case 'image_too_large':
    case 'body_too_large':
      return 'imageTooLarge';
    case 'subscription_required':
      return 'subscriptionRequired';
    case 'rate_limited':
      return 'rateLimited';
    case 'too_many_foods':
      return 'tooManyFoods';
    default:
      return meal.rejectionCode === null ? 'estimateFailed' : 'invalidInput';
  }
}
