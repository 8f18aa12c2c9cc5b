import { buildMeal, buildNewWeight, buildSession, buildWeight } from '../testing/builders';
import { createSqlJsConnection } from '../testing/sqlJsConnection';
import { saveDocument } from './documents';
import { mealTable } from './meals';
import { applyMigrations, MIGRATIONS } from './migrations';
import { insertOutboxEntry, listOutbox } from './outbox';
import type { SqlConnection } from './types';
import { weightTable } from './weights';

const NEXT_MIGRATION = 'ALTER TABLE outbox ADD COLUMN attempt_count INTEGER NOT NULL DEFAULT 0';
const CREATE_WEIGHT = { type: 'createWeight', body: buildNewWeight('new') } as const;

let sql: SqlConnection;

beforeEach(async () => {
  sql = await createSqlJsConnection();
  await applyMigrations(sql, MIGRATIONS.slice(0, 1));
  await saveDocument(sql, 'profile', buildSession().profile);
  await mealTable.save(sql, [buildMeal()]);
  await weightTable.save(sql, [buildWeight()]);
  await insertOutboxEntry(sql, 'new', CREATE_WEIGHT, 'pending');
});

async function expectAllRows(): Promise<void> {
  expect(await mealTable.listInRange(sql, {})).toEqual([buildMeal()]);
  expect(await weightTable.listInRange(sql, {})).toEqual([buildWeight()]);
  expect(await listOutbox(sql)).toMatchObject([{ operation: CREATE_WEIGHT, state: 'pending' }]);
}

test('migrates a populated database with a non-empty outbox and loses no row', async () => {
  await applyMigrations(sql, [...MIGRATIONS, NEXT_MIGRATION]);

  await expectAllRows();
  expect(await sql.getAllAsync('SELECT attempt_count FROM outbox', [])).toHaveLength(1);
});

test('applies each migration once', async () => {
  await applyMigrations(sql, [...MIGRATIONS, NEXT_MIGRATION]);
  await applyMigrations(sql, [...MIGRATIONS, NEXT_MIGRATION]);

  await expectAllRows();
});

test('rolls a failing migration back', async () => {
  const failingMigration = 'DELETE FROM outbox; DROP TABLE missing';

  await expect(applyMigrations(sql, [...MIGRATIONS, failingMigration])).rejects.toThrow('missing');

  await applyMigrations(sql);
  await expectAllRows();
});

test('refuses a database that a newer app wrote', async () => {
  await applyMigrations(sql, [...MIGRATIONS, NEXT_MIGRATION]);

  await expect(applyMigrations(sql)).rejects.toThrow('is newer than');
});
