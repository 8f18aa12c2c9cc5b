import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Food, Nutrients } from '../../../api/types';
import { useIsOffline } from '../../../store/syncStore';
import { formatPortion } from '../../../utils/portions';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing, useTheme } from '../../styles/theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { KcalText } from './KcalText';
import { formatNutrients, joinLabels } from './labels';

interface FoodRowProps {
  /** A friend's food lacks the optional fields. */
  food: Pick<Food, 'name' | 'amount' | 'unit' | keyof Nutrients> &
    Partial<Pick<Food, 'status' | 'isUsual' | 'isImplausible'>>;
  onPress?: () => void;
}

/** A row for a `ListGroup`. */
export function FoodRow({ food, onPress }: FoodRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const hasLargeText = useHasLargeText();
  const isEstimating = food.status === 'estimating';
  const portion = formatPortion(food);
  const Container = onPress ? Touchable : View;
  const kcal = !isEstimating && <KcalText kcal={food.kcal} />;
  return (
    <Container testID="food-row" style={styles.row} {...(onPress && { onPress })}>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="caption" style={styles.title}>
            <Text variant="bodyStrong">{food.name} </Text>{' '}
            {food.isUsual ? joinLabels(portion, t('meals.food.usual')) : portion}
          </Text>
          {!hasLargeText && kcal}
        </View>
        {hasLargeText && kcal}
        <Text variant="footnote">
          {isEstimating
            ? t(isOffline ? 'meals.states.waiting' : 'meals.states.estimating')
            : t('meals.food.nutrients', formatNutrients(food))}
        </Text>
        {food.isImplausible && (
          <FoodWarning icon="help-circle" message={t('meals.food.implausible')} />
        )}
        {food.status === 'failed' && (
          <FoodWarning icon="alert-circle" message={t('meals.food.failed')} />
        )}
      </View>
      {isEstimating && !isOffline && <ActivityIndicator aria-hidden color={colors.primary} />}
      {onPress && <Icon name="chevron-forward" size={16} color="textSecondary" />}
    </Container>
  );
}

function FoodWarning({ icon, message }: { icon: IconName; message: string }) {
  return (
    <View style={styles.warning}>
      <Icon name={icon} size={16} color="infoText" />
      <Text variant="footnote" color="infoText" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 11 },
  content: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1, lineHeight: 20 },
  warning: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  fill: { flex: 1 },
});
