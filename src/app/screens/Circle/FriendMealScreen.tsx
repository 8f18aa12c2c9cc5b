import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Friend, SharedMeal } from '../../../api/circle';
import { useCircle } from '../../../store/circleQueries';
import { sumNutrients } from '../../../utils/nutrients';
import { Button, Card, EmptyState, ListGroup, Screen, StackHeader, Text } from '../../components';
import { FoodRow, KcalText, NutrientGrid } from '../../components/meals';
import { joinLabels } from '../../components/meals/labels';
import { copyMealWithUndo } from '../../components/meals/saving';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../styles/theme';
import { PhotoBanner, StatusBarScrim } from '../MealDetail/PhotoBanner';
import { CircleNotice } from './CircleNotice';
import { MemberMenu } from './MemberMenu';
import { ReactionPicker } from './ReactionPicker';
import { useReaction } from './useCircleAction';

export function FriendMealScreen({ route, navigation }: ScreenProps<'FriendMeal'>) {
  const { t } = useTranslation();
  const isOpenMeal = (meal: SharedMeal) => meal.id === route.params.mealId;
  const friend = useCircle()?.friends.find(({ meals }) => meals.some(isOpenMeal));
  const meal = friend?.meals.find(isOpenMeal);
  if (friend && meal) return <FriendMeal friend={friend} meal={meal} />;
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="moon"
        tone="violet"
        title={t('circle.meal.goneTitle')}
        message={t('circle.meal.goneMessage')}
      >
        <Button variant="tonal" label={t('circle.meal.back')} onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

function FriendMeal({ friend, meal }: { friend: Friend; meal: SharedMeal }) {
  const { t } = useTranslation();
  const [reaction, changeReaction] = useReaction(meal);
  const totals = sumNutrients(meal.foods);
  const handle = t('circle.handle', { handle: friend.handle });
  const slot = t(`common.slots.${meal.slot}`);
  const menu = <MemberMenu member={friend} relationship="friend" variant="surface" />;

  return (
    <>
      <Screen
        header={meal.photoKey === null && <StackHeader title={handle} action={menu} />}
        banner={
          meal.photoKey !== null && (
            <PhotoBanner photoKey={meal.photoKey} cachePolicy="memory">
              <StackHeader action={menu} />
            </PhotoBanner>
          )
        }
        footer={meal.foods.length > 0 && <CopyButton meal={meal} />}
      >
        <Card style={styles.card}>
          <View>
            <Text variant="eyebrow">
              {meal.photoKey === null ? slot : joinLabels(slot, handle)}
            </Text>
            <Text role="heading" variant="headline" numberOfLines={4}>
              {meal.name}
            </Text>
            <KcalText kcal={totals.kcal} variant="number" />
          </View>
          <NutrientGrid nutrients={totals} />
        </Card>
        <CircleNotice />
        <ListGroup>
          {meal.foods.map((food, index) => (
            <FoodRow key={index} food={food} />
          ))}
        </ListGroup>
        <Card style={styles.card}>
          <Text variant="eyebrow">{t('circle.reactions.yours')}</Text>
          <ReactionPicker value={reaction} onChange={changeReaction} />
        </Card>
      </Screen>
      {meal.photoKey !== null && <StatusBarScrim />}
    </>
  );
}

function CopyButton({ meal }: { meal: SharedMeal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submit } = useSubmission();

  async function copyAndClose(): Promise<boolean> {
    const isSaved = await copyMealWithUndo(meal, { slot: meal.slot });
    if (isSaved) navigation.goBack();
    return isSaved;
  }

  return <Button icon="add" label={t('circle.meal.copy')} onPress={() => submit(copyAndClose)} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
