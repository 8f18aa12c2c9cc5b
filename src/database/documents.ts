import type { Circle } from '../api/circle';
import type { Profile } from '../api/types';
import type { SqlConnection } from './types';

/** The values of which the signed-in account has exactly one. */
interface Documents {
  profile: Profile;
  circle: Circle | null;
  pullPosition: { cursor: number; isComplete: boolean };
}

export async function findDocument<Key extends keyof Documents>(
  sql: SqlConnection,
  key: Key,
): Promise<Documents[Key] | null> {
  const [row] = await sql.getAllAsync<{ json: string }>(
    'SELECT json FROM documents WHERE key = ?',
    [key],
  );
  return row ? JSON.parse(row.json) : null;
}

export async function saveDocument<Key extends keyof Documents>(
  sql: SqlConnection,
  key: Key,
  value: Documents[Key],
): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO documents (key, json) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}

/** Empties every table that a pull can fill again, which is all but the outbox. */
export function deletePulledData(sql: SqlConnection): Promise<void> {
  return sql.execAsync(
    'DELETE FROM meals; DELETE FROM weights; DELETE FROM guides; DELETE FROM documents',
  );
}
