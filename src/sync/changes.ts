/** The ways in which the user's actions enter and leave the outbox. */
import { readDatabase, writeDatabase } from '../database/connection';
import type { Operation } from '../database/operations';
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
  const releaseTimer = setTimeout(() => void releaseDeletions(entityId), UNDO_PERIOD_MS);
  return () => {
    clearTimeout(releaseTimer);
    return removeFromOutbox((outbox) =>
      outbox.filter((entry) => entry.entityId === entityId && entry.state === 'held'),
    );
  };
}

/** Makes held deletions final: that of `entityId`, or else all. They supersede unsent edits. */
export async function releaseDeletions(entityId?: string): Promise<void> {
  const deletions = (await readDatabase(listOutbox)).filter(
    (entry) => entry.state === 'held' && (entityId ?? entry.entityId) === entry.entityId,
  );
  for (const deletion of deletions) {
    await removeFromOutbox(
      (outbox) =>
        outbox.filter((entry) => entry.entityId === deletion.entityId && entry.id !== deletion.id),
      (sql) => updateOutboxEntry(sql, { ...deletion, state: 'pending' }),
    );
  }
  if (deletions.length > 0) void requestSync();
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
  await removeFromOutbox((outbox) =>
    outbox.filter((entry) => entry.entityId === entityId && entry.state === 'rejected'),
  );
  void requestSync();
}
