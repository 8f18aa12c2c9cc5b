import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Meal } from '../../../api/types';
import { useToday } from '../../../store/todayStore';
import { formatNumber } from '../../../utils/numbers';
import { sumNutrients } from '../../../utils/nutrients';
import { Badge, Card, Divider, Icon, type IconName, Text } from '../../components';
import { formatDay, formatSlotAndTime, getMealTitle, NutrientGrid } from '../../components/meals';
import { joinLabels } from '../../components/meals/labels';
import { spacing } from '../../styles/theme';
import { chooseConfidenceNote } from './confidence';

const MAX_HEADLINE_LENGTH = 40;

export function SummaryCard({ meal }: { meal: Meal }) {
  const { t } = useTranslation();
  const today = useToday();
  const totals = sumNutrients(meal.foods);
  const title = getMealTitle(meal);
  const slotAndTime = formatSlotAndTime(meal);
  return (
    <Card testID="meal-summary" style={styles.card}>
      <View>
        <View style={styles.topRow}>
          <Text variant="eyebrow" style={styles.shrink}>
            {meal.localDate === today
              ? slotAndTime
              : joinLabels(formatDay(meal.localDate, today), slotAndTime)}
          </Text>
          {meal.needsReview && <Badge label={t('meals.needsReview')} />}
        </View>
        <Text role="heading" variant={title.length > MAX_HEADLINE_LENGTH ? 'heading' : 'headline'}>
          {title}
        </Text>
        <View style={styles.kcalRow}>
          <Text testID="meal-kcal" variant="number">
            {/* Phones clip text to its box; the space makes room for the italic overhang. */}
            {formatNumber(totals.kcal)}{' '}
          </Text>
          <Text variant="caption">
            {meal.kcalLow === null || meal.kcalHigh === null
              ? t('common.units.kcal')
              : t('meals.detail.kcalRange', formatKcalRange(meal.kcalLow, meal.kcalHigh))}
          </Text>
        </View>
      </View>
      <NutrientGrid nutrients={totals} />
      <Divider />
      <Footnote
        icon="information-circle-outline"
        text={t(`meals.detail.confidence.${chooseConfidenceNote(meal)}`)}
      />
      {meal.hiddenFromCircle && <Footnote icon="eye-off-outline" text={t('meals.detail.hidden')} />}
    </Card>
  );
}

/** Rounds outward to 10 kcal, so that the range contains the total. */
function formatKcalRange(low: number, high: number): { low: string; high: string } {
  return {
    low: formatNumber(Math.floor(low / 10) * 10),
    high: formatNumber(Math.ceil(high / 10) * 10),
  };
}

function Footnote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="footnote" style={styles.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingBottom: 14 },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 20,
    marginBottom: spacing.xs,
  },
  shrink: { flexShrink: 1 },
  kcalRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 2,
    marginBottom: -spacing.xs,
  },
  footnote: { flexDirection: 'row', gap: 6 },
});
