const DEVICE_DECIMAL_SEPARATOR = (1.5).toLocaleString().includes(',') ? ',' : '.';

const FRACTION_GLYPHS: [value: number, glyph: string][] = [
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
];
const FRACTION_TOLERANCE = 0.005;

/** Rewrites fraction glyphs, full-width and Arabic digits, and unusual spaces as ASCII. */
function normalizeNumberText(text: string): string {
  return text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/٫/g, '.')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, ' ')
    .trim();
}

function parseDecimal(text: string, decimalSeparator: string): number {
  const [, integerPart, groupSeparator, decimals] =
    /^([1-9]\d{0,2}([,. '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/.exec(text) ?? [];
  const isPlainDecimal = /^(\d+[.,]?\d*|[.,]\d+)$/.test(text);
  // "1,200" matches both patterns; the device's decimal separator selects one.
  if (integerPart && !(isPlainDecimal && groupSeparator === decimalSeparator)) {
    return Number(`${integerPart.replace(/\D/g, '')}.${decimals ?? ''}`);
  }
  return isPlainDecimal ? Number(text.replace(',', '.')) : NaN;
}

/**
 * Parses a non-negative number as typed: "70,5", "1,200", "1/2", "1½".
 * Returns null for any other text, including the empty string.
 */
export function parseNumber(
  text: string,
  decimalSeparator: string = DEVICE_DECIMAL_SEPARATOR,
): number | null {
  const normalizedText = normalizeNumberText(text);
  const fraction = /^(?:(\d+) )?(\d+) ?\/ ?(\d+)$/.exec(normalizedText);
  const value = fraction
    ? Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])
    : parseDecimal(normalizedText, decimalSeparator);
  return Number.isFinite(value) ? value : null;
}

export function roundTo(value: number, fractionDigits: number): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}

/** Hermes builds a native formatter for each `toLocaleString` call, so these are reused. */
const formatsByDigitCount: Intl.NumberFormat[] = [];

/** Formats for display in the device's locale: "1,820", or "60.5" with one fraction digit. */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const format = (formatsByDigitCount[maximumFractionDigits] ??= new Intl.NumberFormat(undefined, {
    maximumFractionDigits,
  }));
  return format.format(value);
}

/** Formats the initial text of a number field, without grouping; `parseNumber` reverses it. */
export function formatNumberInput(value: number, maximumFractionDigits = 2): string {
  return String(roundTo(value, maximumFractionDigits)).replace('.', DEVICE_DECIMAL_SEPARATOR);
}

/** Formats a food amount, with a glyph for a common fraction: "1¼", "½", "2", "0.4". */
export function formatFraction(value: number): string {
  const integerPart = Math.floor(value);
  const match = FRACTION_GLYPHS.find(
    ([fraction]) => Math.abs(value - integerPart - fraction) < FRACTION_TOLERANCE,
  );
  if (!match) return formatNumber(value, 2);
  return `${integerPart === 0 ? '' : formatNumber(integerPart)}${match[1]}`;
}
