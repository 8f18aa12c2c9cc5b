import { getCalendars } from 'expo-localization';
import { parseNumber } from './numbers';

type DayPeriod = 'AM' | 'PM';

/** A time as a form holds it. `period` is null on a 24-hour clock. */
export interface ClockFields {
  hour: string;
  minute: string;
  period: DayPeriod | null;
}

/** Parses the API's 24-hour `HH:MM`. */
export function parseWallClockTime(time: string): { hours: number; minutes: number } {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3, 5)) };
}

export function convertToClockFields(time: string, uses24HourClock: boolean): ClockFields {
  const { hours } = parseWallClockTime(time);
  const minute = time.slice(3, 5);
  if (uses24HourClock) return { hour: String(hours), minute, period: null };
  return { hour: String(hours % 12 || 12), minute, period: hours < 12 ? 'AM' : 'PM' };
}

function parseInteger(text: string, min: number, max: number): number | null {
  const value = parseNumber(text);
  return value !== null && Number.isInteger(value) && value >= min && value <= max ? value : null;
}

/** Returns `HH:MM`, or null if the fields hold no valid time. An empty minute is 0. */
export function parseClockFields({ hour, minute, period }: ClockFields): string | null {
  const typedHours = period ? parseInteger(hour, 1, 12) : parseInteger(hour, 0, 23);
  const minutes = parseInteger(minute.trim() || '0', 0, 59);
  if (typedHours === null || minutes === null) return null;
  const hours = period ? (typedHours % 12) + (period === 'PM' ? 12 : 0) : typedHours;
  return [hours, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Formats `HH:MM` for display: "20:00" or "8:00 PM". */
export function formatWallClockTime(time: string, uses24HourClock: boolean): string {
  const { hour, minute, period } = convertToClockFields(time, uses24HourClock);
  return period ? `${hour}:${minute} ${period}` : `${hour}:${minute}`;
}

/** The device's setting, or its locale's convention where the device reports none. */
export function checkUses24HourClock(): boolean {
  return (
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
  );
}
