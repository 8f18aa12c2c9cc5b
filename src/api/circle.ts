import { sendRequest } from './client';
import type { Schemas } from './types';

export type Circle = Schemas['CircleResponse'];
export type Member = Schemas['Member'];
export type Friend = Schemas['Friend'];
export type SharedMeal = Schemas['SharedMeal'];
export type ReceivedReaction = Schemas['ReceivedReaction'];
export type Emoji = ReceivedReaction['emoji'];
export type NewReport = Schemas['NewReport'];

export function getCircle(): Promise<Circle> {
  return sendRequest({ url: '/circle/today' });
}

export function searchMember(handle: string): Promise<Member> {
  return sendRequest({ method: 'POST', url: '/circle/search', data: { handle } });
}

export function sendFriendRequest(handle: string): Promise<Schemas['FriendRequestResult']> {
  return sendRequest({ method: 'POST', url: '/friendships', data: { handle } });
}

export function answerRequest(memberId: string, answer: 'accept' | 'decline'): Promise<void> {
  return sendRequest({ method: 'POST', url: `/friendships/${memberId}/${answer}` });
}

export function endFriendship(memberId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/friendships/${memberId}` });
}

export function blockMember(memberId: string): Promise<void> {
  return sendRequest({ method: 'PUT', url: `/blocks/${memberId}` });
}

export function unblockMember(memberId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/blocks/${memberId}` });
}

export function createReport(data: NewReport): Promise<void> {
  return sendRequest({ method: 'POST', url: '/reports', data });
}

export function saveReaction(mealId: string, emoji: Emoji): Promise<void> {
  return sendRequest({ method: 'POST', url: '/reactions', data: { mealId, emoji } });
}

export function deleteReaction(mealId: string): Promise<void> {
  return sendRequest({ method: 'DELETE', url: `/reactions/${mealId}` });
}

export function listMealReactions(mealId: string): Promise<ReceivedReaction[]> {
  return sendRequest({ url: `/reactions/${mealId}` });
}
