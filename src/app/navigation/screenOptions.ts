import { type StackNavigationOptions, TransitionPresets } from '@react-navigation/stack';

export const screenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
export const modalOptions: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  gestureEnabled: false,
};
export const overlayOptions: StackNavigationOptions = { presentation: 'transparentModal' };
