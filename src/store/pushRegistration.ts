/** Push is optional, so these functions never reject. The next foreground repeats a failure. */
import { registerPushToken } from '../api/push';
import type { PushRegistration } from '../services/push';
import { getServices } from '../services/registry';

/** Asks for the notification permission if it is undecided. */
export function enablePush(): Promise<void> {
  return submitRegistration(getServices().push.register());
}

/** Attaches the device's current token to this session, without any prompt. */
export function refreshPushToken(): Promise<void> {
  return submitRegistration(getServices().push.getRegistration());
}

function submitRegistration(pendingRegistration: Promise<PushRegistration | null>): Promise<void> {
  return pendingRegistration
    .then((registration) => (registration ? registerPushToken(registration) : undefined))
    .catch(() => undefined);
}
