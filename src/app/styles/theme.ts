import {
  Appearance,
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { create } from 'zustand';
import { usePreferencesStore } from '../../store/preferencesStore';

const sharedColors = {
  primary: '#00C896',
  onPrimary: '#05261E',
  highlight: '#EBFF00',
  onHighlight: '#121212',
  heroStart: '#00805F',
  heroEnd: '#073B2F',
  onHero: '#FFFFFF',
  onHeroSecondary: '#E3FFF6',
  heroAccent: '#5FE8C2',
  heroTrack: 'rgba(255, 255, 255, 0.16)',
  heroDecoration: 'rgba(255, 255, 255, 0.07)',
  switchThumb: '#7C858F',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

const lightColors = {
  ...sharedColors,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  surfaceVariant: '#E8ECEF',
  divider: '#E8ECEF',
  text: '#121212',
  textSecondary: '#57606F',
  inverse: '#121212',
  onInverse: '#FFFFFF',
  inversePrimary: '#5FE8C2',
  primaryText: '#007A5C',
  primaryContainer: '#DDF7EF',
  infoText: '#066E96',
  infoContainer: '#DFF4FD',
  proteinContainer: '#F0ECFF',
  error: '#B9282E',
  errorContainer: '#FDECEC',
  protein: '#6C4DF6',
  carbs: '#E08A00',
  fat: '#0A9BD1',
  fiber: '#00A87E',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...sharedColors,
  background: '#121212',
  surface: '#1E1E1E',
  surfaceVariant: '#2C2F31',
  divider: '#2C2F31',
  text: '#FFFFFF',
  textSecondary: '#A7AFB8',
  inverse: '#FFFFFF',
  onInverse: '#121212',
  inversePrimary: '#007A5C',
  primaryText: '#5FE8C2',
  primaryContainer: '#12332A',
  infoText: '#2DCCFF',
  infoContainer: '#10303C',
  proteinContainer: '#2A2447',
  error: '#FF9A94',
  errorContainer: '#3B1D1D',
  protein: '#A995FF',
  carbs: '#FFB84D',
  fat: '#2DCCFF',
  fiber: '#5FE8C2',
};

/** Like a photo, an illustration has the same colors in both themes. */
export const illustrationColors = {
  white: '#FFFFFF',
  eggEdge: '#EBCF9C',
  yolk: '#FFB020',
  yolkHighlight: '#FFE3A1',
  table: '#F6C98B',
  plate: '#DCEEF5',
  toast: '#F0C177',
  crust: '#B9742E',
  butter: '#FFF0A8',
  herb: '#2FA35B',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;
export const radii = { thumbnail: 14, card: 20, hero: 24, pill: 999 } as const;
export const sizes = { touchTarget: 44, button: 52, tabBar: 62 } as const;

export const fonts = {
  medium: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  display: 'PlusJakartaSans_800ExtraBold_Italic',
} as const;

export const typography = {
  number: { fontFamily: fonts.display, fontSize: 44, lineHeight: 52, letterSpacing: -1.5 },
  title: { fontFamily: fonts.display, fontSize: 32, lineHeight: 40, letterSpacing: -1 },
  headline: { fontFamily: fonts.display, fontSize: 24, lineHeight: 31, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.display, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  button: { fontFamily: fonts.display, fontSize: 16, lineHeight: 22 },
  value: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; glow: string; bar: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 4px 12px rgba(18, 18, 18, 0.05)',
    glow: '0 6px 16px rgba(0, 200, 150, 0.3)',
    bar: '0 -4px 12px rgba(18, 18, 18, 0.06)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: {
    card: '0 4px 12px rgba(0, 0, 0, 0.2)',
    glow: '0 6px 16px rgba(0, 200, 150, 0.22)',
    bar: '0 -4px 12px rgba(0, 0, 0, 0.3)',
  },
};

/** Shared by all components, so that they switch together. `useColorScheme` subscribes each one. */
const useSystemScheme = create(() => ({ scheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) =>
  useSystemScheme.setState({ scheme: colorScheme }),
);

export function useTheme(): Theme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useSystemScheme((state) => state.scheme);
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet for each theme and returns a hook that selects the active one. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
