import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { type ColorName, createStyles, radii, sizes, spacing, useTheme } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text, type TextVariant } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: 'onPrimary', textVariant: 'button' },
  inverse: { color: 'onInverse', textVariant: 'button' },
  tonal: { color: 'primaryText', textVariant: 'button' },
  neutral: { color: 'text', textVariant: 'button' },
  destructive: { color: 'error', textVariant: 'button' },
  link: { color: 'primaryText', textVariant: 'bodyStrong' },
  subtle: { color: 'textSecondary', textVariant: 'bodyStrong' },
} as const satisfies Record<string, { color: ColorName; textVariant: TextVariant }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 points high with a smaller label, for use inside cards and rows. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  'aria-label': accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color, textVariant } = VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={isCompact ? 16 : 20} />}
      <Text
        variant={isCompact ? 'captionStrong' : textVariant}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const textButton = {
  minHeight: sizes.touchTarget,
  minWidth: sizes.touchTarget,
  paddingHorizontal: spacing.xs,
};

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, gap: 6 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45, boxShadow: 'none' },
  primary: { backgroundColor: colors.primary, boxShadow: shadows.glow },
  inverse: { backgroundColor: colors.inverse },
  tonal: { backgroundColor: colors.primaryContainer },
  neutral: { backgroundColor: colors.surfaceVariant },
  destructive: { backgroundColor: colors.errorContainer },
  link: textButton,
  subtle: textButton,
}));
