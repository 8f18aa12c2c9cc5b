import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { formatNumber } from '../../../utils/numbers';
import { HeroCard, Text } from '../../components';
import { GRAM_NUTRIENTS } from '../../components/meals/NutrientGrid';
import { spacing } from '../../styles/theme';

export function GuideTargetsCard({ targets }: { targets: Omit<Schemas['GuidePreview'], 'steps'> }) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="eyebrow" color="onHeroSecondary">
        {t('guide.result.eyebrow')}
      </Text>
      <Text variant="number" color="onHero">
        {formatNumber(targets.calorieGuide ?? 0)}
        <Text color="onHero" style={styles.unit}>
          {' '}
          {t('common.units.kcal')}
        </Text>
      </Text>
      <View style={styles.nutrients}>
        {GRAM_NUTRIENTS.map((nutrient) => (
          <View key={nutrient} accessible>
            <Text variant="caption" color="onHero">
              {t(`common.nutrients.${nutrient}`)}
            </Text>
            <Text variant="value" color="onHero">
              {t('meals.grams', { value: formatNumber(targets[nutrient] ?? 0) })}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
  nutrients: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
