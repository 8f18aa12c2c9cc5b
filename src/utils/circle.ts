import { differenceInYears } from 'date-fns';
import type { Circle } from '../api/circle';
import type { Profile } from '../api/types';
import { type LocalDate, parseLocalDate } from './dates';

export const CIRCLE_MINIMUM_AGE = 16;

export type CircleAccess = 'setupRequired' | 'underAge' | 'handleRequired' | 'granted';
export type Relationship = 'friend' | 'incoming' | 'outgoing' | 'blocked' | 'none';

/** Selects the screen to show. The server enforces the same conditions. */
export function getCircleAccess(
  profile: Pick<Profile, 'guideSetupDone' | 'birthDate' | 'handle'>,
  today: LocalDate,
): CircleAccess {
  if (!profile.guideSetupDone || profile.birthDate === null) return 'setupRequired';
  const age = differenceInYears(parseLocalDate(today), parseLocalDate(profile.birthDate));
  if (age < CIRCLE_MINIMUM_AGE) return 'underAge';
  return profile.handle === null ? 'handleRequired' : 'granted';
}

export function getRelationship(circle: Circle, memberId: string): Relationship {
  const isMember = ({ id }: { id: string }): boolean => id === memberId;
  if (circle.friends.some(isMember)) return 'friend';
  if (circle.incomingRequests.some(isMember)) return 'incoming';
  if (circle.outgoingRequests.some(isMember)) return 'outgoing';
  return circle.blockedMembers.some(isMember) ? 'blocked' : 'none';
}

export function removeExpiredMeals(circle: Circle, nowMs: number): Circle {
  const friends = circle.friends.map((friend) => ({
    ...friend,
    meals: friend.meals.filter((meal) => Date.parse(meal.expiresAt) > nowMs),
  }));
  return { ...circle, friends };
}

/** The earliest midnight among the owners of `circle`'s meals, in epoch milliseconds. */
export function findNextExpiry(circle: Circle): number | null {
  const expiries = circle.friends.flatMap(({ meals }) =>
    meals.map((meal) => Date.parse(meal.expiresAt)),
  );
  return expiries.length > 0 ? Math.min(...expiries) : null;
}
