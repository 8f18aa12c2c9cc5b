import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePush } from './devicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const removeListener = jest.fn();

function buildPermission(granted: boolean) {
  return { granted } as Notifications.NotificationPermissionsStatus;
}

function buildResponse(data: Record<string, unknown>) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifications.requestPermissionsAsync.mockResolvedValue(buildPermission(true));
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'token' });
  notifications.addNotificationReceivedListener.mockReturnValue({ remove: removeListener });
  notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: removeListener });
});

describe('registration', () => {
  test('resolves to the device token', async () => {
    expect(await createDevicePush().register()).toEqual({ platform: 'ios', token: 'token' });
  });

  test('resolves to null when the permission is denied', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(buildPermission(false));
    expect(await createDevicePush().register()).toBeNull();
  });

  test('creates the Android channel before it prompts', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    notifications.requestPermissionsAsync.mockImplementation(async () =>
      buildPermission(notifications.setNotificationChannelAsync.mock.calls.length > 0),
    );
    expect(await createDevicePush().register()).toEqual({ platform: 'android', token: 'token' });
  });

  test('getRegistration never prompts', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(buildPermission(false));
    expect(await createDevicePush().getRegistration()).toBeNull();
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('onReceive', () => {
  const listener = jest.fn();

  test('reports a notification that arrives in the foreground', () => {
    createDevicePush().onReceive(listener);
    const handleArrival = notifications.addNotificationReceivedListener.mock.lastCall?.[0];
    handleArrival?.(buildResponse({ mealId: 'meal' }).notification);
    expect(listener.mock.calls).toEqual([[{ mealId: 'meal', opened: false }]]);
  });

  test('reports a tap', () => {
    createDevicePush().onReceive(listener);
    const handleTap = notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0];
    handleTap?.(buildResponse({ mealId: 'meal' }));
    expect(listener.mock.calls).toEqual([[{ mealId: 'meal', opened: true }]]);
  });

  test('reports and clears the tap that launched the app', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ mealId: 'meal' }));
    createDevicePush().onReceive(listener);
    expect(listener.mock.calls).toEqual([[{ mealId: 'meal', opened: true }]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('neither reports nor clears the tap on a reminder', () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ slot: 'lunch' }));
    createDevicePush().onReceive(listener);
    expect(listener).not.toHaveBeenCalled();
    expect(notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
  });

  test('returns a function that removes both listeners', () => {
    createDevicePush().onReceive(listener)();
    expect(removeListener).toHaveBeenCalledTimes(2);
  });
});
