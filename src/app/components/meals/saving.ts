import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useRef, useState } from 'react';
import { i18n } from '../../../i18n';
import { deleteMeal, type MealPlacement } from '../../../store/mealActions';
import { showSaveFailure } from '../../errorMessages';
import { playSaveHaptic } from '../../haptics';
import type { RootStackParamList } from '../../navigation/types';
import { showUndoSnackbar } from '../Snackbar';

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

interface Submission {
  isSubmitting: boolean;
  /** Ignored while a task runs, and after one has resolved to true, when the screen is closing. */
  submit: (task: () => Promise<boolean>) => Promise<void>;
}

export function useSubmission(): Submission {
  // A ref, because two taps can arrive before the next render.
  const isLocked = useRef(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submit(task: () => Promise<boolean>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsSubmitting(true);
    let isComplete = false;
    try {
      isComplete = await task();
    } finally {
      isLocked.current = isComplete;
      setIsSubmitting(isComplete);
    }
  }

  return { isSubmitting, submit };
}

/** Closes the logging screens: to Today, or to the tab that chose the meal's date. */
export function useReturnToMeals(): (placement: Partial<MealPlacement>) => void {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  return ({ localDate }) => navigation.popTo('Tabs', localDate ? undefined : { screen: 'Today' });
}
