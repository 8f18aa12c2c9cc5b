import { sendRequest } from './client';
import type { Meal, Schemas } from './types';

export function addFood(mealId: string, data: Schemas['FoodAddition']): Promise<Meal> {
  return sendRequest({ method: 'POST', url: `/meals/${mealId}/foods`, data });
}

export function updateFood(foodId: string, data: Schemas['FoodUpdate']): Promise<Meal> {
  return sendRequest({ method: 'PATCH', url: `/foods/${foodId}`, data });
}

export function removeFood(foodId: string): Promise<Meal> {
  return sendRequest({ method: 'DELETE', url: `/foods/${foodId}` });
}
