import type { Schemas } from '../../src/api/types';
import { API_URL } from './addresses';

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
  return callApi(null, 'POST', '/dev/accounts', options);
}
