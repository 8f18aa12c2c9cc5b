import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { formatNumber } from '../../../utils/numbers';
import { Card, SourcesButton, Text } from '../../components';
import { spacing } from '../../styles/theme';

interface Calculation {
  steps: Schemas['GuideSteps'];
  activityFactor: number;
}

function describeCalculation(t: TFunction, { steps, activityFactor }: Calculation): string[] {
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

  return (
    <Card style={styles.mathCard}>
      <View style={styles.mathHeader}>
        <Text role="heading" variant="bodyStrong" style={styles.fill}>
          {t(calculation ? 'guide.math.title' : 'guide.math.titleWithoutSteps')}
        </Text>
        <SourcesButton />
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
  mathCard: { gap: 2, paddingTop: spacing.xs },
  mathHeader: { flexDirection: 'row', alignItems: 'center', marginBottom: -6 },
  fill: { flex: 1 },
  disclaimer: { marginTop: spacing.sm },
});
