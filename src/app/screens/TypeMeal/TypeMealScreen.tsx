import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generated/limits';
import { canEstimateMeal } from '../../../store/allowance';
import { createId, logDraft, type MealDraft } from '../../../store/mealActions';
import { useIsOffline } from '../../../store/syncStore';
import { Button, Notice, Screen, StackHeader, Text, TextField } from '../../components';
import { saveChange } from '../../components/meals/saving';
import { SlotPicker } from '../../components/meals/SlotPicker';
import { usePlacement } from '../../components/meals/usePlacement';
import { countCharacters, validateDescription } from '../../components/meals/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReturnToMeals } from '../../hooks/useReturnToMeals';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScreenProps } from '../../navigation/types';

const MAX_LENGTH = limits.NewTextMeal.text.maxLength;
const COUNTER_THRESHOLD = 0.8 * MAX_LENGTH;

export function TypeMealScreen({ navigation, route }: ScreenProps<'TypeMeal'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const returnToMeals = useReturnToMeals();
  const { placement, placementLabel, isPastDay, setSlot } = usePlacement(route.params);
  const { isSubmitting, submit } = useSubmission();
  const [mealId] = useState(createId);
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const length = countCharacters(text);
  const error = validateDescription(text);
  const allowLeaving = useDiscardGuard(length > 0);

  async function logMeal(): Promise<boolean> {
    setHasSubmitted(true);
    if (error) return false;
    const draft: MealDraft = { ...placement, id: mealId, source: 'text', text };
    if (!(await canEstimateMeal())) {
      navigation.navigate('Paywall', { draft });
      return false;
    }
    if (!(await saveChange(logDraft(draft)))) return false;
    allowLeaving();
    returnToMeals(placement);
    return true;
  }

  return (
    <Screen
      header={<StackHeader leading="close" title={t('meals.typeMeal.title')} />}
      footer={
        <Button
          icon="sparkles"
          label={t('meals.typeMeal.submit')}
          isLoading={isSubmitting}
          onPress={() => submit(logMeal)}
        />
      }
    >
      {isPastDay && <Text variant="eyebrow">{placementLabel}</Text>}
      {/* No maxLength: it would cut a pasted description without telling the user. */}
      <TextField
        autoFocus
        multiline
        label={t('meals.typeMeal.label')}
        placeholder={t('meals.typeMeal.placeholder')}
        value={text}
        onChangeText={setText}
        error={hasSubmitted || length > MAX_LENGTH ? error : null}
        hint={
          length > COUNTER_THRESHOLD
            ? t('meals.typeMeal.characterCount', { length, max: MAX_LENGTH })
            : t('meals.typeMeal.hint')
        }
      />
      <SlotPicker value={placement.slot} onChange={setSlot} />
      {isOffline && <Notice tone="offline" message={t('meals.typeMeal.offline')} />}
    </Screen>
  );
}
