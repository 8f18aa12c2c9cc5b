import { ApiError, GATEWAY_ERROR_CODE } from '../api/errors';
import { readDatabase, writeDatabase } from '../database/connection';
import { PROFILE_ENTITY_ID } from '../database/operations';
import { listOutbox, updateOutboxEntry, type OutboxEntry } from '../database/outbox';
import { removeFromOutbox } from './outboxCleanup';
import { sendOperation } from './sendOperation';

/**
 * Sends the outbox in order. An entry that cannot go on blocks only the later entries of its own
 * meal or weight. Resolves to false when a server error left an entry to retry, and rejects when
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
      if (!(error instanceof ApiError) || error.status === null || error.status === 401)
        throw error;
      if (isRejection(error.status, error.code)) await settleRejection(entry, error.code);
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

function isRejection(status: number, code: string): boolean {
  return status === 413 || (status < 500 && code !== GATEWAY_ERROR_CODE);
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
