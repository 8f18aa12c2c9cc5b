import { differenceInMilliseconds, startOfTomorrow } from 'date-fns';
import { create } from 'zustand';
import { formatLocalDate, type LocalDate } from '../utils/dates';

const useTodayStore = create(() => ({ today: formatLocalDate(new Date()) }));

let midnightTimer: ReturnType<typeof setTimeout> | undefined;

/** The device's date. It changes at midnight and when the app returns to the foreground. */
export function useToday(): LocalDate {
  return useTodayStore((state) => state.today);
}

export function refreshToday(): void {
  const now = new Date();
  useTodayStore.setState({ today: formatLocalDate(now) });
  clearTimeout(midnightTimer);
  midnightTimer = setTimeout(refreshToday, differenceInMilliseconds(startOfTomorrow(), now));
}
