// Fixed-point arithmetic. A "decimal" is a BigInt that counts units of 10^-24, so addition,
// subtraction and comparison are the native operators. Decimals never leave src/lib/money.

const SCALE_DIGITS = 24;
const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d{1,24}))?$/;

/** UNIT_BY_DIGITS[n] is the decimal 10^-n. */
const UNIT_BY_DIGITS = Array.from({ length: SCALE_DIGITS + 1 }, (_, digits) =>
  BigInt('1'.padEnd(SCALE_DIGITS + 1 - digits, '0')),
);

export const ONE = UNIT_BY_DIGITS[0];
export const HUNDRED = 100n * ONE;

/** Converts a decimal string. Throws on any other value, so that no float enters a calculation. */
export function parseDecimal(text) {
  const match = typeof text === 'string' && DECIMAL_PATTERN.exec(text);
  if (!match) throw new TypeError(`text must be a decimal string, received ${String(text)}`);
  return BigInt(match[1] + (match[2] ?? '').padEnd(SCALE_DIGITS, '0'));
}

export const multiply = (left, right) => (left * right) / ONE;
export const divide = (dividend, divisor) => (dividend * ONE) / divisor;
export const applyPercent = (value, percent) => (value * percent) / HUNDRED;
export const min = (left, right) => (left < right ? left : right);
export const max = (left, right) => (left > right ? left : right);
export const sum = (values) => values.reduce((total, value) => total + value, 0n);

/** Exponentiation by squaring; `exponent` is a non-negative integer Number. */
export function power(base, exponent) {
  let result = ONE;
  let square = base;
  for (let remaining = exponent; remaining > 0; remaining >>= 1) {
    if (remaining & 1) result = (result * square) / ONE;
    if (remaining > 1) square = (square * square) / ONE;
  }
  return result;
}

/** Rounds towards zero. */
export const roundDown = (value, digits) => value - (value % UNIT_BY_DIGITS[digits]);

/** Rounds a tie away from zero. */
export function roundHalfUp(value, digits) {
  const halfUnit = UNIT_BY_DIGITS[digits] / 2n;
  return roundDown(value < 0n ? value - halfUnit : value + halfUnit, digits);
}

/** Returns a decimal string with exactly `digits` fractional digits, rounded half up. */
export function formatFixed(value, digits) {
  const unitCount = roundHalfUp(value, digits) / UNIT_BY_DIGITS[digits];
  const sign = unitCount < 0n ? '-' : '';
  const magnitude = String(sign ? -unitCount : unitCount).padStart(digits + 1, '0');
  if (digits === 0) return sign + magnitude;
  return `${sign}${magnitude.slice(0, -digits)}.${magnitude.slice(-digits)}`;
}

/** Returns a decimal string with at most `maxDigits` fractional digits and no trailing zeros. */
export function formatTrimmed(value, maxDigits = SCALE_DIGITS) {
  const text = formatFixed(value, maxDigits);
  return maxDigits === 0 ? text : text.replace(/\.?0+$/, '');
}

export const formatAmount = (value) => formatFixed(value, 2);
