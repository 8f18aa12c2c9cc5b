/** Each action needs the server, rejects with an `ApiError`, and resolves once it is visible. */
import * as circleApi from '../api/circle';
import type { Emoji, Member } from '../api/circle';
import { ApiError } from '../api/errors';
import { refreshCircle } from './circleCache';

export { createReport, searchMember } from '../api/circle';

export function sendFriendRequest({ handle }: Member): Promise<void> {
  return refreshAfter(circleApi.sendFriendRequest(handle));
}

export function acceptRequest({ id }: Member): Promise<void> {
  return refreshAfter(circleApi.answerRequest(id, 'accept'));
}

export function declineRequest({ id }: Member): Promise<void> {
  return refreshAfter(circleApi.answerRequest(id, 'decline'));
}

/** Cancels a request or removes a friend. */
export function endFriendship({ id }: Member): Promise<void> {
  return refreshAfter(circleApi.endFriendship(id));
}

export function blockMember({ id }: Member): Promise<void> {
  return refreshAfter(circleApi.blockMember(id));
}

export function unblockMember({ id }: Member): Promise<void> {
  return refreshAfter(circleApi.unblockMember(id));
}

/** A null `emoji` removes the reaction. */
export function setReaction(mealId: string, emoji: Emoji | null): Promise<void> {
  return refreshAfter(
    emoji === null ? circleApi.deleteReaction(mealId) : circleApi.saveReaction(mealId, emoji),
  );
}

async function refreshAfter(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    // A 404 means that the cache still lists a request or a meal that is gone.
    if (error instanceof ApiError && error.status === 404) await refreshCircle();
    throw error;
  }
  await refreshCircle();
}
