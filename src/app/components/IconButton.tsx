import type { StyleProp, ViewStyle } from 'react-native';
import { type ColorName, createStyles, radii, sizes } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'text',
  neutral: 'text',
  tonal: 'primaryText',
  primary: 'onPrimary',
  onHero: 'onHero',
  plain: 'textSecondary',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.card },
  neutral: { backgroundColor: colors.surfaceVariant },
  tonal: { backgroundColor: colors.primaryContainer },
  primary: { backgroundColor: colors.primary },
  onHero: { backgroundColor: colors.heroTrack },
  plain: {},
}));
