/** The ways in which the user's actions enter and leave the outbox. */
import { readDatabase, writeDatabase } from '../database/connection';
import { isCreation, type Operation } from '../database/operations';
import {
  insertOutboxEntry,
  listOutbox,
  updateOutboxEntry,
  type OutboxEntry,
} from '../database/outbox';
import { requestSync } from './engine';
import { removeFromOutbox } from './outboxCleanup';

/** Longer than the snackbar that offers Undo. */
export const UNDO_PERIOD_MS = 12_000;

export type Undo = () => Promise<void>;

/** Resolves once the change is stored and visible; sending follows in the background. */
export async function recordChange(entityId: string, operation: Operation): Promise<void> {
  await writeDatabase((sql) => insertOutboxEntry(sql, entityId, operation, 'pending'));
  void requestSync();
}

/** Hides the entity at once, and holds the request back while it can be undone. */
export async function recordDeletion(
  entityId: string,
  type: 'deleteMeal' | 'deleteWeight',
): Promise<Undo> {
  await writeDatabase((sql) => insertOutboxEntry(sql, entityId, { type }, 'held'));
  const releaseTimer = setTimeout(() => void releaseDeletion(entityId), UNDO_PERIOD_MS);
  return () => {
    clearTimeout(releaseTimer);
    return removeFromOutbox((outbox) =>
      outbox.filter((entry) => entry.entityId === entityId && entry.state === 'held'),
    );
  };
}

/** Makes all held deletions final. */
export async function releaseDeletions(): Promise<void> {
  const outbox = await readDatabase(listOutbox);
  for (const entry of outbox) {
    if (entry.state === 'held') await releaseDeletion(entry.entityId);
  }
}

/** A deletion supersedes the entity's other entries. One transaction, so Undo cannot interleave. */
async function releaseDeletion(entityId: string): Promise<void> {
  let deletion: OutboxEntry | undefined;
  await removeFromOutbox(
    (outbox) => {
      const entries = outbox.filter((entry) => entry.entityId === entityId);
      deletion = entries.find((entry) => entry.state === 'held');
      return deletion ? entries.filter((entry) => entry !== deletion) : [];
    },
    async (sql) => deletion && updateOutboxEntry(sql, { ...deletion, state: 'pending' }),
  );
  void requestSync();
}

export async function findRejectedChange(entityId: string): Promise<OutboxEntry | undefined> {
  const outbox = await readDatabase(listOutbox);
  return outbox.find((entry) => entry.entityId === entityId && entry.state === 'rejected');
}

/** Sends the entity's rejected change again, or `replacement` in its position. */
export async function retryRejectedChange(
  entityId: string,
  replacement?: Operation,
): Promise<void> {
  const entry = await findRejectedChange(entityId);
  if (!entry) return;
  const operation = replacement ?? entry.operation;
  await writeDatabase((sql) =>
    updateOutboxEntry(sql, { ...entry, operation, state: 'pending', rejectionCode: null }),
  );
  void requestSync();
}

/** Discarding a rejected creation removes the meal or weight. */
export async function discardRejectedChange(entityId: string): Promise<void> {
  await removeFromOutbox((outbox) => {
    const entries = outbox.filter((entry) => entry.entityId === entityId);
    const rejectedEntries = entries.filter((entry) => entry.state === 'rejected');
    return rejectedEntries.some(({ operation }) => isCreation(operation))
      ? entries
      : rejectedEntries;
  });
  void requestSync();
}
