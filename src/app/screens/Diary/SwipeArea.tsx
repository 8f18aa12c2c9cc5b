import type { PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 64;
/** Adds the travel of this many seconds at the release velocity, so that a flick commits too. */
const PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.5;
const BLOCKED_DRAG_RATIO = 0.1;
const ENTRY_OFFSET = 48;
const SETTLE_TIMING = { duration: 200 };

interface SwipeAreaProps extends PropsWithChildren {
  canGoForward: boolean;
  /** -1 for a swipe to the right, which goes back; 1 for a swipe to the left. */
  onSwipe: (direction: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Follows a horizontal drag, and leaves a vertical one to the enclosing scroll view. */
export function SwipeArea({ canGoForward, onSwipe, style, children }: SwipeAreaProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const isBlocked = translationX < 0 && !canGoForward;
      offset.set(translationX * (isBlocked ? BLOCKED_DRAG_RATIO : DRAG_RATIO));
    })
    .onEnd(({ translationX, velocityX }, isSuccessful) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const direction = distance > 0 ? -1 : 1;
      if (isSuccessful && Math.abs(distance) > COMMIT_DISTANCE && (direction < 0 || canGoForward)) {
        offset.set(direction * ENTRY_OFFSET);
        scheduleOnRN(onSwipe, direction);
      }
      offset.set(withTiming(0, SETTLE_TIMING));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
