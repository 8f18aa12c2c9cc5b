import { format } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseLocalDate, shiftLocalDate, type LocalDate } from '../../../utils/dates';
import { DatePicker, IconButton, TabHeader } from '../../components';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../styles/theme';
import { WeekStrip } from './WeekStrip';

interface DiaryHeaderProps {
  weekStart: LocalDate;
  selectedDate: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DiaryHeader(props: DiaryHeaderProps) {
  const { selectedDate, today, onSelect } = props;
  const { t } = useTranslation();
  const monthPattern = useHasLargeText() ? 'MMM yyyy' : 'MMMM yyyy';
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <View style={styles.header}>
      <TabHeader
        eyebrow={format(parseLocalDate(selectedDate), monthPattern)}
        title={t('common.tabs.Diary')}
        action={
          <View style={styles.actions}>
            <IconButton
              variant="plain"
              icon="chevron-back"
              label={t('diary.previousDay')}
              onPress={() => onSelect(shiftLocalDate(selectedDate, -1))}
            />
            <IconButton
              variant="plain"
              icon="chevron-forward"
              label={t('diary.nextDay')}
              disabled={selectedDate === today}
              onPress={() => onSelect(shiftLocalDate(selectedDate, 1))}
            />
            <IconButton
              icon="calendar-outline"
              label={t('common.chooseDate')}
              onPress={() => setIsCalendarOpen(true)}
            />
          </View>
        }
      />
      <WeekStrip {...props} />
      <DatePicker
        isVisible={isCalendarOpen}
        onDismiss={() => setIsCalendarOpen(false)}
        label={t('common.chooseDate')}
        value={selectedDate}
        maxDate={today}
        onChange={onSelect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  actions: { flexDirection: 'row' },
});
