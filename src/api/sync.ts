import { sendRequest } from './client';
import type { Schemas } from './types';

export function fetchSyncPage(cursor: number): Promise<Schemas['SyncPage']> {
  return sendRequest({ url: '/sync', params: { cursor } });
}
