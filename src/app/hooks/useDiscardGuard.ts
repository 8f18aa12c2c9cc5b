import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { i18n } from '../../i18n';
import { requestConfirmation } from '../components';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}

/**
 * Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true.
 * Call the returned function after saving and before navigating, to disable the guard.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    // A screen on top, such as the Paywall, removes this one only after it has saved the input.
    const isSaved = isDisabled.current || !navigation.isFocused();
    if (isSaved || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabled.current = true;
  }, []);
}
