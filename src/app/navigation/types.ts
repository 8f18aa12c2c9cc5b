import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Member } from '../../api/circle';
import type { WeightEntry } from '../../api/types';
import type { MealDraft, MealPlacement } from '../../store/mealActions';

export type TabParamList = {
  Today: undefined;
  /** Without `localDate`, the Diary follows today. */
  Diary: { localDate?: string } | undefined;
  Weight: { addedEntryId?: string } | undefined;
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
  /** `draft` is logged after a purchase. `manualEntryMealId` is a stored meal that awaits one. */
  Paywall: { draft?: MealDraft; manualEntryMealId?: string } | undefined;
  WeightEntry: { entry?: WeightEntry; latestWeightKg?: number };
  AddMeal: Partial<MealPlacement> | undefined;
  TypeMeal: Partial<MealPlacement> | undefined;
  Capture: Partial<MealPlacement> | undefined;
  /**
   * `draft` is the input that the Paywall stopped. With `mealId`, gives numbers to that failed or
   * rejected meal instead of creating one.
   */
  ManualMeal: (Partial<MealPlacement> & { draft?: MealDraft; mealId?: string }) | undefined;
  FriendMeal: { mealId: string };
  ReportMember: Member;
  MealDetail: { mealId: string };
  /** `resolvedText` is the meal's unmatched text that the new food accounts for. */
  AddFood: { mealId: string; resolvedText?: string };
  EditFood: { mealId: string; foodId: string };
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = StackScreenProps<
  RootStackParamList,
  RouteName
>;

export type TabScreenProps<RouteName extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, RouteName>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends RootStackParamList {}
  }
}
