import {
  createStackNavigator,
  type StackNavigationOptions,
  TransitionPresets,
} from '@react-navigation/stack';
import { AddMealScreen } from '../screens/AddMeal/AddMealScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createStackNavigator<RootStackParamList>();

const screenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
const modalOptions: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
};
const overlayOptions: StackNavigationOptions = { presentation: 'transparentModal' };

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Group>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddMeal" component={AddMealScreen} options={overlayOptions} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
