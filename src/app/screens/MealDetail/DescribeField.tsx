import { useTranslation } from 'react-i18next';
import type { Meal } from '../../../api/types';
import { describeMeal } from '../../../store/mealActions';
import { validateDescription } from '../../components/meals/validation';
import { SendField } from './SendField';
import { useEstimateRequest } from './useEstimateRequest';

/** Estimates the meal again from the user's words. */
export function DescribeField({ meal, autoFocus }: { meal: Meal; autoFocus?: boolean }) {
  const { t } = useTranslation();
  const requestEstimate = useEstimateRequest(meal);
  return (
    <SendField
      autoFocus={autoFocus}
      label={t('meals.detail.describe')}
      sendLabel={t('meals.detail.describeSubmit')}
      initialText={meal.status === 'ready' ? (meal.text ?? '') : ''}
      validate={validateDescription}
      onSend={(text) => requestEstimate(() => describeMeal(meal.id, text))}
    />
  );
}
