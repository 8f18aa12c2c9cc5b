import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { create } from 'zustand';
import { radii, spacing } from '../styles/theme';
import { Button } from './Button';
import { useMaxOverlayHeight, useOverlay } from './overlays';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

function settleConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Shows the dialog. Resolves to false when it is cancelled, dismissed or replaced. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => {
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } });
  });
}

/** Mounted once, at the root. */
export function ConfirmDialog() {
  const { t } = useTranslation();
  const pending = useConfirmationStore((state) => state.pending);
  const maxHeight = useMaxOverlayHeight() - 2 * spacing.xxl;
  useOverlay(pending !== null);
  if (!pending) return null;
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => settleConfirmation(false)}
        style={[styles.dialog, { maxHeight }]}
      >
        <ScrollView
          role="alertdialog"
          aria-label={pending.title}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {pending.title}
          </Text>
          <Text color="textSecondary">{pending.message}</Text>
          <View style={styles.actions}>
            <Button
              label={pending.confirmLabel}
              variant={pending.isDestructive ? 'destructive' : 'primary'}
              onPress={() => settleConfirmation(true)}
            />
            <Button
              label={pending.cancelLabel ?? t('common.actions.cancel')}
              variant="subtle"
              onPress={() => settleConfirmation(false)}
            />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radii.hero },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, marginTop: spacing.md },
});
