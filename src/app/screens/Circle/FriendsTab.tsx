import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import type { Circle, Friend } from '../../../api/circle';
import { refreshCircle } from '../../../store/circleCache';
import { useMeals } from '../../../store/mealQueries';
import { useToday } from '../../../store/todayStore';
import {
  Button,
  Card,
  Divider,
  EmptyState,
  screenContentStyle,
  Text,
  useRefreshProps,
} from '../../components';
import { spacing } from '../../styles/theme';
import { TodayReactions } from './MealReactions';
import { MemberHeader } from './MemberHeader';
import { PrivacyCard } from './PrivacyCard';
import { SharedMealRow } from './SharedMealRow';

function FriendCard({ friend }: { friend: Friend }) {
  const { t } = useTranslation();
  return (
    <Card testID="friend-card" style={styles.card}>
      <MemberHeader
        member={friend}
        relationship="friend"
        subtitle={friend.meals.length === 0 ? t('circle.friends.noMeals') : undefined}
      />
      {friend.meals.map((meal) => (
        <Fragment key={meal.id}>
          <Divider />
          <SharedMealRow meal={meal} />
        </Fragment>
      ))}
    </Card>
  );
}

interface FriendsTabProps {
  circle: Circle;
  onSelectTab: (tab: 'requests' | 'find') => void;
}

function NoFriends({ circle, onSelectTab }: FriendsTabProps) {
  const { t } = useTranslation();
  const hasRequest = circle.incomingRequests.length > 0;
  return (
    <>
      <EmptyState
        icon="people"
        title={t('circle.friends.emptyTitle')}
        message={t('circle.friends.emptyMessage')}
      >
        <Button
          label={t(hasRequest ? 'circle.friends.seeRequests' : 'circle.friends.find')}
          onPress={() => onSelectTab(hasRequest ? 'requests' : 'find')}
        />
      </EmptyState>
      <PrivacyCard />
    </>
  );
}

/** Friends with a meal come first; within each group the order is alphabetical, not a ranking. */
export function FriendsTab({ circle, onSelectTab }: FriendsTabProps) {
  const { t } = useTranslation();
  const refreshProps = useRefreshProps(refreshCircle);
  const today = useToday();
  const { data: ownMeals = [] } = useMeals({ from: today, to: today });
  const reactedMeals = ownMeals.filter((meal) =>
    circle.receivedReactions.some(({ mealId }) => mealId === meal.id),
  );
  const friendsWithMeals = circle.friends.filter((friend) => friend.meals.length > 0);
  const friendsWithoutMeals = circle.friends.filter((friend) => friend.meals.length === 0);
  return (
    <FlatList
      data={[...friendsWithMeals, ...friendsWithoutMeals]}
      keyExtractor={(friend) => friend.id}
      renderItem={({ item }) => <FriendCard friend={item} />}
      initialNumToRender={5}
      contentContainerStyle={screenContentStyle}
      refreshControl={<RefreshControl {...refreshProps} />}
      ListHeaderComponent={
        reactedMeals.length > 0 ? (
          <TodayReactions meals={reactedMeals} reactions={circle.receivedReactions} />
        ) : null
      }
      ListFooterComponentStyle={styles.section}
      ListFooterComponent={
        circle.friends.length === 0 ? (
          <NoFriends circle={circle} onSelectTab={onSelectTab} />
        ) : (
          <Text variant="footnote" align="center">
            {t('circle.friends.footer')}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  card: { gap: spacing.md, paddingVertical: spacing.md },
});
