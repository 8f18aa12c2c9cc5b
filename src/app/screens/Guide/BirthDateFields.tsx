import { isExists, subYears } from 'date-fns';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { useToday } from '../../../store/todayStore';
import { formatLocalDate, parseLocalDate } from '../../../utils/dates';
import { parseNumber } from '../../../utils/numbers';
import { Button, DatePicker, FieldMessage, NumberField } from '../../components';
import { PICKER_LOCALE } from '../../components/DatePicker';
import { spacing } from '../../styles/theme';
import { getBirthDateError, getKeys, type GuideFieldsProps, MAX_AGE } from './guideDraft';

const PART_LENGTHS = { day: 2, month: 2, year: 4 };

type PartName = keyof typeof PART_LENGTHS;
type DateParts = Record<PartName, string>;

const SAMPLE_PARTS: DateParts = { day: '22', month: '11', year: '2003' };
const SAMPLE_TEXT = parseLocalDate('2003-11-22').toLocaleDateString(PICKER_LOCALE);

/** The order in which the device's region writes a date. */
const PART_ORDER = getKeys(SAMPLE_PARTS).sort(
  (first, second) =>
    SAMPLE_TEXT.indexOf(SAMPLE_PARTS[first]) - SAMPLE_TEXT.indexOf(SAMPLE_PARTS[second]),
);

function splitDate(date: string | null): DateParts {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  return { year, month, day };
}

function joinDate(parts: DateParts): string | null {
  const year = parseNumber(parts.year) ?? 0;
  const monthIndex = (parseNumber(parts.month) ?? 0) - 1;
  const day = parseNumber(parts.day) ?? 0;
  return isExists(year, monthIndex, day) ? formatLocalDate(new Date(year, monthIndex, day)) : null;
}

export function BirthDateFields({ draft, onChange, showsErrors }: GuideFieldsProps) {
  const { t } = useTranslation();
  const [parts, setParts] = useState(() => splitDate(draft.birthDate));
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const today = useToday();
  const inputs = useRef<(TextInput | null)[]>([]);
  const error = showsErrors ? getBirthDateError(draft) : null;

  function updateParts(nextParts: DateParts): void {
    setParts(nextParts);
    onChange({ birthDate: joinDate(nextParts) });
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {PART_ORDER.map((name, index) => (
          <NumberField
            key={name}
            ref={(input) => {
              inputs.current[index] = input;
            }}
            label={t(`guide.birthDate.${name}`)}
            placeholder={t(`guide.birthDate.placeholders.${name}`)}
            inputMode="numeric"
            maxLength={PART_LENGTHS[name]}
            value={parts[name]}
            onChangeText={(text) => {
              updateParts({ ...parts, [name]: text });
              if (text.length === PART_LENGTHS[name]) inputs.current[index + 1]?.focus();
            }}
            style={name === 'year' ? styles.year : styles.part}
          />
        ))}
      </View>
      <FieldMessage error={error && t(`guide.errors.${error}`)} />
      <Button
        variant="link"
        isCompact
        icon="calendar-outline"
        label={t('guide.birthDate.calendar')}
        onPress={() => setIsCalendarOpen(true)}
        style={styles.calendarButton}
      />
      <DatePicker
        isVisible={isCalendarOpen}
        onDismiss={() => setIsCalendarOpen(false)}
        label={t('guide.sections.birthDate.label')}
        value={getBirthDateError(draft) ? null : draft.birthDate}
        minDate={formatLocalDate(subYears(parseLocalDate(today), MAX_AGE))}
        maxDate={today}
        onChange={(date) => updateParts(splitDate(date))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', gap: spacing.sm },
  part: { flex: 3 },
  year: { flex: 4 },
  calendarButton: { alignSelf: 'flex-start' },
});
