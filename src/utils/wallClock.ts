import { format } from 'date-fns';

export interface WallClockTime {
  hours: number;
  minutes: number;
}

/** Parses the API's 24-hour `HH:MM`. */
export function parseWallClockTime(time: string): WallClockTime {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3, 5)) };
}

/** Formats as the API's `HH:MM`. The time picker can report midnight as hour 24. */
export function serializeWallClockTime({ hours, minutes }: WallClockTime): string {
  return [hours % 24, minutes].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Formats `HH:MM` for display: "20:00" or "8:00 PM". */
export function formatWallClockTime(time: string, uses24HourClock: boolean): string {
  const { hours, minutes } = parseWallClockTime(time);
  // A fixed date, because today might skip this time for daylight saving.
  return format(new Date(2001, 0, 1, hours, minutes), uses24HourClock ? 'H:mm' : 'h:mm a');
}
