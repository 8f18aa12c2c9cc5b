import type { SqlConnection } from './types';

/**
 * Entry n upgrades the database from version n to n + 1. Never edit a released entry. The JSON
 * in these tables is part of the format: a change to its shape also needs a migration.
 */
export const MIGRATIONS = [
  `CREATE TABLE meals (id TEXT PRIMARY KEY, date TEXT NOT NULL, json TEXT NOT NULL);
   CREATE INDEX meals_by_date ON meals (date);
   CREATE TABLE weights (id TEXT PRIMARY KEY, date TEXT NOT NULL, json TEXT NOT NULL);
   CREATE INDEX weights_by_date ON weights (date);
   CREATE TABLE guides (effective_date TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE documents (key TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE outbox (
     id INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL,
     entity_id TEXT NOT NULL,
     operation TEXT NOT NULL,
     state TEXT NOT NULL,
     rejection_code TEXT,
     created_at TEXT NOT NULL
   );`,
];

export async function applyMigrations(sql: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new Error(`Database version ${storedVersion} is newer than version ${migrations.length}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await sql.withTransactionAsync(() =>
      sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
