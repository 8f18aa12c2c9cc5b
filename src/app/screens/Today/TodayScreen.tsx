import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountStore } from '../../../store/accountStore';
import { useMeals } from '../../../store/mealQueries';
import { requestSync, useIsOffline } from '../../../store/syncStore';
import { useToday } from '../../../store/todayStore';
import {
  Button,
  EmptyState,
  Notice,
  Screen,
  SectionHeader,
  SettingsButton,
  Skeleton,
  TabHeader,
} from '../../components';
import { DayTotals, DayTotalsSkeleton, MealRow } from '../../components/meals';
import { formatWeekdayAndDate } from '../../components/meals/labels';
import { MEAL_ROW_HEIGHT } from '../../components/meals/MealRow';
import { spacing } from '../../styles/theme';

export function TodayScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const isOffline = useIsOffline();
  const { data: meals, isError, refetch } = useMeals({ from: today, to: today });
  const isDownloading = useAccountStore((state) => state.download === 'none') && !isOffline;
  const isLoading = !isError && (meals === undefined || (isDownloading && meals.length === 0));

  useFocusEffect(useCallback(() => void requestSync(), []));

  return (
    <Screen
      header={
        <TabHeader
          eyebrow={formatWeekdayAndDate(today)}
          title={t('common.tabs.Today')}
          action={<SettingsButton />}
        />
      }
      onRefresh={requestSync}
    >
      {isLoading && <DayTotalsSkeleton />}
      {!isLoading && meals && <DayTotals meals={meals} date={today} />}
      <LoggingButtons />
      <SectionHeader title={t('meals.today.meals')} />
      {isError && (
        <Notice
          tone="error"
          message={t('meals.loadFailed')}
          action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
        />
      )}
      {isLoading && <Skeleton height={MEAL_ROW_HEIGHT} />}
      {!isLoading && meals?.length === 0 && (
        <EmptyState
          icon="restaurant"
          title={t('meals.today.emptyTitle')}
          message={t('meals.today.emptyMessage')}
        />
      )}
      {[...(meals ?? [])].reverse().map((meal) => (
        <MealRow key={meal.id} meal={meal} />
      ))}
      {isOffline && <Notice tone="offline" message={t('meals.today.offline')} />}
    </Screen>
  );
}

function LoggingButtons() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.buttons}>
      <Button
        icon="camera"
        label={t('meals.snap')}
        onPress={() => navigation.navigate('Capture')}
        style={styles.button}
      />
      <Button
        variant="inverse"
        icon="create-outline"
        label={t('meals.type')}
        onPress={() => navigation.navigate('TypeMeal')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
