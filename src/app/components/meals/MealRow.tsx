import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { i18n } from '../../../i18n';
import type { LocalMeal } from '../../../store/mealQueries';
import { useIsOffline } from '../../../store/syncStore';
import { getMealState, type MealState } from '../../../utils/mealState';
import { formatNumber } from '../../../utils/numbers';
import { sumNutrients } from '../../../utils/nutrients';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { spacing, useTheme } from '../../styles/theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { KcalText } from './KcalText';
import { formatSlotAndTime, getMealTitle } from './labels';
import { MealThumbnail } from './MealThumbnail';

/** With one line of each label, for a skeleton. */
export const MEAL_ROW_HEIGHT = 76;

/** The layout of a card with a thumbnail, labels and a trailing element. */
export const mealRowStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  padding: 10,
  paddingRight: 14,
} as const satisfies ViewStyle;

export function MealRow({ meal }: { meal: LocalMeal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const state = getMealState(meal, useIsOffline());
  const { title, subtitle } = getLabels(meal, state);
  const totals = meal.status === 'ready' && <MealTotals meal={meal} isStacked={hasLargeText} />;
  return (
    <Animated.View entering={FadeIn}>
      <Card
        testID="meal-row"
        onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}
        style={[mealRowStyle, isNarrow && styles.narrowRow]}
      >
        <MealThumbnail meal={meal} />
        <View style={styles.labels}>
          <Text variant="bodyStrong" numberOfLines={isNarrow || hasLargeText ? 3 : 2}>
            {title}
          </Text>
          <Text variant="caption">{subtitle}</Text>
          {state === 'needsQuestion' && <Badge label={t('meals.states.question')} />}
          {state === 'ready' && meal.needsReview && <Badge label={t('meals.needsReview')} />}
          {hasLargeText && totals}
        </View>
        {!hasLargeText && totals}
        <StateIndicator state={state} />
      </Card>
    </Animated.View>
  );
}

function getLabels(meal: LocalMeal, state: MealState): { title: string; subtitle: string } {
  const title = getMealTitle(meal);
  switch (state) {
    case 'estimating':
      return meal.name === null && meal.text === null
        ? {
            title: i18n.t('meals.states.estimating'),
            // An upload pauses while the app is suspended.
            subtitle: i18n.t(`meals.states.${meal.hasUnsentChanges ? 'uploading' : 'canLeave'}`),
          }
        : { title, subtitle: i18n.t('meals.states.estimating') };
    case 'rejected':
      return meal.rejectionCode === 'subscription_required'
        ? { title, subtitle: i18n.t('meals.states.subscriptionRequired') }
        : { title, subtitle: i18n.t('meals.states.rejected') };
    case 'waiting':
    case 'failed':
      return { title, subtitle: i18n.t(`meals.states.${state}`) };
    default:
      return { title, subtitle: formatSlotAndTime(meal) };
  }
}

function MealTotals({ meal, isStacked }: { meal: LocalMeal; isStacked: boolean }) {
  const { t } = useTranslation();
  const { kcal, proteinG } = sumNutrients(meal.foods);
  return (
    <View style={!isStacked && styles.totals}>
      <KcalText kcal={kcal} />
      <Text variant="captionStrong" color="protein">
        {t('meals.proteinGrams', { value: formatNumber(proteinG) })}
      </Text>
    </View>
  );
}

function StateIndicator({ state }: { state: MealState }) {
  const { colors } = useTheme();
  switch (state) {
    case 'estimating':
      return <ActivityIndicator aria-hidden color={colors.primary} />;
    case 'waiting':
      return <Icon name="cloud-offline-outline" size={22} color="textSecondary" />;
    case 'needsQuestion':
      return <Icon name="arrow-forward" size={18} color="primaryText" />;
    case 'failed':
    case 'rejected':
      return <Icon name="alert-circle-outline" size={22} color="textSecondary" />;
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  narrowRow: { gap: spacing.sm, paddingRight: spacing.md },
  labels: { flex: 1, gap: 1 },
  totals: { alignItems: 'flex-end' },
});
