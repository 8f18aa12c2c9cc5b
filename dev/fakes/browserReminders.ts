import { create } from 'zustand';
import type {
  ReminderPermission,
  ReminderScheduler,
  ReminderSlot,
  ScheduledReminder,
} from '../../src/services/reminders';

/** Set this localStorage key to `denied` to simulate a refused permission. */
const PERMISSION_KEY = 'dev.notificationPermission';

const listeners = new Set<(slot: ReminderSlot) => void>();

export const useScheduledReminders = create<{ reminders: ScheduledReminder[] }>(() => ({
  reminders: [],
}));

export function simulateReminderTap(slot: ReminderSlot): void {
  listeners.forEach((listener) => listener(slot));
}

async function readPermission(): Promise<ReminderPermission> {
  return localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted';
}

/** Lists the reminders in the developer panel instead of scheduling them. */
export const browserReminders: ReminderScheduler = {
  getPermission: readPermission,
  requestPermission: readPermission,
  replaceAll: async (reminders) => useScheduledReminders.setState({ reminders }),
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
