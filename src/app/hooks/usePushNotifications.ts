import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getServices } from '../../services/registry';
import { refreshPushToken } from '../../store/pushRegistration';
import { requestSync } from '../../store/syncStore';
import { useForegroundEffect } from './useForegroundEffect';

export function usePushNotifications(): void {
  const navigation = useNavigation();
  useForegroundEffect(refreshPushToken);
  useEffect(
    () =>
      getServices().push.onReceive(({ mealId, opened }) => {
        void requestSync();
        if (opened) navigation.navigate('MealDetail', { mealId });
      }),
    [navigation],
  );
}
