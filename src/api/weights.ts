import { sendRequest } from './client';
import type { Schemas, WeightEntry } from './types';

export function createWeight(data: Schemas['NewWeight']): Promise<WeightEntry> {
  return sendRequest({ method: 'POST', url: '/weights', data });
}

export function updateWeight(
  weightId: string,
  data: Schemas['WeightValues'],
): Promise<WeightEntry> {
  return sendRequest({ method: 'PUT', url: `/weights/${weightId}`, data });
}

export function deleteWeight(weightId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/weights/${weightId}` });
}
