import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { MealPlacement } from '../../store/mealActions';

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
  AddMeal: Partial<MealPlacement> | undefined;
  TypeMeal: Partial<MealPlacement> | undefined;
  Capture: Partial<MealPlacement> | undefined;
  /** With `mealId`, gives numbers to that failed or rejected meal instead of creating one. */
  ManualMeal: (Partial<MealPlacement> & { name?: string; mealId?: string }) | undefined;
  MealDetail: { mealId: string };
  EditFood: { mealId: string; foodId: string };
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
