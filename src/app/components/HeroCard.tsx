import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, spacing, useTheme } from '../styles/theme';
import { Touchable } from './Touchable';

const BANNER_RADIUS = 32;

function HeroBackground({ isBanner = false }: { isBanner?: boolean }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.background, isBanner ? styles.bannerShape : styles.cardShape]}
    >
      <View style={styles.decoration} />
    </LinearGradient>
  );
}

interface HeroCardProps extends ViewProps {
  onPress?: () => void;
}

/** The gradient card. Its text uses the `onHero` and `onHeroSecondary` colors. */
export function HeroCard({ onPress, style, children, ...props }: HeroCardProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      style={[styles.hero, styles.cardShape, style]}
      {...(onPress && { onPress })}
      {...props}
    >
      <HeroBackground />
      {children}
    </Container>
  );
}

/** The full-width gradient that extends under the status bar; pass it as a `Screen`'s `banner`. */
export function HeroBanner({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View
      style={[styles.hero, styles.bannerShape, { paddingTop: insets.top + spacing.screen }, style]}
      {...props}
    >
      {isFocused && <StatusBar style="light" />}
      <HeroBackground isBanner />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  hero: { padding: spacing.screen, backgroundColor: colors.heroEnd, boxShadow: shadows.glow },
  cardShape: { borderRadius: radii.hero },
  bannerShape: { borderBottomLeftRadius: BANNER_RADIUS, borderBottomRightRadius: BANNER_RADIUS },
  background: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  decoration: {
    position: 'absolute',
    top: -110,
    right: -110,
    width: 220,
    height: 220,
    borderRadius: radii.pill,
    backgroundColor: colors.heroDecoration,
  },
}));
