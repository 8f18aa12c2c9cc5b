import { i18n } from '../../../i18n';
import {
  type CopiedFood,
  copyMeal,
  deleteMeal,
  type MealPlacement,
} from '../../../store/mealActions';
import { showSaveFailure } from '../../errorMessages';
import { playSaveHaptic } from '../../haptics';
import { showUndoSnackbar } from '../Snackbar';
import { getMealTitle } from './labels';

/** Awaits a store action and reports its outcome to the user. Resolves to false if it failed. */
export async function saveChange(change: Promise<unknown>): Promise<boolean> {
  try {
    await change;
    playSaveHaptic();
    return true;
  } catch {
    showSaveFailure();
    return false;
  }
}

export function deleteMealWithUndo(mealId: string): Promise<boolean> {
  return saveChange(
    deleteMeal(mealId).then((undo) =>
      showUndoSnackbar(i18n.t('meals.menu.deleted'), () => void saveChange(undo())),
    ),
  );
}

/** Logs one's own or a friend's meal again. */
export function copyMealWithUndo(
  meal: { name: string | null; foods: CopiedFood[] },
  placement: MealPlacement,
): Promise<boolean> {
  const name = getMealTitle({ name: meal.name, text: null });
  return saveChange(
    copyMeal({ name, foods: meal.foods }, placement).then((copyId) =>
      showUndoSnackbar(
        i18n.t('meals.add.logged', { name }),
        () => void saveChange(deleteMeal(copyId)),
      ),
    ),
  );
}
