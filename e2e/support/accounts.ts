import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import { API_URL } from './addresses';
import { TEST_TIME_ZONE } from './dates';

/** The fields of `AccountOptions` in backend/dev/accounts.py. The default is an adult subscriber. */
export interface AccountOptions {
  handle?: string;
  plan?: 'subscriber' | 'free' | 'freeUsed' | 'expired';
  /** Null leaves guide setup undone. */
  age?: number | null;
  historyDayCount?: number;
  timeZone?: string;
}

export type Account = Schemas['SessionResponse'];

export async function callApi<Body>(
  account: Account | null,
  method: string,
  path: string,
  body?: unknown,
): Promise<Body> {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${account?.token}` },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as Body);
}

export function createAccount(options: AccountOptions = {}): Promise<Account> {
  return callApi(null, 'POST', '/dev/accounts', { timeZone: TEST_TIME_ZONE, ...options });
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createHandle(): string {
  return `user_${randomUUID().slice(0, 8)}`;
}

export async function getLatestCode(email: string): Promise<string> {
  const path = `/dev/latest-code?email=${encodeURIComponent(email)}`;
  return (await callApi<{ code: string }>(null, 'GET', path)).code;
}

/** The server's copy of an account that fits in one page. */
export function fetchAccountData(account: Account): Promise<Schemas['SyncPage']> {
  return callApi(account, 'GET', '/sync?cursor=0');
}
