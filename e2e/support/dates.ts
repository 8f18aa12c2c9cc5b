import { millisecondsInDay } from 'date-fns/constants';

const START_TIME = new Date();

/** The fixed-offset time zone in which the test process started during `hour`. */
export function findTimeZoneAtHour(hour: number): string {
  const offsetHours = ((hour - START_TIME.getUTCHours() + 35) % 24) - 11;
  if (offsetHours === 0) return 'UTC';
  // The sign in an Etc zone's name is the opposite of its offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/**
 * The zone of the browser and of test accounts. The server runs on the real clock, so a zone at
 * noon keeps midnight out of every test.
 */
export const TEST_TIME_ZONE = findTimeZoneAtHour(12);

export function getDateDaysAgo(dayCount: number, timeZone = TEST_TIME_ZONE): string {
  const date = new Date(START_TIME.getTime() - dayCount * millisecondsInDay);
  return date.toLocaleDateString('en-CA', { timeZone });
}

export function getToday(timeZone = TEST_TIME_ZONE): string {
  return getDateDaysAgo(0, timeZone);
}
