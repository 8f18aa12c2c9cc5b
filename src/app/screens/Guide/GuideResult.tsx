import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { formatNumber } from '../../../utils/numbers';
import { Button, Card, HeroCard, Text } from '../../components';
import { spacing } from '../../styles/theme';

const MACROS = ['proteinG', 'carbsG', 'fatG', 'fiberG'] as const;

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
      <View style={styles.macros}>
        {MACROS.map((macro) => (
          <View key={macro} accessible>
            <Text variant="caption" color="onHero">
              {t(`common.nutrients.${macro}`)}
            </Text>
            <Text variant="value" color="onHero">
              {t('common.quantity', {
                value: formatNumber(targets[macro] ?? 0),
                unit: t('common.units.g'),
              })}
            </Text>
          </View>
        ))}
      </View>
    </HeroCard>
  );
}

interface Calculation {
  steps: Schemas['GuideSteps'];
  activityFactor: number;
}

export function describeCalculation(
  t: TFunction,
  { steps, activityFactor }: Calculation,
): string[] {
  const { restingKcal, maintenanceKcal, goalAdjustmentKcal, roundedKcal } = steps;
  const totalKcal = maintenanceKcal + goalAdjustmentKcal;
  const lines: string[] = [
    t('guide.math.resting', { kcal: formatNumber(restingKcal) }),
    t('guide.math.activity', {
      factor: formatNumber(activityFactor, 3),
      kcal: formatNumber(maintenanceKcal),
    }),
  ];
  if (goalAdjustmentKcal !== 0) {
    lines.push(
      t('guide.math.goal', {
        sign: goalAdjustmentKcal < 0 ? '−' : '+',
        adjustment: formatNumber(Math.abs(goalAdjustmentKcal)),
        kcal: formatNumber(totalKcal),
      }),
    );
  }
  if (roundedKcal !== totalKcal) {
    lines.push(
      t('guide.math.rounded', { calculation: lines.pop(), kcal: formatNumber(roundedKcal) }),
    );
  }
  return [...lines, t('guide.math.split')];
}

export function GuideMathCard({ calculation }: { calculation: Calculation | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.mathCard}>
      <View style={styles.mathHeader}>
        <Text role="heading" variant="bodyStrong" style={styles.fill}>
          {t(calculation ? 'guide.math.title' : 'guide.math.titleWithoutSteps')}
        </Text>
        <Button
          variant="link"
          isCompact
          label={t('common.legal.sources')}
          onPress={() => navigation.navigate('Sources')}
        />
      </View>
      {calculation &&
        describeCalculation(t, calculation).map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
      <Text variant="footnote" style={calculation && styles.disclaimer}>
        {t('common.legal.disclaimer')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  unit: { letterSpacing: 0 },
  macros: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  mathCard: { gap: 2, paddingTop: spacing.xs },
  mathHeader: { flexDirection: 'row', alignItems: 'center', marginBottom: -6 },
  fill: { flex: 1 },
  disclaimer: { marginTop: spacing.sm },
});
