/**
 * What screens read: the server's last confirmed rows with the outbox applied on top. A pull
 * writes only confirmed rows, so it cannot overwrite an unsent change.
 */
import type { Meal, Profile, WeightEntry } from '../api/types';
import type { DatedTable, DateRange } from '../database/datedTable';
import { findDocument } from '../database/documents';
import { mealTable } from '../database/meals';
import { listOutbox, type OutboxEntry } from '../database/outbox';
import type { SqlConnection } from '../database/types';
import { weightTable } from '../database/weights';
import { projectMeal } from './mealProjection';

export interface SyncDetails {
  hasUnsentChanges: boolean;
  /** The API error code with which the server refused a change, until the user resolves it. */
  rejectionCode: string | null;
}

export type LocalMeal = Meal & SyncDetails;
export type LocalWeight = WeightEntry & SyncDetails;

class LocalView<Entity extends { id: string }> {
  constructor(
    private readonly table: DatedTable<Entity>,
    private readonly project: (entity: Entity | null, entry: OutboxEntry) => Entity | null,
  ) {}

  async find(sql: SqlConnection, id: string): Promise<(Entity & SyncDetails) | null> {
    const [confirmedEntity] = await this.table.listByIds(sql, [id]);
    return this.applyOutbox(id, confirmedEntity ?? null, await listOutbox(sql));
  }

  /** In no particular order. With `dateCount`, at least that many of the newest dates. */
  async list(
    sql: SqlConnection,
    range: DateRange,
    dateCount?: number,
  ): Promise<(Entity & SyncDetails)[]> {
    const outbox = await listOutbox(sql);
    const changedIds = outbox.map((entry) => entry.entityId);
    const confirmedEntities = [
      ...(await this.table.listInRange(sql, range, dateCount && dateCount + outbox.length)),
      // An unsent change can move a row into the range.
      ...(outbox.length > 0 ? await this.table.listByIds(sql, changedIds) : []),
    ];
    const confirmedById = new Map(confirmedEntities.map((entity) => [entity.id, entity]));
    return [...new Set([...confirmedById.keys(), ...changedIds])]
      .flatMap((id) => this.applyOutbox(id, confirmedById.get(id) ?? null, outbox) ?? [])
      .filter((entity) => isInRange(this.table.getDate(entity), range));
  }

  private applyOutbox(
    id: string,
    confirmedEntity: Entity | null,
    outbox: OutboxEntry[],
  ): (Entity & SyncDetails) | null {
    const entries = outbox.filter((entry) => entry.entityId === id);
    const entity = entries.reduce(this.project, confirmedEntity);
    const rejectionCode = entries.find((entry) => entry.rejectionCode)?.rejectionCode ?? null;
    return entity && { ...entity, hasUnsentChanges: entries.length > 0, rejectionCode };
  }
}

export const localMeals = new LocalView(mealTable, projectMeal);
export const localWeights = new LocalView(weightTable, projectWeight);

export async function findLocalProfile(sql: SqlConnection): Promise<Profile | null> {
  const profile = await findDocument(sql, 'profile');
  return profile && (await listOutbox(sql)).reduce(projectProfile, profile);
}

function isInRange(date: string, { from = date, to = date }: DateRange): boolean {
  return from <= date && date <= to;
}

function projectWeight(
  weight: WeightEntry | null,
  { operation, createdAt }: OutboxEntry,
): WeightEntry | null {
  switch (operation.type) {
    case 'createWeight':
      return weight ?? { note: null, ...operation.body, createdAt };
    case 'updateWeight':
      return weight && { ...weight, note: null, ...operation.body };
    case 'deleteWeight':
      return null;
    default:
      return weight;
  }
}

function projectProfile(profile: Profile, { operation }: OutboxEntry): Profile {
  if (operation.type === 'clearCorrections') return { ...profile, correctionCount: 0 };
  if (operation.type !== 'updateProfile') return profile;
  const { timeZone, theme, weightUnit, heightUnit, reminder } = operation.body;
  return {
    ...profile,
    timeZone: timeZone ?? profile.timeZone,
    theme: theme ?? profile.theme,
    weightUnit: weightUnit ?? profile.weightUnit,
    heightUnit: heightUnit ?? profile.heightUnit,
    reminders: profile.reminders.map((old) => (old.slot === reminder?.slot ? reminder : old)),
  };
}
