import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { RefreshControl, type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, sizes, spacing, useTheme } from '../styles/theme';

/** The padding and gap of a screen's content, also for a list's `contentContainerStyle`. */
export const screenContentStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.screen,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xl,
} as const satisfies ViewStyle;

interface ScreenProps extends PropsWithChildren {
  /** Pinned below the status bar. */
  header?: ReactNode;
  /** Full-width content that starts under the status bar and scrolls, instead of `header`. */
  banner?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a virtualized list, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  /** The space to keep visible between the caret and the keyboard or footer. */
  keyboardOffset?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  banner,
  footer,
  isScrollable = true,
  onRefresh,
  keyboardOffset = sizes.button,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = useRefreshProps(onRefresh);
  const bottomInset = isInTabs ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: banner ? 0 : insets.top }]}>
      {header ? <View style={styles.header}>{header}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight : 0) + keyboardOffset}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: footer ? 0 : bottomInset },
          ]}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        >
          {banner}
          <View style={[screenContentStyle, contentStyle]}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footerContainer, { paddingBottom: bottomInset }]}
        >
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Themed props for a `RefreshControl` that spins until `onRefresh` settles. */
export function useRefreshProps(onRefresh?: () => Promise<unknown>) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void onRefresh?.().finally(() => setRefreshing(false));
    },
    tintColor: colors.primaryText,
    colors: [colors.primaryText],
    progressBackgroundColor: colors.surface,
  };
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.screen, paddingTop: spacing.md, paddingBottom: spacing.sm },
  scrollContent: { flexGrow: 1 },
  footerContainer: { backgroundColor: colors.background },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
}));
