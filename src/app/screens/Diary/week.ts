import { startOfWeek, type Day } from 'date-fns';
import {
  formatLocalDate,
  parseLocalDate,
  shiftLocalDate,
  type LocalDate,
} from '../../../utils/dates';

export const DAYS_PER_WEEK = 7;

/** `weekStartsOn` is 0 for Sunday. */
export function getWeekStart(date: LocalDate, weekStartsOn: Day): LocalDate {
  return formatLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn }));
}

export function listWeekDates(weekStart: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftLocalDate(weekStart, index));
}
