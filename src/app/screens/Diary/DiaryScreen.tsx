import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMeals } from '../../../store/mealQueries';
import { requestSync } from '../../../store/syncStore';
import { useToday } from '../../../store/todayStore';
import { shiftLocalDate, type LocalDate } from '../../../utils/dates';
import { Notice, Screen } from '../../components';
import { getFirstWeekday } from '../../components/DatePicker';
import { HistoryDownloadNotice } from '../../components/HistoryDownloadNotice';
import { playSelectionHaptic } from '../../haptics';
import type { TabScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { DiaryDay, DiaryDaySkeleton } from './DiaryDay';
import { DiaryHeader } from './DiaryHeader';
import { SwipeArea } from './SwipeArea';
import { DAYS_PER_WEEK, getWeekStart } from './week';

/** The selected date is a route parameter, so that the tab bar's "+" can add a meal to it. */
export function DiaryScreen({ navigation, route }: TabScreenProps<'Diary'>) {
  const { t } = useTranslation();
  const today = useToday();
  const date = route.params?.localDate ?? today;
  const weekStart = getWeekStart(date, getFirstWeekday());
  // One read serves every day of the week strip, and each day's seven-day average.
  const {
    data: meals,
    isError,
    refetch,
  } = useMeals({
    from: shiftLocalDate(weekStart, -DAYS_PER_WEEK),
    to: shiftLocalDate(weekStart, DAYS_PER_WEEK - 1),
  });

  function selectDate(selectedDate: LocalDate): void {
    playSelectionHaptic();
    navigation.setParams({ localDate: selectedDate < today ? selectedDate : undefined });
  }

  return (
    <Screen
      onRefresh={requestSync}
      contentStyle={styles.content}
      header={
        <DiaryHeader
          weekStart={weekStart}
          selectedDate={date}
          today={today}
          onSelect={selectDate}
        />
      }
    >
      <SwipeArea
        canGoForward={date < today}
        onSwipe={(direction) => selectDate(shiftLocalDate(date, direction))}
        style={styles.day}
      >
        <HistoryDownloadNotice />
        {isError && (
          <Notice
            tone="error"
            message={t('diary.loadError')}
            action={{ label: t('common.actions.retry'), onPress: refetch }}
          />
        )}
        {meals ? (
          <DiaryDay meals={meals} date={date} today={today} onSelect={selectDate} />
        ) : (
          !isError && <DiaryDaySkeleton />
        )}
      </SwipeArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden' },
  day: { flexGrow: 1, gap: spacing.md },
});
