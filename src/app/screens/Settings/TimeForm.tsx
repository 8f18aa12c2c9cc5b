import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ClockFields, convertToClockFields, parseClockFields } from '../../../utils/wallClock';
import { Button, FieldMessage, NumberField, SegmentedControl } from '../../components';
import { spacing, typography } from '../../styles/theme';

const PERIODS = ['AM', 'PM'] as const;

interface TimeFormProps {
  /** 24-hour `HH:MM`, as is the argument of `onSubmit`. */
  initialTime: string;
  uses24HourClock: boolean;
  onSubmit: (time: string) => void;
}

/** Replaces the time picker of react-native-paper-dates, which reads a typed 12 AM as noon. */
export function TimeForm({ initialTime, uses24HourClock, onSubmit }: TimeFormProps) {
  const { t } = useTranslation();
  const [fields, setFields] = useState(() => convertToClockFields(initialTime, uses24HourClock));
  const [isInvalid, setIsInvalid] = useState(false);
  const errorMessage = t(
    uses24HourClock ? 'settings.reminders.invalid24' : 'settings.reminders.invalid12',
  );

  function updateFields(changes: Partial<ClockFields>): void {
    setFields({ ...fields, ...changes });
    setIsInvalid(false);
  }

  function submitTime(): void {
    const time = parseClockFields(fields);
    if (time) onSubmit(time);
    else setIsInvalid(true);
  }

  return (
    <>
      <View style={styles.row}>
        {(['hour', 'minute'] as const).map((name) => (
          <NumberField
            key={name}
            label={t(`settings.reminders.${name}`)}
            inputMode="numeric"
            maxLength={2}
            value={fields[name]}
            onChangeText={(text) => updateFields({ [name]: text })}
            style={styles.field}
            inputStyle={typography.title}
          />
        ))}
      </View>
      {fields.period && (
        <SegmentedControl
          label={t('settings.reminders.period')}
          options={PERIODS.map((value) => ({ value, label: value }))}
          value={fields.period}
          onChange={(period) => updateFields({ period })}
        />
      )}
      <FieldMessage error={isInvalid ? errorMessage : null} />
      <Button label={t('settings.reminders.submit')} onPress={submitTime} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
