export const REMINDER_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;

export type ReminderSlot = (typeof REMINDER_SLOTS)[number];
export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledReminder {
  slot: ReminderSlot;
  /** 24-hour `HH:MM` on the device's clock. */
  time: string;
}

/** Daily local notifications. */
export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Schedules `reminders` and cancels those of every other slot. */
  replaceAll(reminders: ScheduledReminder[]): Promise<void>;
  /**
   * Calls `listener` when a reminder is tapped, including the tap that launched the app.
   * Returns the unsubscribe function.
   */
  onOpen(listener: (slot: ReminderSlot) => void): () => void;
}
