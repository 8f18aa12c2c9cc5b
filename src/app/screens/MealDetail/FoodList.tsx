import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '../../../api/generated/limits';
import type { Meal } from '../../../api/types';
import { addFood } from '../../../store/mealActions';
import { isEstimatedFromPhoto } from '../../../utils/photoMeals';
import { Button, Chip, ChipRow, ListGroup, Notice } from '../../components';
import { FoodRow } from '../../components/meals';
import { Section } from './Section';
import { useEstimateRequest } from './useEstimateRequest';

const MAX_FOOD_COUNT = limits.ManualEntry.foods.maxItems;

/** The meal's foods, and the ways to add one. */
export function FoodList({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = meal.foods.length >= MAX_FOOD_COUNT;
  const openAddFood = (resolvedText?: string) =>
    navigation.navigate('AddFood', { mealId: meal.id, resolvedText });

  return (
    <>
      {meal.unmatchedText.map((text, index) => (
        <Notice
          key={index}
          icon="help-circle-outline"
          message={t('meals.detail.unmatched', { text })}
          action={
            isFull
              ? undefined
              : { label: t('meals.detail.addUnmatched'), onPress: () => openAddFood(text) }
          }
        />
      ))}
      <ListGroup>
        {meal.foods.map((food) => (
          <FoodRow
            key={food.id}
            food={food}
            onPress={() => navigation.navigate('EditFood', { mealId: meal.id, foodId: food.id })}
          />
        ))}
        {!isFull && (
          <Button
            variant="link"
            icon="add"
            label={t('meals.detail.addFood')}
            onPress={() => openAddFood()}
            style={styles.addButton}
          />
        )}
      </ListGroup>
      {isFull && (
        <Notice message={t('meals.problems.tooManyFoods.message', { max: MAX_FOOD_COUNT })} />
      )}
      {!isFull && meal.suggestions.length > 0 && <Suggestions meal={meal} />}
    </>
  );
}

function Suggestions({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  const requestEstimate = useEstimateRequest(meal);
  return (
    <Section
      title={t('meals.detail.suggestions')}
      hint={t(
        isEstimatedFromPhoto(meal)
          ? 'meals.detail.photoSuggestionsHint'
          : 'meals.detail.textSuggestionsHint',
      )}
    >
      <ChipRow>
        {meal.suggestions.map((name) => (
          <Chip
            key={name}
            icon="add"
            label={name}
            aria-label={t('meals.detail.addSuggestion', { name })}
            onPress={() => requestEstimate(() => addFood(meal.id, { name, resolvedText: name }))}
          />
        ))}
      </ChipRow>
    </Section>
  );
}

const styles = StyleSheet.create({
  addButton: { justifyContent: 'flex-start', minHeight: 48, paddingHorizontal: 0, gap: 4 },
});
