export const CODE_LENGTH = 6;

/** Returns the trimmed, lower-case address, or null if `text` cannot be an address. */
export function parseEmail(text: string): string | null {
  const email = text.trim().toLowerCase();
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email) ? email : null;
}

/** Keeps the first `CODE_LENGTH` digits of typed or pasted text, such as "123 456". */
export function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Parses the emailed link, `forkful://sign-in?email=…&code=…`. Returns null for any other URL. */
export function parseSignInLink(url: string): { email: string; code: string } | null {
  const parameters = new URLSearchParams(/\/sign-in\/?\?([^#]*)/.exec(url)?.[1] ?? '');
  const email = parseEmail(parameters.get('email') ?? '');
  const code = extractCode(parameters.get('code') ?? '');
  return email && code.length === CODE_LENGTH ? { email, code } : null;
}
