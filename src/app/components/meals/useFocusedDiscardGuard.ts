import { useIsFocused } from '@react-navigation/native';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

/** Inactive while another screen is on top, since the Paywall saves the draft and closes both. */
export function useFocusedDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const isFocused = useIsFocused();
  return useDiscardGuard(hasUnsavedChanges && isFocused);
}
