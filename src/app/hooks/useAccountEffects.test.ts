import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { Profile } from '../../api/types';
import { registerServices } from '../../services/registry';
import type { ReminderPermission, ScheduledReminder } from '../../services/reminders';
import type { Services } from '../../services/types';
import { useAccountStore } from '../../store/accountStore';
import { usePreferencesStore } from '../../store/preferencesStore';
import { useRemindersStore } from '../../store/remindersStore';
import { useSessionStore } from '../../store/sessionStore';
import { useAccountEffects } from './useAccountEffects';

const profile = {
  theme: 'dark',
  reminders: [
    { slot: 'breakfast', enabled: false, time: '08:00' },
    { slot: 'lunch', enabled: true, time: '12:30' },
  ],
} as Profile;

async function renderSignedIn(permission: ReminderPermission) {
  const device = { reminders: null as ScheduledReminder[] | null, clearExports: jest.fn() };
  registerServices({
    reminders: {
      getPermission: async () => permission,
      replaceAll: async (reminders: ScheduledReminder[]) => (device.reminders = reminders),
    },
    sharing: { clear: device.clearExports },
  } as unknown as Services);
  useRemindersStore.setState({ permission: null });
  useAccountStore.setState({ profile });
  useSessionStore.setState({ phase: 'signedIn' });
  renderHook(useAccountEffects);
  await waitFor(() => expect(device.reminders).not.toBeNull());
  return device;
}

test('the account’s theme becomes the device’s theme', async () => {
  await renderSignedIn('granted');

  expect(usePreferencesStore.getState().theme).toBe('dark');
});

test('only enabled reminders are scheduled', async () => {
  const device = await renderSignedIn('granted');

  expect(device.reminders).toMatchObject([{ slot: 'lunch', time: '12:30' }]);
});

test('no reminder is scheduled without the permission', async () => {
  const device = await renderSignedIn('denied');

  expect(device.reminders).toEqual([]);
});

test('signing out cancels the reminders and deletes the exported files', async () => {
  const device = await renderSignedIn('granted');

  act(() => useSessionStore.setState({ phase: 'signedOut' }));

  expect(device.reminders).toEqual([]);
  expect(device.clearExports).toHaveBeenCalledTimes(1);
});
