import { limits } from '../api/generated/limits';

const { minLength, maxLength, pattern } = limits.ProfileUpdate.handle;

/** Returns the handle in lower case and without "@", or null if `text` is not a valid handle. */
export function parseHandle(text: string): string | null {
  const handle = text.trim().replace(/^@/, '').toLowerCase();
  const isValid =
    handle.length >= minLength && handle.length <= maxLength && new RegExp(pattern).test(handle);
  return isValid ? handle : null;
}
