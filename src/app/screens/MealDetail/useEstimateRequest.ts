import { useNavigation } from '@react-navigation/native';
import type { Meal } from '../../../api/types';
import { canEstimateMeal, canReestimate } from '../../../store/allowance';
import { saveChange } from '../../components/meals/saving';

/** Saves a change that needs the estimator, or opens the Paywall if the allowance is used. */
export function useEstimateRequest(meal: Meal): (change: () => Promise<void>) => Promise<void> {
  const navigation = useNavigation();
  return async (change) => {
    // A failed meal has released its estimate, and so needs a new one.
    const isFailed = meal.status === 'failed';
    const isAllowed = isFailed ? await canEstimateMeal() : canReestimate(meal.id);
    if (isAllowed) await saveChange(change());
    else navigation.navigate('Paywall', isFailed ? { manualEntryMealId: meal.id } : undefined);
  };
}
