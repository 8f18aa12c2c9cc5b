import type { Operation } from './operations';
import type { SqlConnection } from './types';

/** `held` is a deletion that can still be undone. `rejected` awaits the user's decision. */
export type OutboxState = 'pending' | 'held' | 'rejected';

export interface OutboxEntry {
  id: number;
  entityId: string;
  operation: Operation;
  state: OutboxState;
  rejectionCode: string | null;
  createdAt: string;
}

/** Rows of an account whose session expired stay, unseen, while another account is signed in. */
const CURRENT_USER_ID = "(SELECT json ->> 'id' FROM documents WHERE key = 'profile')";

/** Oldest first. */
export async function listOutbox(sql: SqlConnection): Promise<OutboxEntry[]> {
  const rows = await sql.getAllAsync<Omit<OutboxEntry, 'operation'> & { operation: string }>(
    `SELECT id, entity_id AS entityId, operation, state, rejection_code AS rejectionCode,
            created_at AS createdAt
     FROM outbox WHERE user_id = ${CURRENT_USER_ID} ORDER BY id`,
    [],
  );
  return rows.map((row) => ({ ...row, operation: JSON.parse(row.operation) }));
}

export async function insertOutboxEntry(
  sql: SqlConnection,
  entityId: string,
  operation: Operation,
  state: OutboxState,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO outbox (user_id, entity_id, operation, state, created_at)
     VALUES (${CURRENT_USER_ID}, ?, ?, ?, ?)`,
    [entityId, JSON.stringify(operation), state, new Date().toISOString()],
  );
}

export async function updateOutboxEntry(sql: SqlConnection, entry: OutboxEntry): Promise<void> {
  await sql.runAsync(
    'UPDATE outbox SET operation = ?, state = ?, rejection_code = ? WHERE id = ?',
    [JSON.stringify(entry.operation), entry.state, entry.rejectionCode, entry.id],
  );
}

export async function deleteOutboxEntries(
  sql: SqlConnection,
  entries: OutboxEntry[],
): Promise<void> {
  await sql.runAsync('DELETE FROM outbox WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(entries.map((entry) => entry.id)),
  ]);
}
