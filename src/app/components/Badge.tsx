import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { createStyles, fonts, spacing } from '../styles/theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, style }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <View style={styles.background} />
      <Text variant="footnote" color="onHighlight" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: { alignSelf: 'flex-start', paddingHorizontal: spacing.sm, paddingVertical: 1 },
  background: {
    ...StyleSheet.absoluteFill,
    borderRadius: 6,
    backgroundColor: colors.highlight,
    transform: [{ skewX: '-10deg' }],
  },
  label: { fontFamily: fonts.display, fontSize: 11 },
}));
