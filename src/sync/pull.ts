import { fetchMeals } from '../api/meals';
import { fetchSyncPage } from '../api/sync';
import type { Guide, Meal } from '../api/types';
import { readDatabase, writeDatabase } from '../database/connection';
import { findDocument, saveDocument } from '../database/documents';
import { saveGuides } from '../database/guides';
import { mealTable } from '../database/meals';
import { listOutbox, updateOutboxEntry } from '../database/outbox';
import { weightTable } from '../database/weights';
import { formatLocalDate } from '../utils/dates';
import { removeFromOutbox } from './outboxCleanup';

/** Stores the next page of the server's changes, and resolves to whether more pages follow. */
export async function pullPage(): Promise<boolean> {
  const position = await readDatabase((sql) => findDocument(sql, 'pullPosition'));
  const page = await fetchSyncPage(position?.cursor ?? 0);
  // Pages run oldest first, so a long first pull would reach today's meals last.
  const todaysMeals = !position && page.hasMore ? await pullToday(page.guides) : [];

  const deletedIds = new Set([...page.deletedMealIds, ...page.deletedWeightIds]);
  await removeFromOutbox(
    (outbox) => outbox.filter((entry) => deletedIds.has(entry.entityId)),
    async (sql) => {
      await saveDocument(sql, 'profile', page.profile);
      await saveGuides(sql, page.guides);
      await mealTable.save(sql, [...page.meals, ...todaysMeals]);
      await mealTable.delete(sql, page.deletedMealIds);
      await weightTable.save(sql, page.weights);
      await weightTable.delete(sql, page.deletedWeightIds);
      await saveDocument(sql, 'pullPosition', { cursor: page.cursor, isComplete: !page.hasMore });
    },
  );
  return page.hasMore;
}

/** A small transaction of its own, so that Today does not wait for a full page to be stored. */
async function pullToday(guides: Guide[]): Promise<Meal[]> {
  const meals = await fetchMeals(formatLocalDate(new Date()));
  await writeDatabase(async (sql) => {
    await saveGuides(sql, guides);
    await mealTable.save(sql, meals);
  });
  return meals;
}

/** Queues again what was refused for lack of a subscription. Resolves to whether there was any. */
export async function resumeAfterSubscription(): Promise<boolean> {
  const entries = await readDatabase(async (sql) => {
    const profile = await findDocument(sql, 'profile');
    const outbox = profile?.proActive ? await listOutbox(sql) : [];
    return outbox.filter((entry) => entry.rejectionCode === 'subscription_required');
  });
  for (const entry of entries) {
    await writeDatabase((sql) =>
      updateOutboxEntry(sql, { ...entry, state: 'pending', rejectionCode: null }),
    );
  }
  return entries.length > 0;
}
