import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getPhotoSource, type PhotoSize } from '../api/media';
import type { MealSlot } from '../api/types';
import { readDatabase } from '../database/connection';
import type { DateRange } from '../database/datedTable';
import type { SqlConnection } from '../database/types';
import { getServices } from '../services/registry';
import { localMeals, type LocalMeal } from '../sync/localViews';
import { useLocalQuery } from './queries';

export type { LocalMeal };

/** Orders a meal that was added to a past day, which has no time of its own. */
const TYPICAL_TIMES: Record<MealSlot, string> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '15:30',
  dinner: '19:00',
};

/** The meals of an inclusive date range, oldest first. */
export function useMeals(range: DateRange): UseQueryResult<LocalMeal[]> {
  return useLocalQuery(['meals', range], (sql) => listSortedMeals(sql, range));
}

/** The data is null for a meal that is deleted or not yet downloaded. */
export function useMeal(mealId: string): UseQueryResult<LocalMeal | null> {
  return useLocalQuery(['meal', mealId], (sql) => localMeals.find(sql, mealId));
}

export function readMeals(range: DateRange): Promise<LocalMeal[]> {
  return readDatabase((sql) => listSortedMeals(sql, range));
}

/** An expo-image source: the local file while it awaits upload, otherwise the server's copy. */
export function usePhotoSource(
  photoKey: string | null,
  size: PhotoSize,
): { uri: string; headers?: Record<string, string> } | null {
  const localUri = photoKey === null ? null : getServices().photoFiles.findUri(photoKey);
  return useMemo(() => {
    if (photoKey === null) return null;
    return localUri === null ? getPhotoSource(photoKey, size) : { uri: localUri };
  }, [photoKey, localUri, size]);
}

async function listSortedMeals(sql: SqlConnection, range: DateRange): Promise<LocalMeal[]> {
  const meals = await localMeals.list(sql, range);
  return meals.sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

function getSortKey(meal: LocalMeal): string {
  return `${meal.localDate} ${meal.localTime ?? TYPICAL_TIMES[meal.slot]} ${meal.createdAt}`;
}
