import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../store/accountStore';
import {
  type Reminder,
  requestReminderPermission,
  saveReminder,
  useRemindersStore,
} from '../../../store/remindersStore';
import { checkUses24HourClock, formatWallClockTime } from '../../../utils/wallClock';
import { Chip, ListGroup, ListRow, Notice, SectionHeader, Sheet, Toggle } from '../../components';
import { showSaveFailure } from '../../errorMessages';
import { TimeForm } from './TimeForm';

function PermissionHint() {
  const { t } = useTranslation();
  const permission = useRemindersStore((state) => state.permission);
  if (permission === null || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? { label: t('common.actions.openSystemSettings'), onPress: () => void openSettings() }
      : { label: t('settings.reminders.allow'), onPress: () => void requestReminderPermission() };
  return (
    <Notice
      tone="offline"
      icon="notifications-off-outline"
      message={t('settings.reminders.denied')}
      action={action}
    />
  );
}

export function RemindersSection() {
  const { t } = useTranslation();
  const { reminders } = useProfile();
  const uses24HourClock = checkUses24HourClock();
  const [editedReminder, setEditedReminder] = useState<Reminder | null>(null);

  function renderRow(reminder: Reminder) {
    const slot = t(`common.slots.${reminder.slot}`);
    const time = formatWallClockTime(reminder.time, uses24HourClock);
    return (
      <ListRow
        key={reminder.slot}
        title={slot}
        trailing={
          <>
            <Chip
              variant={reminder.enabled ? 'tonal' : 'neutral'}
              label={time}
              aria-label={t('settings.reminders.timeLabel', { slot, time })}
              onPress={() => setEditedReminder(reminder)}
            />
            <Toggle
              label={t('settings.reminders.switchLabel', { slot })}
              value={reminder.enabled}
              onChange={(enabled) => saveReminder({ ...reminder, enabled }).catch(showSaveFailure)}
            />
          </>
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('settings.sections.reminders')} />
      <ListGroup>{reminders.map(renderRow)}</ListGroup>
      {reminders.some(({ enabled }) => enabled) && <PermissionHint />}
      {editedReminder && (
        <Sheet
          isVisible
          onDismiss={() => setEditedReminder(null)}
          title={t('settings.reminders.switchLabel', {
            slot: t(`common.slots.${editedReminder.slot}`),
          })}
        >
          <TimeForm
            initialTime={editedReminder.time}
            uses24HourClock={uses24HourClock}
            onSubmit={(time) => {
              setEditedReminder(null);
              saveReminder({ ...editedReminder, enabled: true, time }).catch(showSaveFailure);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
