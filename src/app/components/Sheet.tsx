import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, sizes, spacing } from '../styles/theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListGroup, ListRow } from './ListRow';
import { useMaxOverlayHeight, useOverlay } from './overlays';
import { screenContentStyle } from './Screen';
import { Text } from './Text';

interface SheetProps {
  isVisible: boolean;
  onDismiss: () => void;
  title: string;
}

function KeyboardSpacer() {
  const { bottom } = useSafeAreaInsets();
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(bottom, -keyboardTranslation.value),
  }));
  return <Animated.View style={heightStyle} />;
}

/** The keyboard shrinks this view, and iOS does not then scroll to the focused field. */
function SheetContent({ children }: PropsWithChildren) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
        scrollView.current?.scrollTo({ y: Math.max(0, top - sizes.button) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} style={screenContentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

/** A bottom sheet. `children` render in a portal, outside the navigation context, while it is open. */
export function Sheet({ isVisible, onDismiss, title, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const maxHeight = useMaxOverlayHeight();
  useOverlay(isVisible);
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.actions.cancel')}
        style={styles.wrapper}
      >
        <View role="dialog" aria-label={title} style={[styles.sheet, { maxHeight }]}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
          </View>
          <SheetContent>{children}</SheetContent>
          <KeyboardSpacer />
        </View>
      </Modal>
    </Portal>
  );
}

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** A menu in a sheet, which closes when an action is chosen. */
export function ActionSheet({ actions, ...sheetProps }: SheetProps & { actions: SheetAction[] }) {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'mint'}
            trailing={null}
            onPress={() => {
              sheetProps.onDismiss();
              action.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  sheet: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
}));
