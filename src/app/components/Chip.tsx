import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { createStyles, radii, sizes, spacing } from '../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = { tonal: 'primaryText', neutral: 'text', selected: 'onInverse' } as const;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'tonal' | 'neutral';
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, icon, variant = 'tonal', isSelected, ...props }: ChipProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const appearance = isSelected ? 'selected' : variant;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.touchTarget, props.disabled && styles.disabled]}
      {...props}
    >
      <View style={[styles.chip, isNarrow && styles.narrowChip, styles[appearance]]}>
        {icon && <Icon name={icon} size={16} color={LABEL_COLORS[appearance]} />}
        <Text variant="captionStrong" color={LABEL_COLORS[appearance]} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays out chips in rows that wrap. */
export function ChipRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

export interface ChoiceProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among chips. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          variant="neutral"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  touchTarget: { minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: 3 },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  // Keeps the four meal slots on one line.
  narrowChip: { paddingHorizontal: 9 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  tonal: { backgroundColor: colors.primaryContainer },
  neutral: { backgroundColor: colors.surfaceVariant },
  selected: { backgroundColor: colors.inverse },
}));
