import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Guide, Meal, Nutrients } from '../../../api/types';
import { useGuide } from '../../../store/accountStore';
import type { LocalDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numbers';
import { sumMeals } from '../../../utils/nutrients';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { radii, sizes, spacing } from '../../styles/theme';
import { Card } from '../Card';
import { HeroCard } from '../HeroCard';
import { Icon } from '../Icon';
import { ProgressBar, ProgressRing } from '../Progress';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { NUTRIENT_COLORS } from './NutrientGrid';

const DEFAULT_FIBER_GUIDE_G = 28;
const NARROW_RING_SIZE = 86;
const RING_FONT_SCALE = 1.15;

interface DayTotalsProps {
  meals: Meal[];
  date: LocalDate;
}

/** The five totals of a day, against the guide that the day had. */
export function DayTotals({ meals, date }: DayTotalsProps) {
  const hasLargeText = useHasLargeText();
  const guide = useGuide(date);
  const totals = sumMeals(meals);
  return (
    <View testID="day-totals" style={styles.container}>
      <CaloriesCard totals={totals} guide={guide} />
      <Card style={[styles.nutrients, !hasLargeText && styles.row]}>
        <NutrientTotal nutrient="carbsG" grams={totals.carbsG} guideGrams={guide?.carbsG} />
        <NutrientTotal nutrient="fatG" grams={totals.fatG} guideGrams={guide?.fatG} />
        <NutrientTotal
          nutrient="fiberG"
          grams={totals.fiberG}
          guideGrams={guide?.fiberG ?? DEFAULT_FIBER_GUIDE_G}
        />
      </Card>
    </View>
  );
}

export function DayTotalsSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton height={144} borderRadius={radii.hero} />
      <Skeleton height={80} />
    </View>
  );
}

/** The whole card takes touches, but screen readers get its two buttons instead. */
function CaloriesCard({ totals, guide }: { totals: Nutrients; guide: Guide | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const openGuides = () => navigation.navigate('Guides');
  const kcalGuide = guide?.calorieGuide;
  const kcal = formatNumber(totals.kcal);
  return (
    <HeroCard
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={openGuides}
      style={[styles.hero, isNarrow && styles.narrowHero]}
    >
      <View style={styles.fill}>
        <Touchable aria-label={t('meals.totals.kcalLabel', { value: kcal })} onPress={openGuides}>
          <Text variant="eyebrow" color="onHeroSecondary">
            {t('common.nutrients.kcal')}
          </Text>
          <Text
            testID="day-kcal"
            variant="number"
            color="onHero"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {kcal}
          </Text>
        </Touchable>
        <View style={styles.guideRow}>
          <Text variant={isNarrow ? 'footnote' : 'caption'} color="onHero" style={styles.shrink}>
            {kcalGuide
              ? t('meals.totals.guide', { value: formatNumber(kcalGuide) })
              : t('meals.totals.noGuide')}
          </Text>
          <Touchable
            aria-label={t('meals.totals.sources')}
            onPress={() => navigation.navigate('Sources')}
            style={styles.infoButton}
          >
            <Icon name="information-circle-outline" size={16} color="onHero" />
          </Touchable>
        </View>
        {kcalGuide ? (
          <View style={styles.kcalBar}>
            <ProgressBar
              progress={totals.kcal / kcalGuide}
              color="heroAccent"
              trackColor="heroTrack"
            />
          </View>
        ) : null}
      </View>
      <ProteinTotal grams={totals.proteinG} guideGrams={guide?.proteinG} />
    </HeroCard>
  );
}

interface TotalProps {
  grams: number;
  guideGrams: number | null | undefined;
}

function ProteinTotal({ grams, guideGrams }: TotalProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View accessible style={styles.protein}>
      <ProgressRing
        progress={guideGrams ? grams / guideGrams : 0}
        size={isNarrow ? NARROW_RING_SIZE : undefined}
      >
        <Text variant="heading" color="onHero" maxFontSizeMultiplier={RING_FONT_SCALE}>
          {t('meals.grams', { value: formatNumber(grams) })}
        </Text>
        <Text
          variant="footnote"
          color="onHero"
          maxFontSizeMultiplier={RING_FONT_SCALE}
          style={styles.ringLabel}
        >
          {t('meals.totals.protein')}
        </Text>
      </ProgressRing>
      {guideGrams ? (
        <Text variant="footnote" color="onHero" maxFontSizeMultiplier={1.5}>
          {t('meals.totals.proteinGuide', { value: formatNumber(guideGrams) })}
        </Text>
      ) : null}
    </View>
  );
}

function NutrientTotal({
  nutrient,
  grams,
  guideGrams,
}: TotalProps & { nutrient: keyof typeof NUTRIENT_COLORS }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <View accessible style={!hasLargeText && styles.column}>
      <Text variant="caption">{t(`common.nutrients.${nutrient}`)}</Text>
      <Text variant="footnote" style={styles.nutrientValue}>
        <Text variant="value">{formatNumber(grams)}</Text>
        {guideGrams
          ? t('meals.totals.nutrientGuide', { value: formatNumber(guideGrams) })
          : ` ${t('common.units.g')}`}
      </Text>
      {guideGrams ? (
        <ProgressBar progress={grams / guideGrams} color={NUTRIENT_COLORS[nutrient]} />
      ) : null}
    </View>
  );
}

const INFO_BUTTON_OVERHANG = -13;

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
  },
  narrowHero: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  guideRow: { flexDirection: 'row', alignItems: 'center', gap: 2, marginTop: -2 },
  infoButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: INFO_BUTTON_OVERHANG,
    marginLeft: INFO_BUTTON_OVERHANG + 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  kcalBar: { marginTop: 10, marginRight: spacing.xs },
  protein: { alignItems: 'center', gap: 2 },
  ringLabel: { marginTop: -3 },
  nutrients: { gap: spacing.lg, paddingVertical: 14 },
  column: { flexGrow: 1, flexBasis: 'auto', minWidth: '26%' },
  nutrientValue: { lineHeight: 23, marginBottom: 6 },
});
