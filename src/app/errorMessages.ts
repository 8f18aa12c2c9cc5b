import { getErrorCode } from '../api/errors';
import { i18n } from '../i18n';
import { showSnackbar } from './components';

/** The message for a failed API call whose code the screen has no message of its own for. */
export function describeApiError(error: unknown): string {
  const code = getErrorCode(error);
  if (code === 'unreachable') return i18n.t('common.errors.offline');
  if (code === 'rate_limited') return i18n.t('common.errors.rateLimited');
  return i18n.t('common.errors.unexpected');
}

/** The `catch` handler for a change that could not be written to the device. */
export function showSaveFailure(): void {
  showSnackbar(i18n.t('common.errors.notSaved'));
}
