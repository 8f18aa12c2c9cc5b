/** Reads and writes meals through the API, as another device would. */
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Meal, Schemas } from '../../src/api/types';
import { type Account, callApi } from './accounts';
import { API_URL } from './addresses';
import { getToday } from './dates';

export function buildKnownFood(name: string, kcal: number): Schemas['KnownFood'] {
  const nutrients = { kcal, proteinG: 21, carbsG: 50, fatG: 14, fiberG: 6 };
  return { id: randomUUID(), name, amount: 1, unit: 'serving', nutrients };
}

/** Logs a manual meal with 21 g of protein, by default today and with 420 kcal. */
export function postMeal(
  account: Account,
  name: string,
  { kcal = 420, ...overrides }: Partial<Schemas['NewKnownMeal']> & { kcal?: number } = {},
): Promise<Meal> {
  return callApi(account, 'POST', '/meals', {
    id: randomUUID(),
    localDate: getToday(),
    slot: 'lunch',
    source: 'manual',
    name,
    foods: [buildKnownFood(name, kcal)],
    ...overrides,
  });
}

export function fetchTodayMeals(account: Account): Promise<Meal[]> {
  return callApi(account, 'GET', `/meals?date=${getToday()}`);
}

export async function uploadSamplePhoto(account: Account): Promise<string> {
  const body = new FormData();
  body.append('file', new Blob([await readFile('backend/dev/photos/coffee.jpg')]), 'meal.jpg');
  const headers = { Authorization: `Bearer ${account.token}` };
  const response = await fetch(`${API_URL}/media`, { method: 'POST', headers, body });
  return (await response.json()).photoKey;
}
