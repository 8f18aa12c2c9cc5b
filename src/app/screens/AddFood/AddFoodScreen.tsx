import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../api/generated/limits';
import { canReestimate } from '../../../store/allowance';
import { addFood } from '../../../store/mealActions';
import { Button, Screen, StackHeader, TextField } from '../../components';
import { NutrientFields } from '../../components/meals/NutrientFields';
import { saveChange } from '../../components/meals/saving';
import {
  convertToName,
  type NutrientTexts,
  parseNutrients,
} from '../../components/meals/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScreenProps } from '../../navigation/types';

export function AddFoodScreen({ navigation, route }: ScreenProps<'AddFood'>) {
  const { t } = useTranslation();
  const { mealId, resolvedText } = route.params;
  const initialName = convertToName(resolvedText ?? '');
  const { isSubmitting, submit } = useSubmission();
  const [name, setName] = useState(initialName);
  const [areNumbersTyped, setAreNumbersTyped] = useState(() => !canReestimate(mealId));
  const [texts, setTexts] = useState<NutrientTexts>({ kcal: '' });
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameError = name.trim() === '' ? t('meals.addFood.required') : null;
  const { nutrients, errors } = parseNutrients(texts);
  const allowLeaving = useDiscardGuard(name !== initialName || Object.values(texts).some(Boolean));

  async function saveFood(): Promise<boolean> {
    setHasSubmitted(true);
    if (nameError || (areNumbersTyped && !nutrients)) return false;
    if (!areNumbersTyped && !canReestimate(mealId)) {
      navigation.navigate('Paywall');
      return false;
    }
    const food = { name: name.trim(), nutrients: areNumbersTyped ? nutrients : null, resolvedText };
    if (!(await saveChange(addFood(mealId, food)))) return false;
    allowLeaving();
    navigation.goBack();
    return true;
  }

  return (
    <Screen
      header={<StackHeader leading="close" title={t('meals.detail.addFood')} />}
      footer={
        <Button
          label={t('meals.addFood.submit')}
          isLoading={isSubmitting}
          onPress={() => submit(saveFood)}
        />
      }
    >
      <TextField
        autoFocus
        label={t('meals.addFood.label')}
        placeholder={t('meals.addFood.placeholder')}
        maxLength={limits.FoodAddition.name.maxLength}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={areNumbersTyped ? undefined : () => submit(saveFood)}
        error={hasSubmitted ? nameError : null}
        hint={resolvedText && t('meals.addFood.unmatchedHint')}
      />
      {areNumbersTyped && (
        <NutrientFields
          texts={texts}
          errors={hasSubmitted ? errors : {}}
          onChange={(changedTexts) => setTexts({ ...texts, ...changedTexts })}
        />
      )}
      <Button
        variant="link"
        label={t(areNumbersTyped ? 'meals.addFood.estimateNumbers' : 'meals.addFood.typeNumbers')}
        onPress={() => setAreNumbersTyped(!areNumbersTyped)}
      />
    </Screen>
  );
}
