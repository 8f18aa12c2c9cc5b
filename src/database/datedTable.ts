import type { LocalDate } from '../utils/dates';
import type { SqlConnection, SqlValue } from './types';

export interface DateRange {
  from?: LocalDate;
  to?: LocalDate;
}

/** A table of the server's rows, each stored as JSON and indexed by its date. */
export class DatedTable<Entity extends { id: string }> {
  constructor(
    private readonly tableName: 'meals' | 'weights',
    readonly getDate: (entity: Entity) => LocalDate,
  ) {}

  /** Newest date first. `dateCount` keeps only that many of the newest dates. */
  listInRange(sql: SqlConnection, range: DateRange, dateCount = -1): Promise<Entity[]> {
    return this.select(
      sql,
      `date IN (SELECT DISTINCT date FROM ${this.tableName}
                WHERE date BETWEEN ? AND ? ORDER BY date DESC LIMIT ?)
       ORDER BY date DESC`,
      [range.from ?? '0000', range.to ?? '9999', dateCount],
    );
  }

  listByIds(sql: SqlConnection, ids: string[]): Promise<Entity[]> {
    return this.select(sql, 'id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
  }

  /** One statement for all rows, since each call to SQLite is an asynchronous round trip. */
  async save(sql: SqlConnection, entities: Entity[]): Promise<void> {
    if (entities.length === 0) return;
    const rows = entities.map((entity) => [entity.id, this.getDate(entity), entity]);
    await sql.runAsync(
      `INSERT OR REPLACE INTO ${this.tableName} (id, date, json)
       SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)`,
      [JSON.stringify(rows)],
    );
  }

  async delete(sql: SqlConnection, ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    await sql.runAsync(
      `DELETE FROM ${this.tableName} WHERE id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(ids)],
    );
  }

  private async select(sql: SqlConnection, clause: string, values: SqlValue[]): Promise<Entity[]> {
    const rows = await sql.getAllAsync<{ json: string }>(
      `SELECT json FROM ${this.tableName} WHERE ${clause}`,
      values,
    );
    return rows.map((row) => JSON.parse(row.json));
  }
}
