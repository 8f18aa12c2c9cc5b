import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { Push, PushEvent, PushRegistration } from './push';

/** The server names this channel in each FCM message. */
const ANDROID_CHANNEL_ID = 'estimates';

async function resolveRegistration(
  checkPermission: () => Promise<{ granted: boolean }>,
): Promise<PushRegistration | null> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  if (platform === 'android') {
    // Android 13 and later show the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: t('paywall.pushChannelName'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  const { granted } = await checkPermission();
  if (!granted) return null;
  const { data: token } = await Notifications.getDevicePushTokenAsync();
  return { platform, token };
}

/** Returns null for a notification that is not about a meal, such as a reminder. */
function getMealId(notification: Notifications.Notification): string | null {
  const mealId = notification.request.content.data?.mealId;
  return typeof mealId === 'string' ? mealId : null;
}

function subscribeToNotifications(listener: (event: PushEvent) => void): () => void {
  function handleArrival(notification: Notifications.Notification): void {
    const mealId = getMealId(notification);
    if (mealId) listener({ mealId, opened: false });
  }

  function handleTap({ notification }: Notifications.NotificationResponse): void {
    const mealId = getMealId(notification);
    if (!mealId) return;
    // Without this, the next subscriber would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    listener({ mealId, opened: true });
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener(handleArrival),
    Notifications.addNotificationResponseReceivedListener(handleTap),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** `Push` over the device's own APNs or FCM token. */
export function createDevicePush(): Push {
  return {
    register: () => resolveRegistration(Notifications.requestPermissionsAsync),
    getRegistration: () => resolveRegistration(Notifications.getPermissionsAsync),
    onReceive: subscribeToNotifications,
  };
}
