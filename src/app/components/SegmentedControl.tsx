import { View } from 'react-native';
import { createStyles, radii, sizes, spacing } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  /** A defined `indicatorLabel` adds a dot to the segment and describes it to screen readers. */
  options: readonly { value: Value; label: string; indicatorLabel?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** `tab` when the control switches views, `radio` when it sets a value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            aria-label={[option.label, option.indicatorLabel].filter(Boolean).join(', ')}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </Text>
              {option.indicatorLabel ? <View style={styles.indicator} /> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget + 2, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: isDark ? colors.background : colors.surface },
  label: { flexShrink: 1 },
  indicator: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
