import { i18n } from '../../../i18n';
import { copyMeal, deleteMeal, type MealPlacement } from '../../../store/mealActions';
import type { LocalMeal } from '../../../store/mealQueries';
import { showUndoSnackbar } from '../Snackbar';
import { getMealTitle } from './labels';
import { saveChange } from './saving';

export function logMealAgain(meal: LocalMeal, placement: MealPlacement): Promise<boolean> {
  const name = getMealTitle(meal);
  return saveChange(
    copyMeal({ name, foods: meal.foods }, placement).then((copyId) =>
      showUndoSnackbar(
        i18n.t('meals.add.logged', { name }),
        () => void saveChange(deleteMeal(copyId)),
      ),
    ),
  );
}
