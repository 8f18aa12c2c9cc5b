import { addDays, format, isSameYear, parseISO } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type { MealSlot } from '../api/types';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type LocalDate = string;

const RECENT_DAY_COUNT = 90;

/** The IANA name. */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function formatLocalDate(date: Date): LocalDate {
  return format(date, 'yyyy-MM-dd');
}

/** Midnight of that date in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

export function shiftLocalDate(localDate: LocalDate, dayCount: number): LocalDate {
  return formatLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Negative when `to` precedes `from`. Both parse as UTC, where every day has 24 hours. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** "Jan 8", with the year when it is another year's and not recent. */
export function formatShortDate(localDate: LocalDate, today: LocalDate): string {
  const date = parseLocalDate(localDate);
  const isRecent = Math.abs(countDaysBetween(localDate, today)) <= RECENT_DAY_COUNT;
  return format(
    date,
    isRecent || isSameYear(date, parseLocalDate(today)) ? 'MMM d' : 'MMM d, yyyy',
  );
}

export function getDefaultSlot(now: Date): MealSlot {
  const time = format(now, 'HH:mm');
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '15:00') return 'lunch';
  if (time >= '17:00' && time < '22:00') return 'dinner';
  return 'snack';
}
