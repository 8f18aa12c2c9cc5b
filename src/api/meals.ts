import { sendRequest } from './client';
import type { Meal, NewMeal, Schemas } from './types';

export function fetchMeals(date: string): Promise<Meal[]> {
  return sendRequest({ url: '/meals', params: { date } });
}

export function createMeal(data: NewMeal): Promise<Meal> {
  return sendRequest({ method: 'POST', url: '/meals', data });
}

export function updateMeal(mealId: string, data: Schemas['MealUpdate']): Promise<Meal> {
  return sendRequest({ method: 'PATCH', url: `/meals/${mealId}`, data });
}

export function deleteMeal(mealId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/meals/${mealId}` });
}

export function answerQuestion(mealId: string, data: Schemas['MealAnswer']): Promise<Meal> {
  return sendRequest({ method: 'POST', url: `/meals/${mealId}/answer`, data });
}

export function retryMeal(mealId: string): Promise<Meal> {
  return sendRequest({ method: 'POST', url: `/meals/${mealId}/retry` });
}

export function describeMeal(mealId: string, data: Schemas['MealDescription']): Promise<Meal> {
  return sendRequest({ method: 'PUT', url: `/meals/${mealId}/description`, data });
}

export function enterMealManually(mealId: string, data: Schemas['ManualEntry']): Promise<Meal> {
  return sendRequest({ method: 'PUT', url: `/meals/${mealId}/foods`, data });
}
