import { sendRequest } from './client';
import type { Profile, Schemas } from './types';

export function submitPurchase(data: Schemas['PurchaseSubmission']): Promise<Profile> {
  return sendRequest({ method: 'POST', url: '/subscriptions', data });
}
