import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedMeal } from '../../../api/circle';
import { useIsOffline } from '../../../store/syncStore';
import { sumNutrients } from '../../../utils/nutrients';
import { Chip, ChipRow, Text, Touchable } from '../../components';
import { MealThumbnail } from '../../components/meals';
import { formatNutrients } from '../../components/meals/labels';
import { sizes, spacing } from '../../styles/theme';
import { ReactionPicker } from './ReactionPicker';
import { useReaction } from './useCircleAction';

const THUMBNAIL_SIZE = 84;

export function SharedMealRow({ meal }: { meal: SharedMeal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [reaction, changeReaction] = useReaction(meal);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openMeal = () => navigation.navigate('FriendMeal', { mealId: meal.id });
  const togglePicker = () => setIsPickerOpen(!isPickerOpen);

  return (
    <View testID="shared-meal" style={styles.container}>
      <View style={styles.row}>
        <Touchable aria-hidden tabIndex={-1} onPress={openMeal}>
          <MealThumbnail meal={meal} size={THUMBNAIL_SIZE} cachePolicy="memory" />
        </Touchable>
        <View style={styles.content}>
          <Touchable onPress={openMeal} style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {meal.name}
            </Text>
            <Text variant="caption">
              {t('meals.kcalAndProtein', formatNutrients(sumNutrients(meal.foods)))}
            </Text>
          </Touchable>
          <ChipRow>
            {reaction && (
              <Chip
                label={t('circle.reactions.own', { emoji: reaction })}
                aria-label={t('circle.reactions.ownLabel', { emoji: reaction, name: meal.name })}
                disabled={isOffline}
                onPress={togglePicker}
              />
            )}
            <Chip
              variant="neutral"
              icon="happy-outline"
              label={isPickerOpen ? '−' : '+'}
              aria-label={t('circle.reactions.add', { name: meal.name })}
              disabled={isOffline}
              onPress={togglePicker}
            />
          </ChipRow>
        </View>
      </View>
      {isPickerOpen && (
        <ReactionPicker
          value={reaction}
          onChange={(emoji) => {
            setIsPickerOpen(false);
            changeReaction(emoji);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, marginBottom: -spacing.xs },
  labels: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
