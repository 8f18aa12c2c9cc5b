/** The signed-in account's profile and guides, mirrored from SQLite for synchronous reads. */
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import * as guidesApi from '../api/guides';
import * as profileApi from '../api/profile';
import type { Guide, Profile, Schemas } from '../api/types';
import { readDatabase } from '../database/connection';
import { findDocument } from '../database/documents';
import { listGuides } from '../database/guides';
import { PROFILE_ENTITY_ID } from '../database/operations';
import { listOutbox } from '../database/outbox';
import { recordChange } from '../sync/changes';
import { requestSync } from '../sync/engine';
import { findLocalProfile } from '../sync/localViews';
import type { LocalDate } from '../utils/dates';

interface AccountState {
  /** Null only before the first sign-in, since closing screens still read it after a sign-out. */
  profile: Profile | null;
  /** Newest first. */
  guides: Guide[];
  unsentChangeCount: number;
  /** How far this device has downloaded the account. The first page includes today's meals. */
  download: 'none' | 'partial' | 'complete';
}

export const useAccountStore = create<AccountState>(() => ({
  profile: null,
  guides: [],
  unsentChangeCount: 0,
  download: 'none',
}));

export async function reloadAccount(): Promise<void> {
  const account = await readDatabase<AccountState>(async (sql) => {
    const position = await findDocument(sql, 'pullPosition');
    const outbox = await listOutbox(sql);
    return {
      profile: await findLocalProfile(sql),
      guides: await listGuides(sql),
      unsentChangeCount: outbox.filter((entry) => entry.entityId !== PROFILE_ENTITY_ID).length,
      download: position === null ? 'none' : position.isComplete ? 'complete' : 'partial',
    };
  });
  if (account.profile) useAccountStore.setState((previous) => replaceEqualDeep(previous, account));
}

function selectProfile({ profile }: AccountState): Profile {
  if (!profile) throw new Error('The profile was read before the first sign-in');
  return profile;
}

export function getProfile(): Profile {
  return selectProfile(useAccountStore.getState());
}

export function useProfile(): Profile {
  return useAccountStore(selectProfile);
}

export function useIsHistoryComplete(): boolean {
  return useAccountStore((state) => state.download === 'complete');
}

/** The guide that `date` had, or null for a date before the first guide. */
export function useGuide(date: LocalDate): Guide | null {
  return useAccountStore(
    ({ guides }) => guides.find((guide) => guide.effectiveDate <= date) ?? null,
  );
}

/** Works offline. */
export function updatePreferences(body: Omit<Schemas['ProfileUpdate'], 'handle'>): Promise<void> {
  return recordChange(PROFILE_ENTITY_ID, { type: 'updateProfile', body });
}

/** Works offline. */
export function clearUsualPortions(): Promise<void> {
  return recordChange(PROFILE_ENTITY_ID, { type: 'clearCorrections' });
}

/** Needs the server; rejects with an `ApiError` such as `handle_taken`. */
export async function saveHandle(handle: string): Promise<void> {
  await profileApi.updateProfile({ handle });
  await requestSync();
}

/** Needs the server; rejects with an `ApiError` such as `loss_goal_under_age`. */
export async function saveGuide(inputs: Schemas['GuideInputs']): Promise<void> {
  // The server dates the guide in the profile's time zone, so a changed zone goes first.
  if (getProfile().timeZone !== (await findConfirmedTimeZone())) await requestSync();
  await guidesApi.saveGuide(inputs);
  await requestSync();
}

async function findConfirmedTimeZone(): Promise<string | undefined> {
  return (await readDatabase((sql) => findDocument(sql, 'profile')))?.timeZone;
}
