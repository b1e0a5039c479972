import { formatAmount, multiply, ONE, parseDecimal, power, roundHalfUp } from './decimal';

const MONTHLY_RATE_DIVISOR = 12n * 100n;

function calculateUnroundedPayment(loan, ratePct, { termYears, isInterestOnly }) {
  const monthlyInterest = multiply(loan, ratePct) / MONTHLY_RATE_DIVISOR;
  if (isInterestOnly) return monthlyInterest;
  const monthCount = termYears * 12;
  if (ratePct === 0n) return loan / BigInt(monthCount);
  // L·r / (1 − (1 + r)^−n), rearranged to avoid the negative exponent.
  const growth = power(ONE + ratePct / MONTHLY_RATE_DIVISOR, monthCount);
  return (monthlyInterest * growth) / (growth - ONE);
}

/** Takes `loan` and `ratePct` as decimals and returns a decimal, half up to 2 places. */
export const assessPayment = (loan, ratePct, terms) =>
  roundHalfUp(calculateUnroundedPayment(loan, ratePct, terms), 2);

/** @param {{loan: string, ratePct: string, termYears: number, isInterestOnly?: boolean}} mortgage */
export const calculateMonthlyPayment = (mortgage) =>
  formatAmount(
    assessPayment(parseDecimal(mortgage.loan), parseDecimal(mortgage.ratePct), mortgage),
  );
