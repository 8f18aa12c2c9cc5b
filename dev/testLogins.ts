import { sendRequest } from '../src/api/client';
import type { Schemas } from '../src/api/types';
import type { Services } from '../src/services/types';
import { adoptSession, useSessionStore } from '../src/store/sessionStore';

export function listTestLogins(): Promise<{ label: string; email: string }[]> {
  return sendRequest({ url: '/dev/logins' });
}

export function getLatestCode(): Promise<{ email: string; code: string } | null> {
  return sendRequest({ url: '/dev/latest-code' });
}

export async function signInAs(email: string): Promise<void> {
  await adoptSession(
    await sendRequest<Schemas['SessionResponse']>({
      method: 'POST',
      url: '/dev/sign-in',
      data: { email },
    }),
  );
}

/** In the browser, `/?signInAs=<email>` signs in to that account once the app has started. */
export function signInFromAddressBar({ tokenStorage }: Services): void {
  const email = new URLSearchParams(location.search).get('signInAs');
  if (!email) return;
  history.replaceState(null, '', location.pathname);
  // Without a token the app starts signed out and never shows the previous account.
  void tokenStorage.remove();
  const unsubscribe = useSessionStore.subscribe(() => {
    unsubscribe();
    void signInAs(email);
  });
}
