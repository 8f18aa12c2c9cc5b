import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsHistoryComplete } from '../../../store/accountStore';
import type { MealPlacement } from '../../../store/mealActions';
import { type LocalMeal, useMeals } from '../../../store/mealQueries';
import { useIsOffline } from '../../../store/syncStore';
import { useToday } from '../../../store/todayStore';
import { shiftLocalDate } from '../../../utils/dates';
import { sumNutrients } from '../../../utils/nutrients';
import { selectRepeatableMeals } from '../../../utils/repeatableMeals';
import { Card, Icon, SectionHeader, Skeleton, Text } from '../../components';
import { getMealTitle, MealThumbnail } from '../../components/meals';
import { formatNutrients } from '../../components/meals/labels';
import { MEAL_ROW_HEIGHT, mealRowStyle } from '../../components/meals/MealRow';
import { copyMealWithUndo } from '../../components/meals/saving';
import { useReturnToMeals } from '../../hooks/useReturnToMeals';
import { useSubmission } from '../../hooks/useSubmission';
import { createStyles, radii, sizes } from '../../styles/theme';

const HISTORY_DAY_COUNT = 60;

export function LogAgainList({ placement }: { placement: MealPlacement }) {
  const { t } = useTranslation();
  const today = useToday();
  const returnToMeals = useReturnToMeals();
  const isOffline = useIsOffline();
  const isDownloading = !useIsHistoryComplete() && !isOffline;
  const { submit } = useSubmission();
  const { data: history } = useMeals({
    from: shiftLocalDate(today, -HISTORY_DAY_COUNT),
    to: today,
  });
  if (history === undefined) return null;
  const meals = selectRepeatableMeals(history, placement.slot);

  async function logAndClose(meal: LocalMeal): Promise<boolean> {
    const isSaved = await copyMealWithUndo(meal, placement);
    if (isSaved) returnToMeals(placement);
    return isSaved;
  }

  return (
    <>
      <SectionHeader title={t('meals.add.logAgain')} />
      {meals.length === 0 && isDownloading && <Skeleton height={MEAL_ROW_HEIGHT} />}
      {meals.length === 0 && !isDownloading && (
        <Text color="textSecondary">{t('meals.add.logAgainEmpty')}</Text>
      )}
      {meals.map((meal) => (
        <LogAgainRow key={meal.id} meal={meal} onPress={() => submit(() => logAndClose(meal))} />
      ))}
    </>
  );
}

function LogAgainRow({ meal, onPress }: { meal: LocalMeal; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getMealTitle(meal);
  const totals = t('meals.kcalAndProtein', formatNutrients(sumNutrients(meal.foods)));
  return (
    <Card
      aria-label={t('meals.add.logAgainLabel', { name, totals })}
      onPress={onPress}
      style={mealRowStyle}
    >
      <MealThumbnail meal={meal} />
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{totals}</Text>
      </View>
      <View style={styles.addIcon}>
        <Icon name="add" size={22} color="primaryText" />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  labels: { flex: 1 },
  addIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
