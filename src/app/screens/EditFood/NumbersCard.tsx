import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Food } from '../../../api/types';
import { Button, Card, Divider, Text } from '../../components';
import { KcalText, NutrientGrid } from '../../components/meals';
import { spacing } from '../../styles/theme';

interface NumbersCardProps {
  food: Food;
  /** Replaces the source line when the numbers will not be the ones that are saved. */
  pendingMessage: string | null;
  onEdit: () => void;
}

export function NumbersCard({ food, pendingMessage, onEdit }: NumbersCardProps) {
  const { t } = useTranslation();
  const sourceLine = food.numbersTyped
    ? t('meals.editFood.typedSource')
    : food.source && t('meals.editFood.source', { source: food.source });
  const footnote = pendingMessage ?? sourceLine;
  return (
    <Card testID="food-numbers" style={styles.card}>
      <View style={styles.header}>
        <KcalText kcal={food.kcal} variant="title" />
        <Button
          variant="link"
          isCompact
          label={t('meals.editFood.editNumbers')}
          onPress={onEdit}
          style={styles.editButton}
        />
      </View>
      <NutrientGrid nutrients={food} />
      {footnote ? (
        <>
          <Divider />
          <Text variant="caption" aria-live="polite">
            {footnote}
          </Text>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -spacing.xs,
  },
  editButton: { paddingHorizontal: 0 },
});
