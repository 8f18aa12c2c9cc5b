import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { getServices } from '../../services/registry';

export function useReminderTaps(): void {
  const navigation = useNavigation();
  useEffect(
    () => getServices().reminders.onOpen((slot) => navigation.navigate('AddMeal', { slot })),
    [navigation],
  );
}
