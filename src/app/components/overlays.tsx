/** Paper's sheets and dialogs are ordinary views, which a screen reader would read past. */
import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { spacing } from '../styles/theme';

const useOverlayCount = create(() => 0);

/** Hides the `OverlayBackground` from screen readers while `isVisible` is true. */
export function useOverlay(isVisible: boolean): void {
  useEffect(() => {
    if (!isVisible) return;
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, [isVisible]);
}

/** In points: on iOS, Paper resolves a percentage against the overlay's own height. */
export function useMaxOverlayHeight(): number {
  return useWindowDimensions().height - useSafeAreaInsets().top - spacing.xl;
}

export function OverlayBackground({ children }: PropsWithChildren) {
  const isCovered = useOverlayCount((count) => count > 0);
  return (
    <View
      // A flattened view would be created when it is first covered, which reparents the screens.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
