import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReceivedReaction } from '../../../api/circle';
import type { Meal } from '../../../api/types';
import { useMealReactions } from '../../../store/circleQueries';
import { Card, Icon, Text, Touchable } from '../../components';
import { getMealTitle, MealThumbnail } from '../../components/meals';
import { createStyles, radii, sizes, spacing } from '../../styles/theme';

function ReactionList({ reactions }: { reactions: ReceivedReaction[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {reactions.map(({ sender, emoji }) => (
        <View key={sender.id} style={styles.pill}>
          <Text variant="captionStrong" color="primaryText">
            {t('circle.reactions.received', { emoji, handle: sender.handle })}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Who reacted to one of the user's own meals. Renders nothing when nobody has. */
export function MealReactions({ mealId }: { mealId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const reactions = useMealReactions(mealId);
  if (reactions.length === 0) return null;
  return (
    <Card testID="meal-reactions" style={styles.card}>
      <Text variant="eyebrow">{t('circle.reactions.fromCircle')}</Text>
      <ReactionList reactions={reactions} />
    </Card>
  );
}

/** The user's own `meals`, each with the reactions to it. */
export function TodayReactions({
  meals,
  reactions,
}: {
  meals: Meal[];
  reactions: ReceivedReaction[];
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Text variant="eyebrow">{t('circle.reactions.onYourMeals')}</Text>
      {meals.map((meal) => (
        <Touchable
          key={meal.id}
          onPress={() => navigation.navigate('MealDetail', { mealId: meal.id })}
          style={styles.row}
        >
          <MealThumbnail meal={meal} size={sizes.touchTarget} />
          <View style={styles.labels}>
            <Text variant="bodyStrong" numberOfLines={2}>
              {getMealTitle(meal)}
            </Text>
            <ReactionList reactions={reactions.filter(({ mealId }) => mealId === meal.id)} />
          </View>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Touchable>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
}));
