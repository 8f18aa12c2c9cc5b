import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { MealPlacement } from '../../store/mealActions';
import type { RootStackParamList } from '../navigation/types';

/** Closes the logging screens: to Today, or to the tab that chose the meal's date. */
export function useReturnToMeals(): (placement: Partial<MealPlacement>) => void {
  const navigation = useNavigation<StackNavigationProp<RootStackParamList>>();
  return ({ localDate }) => navigation.popTo('Tabs', localDate ? undefined : { screen: 'Today' });
}
