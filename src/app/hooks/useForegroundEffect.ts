import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `effect`, which must be a stable reference, on mount and on each return to the app. */
export function useForegroundEffect(effect: () => unknown): void {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') effect();
    });
    return () => subscription.remove();
  }, [effect]);
}
