/** Signing in and out, and the background work that runs in between. */
import { create } from 'zustand';
import * as authApi from '../api/auth';
import { closeApiSession, openApiSession } from '../api/client';
import * as profileApi from '../api/profile';
import type { Schemas } from '../api/types';
import { initializeDatabase, readDatabase, writeDatabase } from '../database/connection';
import { deletePulledData, findDocument, saveDocument } from '../database/documents';
import type { SqlConnection } from '../database/types';
import { getServices } from '../services/registry';
import { releaseDeletions } from '../sync/changes';
import { requestSync, startSync, stopSync } from '../sync/engine';
import { startLiveUpdates, stopLiveUpdates } from '../sync/liveUpdates';
import { removeFromOutbox } from '../sync/outboxCleanup';
import { getDeviceTimeZone } from '../utils/dates';
import { getProfile, reloadAccount, updatePreferences } from './accountStore';
import { queryClient, refreshLocalQueries } from './queries';

export { requestCode } from '../api/auth';

interface SessionState {
  phase: 'loading' | 'signedOut' | 'signedIn';
  /** The account whose session expired. Its unsent changes resume when it signs in again. */
  expiredEmail: string | null;
}

export const useSessionStore = create<SessionState>(() => ({
  phase: 'loading',
  expiredEmail: null,
}));

let activeToken: string | null = null;

/** Opens the stored session without waiting for the network. */
export async function restoreSession(connection: SqlConnection): Promise<void> {
  await initializeDatabase(connection, () => Promise.all([reloadAccount(), refreshLocalQueries()]));
  const token = await getServices().tokenStorage.read();
  const profile = await readDatabase((sql) => findDocument(sql, 'profile'));
  if (token && profile) {
    await reloadAccount();
    await startSession(token);
  } else {
    useSessionStore.setState({ phase: 'signedOut', expiredEmail: profile?.email ?? null });
  }
}

/** Rejects with an `ApiError` such as `code_incorrect` or `code_expired`. */
export async function signInWithCode(email: string, code: string): Promise<void> {
  await adoptSession(await authApi.verifyCode({ email, code }));
}

export async function adoptSession({ token, profile }: Schemas['SessionResponse']): Promise<void> {
  await stopSession();
  await writeDatabase(async (sql) => {
    if ((await findDocument(sql, 'profile'))?.id !== profile.id) await deletePulledData(sql);
    await saveDocument(sql, 'profile', profile);
  });
  queryClient.clear();
  await getServices().tokenStorage.write(token);
  await startSession(token);
}

/** Catches up with the server after the app or the network was away. */
export async function resumeSession(): Promise<void> {
  if (activeToken === null) return;
  startLiveUpdates(activeToken);
  const timeZone = getDeviceTimeZone();
  if (timeZone !== getProfile().timeZone) await updatePreferences({ timeZone });
  else void requestSync();
}

/** Discards unsent changes. It also succeeds offline; the server's session then expires unused. */
export async function signOut(): Promise<void> {
  stopLiveUpdates();
  await authApi.revokeSession().catch(() => undefined);
  await wipeDevice();
}

/** Needs the server; rejects with an `ApiError`. */
export async function deleteAccount(): Promise<void> {
  await profileApi.deleteAccount();
  await wipeDevice();
}

async function startSession(token: string): Promise<void> {
  activeToken = token;
  openApiSession(token, () => void expireSession());
  await releaseDeletions();
  startSync();
  useSessionStore.setState({ phase: 'signedIn', expiredEmail: null });
  await resumeSession();
}

async function stopSession(expiredEmail: string | null = null): Promise<void> {
  activeToken = null;
  stopLiveUpdates();
  closeApiSession();
  useSessionStore.setState({ phase: 'signedOut', expiredEmail });
  await Promise.all([stopSync(), getServices().tokenStorage.remove()]);
}

function expireSession(): Promise<void> {
  return stopSession(getProfile().email);
}

async function wipeDevice(): Promise<void> {
  await stopSession();
  await removeFromOutbox((outbox) => outbox, deletePulledData);
  queryClient.clear();
}
