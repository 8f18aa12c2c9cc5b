import initSqlJs from 'sql.js';
import type { SqlConnection, SqlValue } from '../database/types';

/** A real, in-memory SQLite database for tests. */
export async function createSqlJsConnection(): Promise<SqlConnection> {
  const database = new (await initSqlJs()).Database();
  return {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, parameters) {
      database.run(source, parameters);
    },
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      const statement = database.prepare(source, parameters);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
