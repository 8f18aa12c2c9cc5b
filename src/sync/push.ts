import { ApiError, GATEWAY_ERROR_CODE } from '../api/errors';
import { readDatabase, writeDatabase } from '../database/connection';
import { findPhotoKey, PROFILE_ENTITY_ID } from '../database/operations';
import { listOutbox, updateOutboxEntry, type OutboxEntry } from '../database/outbox';
import { removeFromOutbox } from './outboxCleanup';
import { sendOperation } from './sendOperation';

/**
 * Sends the outbox in order. An entry that cannot go on blocks only the later entries of its own
 * meal or weight. Resolves to false when a failure left an entry to retry, and rejects when
 * the server is unreachable or the session has ended.
 */
export async function pushOutbox(): Promise<boolean> {
  const deferredEntityIds = new Set<string>();
  for (;;) {
    const entry = findNextEntry(await readDatabase(listOutbox), deferredEntityIds);
    if (!entry) return deferredEntityIds.size === 0;
    try {
      await pushEntry(entry);
    } catch (error) {
      if (affectsAllEntries(error, entry)) throw error;
      if (error instanceof ApiError && isRejection(error)) await settleRejection(entry, error.code);
      else deferredEntityIds.add(entry.entityId);
    }
  }
}

function findNextEntry(
  outbox: OutboxEntry[],
  deferredEntityIds: Set<string>,
): OutboxEntry | undefined {
  const blockedEntityIds = new Set(deferredEntityIds);
  for (const entry of outbox) {
    if (entry.state !== 'pending') blockedEntityIds.add(entry.entityId);
    if (!blockedEntityIds.has(entry.entityId)) return entry;
  }
  return undefined;
}

async function pushEntry(entry: OutboxEntry): Promise<void> {
  const saveResponse = await sendOperation(entry);
  await removeFromOutbox(() => [entry], saveResponse);
}

/** On a slow connection an upload can time out while smaller requests succeed. */
function affectsAllEntries(error: unknown, entry: OutboxEntry): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === 401 || (error.status === null && findPhotoKey(entry.operation) === null);
}

function isRejection({ status, code }: ApiError): boolean {
  return status === 413 || (status !== null && status < 500 && code !== GATEWAY_ERROR_CODE);
}

async function settleRejection(entry: OutboxEntry, code: string): Promise<void> {
  // `not_found` means deleted on another device, and a deletion beats an edit. The only profile
  // value that can be refused is the device's time zone name, which the user cannot correct.
  if (code === 'not_found' || entry.entityId === PROFILE_ENTITY_ID) {
    await removeFromOutbox(() => [entry]);
  } else {
    await writeDatabase((sql) =>
      updateOutboxEntry(sql, { ...entry, state: 'rejected', rejectionCode: code }),
    );
  }
}
