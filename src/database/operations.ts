import type { NewMeal, Schemas } from '../api/types';

export type MealOperation =
  | { type: 'createMeal'; body: NewMeal }
  | { type: 'updateMeal'; body: Schemas['MealUpdate'] }
  | { type: 'answerQuestion'; body: Schemas['MealAnswer'] }
  | { type: 'retryMeal' }
  | { type: 'describeMeal'; body: Schemas['MealDescription'] }
  | { type: 'enterMealManually'; body: Schemas['ManualEntry'] }
  | { type: 'addFood'; body: Schemas['FoodAddition'] }
  | { type: 'updateFood'; foodId: string; body: Schemas['FoodUpdate'] }
  | { type: 'removeFood'; foodId: string }
  | { type: 'deleteMeal' };

export type WeightOperation =
  | { type: 'createWeight'; body: Schemas['NewWeight'] }
  | { type: 'updateWeight'; body: Schemas['WeightValues'] }
  | { type: 'deleteWeight' };

export type ProfileOperation =
  { type: 'updateProfile'; body: Schemas['ProfileUpdate'] } | { type: 'clearCorrections' };

/** A change that the device has made and the server has not confirmed. */
export type Operation = MealOperation | WeightOperation | ProfileOperation;

/** The entity id of profile operations; other operations use the meal's or the weight's id. */
export const PROFILE_ENTITY_ID = 'profile';

export function findPhotoKey(operation: Operation): string | null {
  if (operation.type !== 'createMeal' || operation.body.source === 'text') return null;
  return operation.body.photoKey ?? null;
}

export function isCreation({ type }: Operation): boolean {
  return type === 'createMeal' || type === 'createWeight';
}
