import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radii, spacing } from '../styles/theme';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { ListGroup, ListRow } from './ListRow';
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

/** A bottom sheet. `children` render in a portal, outside the navigation context, while it is open. */
export function Sheet({ isVisible, onDismiss, title, children }: PropsWithChildren<SheetProps>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.actions.cancel')}
        style={styles.wrapper}
        contentContainerStyle={styles.container}
      >
        <View role="dialog" aria-label={title} style={styles.sheet}>
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.actions.close')} onPress={onDismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={screenContentStyle}
          >
            {children}
          </ScrollView>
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
  container: { maxHeight: '96%' },
  sheet: {
    flexShrink: 1,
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
