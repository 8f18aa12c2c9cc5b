import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components';
import { createStyles, radii, spacing, useTheme } from '../../styles/theme';

const SHUTTER_SIZE = 76;
const CORNER_SIZE = 36;
const CORNER_WIDTH = 4;
const CORNER_POSITIONS = [
  { top: 0, left: 0, transform: [{ rotate: '0deg' }] },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

/** Frames `children`, the camera's preview or a photo. With `hint`, it draws framing marks. */
export function Viewfinder({ hint, children }: PropsWithChildren<{ hint?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.viewfinder}>
      {children}
      {hint ? (
        <View style={styles.overlay}>
          {CORNER_POSITIONS.map((position, index) => (
            <View key={index} style={[styles.corner, position]} />
          ))}
          <View style={styles.hint}>
            <Text variant="captionStrong" color="onHero" align="center">
              {hint}
            </Text>
          </View>
        </View>
      ) : null}
    </View>
  );
}

interface ShutterButtonProps {
  onPress: () => void;
  disabled: boolean;
  isLoading: boolean;
}

export function ShutterButton({ onPress, disabled, isLoading }: ShutterButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('meals.capture.shutter')}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.shutter, disabled && styles.disabled]}
    >
      <View style={styles.shutterCenter}>
        {isLoading && <ActivityIndicator aria-hidden color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  viewfinder: {
    flex: 1,
    marginHorizontal: spacing.screen,
    marginVertical: spacing.xs,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroEnd,
  },
  overlay: {
    ...StyleSheet.absoluteFill,
    margin: spacing.lg,
    padding: spacing.md,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.thumbnail,
    borderColor: colors.onHero,
  },
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.primary,
  },
  shutterCenter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.glow,
  },
  disabled: { opacity: 0.45 },
}));
