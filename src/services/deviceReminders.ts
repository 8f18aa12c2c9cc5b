import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import { parseWallClockTime } from '../utils/wallClock';
import {
  REMINDER_SLOTS,
  type ReminderPermission,
  type ReminderScheduler,
  type ReminderSlot,
  type ScheduledReminder,
} from './reminders';

const ANDROID_CHANNEL_ID = 'reminders';

function getIdentifier(slot: ReminderSlot): string {
  return `reminder-${slot}`;
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('settings.reminders.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Not `status`: Android 13 and later report `denied` there before the first prompt. */
function convertToPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function scheduleReminder({ slot, time }: ScheduledReminder): Promise<void> {
  const { hours, minutes } = parseWallClockTime(time);
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    // Scheduling an identifier again replaces its notification.
    identifier: getIdentifier(slot),
    content: {
      title: i18n.t(`settings.reminders.notificationTitle.${slot}`),
      body: i18n.t('settings.reminders.notificationBody'),
      // Without a sound, iOS does not vibrate either.
      sound: true,
    },
    // A daily trigger follows the wall clock across daylight saving changes; an interval does not.
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: hours,
      minute: minutes,
      channelId: ANDROID_CHANNEL_ID,
    },
  });
}

export function createDeviceReminders(): ReminderScheduler {
  return {
    async getPermission() {
      return convertToPermission(await Notifications.getPermissionsAsync());
    },
    async requestPermission() {
      // Android 13 and later show the permission prompt only once a channel exists.
      await createChannel();
      return convertToPermission(await Notifications.requestPermissionsAsync());
    },
    async replaceAll(reminders) {
      await Promise.all(
        REMINDER_SLOTS.map((slot) => {
          const reminder = reminders.find((candidate) => candidate.slot === slot);
          return reminder
            ? scheduleReminder(reminder)
            : Notifications.cancelScheduledNotificationAsync(getIdentifier(slot));
        }),
      );
    },
    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const identifier = response?.notification.request.identifier;
        const slot = REMINDER_SLOTS.find((candidate) => getIdentifier(candidate) === identifier);
        if (!slot) return;
        Notifications.clearLastNotificationResponse();
        listener(slot);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
