import { writeDatabase } from '../database/connection';
import { findPhotoKey } from '../database/operations';
import { deleteOutboxEntries, listOutbox, type OutboxEntry } from '../database/outbox';
import type { SqlConnection } from '../database/types';
import { getServices } from '../services/registry';

/**
 * Deletes the selected entries in one transaction with `alsoWrite`. Their photo files go only
 * after the commit, so that an interruption never leaves an entry without its photo.
 */
export async function removeFromOutbox(
  selectEntries: (outbox: OutboxEntry[]) => OutboxEntry[],
  alsoWrite?: (sql: SqlConnection) => Promise<void>,
): Promise<void> {
  let removedEntries: OutboxEntry[] = [];
  await writeDatabase(async (sql) => {
    removedEntries = selectEntries(await listOutbox(sql));
    await deleteOutboxEntries(sql, removedEntries);
    await alsoWrite?.(sql);
  });
  for (const { operation } of removedEntries) {
    const photoKey = findPhotoKey(operation);
    if (photoKey !== null) await getServices().photoFiles.remove(photoKey);
  }
}
