import { create } from 'zustand';
import type { Schemas } from '../api/types';
import { getServices } from '../services/registry';
import type { ReminderPermission } from '../services/reminders';
import { updatePreferences } from './accountStore';

export type Reminder = Schemas['ReminderResponse'];

/** `permission` is null until it has been read. */
export const useRemindersStore = create<{ permission: ReminderPermission | null }>(() => ({
  permission: null,
}));

export async function refreshReminderPermission(): Promise<void> {
  useRemindersStore.setState({ permission: await getServices().reminders.getPermission() });
}

export async function requestReminderPermission(): Promise<void> {
  useRemindersStore.setState({ permission: await getServices().reminders.requestPermission() });
}

/** Works offline. Enabling a reminder requests the notification permission. */
export async function saveReminder(reminder: Reminder): Promise<void> {
  await updatePreferences({ reminder });
  if (reminder.enabled) await requestReminderPermission();
}
