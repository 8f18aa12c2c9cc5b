import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { type ColorName, radii, useTheme } from '../styles/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressProps {
  /** The filled fraction; values outside 0 to 1 are clamped. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** `withTiming` skips the animation when the system's reduced-motion setting is on. */
function useAnimatedProgress(progress: number): SharedValue<number> {
  const fraction = useSharedValue(0);
  useEffect(() => {
    const target = Math.min(1, Math.max(0, progress || 0));
    fraction.set(withTiming(target, { duration: 500, easing: Easing.out(Easing.cubic) }));
  }, [fraction, progress]);
  return fraction;
}

/** Decorative: show the value as text next to it. */
export function ProgressBar({
  progress,
  color = 'primary',
  trackColor = 'surfaceVariant',
}: ProgressProps) {
  const { colors } = useTheme();
  const fraction = useAnimatedProgress(progress);
  const widthStyle = useAnimatedStyle(() => ({ width: `${fraction.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

interface ProgressRingProps extends PropsWithChildren<ProgressProps> {
  size?: number;
  strokeWidth?: number;
}

/** Centers `children` in the ring. The default colors are for a `HeroCard`. */
export function ProgressRing({
  progress,
  color = 'highlight',
  trackColor = 'heroTrack',
  size = 94,
  strokeWidth = 9,
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const fraction = useAnimatedProgress(progress);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
    // A round cap would draw a dot for an arc of length 0.
    strokeOpacity: fraction.get() > 0 ? 1 : 0,
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
