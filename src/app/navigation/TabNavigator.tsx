import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useCircleSync } from '../hooks/useCircleSync';
import { useMissedPurchases } from '../hooks/useMissedPurchases';
import { usePushNotifications } from '../hooks/usePushNotifications';
import { useReminderTaps } from '../hooks/useReminderTaps';
import { CircleScreen } from '../screens/Circle/CircleScreen';
import { DiaryScreen } from '../screens/Diary/DiaryScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import { WeightScreen } from '../screens/Weight/WeightScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  useReminderTaps();
  useCircleSync();
  usePushNotifications();
  useMissedPurchases();
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="Weight" component={WeightScreen} />
      <Tabs.Screen name="Circle" component={CircleScreen} />
    </Tabs.Navigator>
  );
}
