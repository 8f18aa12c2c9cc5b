import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Nutrients } from '../../../api/types';
import { formatNumber } from '../../../utils/numbers';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { radii, spacing, useTheme } from '../../styles/theme';
import { Text } from '../Text';

export const NUTRIENT_COLORS = {
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
  fiberG: 'fiber',
} as const;

export const GRAM_NUTRIENTS = ['proteinG', 'carbsG', 'fatG', 'fiberG'] as const;

/** Protein, carbs, fat and fiber in one row, or in two with large text. */
export function NutrientGrid({ nutrients }: { nutrients: Nutrients }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.grid}>
      {GRAM_NUTRIENTS.map((key) => (
        <View key={key} accessible style={hasLargeText && styles.halfCell}>
          <View style={styles.label}>
            <View style={[styles.dot, { backgroundColor: colors[NUTRIENT_COLORS[key]] }]} />
            <Text variant="caption">{t(`common.nutrients.${key}`)}</Text>
          </View>
          <Text variant="value">{t('meals.grams', { value: formatNumber(nutrients[key]) })}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  halfCell: { width: '50%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
