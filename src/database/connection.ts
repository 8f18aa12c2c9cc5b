import { applyMigrations } from './migrations';
import type { SqlConnection } from './types';

let connection: SqlConnection | undefined;
let lastTask: Promise<unknown> = Promise.resolve();
let afterWrite: () => Promise<unknown>;

/** `onWrite` runs after each committed write, and the write resolves after it. */
export async function initializeDatabase(
  newConnection: SqlConnection,
  onWrite: () => Promise<unknown>,
): Promise<void> {
  // secure_delete overwrites deleted rows, so that signing out leaves nothing in the file.
  await newConnection.execAsync('PRAGMA secure_delete = ON');
  await applyMigrations(newConnection);
  connection = newConnection;
  afterWrite = onWrite;
}

/** Tasks share one connection and run one at a time, so none sees another's open transaction. */
export function readDatabase<Result>(
  task: (sql: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const result = lastTask.then(() => {
    if (!connection) throw new Error('The database was used before initializeDatabase');
    return task(connection);
  });
  lastTask = result.catch(() => undefined);
  return result;
}

/** Runs `task` in one transaction. */
export async function writeDatabase(task: (sql: SqlConnection) => Promise<void>): Promise<void> {
  await readDatabase((sql) => sql.withTransactionAsync(() => task(sql)));
  await afterWrite();
}
