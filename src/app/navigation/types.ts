import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type TabParamList = {
  Today: undefined;
  Diary: undefined;
  Weight: undefined;
  Circle: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Code: { email: string; code?: string };
  GuideSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Guides: undefined;
  Sources: undefined;
  Settings: undefined;
  AddMeal: { localDate?: string; slot?: 'breakfast' | 'lunch' | 'dinner' | 'snack' } | undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends RootStackParamList {}
  }
}
