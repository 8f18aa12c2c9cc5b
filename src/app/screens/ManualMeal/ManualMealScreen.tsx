import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generated/limits';
import { useCircle } from '../../../store/circleQueries';
import {
  createId,
  enterMealManually,
  logManualMeal,
  type MealDraft,
} from '../../../store/mealActions';
import { Button, FieldMessage, Screen, StackHeader, Text, TextField } from '../../components';
import { InputCard } from '../../components/meals/InputCard';
import { NutrientFields } from '../../components/meals/NutrientFields';
import { saveChange } from '../../components/meals/saving';
import { SlotPicker } from '../../components/meals/SlotPicker';
import { useOpenMeal } from '../../components/meals/useOpenMeal';
import { usePlacement } from '../../components/meals/usePlacement';
import {
  type NutrientTexts,
  parseNutrients,
  validateName,
} from '../../components/meals/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useReturnToMeals } from '../../hooks/useReturnToMeals';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScreenProps } from '../../navigation/types';

function DraftInputCard({ draft }: { draft: MealDraft }) {
  const meal =
    draft.source === 'text'
      ? { text: draft.text, note: null }
      : { text: null, note: draft.note ?? null };
  return <InputCard isCompact meal={meal} />;
}

function StoredInputCard({ mealId }: { mealId: string }) {
  const meal = useOpenMeal(mealId);
  return meal ? <InputCard isCompact meal={meal} /> : null;
}

export function ManualMealScreen({ navigation, route }: ScreenProps<'ManualMeal'>) {
  const { t } = useTranslation();
  const existingMealId = route.params?.mealId;
  const draft = route.params?.draft;
  const hasFriends = Boolean(useCircle()?.friends.length);
  const returnToMeals = useReturnToMeals();
  const { placement, placementLabel, isPastDay, setSlot } = usePlacement(route.params);
  const { isSubmitting, submit } = useSubmission();
  const [newMealId] = useState(createId);
  // Never prefilled with the description, which is private, because friends see the name.
  const [name, setName] = useState('');
  const [texts, setTexts] = useState<NutrientTexts>({ kcal: '' });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = validateName(name);
  const { nutrients, errors } = parseNutrients(texts);
  const allowLeaving = useDiscardGuard(name !== '' || Object.values(texts).some(Boolean));

  async function saveMeal(): Promise<boolean> {
    setHasSubmitted(true);
    if (nameError || !nutrients) return false;
    const values = { name: name.trim(), nutrients };
    const photoUri = draft?.source === 'photo' ? draft.photoUri : undefined;
    const change = existingMealId
      ? enterMealManually(existingMealId, values)
      : logManualMeal(newMealId, placement, values, photoUri);
    if (!(await saveChange(change))) return false;
    allowLeaving();
    if (existingMealId) navigation.popTo('Tabs');
    else returnToMeals(placement);
    return true;
  }

  return (
    <Screen
      header={<StackHeader leading="close" title={t('meals.enterManually')} />}
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={isSubmitting}
          onPress={() => submit(saveMeal)}
        />
      }
    >
      {isPastDay && <Text variant="eyebrow">{placementLabel}</Text>}
      {draft && <DraftInputCard draft={draft} />}
      {existingMealId ? <StoredInputCard mealId={existingMealId} /> : null}
      <TextField
        autoFocus
        label={t('meals.manual.name')}
        placeholder={t('meals.manual.namePlaceholder')}
        maxLength={limits.ManualEntry.name.maxLength}
        value={name}
        onChangeText={setName}
        error={hasSubmitted ? nameError : null}
        hint={hasFriends ? t('meals.manual.nameVisibility') : undefined}
      />
      <NutrientFields
        texts={texts}
        errors={hasSubmitted ? errors : {}}
        onChange={(changedTexts) => setTexts({ ...texts, ...changedTexts })}
      />
      <FieldMessage hint={t('meals.manual.hint')} />
      {!existingMealId && <SlotPicker value={placement.slot} onChange={setSlot} />}
    </Screen>
  );
}
