import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { updateMeal } from '../../../store/mealActions';
import type { LocalMeal } from '../../../store/mealQueries';
import { requestSync, useIsOffline } from '../../../store/syncStore';
import { getMealState } from '../../../utils/mealState';
import { Button, EmptyState, Screen, Skeleton, StackHeader } from '../../components';
import { InputCard } from '../../components/meals/InputCard';
import { saveChange } from '../../components/meals/saving';
import { useOpenMeal } from '../../components/meals/useOpenMeal';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScreenProps } from '../../navigation/types';
import { MealMenu } from './MealMenu';
import { PendingView } from './PendingView';
import { PhotoBanner, StatusBarScrim } from './PhotoBanner';
import { ProblemView } from './ProblemView';
import { QuestionView } from './QuestionView';
import { ReadyView } from './ReadyView';

export function MealDetailScreen({ route }: ScreenProps<'MealDetail'>) {
  const { t } = useTranslation();
  const meal = useOpenMeal(route.params.mealId);
  if (meal) return <MealDetail key={meal.id} meal={meal} />;
  return (
    <Screen header={<StackHeader />} onRefresh={requestSync}>
      {meal === undefined ? (
        <Skeleton height={200} />
      ) : (
        <EmptyState
          icon="restaurant"
          tone="neutral"
          title={t('meals.detail.missingTitle')}
          message={t('meals.detail.missingMessage')}
        />
      )}
    </Screen>
  );
}

function MealDetail({ meal }: { meal: LocalMeal }) {
  const { t } = useTranslation();
  const state = getMealState(meal, useIsOffline());
  const isReady = meal.status === 'ready';
  const hasOpenReview =
    meal.needsReview || meal.suggestions.length > 0 || meal.unmatchedText.length > 0;
  const menu = <MealMenu meal={meal} />;
  const title = isReady ? t('meals.detail.title') : t(`common.slots.${meal.slot}`);

  return (
    <>
      <Screen
        header={meal.photoKey === null && <StackHeader title={title} action={menu} />}
        banner={
          meal.photoKey !== null && (
            <PhotoBanner photoKey={meal.photoKey}>
              <StackHeader action={menu} />
            </PhotoBanner>
          )
        }
        footer={state === 'ready' && hasOpenReview && <AcceptButton mealId={meal.id} />}
      >
        {!isReady && <InputCard meal={meal} />}
        {(state === 'estimating' || state === 'waiting') && (
          <PendingView hasUnsentChanges={meal.hasUnsentChanges} state={state} />
        )}
        {(state === 'failed' || state === 'rejected') && <ProblemView meal={meal} />}
        {state === 'needsQuestion' && <QuestionView meal={meal} />}
        {isReady && <ReadyView meal={meal} />}
      </Screen>
      {meal.photoKey !== null && <StatusBarScrim />}
    </>
  );
}

function AcceptButton({ mealId }: { mealId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submit } = useSubmission();

  async function acceptAndClose(): Promise<boolean> {
    const isSaved = await saveChange(updateMeal(mealId, { accepted: true }));
    if (isSaved) navigation.goBack();
    return isSaved;
  }

  return (
    <Button
      icon="checkmark"
      label={t('meals.detail.looksRight')}
      onPress={() => submit(acceptAndClose)}
    />
  );
}
