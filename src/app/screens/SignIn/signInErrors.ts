import { getErrorCode } from '../../../api/errors';
import { i18n } from '../../../i18n';
import { describeApiError } from '../../errorMessages';

export function describeCodeRequestError(error: unknown): string {
  const code = getErrorCode(error);
  if (code === 'mail_unavailable') return i18n.t('auth.errors.mailUnavailable');
  if (code === 'rate_limited') return i18n.t('auth.errors.tooManyCodes');
  return describeApiError(error);
}

/** The message to show beside the code, or null if `error` is not about the code. */
export function describeRejectedCode(error: unknown): string | null {
  const code = getErrorCode(error);
  if (code === 'code_incorrect') return i18n.t('auth.errors.codeIncorrect');
  if (code === 'code_expired') return i18n.t('auth.errors.codeExpired');
  return null;
}
