import { type Day, format } from 'date-fns';
import { getCalendars, getLocales } from 'expo-localization';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';
import { formatLocalDate, parseLocalDate } from '../../utils/dates';
import { spacing } from '../styles/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { FieldMessage } from './TextField';

/** The pickers take the order of day and month from the device's region. */
export const PICKER_LOCALE = `en-${getLocales()[0].regionCode ?? 'US'}`;
registerTranslation(PICKER_LOCALE, en);

const MONDAY = 1;

/** The first day of the device's week, where 0 is Sunday. */
export function getFirstWeekday(): Day {
  const { firstWeekday } = getCalendars()[0];
  return firstWeekday ? ((firstWeekday - 1) as Day) : MONDAY;
}

/** All dates are `YYYY-MM-DD` strings. */
interface DateFieldProps {
  label: string;
  value: string | null;
  onChange: (date: string) => void;
  minDate?: string;
  maxDate?: string;
}

interface DatePickerProps extends DateFieldProps {
  isVisible: boolean;
  onDismiss: () => void;
}

function parseOptionalDate(date: string | null | undefined): Date | undefined {
  return date ? parseLocalDate(date) : undefined;
}

/** The calendar modal. It calls `onDismiss` after `onChange` too. */
export function DatePicker({
  isVisible,
  onDismiss,
  label,
  value,
  onChange,
  minDate,
  maxDate,
}: DatePickerProps) {
  const { t } = useTranslation();
  // The modal discards the user's selection whenever `date` is a new object.
  const initialDate = useMemo(() => parseOptionalDate(value), [value]);
  if (!isVisible) return null;
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={PICKER_LOCALE}
      label={label}
      saveLabel={t('common.actions.done')}
      startWeekOnMonday={getFirstWeekday() === MONDAY}
      date={initialDate}
      validRange={{ startDate: parseOptionalDate(minDate), endDate: parseOptionalDate(maxDate) }}
      startYear={parseOptionalDate(minDate)?.getFullYear()}
      endYear={parseOptionalDate(maxDate)?.getFullYear()}
      onDismiss={onDismiss}
      onConfirm={({ date }) => {
        if (date) onChange(formatLocalDate(date));
        onDismiss();
      }}
    />
  );
}

export function DateField({ error, ...pickerProps }: DateFieldProps & { error?: string | null }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label, value } = pickerProps;
  return (
    <View style={styles.container}>
      <Card onPress={() => setIsOpen(true)} style={styles.field}>
        <View style={styles.labels}>
          <Text variant="caption">{label}</Text>
          <Text variant="value">
            {value ? format(parseLocalDate(value), 'PP') : t('common.chooseDate')}
          </Text>
        </View>
        <Icon name="calendar-outline" color="textSecondary" />
      </Card>
      <FieldMessage error={error} />
      <DatePicker {...pickerProps} isVisible={isOpen} onDismiss={() => setIsOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 13 },
  labels: { flex: 1 },
});
