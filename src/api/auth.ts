import { sendRequest } from './client';
import type { Schemas } from './types';

const MAIL_TIMEOUT_MS = 30_000;
const SIGN_OUT_TIMEOUT_MS = 3_000;

export function requestCode(email: string): Promise<void> {
  const data: Schemas['SignInRequest'] = { email };
  return sendRequest({ method: 'POST', url: '/auth/request', data, timeout: MAIL_TIMEOUT_MS });
}

export function verifyCode(
  data: Schemas['SignInVerification'],
): Promise<Schemas['SessionResponse']> {
  return sendRequest({ method: 'POST', url: '/auth/verify', data });
}

export function revokeSession(): Promise<void> {
  return sendRequest({ method: 'DELETE', url: '/auth/session', timeout: SIGN_OUT_TIMEOUT_MS });
}
