import Decimal from 'decimal.js';

export const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '−';

/** Formats as `1 234,50`, rounding half up and keeping `minDigits` to `maxDigits` decimals. */
export function formatDecimal(
  value: string | Decimal,
  minDigits = 2,
  maxDigits = minDigits,
): string {
  const rounded = new Decimal(value).toDecimalPlaces(maxDigits, Decimal.ROUND_HALF_UP);
  const digitCount = Math.max(minDigits, rounded.decimalPlaces());
  const [whole = '', fraction] = rounded.abs().toFixed(digitCount).split('.');
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  const sign = rounded.lessThan(0) ? MINUS_SIGN : '';
  return sign + groupedWhole + (fraction ? `,${fraction}` : '');
}

/** Reads `469,90`, `469.90` or `2 000` as a decimal string; anything else gives null. */
export function parseDecimalInput(text: string): string | null {
  const normalized = text.replace(/\s/g, '').replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? new Decimal(normalized).toFixed() : null;
}
