import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  theme: ThemePreference;
}

/** Device preferences. The app awaits `loadPreferences` before its first frame. */
export const usePreferencesStore = create<PreferencesState>()(
  persist((): PreferencesState => ({ theme: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function loadPreferences(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
}

export function setThemePreference(theme: ThemePreference): void {
  usePreferencesStore.setState({ theme });
}
