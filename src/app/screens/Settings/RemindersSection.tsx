import { openSettings } from 'expo-linking';
import { useCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { useProfile } from '../../../store/accountStore';
import {
  type Reminder,
  requestReminderPermission,
  saveReminder,
  useRemindersStore,
} from '../../../store/remindersStore';
import {
  formatWallClockTime,
  parseWallClockTime,
  serializeWallClockTime,
} from '../../../utils/wallClock';
import { Chip, ListGroup, ListRow, Notice, SectionHeader, Toggle } from '../../components';
import { PICKER_LOCALE } from '../../components/DatePicker';
import { showSaveFailure } from '../../errorMessages';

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
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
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
        <TimePickerModal
          visible
          {...parseWallClockTime(editedReminder.time)}
          locale={PICKER_LOCALE}
          use24HourClock={uses24HourClock}
          label={t('settings.reminders.pickerLabel')}
          cancelLabel={t('common.actions.cancel')}
          confirmLabel={t('common.actions.done')}
          onDismiss={() => setEditedReminder(null)}
          onConfirm={(time) => {
            setEditedReminder(null);
            saveReminder({
              ...editedReminder,
              enabled: true,
              time: serializeWallClockTime(time),
            }).catch(showSaveFailure);
          }}
        />
      )}
    </>
  );
}
