import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { type LocalMeal, useMeal } from '../../../store/mealQueries';

/**
 * The meal of a screen: undefined while loading, null if it is missing or unreadable. It stays
 * unchanged once the screen is closing, so that a deletion does not show during the transition.
 */
export function useOpenMeal(mealId: string): LocalMeal | null | undefined {
  const { data, isError } = useMeal(mealId);
  const isFocused = useIsFocused();
  const currentMeal = isError ? null : data;
  const [focusedMeal, setFocusedMeal] = useState(currentMeal);
  if (isFocused && focusedMeal !== currentMeal) setFocusedMeal(currentMeal);
  return isFocused ? currentMeal : focusedMeal;
}
