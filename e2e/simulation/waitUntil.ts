import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 30;

export async function waitUntil(description: string, isMet: () => Promise<boolean>): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting until ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
