import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { create } from 'zustand';
import { i18n } from '../../i18n';
import { radii, sizes, spacing } from '../styles/theme';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

interface SnackbarAction {
  label: string;
  onPress: () => void;
}

interface SnackbarState {
  /** Remounts the snackbar for each message, which restarts its timer. */
  messageCount: number;
  isVisible: boolean;
  message: string;
  action?: SnackbarAction;
}

const useSnackbarStore = create<SnackbarState>(() => ({
  messageCount: 0,
  isVisible: false,
  message: '',
}));

export function showSnackbar(message: string, action?: SnackbarAction): void {
  // Paper's live region serves Android only.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  useSnackbarStore.setState(({ messageCount }) => ({
    messageCount: messageCount + 1,
    isVisible: true,
    message,
    action,
  }));
}

export function showUndoSnackbar(message: string, onUndo: () => void): void {
  showSnackbar(message, { label: i18n.t('common.actions.undo'), onPress: onUndo });
}

function hideSnackbar(): void {
  useSnackbarStore.setState({ isVisible: false });
}

/** Mounted once, at the root. It clears the keyboard, the tab bar and a screen's footer button. */
export function Snackbar() {
  const { messageCount, isVisible, message, action } = useSnackbarStore();
  return (
    <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
      <PaperSnackbar
        key={messageCount}
        visible={isVisible}
        action={action}
        duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        onDismiss={hideSnackbar}
        wrapperStyle={styles.wrapper}
        style={styles.snackbar}
      >
        <Text color="onInverse">{message}</Text>
      </PaperSnackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: sizes.tabBar + spacing.md },
  snackbar: { marginHorizontal: spacing.screen, borderRadius: radii.thumbnail },
});
