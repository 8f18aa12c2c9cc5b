import type { Meal, Nutrients } from '../../../api/types';
import { shiftLocalDate, type LocalDate } from '../../../utils/dates';
import { divideNutrients, sumMeals } from '../../../utils/nutrients';
import { DAYS_PER_WEEK } from './week';

export interface DailyAverage {
  from: LocalDate;
  to: LocalDate;
  nutrients: Nutrients;
}

/**
 * Averages the seven days that end on `date`, over those with a ready meal; null if none has one.
 * For today the period ends yesterday, since an unfinished day would lower the average.
 */
export function getDailyAverage(
  meals: Meal[],
  date: LocalDate,
  today: LocalDate,
): DailyAverage | null {
  const to = date === today ? shiftLocalDate(today, -1) : date;
  const from = shiftLocalDate(to, 1 - DAYS_PER_WEEK);
  const countedMeals = meals.filter(
    (meal) => meal.status === 'ready' && from <= meal.localDate && meal.localDate <= to,
  );
  const loggedDayCount = new Set(countedMeals.map((meal) => meal.localDate)).size;
  if (loggedDayCount === 0) return null;
  return { from, to, nutrients: divideNutrients(sumMeals(countedMeals), loggedDayCount) };
}
