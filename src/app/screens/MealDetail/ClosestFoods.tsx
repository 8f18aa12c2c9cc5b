import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Food, Meal } from '../../../api/types';
import { updateFood } from '../../../store/mealActions';
import { findAlternativePortion } from '../../../utils/photoMeals';
import { Card, ChipGroup, Divider, Text } from '../../components';
import { spacing } from '../../styles/theme';
import { useEstimateRequest } from './useEstimateRequest';

interface ClosestFoodsProps {
  meal: Meal;
  /** The foods as first estimated, so that the chips stay the same after a choice. */
  estimatedFoods: Food[];
}

export function ClosestFoods({ meal, estimatedFoods }: ClosestFoodsProps) {
  const { t } = useTranslation();
  const requestEstimate = useEstimateRequest(meal);
  const choices = estimatedFoods.flatMap(({ id, name, alternatives }) => {
    const food = meal.foods.find((candidate) => candidate.id === id);
    return food && !food.numbersTyped ? { food, names: [name, ...alternatives] } : [];
  });
  if (choices.length === 0) return null;

  function chooseName(food: Food, name: string): void {
    if (name === food.name) return;
    const update = { name, ...findAlternativePortion(meal, food) };
    void requestEstimate(() => updateFood(meal.id, food.id, update));
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {t('meals.detail.closest')}
      </Text>
      {choices.map(({ food, names }, index) => (
        <Fragment key={food.id}>
          {index > 0 && <Divider />}
          <ChipGroup
            label={t('meals.detail.closest')}
            options={[...new Set(names)].map((name) => ({ value: name, label: name }))}
            value={food.name}
            onChange={(name) => chooseName(food, name)}
          />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: 14 } });
