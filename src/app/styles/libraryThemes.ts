import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fonts, type Theme, typography } from './theme';

const paperFonts = configureFonts({
  config: { fontFamily: fonts.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: {
      ...paperFonts,
      labelLarge: { ...paperFonts.labelLarge, fontFamily: fonts.bold },
      // The calendar's title and day numbers.
      default: { ...paperFonts.default, fontFamily: fonts.bold },
      bodySmall: { ...paperFonts.bodySmall, ...typography.bodyStrong },
    },
    colors: {
      ...baseTheme.colors,
      // Paper also uses `primary` for text, where the mint fill lacks contrast.
      primary: colors.primaryText,
      onPrimary: colors.onInverse,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primaryText,
      secondary: colors.primaryText,
      onSecondary: colors.onInverse,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primaryText,
      tertiary: colors.primaryText,
      onTertiary: colors.onInverse,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.primaryText,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.textSecondary,
      outlineVariant: colors.divider,
      inverseSurface: colors.inverse,
      inverseOnSurface: colors.onInverse,
      inversePrimary: colors.inversePrimary,
      error: colors.error,
      errorContainer: colors.errorContainer,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.primary,
    },
  };
}
