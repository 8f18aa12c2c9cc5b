import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generated/limits';
import { retryMeal } from '../../../store/mealActions';
import type { LocalMeal } from '../../../store/mealQueries';
import { discardRejectedChange, retryRejectedChange } from '../../../store/syncStore';
import { Button, IconTile } from '../../components';
import { saveChange } from '../../components/meals/saving';
import { sizes } from '../../styles/theme';
import { DescribeField } from './DescribeField';
import { identifyProblem, PROBLEM_ICONS } from './problems';
import { StatusCard } from './StatusCard';
import { useEstimateRequest } from './useEstimateRequest';

/** Explains a failed estimate or a rejected change, and offers the next steps. */
export function ProblemView({ meal }: { meal: LocalMeal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestEstimate = useEstimateRequest(meal);
  const problem = identifyProblem(meal);
  const isRejected = meal.rejectionCode !== null;
  const hasFoods = meal.foods.length > 0;
  const isRetryPrimary = problem === 'estimateFailed';
  const canRetry = !isRejected || problem === 'rateLimited';

  function retryEstimate(): void {
    if (isRejected) void saveChange(retryRejectedChange(meal.id));
    else void requestEstimate(() => retryMeal(meal.id));
  }

  function openManualEntry(): void {
    navigation.navigate('ManualMeal', { mealId: meal.id });
  }

  function openPaywall(): void {
    navigation.navigate('Paywall', hasFoods ? undefined : { manualEntryMealId: meal.id });
  }

  return (
    <>
      <StatusCard
        icon={<IconTile icon={PROBLEM_ICONS[problem]} size={sizes.touchTarget} />}
        title={t(`meals.problems.${problem}.title`)}
        message={t(`meals.problems.${problem}.message`, { max: limits.ManualEntry.foods.maxItems })}
      />
      {problem === 'subscriptionRequired' && (
        <Button label={t('meals.problems.subscribe')} onPress={openPaywall} />
      )}
      {isRetryPrimary && <Button label={t('meals.problems.retry')} onPress={retryEstimate} />}
      {!isRejected && <DescribeField meal={meal} />}
      {hasFoods ? (
        <Button
          variant="tonal"
          label={t('meals.problems.discard')}
          onPress={() => saveChange(discardRejectedChange(meal.id))}
        />
      ) : (
        <Button
          variant="tonal"
          icon="calculator"
          label={t('meals.enterManually')}
          onPress={openManualEntry}
        />
      )}
      {canRetry && !isRetryPrimary && (
        <Button variant="link" label={t('meals.problems.retry')} onPress={retryEstimate} />
      )}
    </>
  );
}
