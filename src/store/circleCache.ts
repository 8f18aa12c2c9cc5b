/** The server's last Circle response, kept in SQLite so that it can be read offline. */
import { create } from 'zustand';
import { type Circle, getCircle } from '../api/circle';
import { readDatabase, writeDatabase } from '../database/connection';
import { findDocument, saveDocument } from '../database/documents';
import type { SqlConnection } from '../database/types';
import { removeExpiredMeals } from '../utils/circle';
import { queryClient } from './queries';

export const MEAL_REACTIONS_QUERY_KEY = 'mealReactions';

export const useCircleStatus = create(() => ({ hasRefreshFailed: false }));

let isRefreshRequested = false;
let activeRefresh: Promise<void> | null = null;

export async function findCachedCircle(sql: SqlConnection): Promise<Circle | null> {
  const circle = await findDocument(sql, 'circle');
  return circle && removeExpiredMeals(circle, Date.now());
}

/**
 * Resolves after a download that began after this call, and never rejects. Downloads run one at
 * a time, so an older response cannot overwrite a newer one.
 */
export function refreshCircle(): Promise<void> {
  isRefreshRequested = true;
  activeRefresh ??= downloadUntilIdle();
  return activeRefresh;
}

export function purgeExpiredMeals(): Promise<void> {
  return updateCache((circle) => circle && removeExpiredMeals(circle, Date.now()));
}

export function clearCircle(): Promise<void> {
  return updateCache(() => null);
}

async function downloadUntilIdle(): Promise<void> {
  while (isRefreshRequested) {
    isRefreshRequested = false;
    try {
      const circle = await getCircle();
      await updateCache(() => circle);
      useCircleStatus.setState({ hasRefreshFailed: false });
      void queryClient.invalidateQueries({ queryKey: [MEAL_REACTIONS_QUERY_KEY] });
    } catch {
      useCircleStatus.setState({ hasRefreshFailed: true });
    }
  }
  activeRefresh = null;
}

/** Skips a write that changes nothing, since every write reloads all local queries. */
async function updateCache(update: (circle: Circle | null) => Circle | null): Promise<void> {
  const storedCircle = await readDatabase((sql) => findDocument(sql, 'circle'));
  if (JSON.stringify(update(storedCircle)) === JSON.stringify(storedCircle)) return;
  await writeDatabase(async (sql) =>
    saveDocument(sql, 'circle', update(await findDocument(sql, 'circle'))),
  );
}
