// Arithmetic on decimal strings, for callers outside src/lib/money.
import { divide, formatAmount, formatTrimmed, multiply, ONE, parseDecimal, sum } from './decimal';

/** Returns -1, 0 or 1. */
export function compareDecimals(left, right) {
  const difference = parseDecimal(left) - parseDecimal(right);
  return Number(difference > 0n) - Number(difference < 0n);
}

export const isPositive = (value) => parseDecimal(value) > 0n;
export const isNegative = (value) => parseDecimal(value) < 0n;
export const hasPence = (amount) => parseDecimal(amount) % ONE !== 0n;
export const getMagnitude = (value) => value.replace(/^-/, '');

export const addAmounts = (...amounts) => formatAmount(sum(amounts.map(parseDecimal)));

export const subtractAmounts = (minuend, subtrahend) =>
  formatAmount(parseDecimal(minuend) - parseDecimal(subtrahend));

export const multiplyAmount = (amount, factor) =>
  formatAmount(multiply(parseDecimal(amount), parseDecimal(factor)));

export const divideAmount = (amount, divisor) =>
  formatAmount(divide(parseDecimal(amount), parseDecimal(divisor)));

/** Returns `part` as a percentage of `whole`, or null when `whole` is 0. */
export function calculatePercentage(part, whole, maxDigits = 2) {
  const divisor = parseDecimal(whole);
  if (divisor === 0n) return null;
  return formatTrimmed(divide(100n * parseDecimal(part), divisor), maxDigits);
}
