import type { Meal, Schemas } from '../../src/api/types';
import { callApi, type Account } from '../support/accounts';

/** A simulated account fits in one page. */
export function fetchServerState(account: Account): Promise<Schemas['SyncPage']> {
  return callApi(account, 'GET', '/sync');
}

export function isEstimating(meal: Meal): boolean {
  return [meal, ...meal.foods].some(({ status }) => status === 'estimating');
}
