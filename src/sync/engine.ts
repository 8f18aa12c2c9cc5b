/**
 * Runs pushes and pulls, one request at a time. Responses therefore arrive in the order of the
 * server's changes, and the latest one can always overwrite the stored row.
 */
import { create } from 'zustand';
import { readDatabase } from '../database/connection';
import { getBackoffDelay } from '../utils/backoff';
import { formatLocalDate, shiftLocalDate } from '../utils/dates';
import { localMeals } from './localViews';
import { pullPage, resumeAfterSubscription } from './pull';
import { pushOutbox } from './push';

const ESTIMATE_POLL_DAY_COUNT = 7;

/** `isOffline` is true from a failed request until the next complete synchronization. */
export const useSyncStatus = create(() => ({ isOffline: false }));

let isStarted = false;
let isRequested = false;
let activeRun: Promise<void> | null = null;
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryCount = 0;

export function startSync(): void {
  isStarted = true;
}

/** Resolves once the engine can write nothing more. */
export async function stopSync(): Promise<void> {
  isStarted = false;
  await activeRun;
  clearTimeout(retryTimer);
  useSyncStatus.setState({ isOffline: false });
}

/** Resolves after an attempt that began after this call. It never rejects; failures are retried. */
export function requestSync(): Promise<void> {
  if (!isStarted) return Promise.resolve();
  isRequested = true;
  activeRun ??= runUntilIdle();
  return activeRun;
}

async function runUntilIdle(): Promise<void> {
  clearTimeout(retryTimer);
  let needsRetry;
  do {
    isRequested = false;
    needsRetry = await attemptSync();
  } while (isStarted && isRequested);
  activeRun = null;
  if (needsRetry) retryTimer = setTimeout(requestSync, getBackoffDelay(retryCount++));
  else retryCount = 0;
}

/** Resolves to whether another attempt should follow unprompted. */
async function attemptSync(): Promise<boolean> {
  try {
    const isPushComplete = await pushOutbox();
    const hasMorePages = await pullPage();
    if ((await resumeAfterSubscription()) || hasMorePages) isRequested = true;
    useSyncStatus.setState({ isOffline: !isPushComplete });
    return !isPushComplete || (await isAwaitingEstimate());
  } catch {
    useSyncStatus.setState({ isOffline: true });
    return true;
  }
}

/** An event normally announces the result; polling covers a WebSocket that is down. */
async function isAwaitingEstimate(): Promise<boolean> {
  const from = shiftLocalDate(formatLocalDate(new Date()), -ESTIMATE_POLL_DAY_COUNT);
  const meals = await readDatabase((sql) => localMeals.list(sql, { from }));
  return meals
    .filter((meal) => meal.rejectionCode === null)
    .some((meal) => [meal, ...meal.foods].some(({ status }) => status === 'estimating'));
}
