import { sendRequest } from './client';
import type { Profile, Schemas } from './types';

export function updateProfile(data: Schemas['ProfileUpdate']): Promise<Profile> {
  return sendRequest({ method: 'PATCH', url: '/me', data });
}

export function clearCorrections(): Promise<Profile> {
  return sendRequest({ method: 'DELETE', url: '/me/corrections' });
}

export function deleteAccount(): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/me' });
}
