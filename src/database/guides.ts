import type { Guide } from '../api/types';
import type { SqlConnection } from './types';

/** Newest first. */
export async function listGuides(sql: SqlConnection): Promise<Guide[]> {
  const rows = await sql.getAllAsync<{ json: string }>(
    'SELECT json FROM guides ORDER BY effective_date DESC',
    [],
  );
  return rows.map((row) => JSON.parse(row.json));
}

export async function saveGuides(sql: SqlConnection, guides: Guide[]): Promise<void> {
  if (guides.length === 0) return;
  await sql.runAsync(
    `INSERT OR REPLACE INTO guides (effective_date, json)
     SELECT value ->> 'effectiveDate', value FROM json_each(?)`,
    [JSON.stringify(guides)],
  );
}
