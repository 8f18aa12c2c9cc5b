import type { Circle, Friend } from '../api/circle';

/** A friend who shares one meal until `expiresAt`. */
export function buildFriend(handle: string, expiresAt: string): Friend {
  const meal = { id: handle, name: 'Soup', photoKey: null, foods: [], reaction: null };
  return { id: handle, handle, meals: [{ ...meal, slot: 'lunch', expiresAt }] };
}

export function buildCircle(...friends: Friend[]): Circle {
  return {
    friends,
    incomingRequests: [],
    outgoingRequests: [],
    blockedMembers: [],
    receivedReactions: [],
  };
}
