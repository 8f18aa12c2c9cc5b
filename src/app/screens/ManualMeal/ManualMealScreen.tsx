import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generated/limits';
import { createId, enterMealManually, logManualMeal } from '../../../store/mealActions';
import { Button, FieldMessage, Screen, StackHeader, Text, TextField } from '../../components';
import { NutrientFields } from '../../components/meals/NutrientFields';
import { saveChange, useReturnToMeals, useSubmission } from '../../components/meals/saving';
import { SlotPicker } from '../../components/meals/SlotPicker';
import { usePlacement } from '../../components/meals/usePlacement';
import {
  convertToName,
  type NutrientTexts,
  parseNutrients,
  validateName,
} from '../../components/meals/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';

export function ManualMealScreen({ navigation, route }: ScreenProps<'ManualMeal'>) {
  const { t } = useTranslation();
  const existingMealId = route.params?.mealId;
  const initialName = convertToName(route.params?.name ?? '');
  const returnToMeals = useReturnToMeals();
  const { placement, placementLabel, isPastDay, setSlot } = usePlacement(route.params);
  const { isSubmitting, submit } = useSubmission();
  const [newMealId] = useState(createId);
  const [name, setName] = useState(initialName);
  const [texts, setTexts] = useState<NutrientTexts>({ kcal: '' });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = validateName(name);
  const { nutrients, errors } = parseNutrients(texts);
  const allowLeaving = useDiscardGuard(name !== initialName || Object.values(texts).some(Boolean));

  async function saveMeal(): Promise<boolean> {
    setHasSubmitted(true);
    if (nameError || !nutrients) return false;
    const values = { name: name.trim(), nutrients };
    const change = existingMealId
      ? enterMealManually(existingMealId, values)
      : logManualMeal(newMealId, placement, values);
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
      <TextField
        autoFocus={initialName === ''}
        label={t('meals.manual.name')}
        placeholder={t('meals.manual.namePlaceholder')}
        maxLength={limits.ManualEntry.name.maxLength}
        value={name}
        onChangeText={setName}
        error={hasSubmitted ? nameError : null}
        hint={initialName && t('meals.manual.nameVisibility')}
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
