import { sendRequest } from './client';
import type { Schemas } from './types';

export function registerPushToken(data: Schemas['PushRegistration']): Promise<void> {
  return sendRequest({ method: 'PUT', url: '/push-token', data });
}
