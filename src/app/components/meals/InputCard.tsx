import { useTranslation } from 'react-i18next';
import type { Meal } from '../../../api/types';
import { Card } from '../Card';
import { Text } from '../Text';

const MAX_HEADING_LENGTH = 60;

type MealInput = Pick<Meal, 'text' | 'note'>;

/** Quotes the meal's description, or else its photo's note. */
export function InputCard({ meal, isCompact = false }: { meal: MealInput; isCompact?: boolean }) {
  const { t } = useTranslation();
  const text = meal.text ?? meal.note;
  if (!text) return null;
  return (
    <Card>
      <Text variant="caption">
        {t(meal.text === null ? 'meals.detail.yourNote' : 'meals.detail.youTyped')}
      </Text>
      <Text selectable variant={isCompact || text.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}>
        {t('meals.detail.quote', { text })}
      </Text>
    </Card>
  );
}
