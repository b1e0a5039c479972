import {
  calculatePercentage,
  compareDecimals,
  isPositive,
  multiplyAmount,
  subtractAmounts,
} from './arithmetic';
import { findLargestInteger } from './binarySearch';
import { formatTrimmed, ONE, parseDecimal } from './decimal';
import { assessPayment, calculateMonthlyPayment } from './mortgage';

export const RATE_RISES = [0, 1, 2, 3];
export const MAX_RATE_RISE = RATE_RISES[RATE_RISES.length - 1];

const BASIS_POINT = ONE / 100n;
const MAX_SEARCH_BASIS_POINTS = 10000n;

export const raiseRate = (ratePct, points) =>
  formatTrimmed(parseDecimal(ratePct) + BigInt(points) * ONE);

export const calculateGrossYield = ({ price, expectedRent }) =>
  calculatePercentage(multiplyAmount(expectedRent, '12'), price, 1);

/**
 * Returns the lowest rate, in steps of 0.01, at which the payment reaches `monthlyLimit`, and its
 * distance from today's rate. Both are null when no rate up to 100% reaches the limit.
 */
function findLimitCrossing(budget, loan) {
  const loanValue = parseDecimal(loan);
  const limit = parseDecimal(budget.monthlyLimit);
  const lastBelowLimit = findLargestInteger(
    MAX_SEARCH_BASIS_POINTS,
    (basisPoints) => assessPayment(loanValue, basisPoints * BASIS_POINT, budget) < limit,
  );
  if (lastBelowLimit === MAX_SEARCH_BASIS_POINTS) return { ratePct: null, headroomPoints: null };
  const ratePct = lastBelowLimit === null ? 0n : (lastBelowLimit + 1n) * BASIS_POINT;
  return {
    ratePct: formatTrimmed(ratePct),
    headroomPoints: formatTrimmed(ratePct - parseDecimal(budget.ratePct), 2),
  };
}

function describePayment(payment, budget) {
  const { grossIncome, monthlyLimit, takeHomePay, otherSpending, expectedRent } = budget;
  const hasMonthlyBudget = takeHomePay !== null && otherSpending !== null;
  return {
    incomeSharePct:
      grossIncome && calculatePercentage(multiplyAmount(payment, '12'), grossIncome, 0),
    isOverLimit: monthlyLimit !== null && compareDecimals(payment, monthlyLimit) > 0,
    moneyLeft: hasMonthlyBudget
      ? subtractAmounts(subtractAmounts(takeHomePay, otherSpending), payment)
      : null,
    cashFlow: expectedRent && subtractAmounts(expectedRent, payment),
  };
}

function buildRows(budget, loan) {
  const { termYears, isInterestOnly } = budget;
  const rows = RATE_RISES.map((risePoints) => {
    const ratePct = raiseRate(budget.ratePct, risePoints);
    const payment = calculateMonthlyPayment({ loan, ratePct, termYears, isInterestOnly });
    return { risePoints, ratePct, payment };
  });
  return rows.map((row) => ({
    ...row,
    increase: subtractAmounts(row.payment, rows[0].payment),
    ...describePayment(row.payment, budget),
  }));
}

/** Returns the payment on `loan` today and after each rate rise. No loan gives no rows. */
export function calculateStress(budget, loan) {
  const hasLoan = isPositive(loan);
  return {
    loan,
    rows: hasLoan ? buildRows(budget, loan) : [],
    limitCrossing: hasLoan && budget.monthlyLimit !== null ? findLimitCrossing(budget, loan) : null,
    grossYieldPct: budget.expectedRent && calculateGrossYield(budget),
  };
}
