import { compareDecimals } from './arithmetic';

export const AMOUNT_LIMITS = { min: '0', max: '100000000', maxDigits: 2 };
export const PRICE_LIMITS = { ...AMOUNT_LIMITS, min: '0.01' };

/** Limits of the budget's numeric fields; a field that is not listed uses AMOUNT_LIMITS. */
export const BUDGET_LIMITS = {
  price: PRICE_LIMITS,
  // 10 digits reproduce any typed deposit to the penny at the maximum price.
  depositPct: { min: '0', max: '100', maxDigits: 10 },
  ratePct: { min: '0', max: '20', maxDigits: 4 },
  termYears: { min: '5', max: '40', maxDigits: 0 },
};

/** Returns belowMin, aboveMax or tooManyDecimals, or null when the decimal string is valid. */
export function validateNumber(value, { min, max, maxDigits }) {
  if (compareDecimals(value, max) > 0) return 'aboveMax';
  if ((value.split('.')[1] ?? '').length > maxDigits) return 'tooManyDecimals';
  return compareDecimals(value, min) < 0 ? 'belowMin' : null;
}
