import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsHistoryComplete } from '../../../store/accountStore';
import type { LocalMeal } from '../../../store/mealQueries';
import { useIsOffline } from '../../../store/syncStore';
import type { LocalDate } from '../../../utils/dates';
import { Button, EmptyState, SectionHeader, Skeleton } from '../../components';
import { DayTotals, DayTotalsSkeleton, formatDay, MealRow } from '../../components/meals';
import { MEAL_ROW_HEIGHT } from '../../components/meals/MealRow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../styles/theme';
import { getDailyAverage } from './average';
import { AverageCard } from './AverageCard';

interface DiaryDayProps {
  /** Those of `date` and of at least the seven days before it. */
  meals: LocalMeal[];
  date: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DiaryDay({ meals, date, today, onSelect }: DiaryDayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const isOffline = useIsOffline();
  const isHistoryComplete = useIsHistoryComplete();
  const dayMeals = meals.filter((meal) => meal.localDate === date);
  const average = isHistoryComplete ? getDailyAverage(meals, date, today) : null;
  if (dayMeals.length === 0 && !isHistoryComplete && !isOffline) return <DiaryDaySkeleton />;

  const todayButton = date !== today && (
    <Button
      isCompact
      variant="link"
      label={t('diary.goToToday')}
      onPress={() => onSelect(today)}
      style={!hasLargeText && styles.todayButton}
    />
  );
  const addButton = (
    <Button
      variant="tonal"
      icon="add"
      label={t('common.tabs.addMeal')}
      aria-label={t('diary.addMeal')}
      onPress={() => navigation.navigate('AddMeal', { localDate: date })}
    />
  );
  return (
    <>
      {dayMeals.length > 0 && <DayTotals meals={dayMeals} date={date} />}
      <SectionHeader title={formatDay(date, today)} action={!hasLargeText && todayButton} />
      {hasLargeText && todayButton}
      {dayMeals.map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
      {dayMeals.length === 0 && isHistoryComplete ? (
        <EmptyState
          icon="book"
          title={t(date === today ? 'meals.today.emptyTitle' : 'diary.empty')}
        >
          {addButton}
        </EmptyState>
      ) : (
        addButton
      )}
      {average && <AverageCard average={average} />}
    </>
  );
}

export function DiaryDaySkeleton() {
  return (
    <>
      <DayTotalsSkeleton />
      <Skeleton height={28} width="45%" />
      <Skeleton height={MEAL_ROW_HEIGHT} />
      <Skeleton height={MEAL_ROW_HEIGHT} />
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the heading's line instead of making it taller.
  todayButton: { marginVertical: -spacing.md, paddingHorizontal: 0 },
});
