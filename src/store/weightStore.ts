/** The weight log. Each change works offline, and resolves once it is stored and visible. */
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import type { Schemas } from '../api/types';
import { readDatabase } from '../database/connection';
import type { DateRange } from '../database/datedTable';
import type { SqlConnection } from '../database/types';
import { recordChange, recordDeletion, type Undo } from '../sync/changes';
import { localWeights, type LocalWeight } from '../sync/localViews';
import { useLocalQuery } from './queries';

export type { LocalWeight };

/** Newest first. */
export function useWeights(range: DateRange): UseQueryResult<LocalWeight[]> {
  return useLocalQuery(['weights', range], (sql) => listSortedWeights(sql, range));
}

/** Newest first. When `limit` grows, the previous result stays until the longer one is read. */
export function useNewestWeights(limit: number): UseQueryResult<LocalWeight[]> {
  return useLocalQuery(['newestWeights', limit], (sql) => listSortedWeights(sql, {}, limit), {
    placeholderData: keepPreviousData,
  });
}

export function readWeights(): Promise<LocalWeight[]> {
  return readDatabase((sql) => listSortedWeights(sql, {}));
}

export function addWeight(body: Schemas['NewWeight']): Promise<void> {
  return recordChange(body.id, { type: 'createWeight', body });
}

export function updateWeight(weightId: string, body: Schemas['WeightValues']): Promise<void> {
  return recordChange(weightId, { type: 'updateWeight', body });
}

export function deleteWeight(weightId: string): Promise<Undo> {
  return recordDeletion(weightId, 'deleteWeight');
}

async function listSortedWeights(
  sql: SqlConnection,
  range: DateRange,
  limit?: number,
): Promise<LocalWeight[]> {
  const weights = await localWeights.list(sql, range, limit);
  return weights
    .sort((first, second) => (getSortKey(first) > getSortKey(second) ? -1 : 1))
    .slice(0, limit);
}

function getSortKey(weight: LocalWeight): string {
  return `${weight.date} ${weight.createdAt}`;
}
