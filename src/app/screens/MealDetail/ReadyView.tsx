import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meal } from '../../../api/types';
import { updateMeal } from '../../../store/mealActions';
import { formatFraction } from '../../../utils/numbers';
import { Button, Notice, SegmentedControl, Text } from '../../components';
import { InputCard } from '../../components/meals/InputCard';
import { saveChange } from '../../components/meals/saving';
import { MealReactions } from '../Circle/MealReactions';
import { ClosestFoods } from './ClosestFoods';
import { listUncertainFoods } from './confidence';
import { DescribeField } from './DescribeField';
import { FoodList } from './FoodList';
import { Section } from './Section';
import { SummaryCard } from './SummaryCard';

const PORTION_OPTIONS = [0.5, 1, 1.5, 2].map((factor) => ({
  value: String(factor),
  label: formatFraction(factor),
}));

export function ReadyView({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  // Fixed on mount: the first correction clears Needs review, and a second may follow it.
  const [uncertainFoods] = useState(() => listUncertainFoods(meal));
  const [isDescribing, setIsDescribing] = useState(false);
  const isUncertain = uncertainFoods.length > 0;
  const isEstimated = meal.source === 'photo' || meal.source === 'text';

  return (
    <>
      <SummaryCard meal={meal} />
      <MealReactions mealId={meal.id} />
      {meal.failureCode !== null && (
        <Notice message={t('meals.detail.describeFailed', { text: meal.text })} />
      )}
      {isUncertain && (
        <>
          <ClosestFoods meal={meal} estimatedFoods={uncertainFoods} />
          <DescribeField meal={meal} />
        </>
      )}
      <FoodList meal={meal} />
      <Section title={t('meals.detail.portion')} hint={t('meals.detail.portionHint')}>
        <SegmentedControl
          label={t('meals.detail.portion')}
          options={PORTION_OPTIONS}
          value={String(meal.portionFactor)}
          onChange={(value) => saveChange(updateMeal(meal.id, { portionFactor: Number(value) }))}
        />
      </Section>
      <InputCard meal={meal} isCompact />
      {isEstimated && !isUncertain && isDescribing && <DescribeField autoFocus meal={meal} />}
      {isEstimated && !isUncertain && !isDescribing && (
        <Button
          variant="link"
          icon="create-outline"
          label={t(meal.text === null ? 'meals.detail.describe' : 'meals.detail.editDescription')}
          onPress={() => setIsDescribing(true)}
        />
      )}
      <Text variant="footnote" align="center">
        {t('common.legal.estimates')}
      </Text>
    </>
  );
}
