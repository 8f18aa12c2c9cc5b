import * as Notifications from 'expo-notifications';
import { createDeviceReminders } from './deviceReminders';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function createResponse(identifier: string) {
  return { notification: { request: { identifier } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.clearAllMocks();
  notifications.getLastNotificationResponse.mockReturnValue(null);
});

test('a reminder uses a daily wall-clock trigger, which daylight saving does not shift', async () => {
  await createDeviceReminders().replaceAll([{ slot: 'lunch', time: '12:00' }]);

  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'reminder-lunch', trigger: { type: 'daily', hour: 12, minute: 0 } }],
  ]);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('a missing permission with canAskAgain %s is %s', async (canAskAgain, expectedPermission) => {
  const response = { status: 'denied', granted: false, canAskAgain };
  notifications.getPermissionsAsync.mockResolvedValue(
    response as Notifications.NotificationPermissionsStatus,
  );

  expect(await createDeviceReminders().getPermission()).toBe(expectedPermission);
});

test('the slots without a reminder are cancelled', async () => {
  await createDeviceReminders().replaceAll([{ slot: 'lunch', time: '12:00' }]);

  expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
    ['reminder-breakfast'],
    ['reminder-dinner'],
  ]);
});

test('the tap that launched the app reports its slot and is then cleared', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse('reminder-dinner'));
  const listener = jest.fn();

  createDeviceReminders().onOpen(listener);

  expect(listener.mock.calls).toEqual([['dinner']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on another kind of notification is left for its own handler', () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse('estimate'));
  const listener = jest.fn();

  createDeviceReminders().onOpen(listener);

  expect(listener).not.toHaveBeenCalled();
  expect(notifications.clearLastNotificationResponse).not.toHaveBeenCalled();
});
