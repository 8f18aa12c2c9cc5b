import Ionicons from '@expo/vector-icons/Ionicons';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type PropsWithChildren, useEffect, useMemo } from 'react';
import { PaperProvider } from 'react-native-paper';
import type { IconName } from '../components/Icon';
import { createPaperTheme } from './libraryThemes';
import { useTheme } from './theme';

/** Paper and its date pickers request icons by their Material names. */
const ioniconsByMaterialName: Record<string, IconName> = {
  'calendar-blank': 'calendar-outline',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};

const paperSettings: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, color, size }) => (
    <Ionicons
      aria-hidden
      name={ioniconsByMaterialName[name] ?? (name as IconName)}
      color={color}
      size={size}
    />
  ),
};

export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
