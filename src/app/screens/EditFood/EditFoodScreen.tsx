import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { limits } from '../../../api/generated/limits';
import type { Food, Meal } from '../../../api/types';
import { canReestimate } from '../../../store/allowance';
import { removeFood, updateFood } from '../../../store/mealActions';
import { formatNumberInput } from '../../../utils/numbers';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  Notice,
  requestConfirmation,
  Screen,
  StackHeader,
  Text,
  TextField,
} from '../../components';
import { NutrientFields } from '../../components/meals/NutrientFields';
import { GRAM_NUTRIENTS } from '../../components/meals/NutrientGrid';
import { deleteMealWithUndo, saveChange } from '../../components/meals/saving';
import { useOpenMeal } from '../../components/meals/useOpenMeal';
import type { NutrientTexts } from '../../components/meals/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmission } from '../../hooks/useSubmission';
import type { RootStackParamList, ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { AmountCard } from './AmountCard';
import { chooseAlternative, type FoodDraft, resolveDraft } from './foodDraft';
import { NumbersCard } from './NumbersCard';

export function EditFoodScreen({ route }: ScreenProps<'EditFood'>) {
  const { t } = useTranslation();
  const meal = useOpenMeal(route.params.mealId);
  const food = meal?.foods.find(({ id }) => id === route.params.foodId);
  if (meal && food) return <FoodForm meal={meal} food={food} />;
  return (
    <Screen header={<StackHeader leading="close" title={t('meals.editFood.title')} />}>
      {meal !== undefined && (
        <EmptyState icon="restaurant" tone="neutral" title={t('meals.editFood.missingTitle')} />
      )}
    </Screen>
  );
}

function FoodForm({ meal, food }: { meal: Meal; food: Food }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  const { isSubmitting, submit } = useSubmission();
  const [draft, setDraft] = useState<FoodDraft>({});
  const [areNumberFieldsVisible, setAreNumberFieldsVisible] = useState(false);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const resolvedDraft = resolveDraft(food, draft);
  const { update, preview, isValid, needsEstimate } = resolvedDraft;
  const allowLeaving = useDiscardGuard(!isValid || Object.keys(update).length > 0);
  const isOnlyFood = meal.foods.length === 1;
  const estimateMessage = t(
    canReestimate(meal.id) ? 'meals.editFood.reestimate' : 'meals.editFood.reestimateLocked',
  );

  function closeForm(): true {
    allowLeaving();
    navigation.goBack();
    return true;
  }

  async function saveDraft(finalDraft: FoodDraft): Promise<boolean> {
    setDraft(finalDraft);
    setHasSubmitted(true);
    const result = resolveDraft(food, finalDraft);
    if (!result.isValid) return false;
    if (Object.keys(result.update).length === 0) return closeForm();
    if (result.needsEstimate && !canReestimate(meal.id)) {
      navigation.navigate('Paywall');
      return false;
    }
    return (await saveChange(updateFood(meal.id, food.id, result.update))) && closeForm();
  }

  /** Removing an estimate loses nothing of the user's, so only their own input is confirmed. */
  async function confirmRemoval(): Promise<boolean> {
    const isConfirmed =
      !food.userEdited ||
      (await requestConfirmation({
        title: t('meals.editFood.removeTitle', { name: food.name }),
        message: t('meals.editFood.removeMessage'),
        confirmLabel: t('meals.editFood.removeConfirm'),
        isDestructive: true,
      }));
    return isConfirmed && (await saveChange(removeFood(meal.id, food.id))) && closeForm();
  }

  async function deleteMeal(): Promise<boolean> {
    if (!(await deleteMealWithUndo(meal.id))) return false;
    allowLeaving();
    navigation.popTo('Tabs');
    return true;
  }

  return (
    <Screen
      header={<StackHeader leading="close" title={t('meals.editFood.title')} />}
      footer={
        <Button
          label={t('common.actions.save')}
          isLoading={isSubmitting}
          onPress={() => submit(() => saveDraft(draft))}
        />
      }
    >
      {food.status === 'failed' && <Notice message={t('meals.editFood.failed')} />}
      <TextField
        label={t('meals.editFood.name')}
        maxLength={limits.FoodUpdate.name.maxLength}
        returnKeyType="done"
        value={draft.name ?? food.name}
        onChangeText={(name) => setDraft({ ...draft, name })}
        error={hasSubmitted ? resolvedDraft.nameError : null}
      />
      {food.alternatives.length > 0 && !preview.numbersTyped && (
        <View style={styles.alternatives}>
          <Text variant="caption">{t('meals.editFood.alternatives')}</Text>
          <ChipRow>
            {food.alternatives.map((name) => (
              <Chip
                key={name}
                label={name}
                onPress={() => submit(() => saveDraft(chooseAlternative(meal, food, draft, name)))}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <AmountCard
        food={food}
        draft={draft}
        resolvedDraft={resolvedDraft}
        amountError={hasSubmitted ? resolvedDraft.amountError : null}
        onChange={setDraft}
      />
      {areNumberFieldsVisible ? (
        <NutrientFields
          texts={{ ...formatNutrientTexts(preview), ...draft.nutrientTexts }}
          errors={hasSubmitted ? resolvedDraft.nutrientErrors : {}}
          onChange={(texts) =>
            setDraft({ ...draft, nutrientTexts: { ...draft.nutrientTexts, ...texts } })
          }
        />
      ) : (
        <NumbersCard
          food={preview}
          pendingMessage={needsEstimate ? estimateMessage : null}
          onEdit={() => setAreNumberFieldsVisible(true)}
        />
      )}
      <Button
        variant="subtle"
        icon="trash-outline"
        label={t('meals.editFood.remove')}
        onPress={() => submit(isOnlyFood ? deleteMeal : confirmRemoval)}
      />
    </Screen>
  );
}

function formatNutrientTexts(food: Food): NutrientTexts {
  const gramTexts = GRAM_NUTRIENTS.map((key) => [key, formatNumberInput(food[key], 1)]);
  return { kcal: formatNumberInput(food.kcal, 0), ...Object.fromEntries(gramTexts) };
}

const styles = StyleSheet.create({ alternatives: { gap: spacing.xs } });
