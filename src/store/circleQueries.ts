import { useQuery } from '@tanstack/react-query';
import { type Circle, listMealReactions, type ReceivedReaction } from '../api/circle';
import { type CircleAccess, getCircleAccess } from '../utils/circle';
import { useProfile } from './accountStore';
import { findCachedCircle, MEAL_REACTIONS_QUERY_KEY } from './circleCache';
import { useLocalQuery } from './queries';
import { useToday } from './todayStore';

export function useCircleAccess(): CircleAccess {
  return getCircleAccess(useProfile(), useToday());
}

/** Null until the first download, and without access. */
export function useCircle(): Circle | null {
  return useLocalQuery(['circle'], findCachedCircle).data ?? null;
}

/** The reactions to one of the user's own meals. Today's are also available offline. */
export function useMealReactions(mealId: string): ReceivedReaction[] {
  const circle = useCircle();
  const hasFriends = circle !== null && circle.friends.length > 0;
  const { data } = useQuery({
    queryKey: [MEAL_REACTIONS_QUERY_KEY, mealId],
    queryFn: () => listMealReactions(mealId),
    enabled: hasFriends,
  });
  if (!hasFriends) return [];
  return data ?? circle.receivedReactions.filter((reaction) => reaction.mealId === mealId);
}
