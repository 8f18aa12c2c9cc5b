const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential, with jitter so that devices do not all return to a restarted server at once. */
export function getBackoffDelay(previousAttemptCount: number): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** previousAttemptCount, MAX_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}
