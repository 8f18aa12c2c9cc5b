import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Emoji, SharedMeal } from '../../../api/circle';
import { getErrorCode } from '../../../api/errors';
import { i18n } from '../../../i18n';
import { setReaction } from '../../../store/circleActions';
import { showSnackbar } from '../../components';
import { describeApiError } from '../../errorMessages';
import { playSelectionHaptic } from '../../haptics';

export function showActionFailure(error: unknown): void {
  const isGone = getErrorCode(error) === 'not_found';
  showSnackbar(isGone ? i18n.t('circle.unavailable') : describeApiError(error));
}

/** Reports the outcome in a snackbar, also when the action has unmounted its own row. */
export function useCircleAction<Input>(
  action: (input: Input) => Promise<void>,
  successMessage?: string,
): UseMutationResult<void, unknown, Input> {
  return useMutation({
    mutationFn: action,
    onSuccess: () => successMessage && showSnackbar(successMessage),
    onError: showActionFailure,
  });
}

/** The user's reaction to `meal`, which changes at once and reverts if the server refuses. */
export function useReaction(meal: SharedMeal): [Emoji | null, (emoji: Emoji | null) => void] {
  const mutation = useMutation({
    mutationFn: (emoji: Emoji | null) => setReaction(meal.id, emoji),
    onError: showActionFailure,
    // Mutations in one scope run in order, so the last choice is the one that is stored.
    scope: { id: meal.id },
  });
  function changeReaction(emoji: Emoji | null): void {
    playSelectionHaptic();
    mutation.mutate(emoji);
  }
  return [mutation.isPending ? mutation.variables : meal.reaction, changeReaction];
}
