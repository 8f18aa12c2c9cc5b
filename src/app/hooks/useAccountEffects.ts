import { useEffect } from 'react';
import { getServices } from '../../services/registry';
import { useAccountStore } from '../../store/accountStore';
import { setThemePreference } from '../../store/preferencesStore';
import { refreshReminderPermission, useRemindersStore } from '../../store/remindersStore';
import { useSessionStore } from '../../store/sessionStore';
import { useForegroundEffect } from './useForegroundEffect';

/** Applies the account's theme and reminders to the device, and deletes its exports on sign-out. */
export function useAccountEffects(): void {
  const isSignedIn = useSessionStore((session) => session.phase === 'signedIn');
  const profile = useAccountStore((account) => (isSignedIn ? account.profile : null));
  const permission = useRemindersStore((state) => state.permission);
  const { theme, reminders, timeZone } = profile ?? {};

  useEffect(() => {
    if (theme) setThemePreference(theme);
  }, [theme]);

  useForegroundEffect(refreshReminderPermission);

  // `timeZone` is a dependency because Android fixes the next alarm's instant when it is scheduled.
  useEffect(() => {
    if (permission === null) return;
    const activeReminders =
      permission === 'granted' ? reminders?.filter(({ enabled }) => enabled) : [];
    void getServices().reminders.replaceAll(activeReminders ?? []);
  }, [reminders, permission, timeZone]);

  useEffect(() => {
    if (!isSignedIn) void getServices().sharing.clear();
  }, [isSignedIn]);
}
