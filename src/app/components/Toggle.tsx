import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '../haptics';
import { createStyles, radii, sizes } from '../styles/theme';
import { Touchable } from './Touchable';

const TRACK = { width: 50, height: 30, padding: 3 };
const THUMB_SIZE = TRACK.height - 2 * TRACK.padding;
const THUMB_TRAVEL = TRACK.width - TRACK.height;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with the same shape and a 44-point touch target on both platforms. */
export function Toggle({ label, value, onChange }: ToggleProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      style={styles.touchTarget}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  touchTarget: {
    height: sizes.touchTarget,
    justifyContent: 'center',
    marginVertical: (TRACK.height - sizes.touchTarget) / 2,
  },
  track: { ...TRACK, borderRadius: radii.pill, backgroundColor: colors.surfaceVariant },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
  activeThumb: { backgroundColor: colors.onHero },
}));
