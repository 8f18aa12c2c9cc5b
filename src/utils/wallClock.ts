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
