import { compareDecimals, subtractAmounts } from './arithmetic';
import { findLargestInteger } from './binarySearch';
import {
  formatAmount,
  formatFixed,
  HUNDRED,
  max,
  min,
  multiply,
  ONE,
  parseDecimal,
  roundDown,
} from './decimal';
import { applyDepositPct, isCashPurchase } from './deposit';
import { assessTax } from './transferTax';

const formatWhole = (value) => (value === null ? null : formatFixed(value, 0));

function getIncomeMultiple(buyer, regionRules) {
  const isFirstTime = buyer.isFirstTimeBuyer && !buyer.isAdditionalProperty;
  return (isFirstTime && regionRules.firstTimeIncomeMultiple) || regionRules.incomeMultiple;
}

function calculateNetIncome({ income, partnerIncome, monthlyCommitments }) {
  const grossIncome = parseDecimal(income ?? '0') + parseDecimal(partnerIncome ?? '0');
  return max(0n, grossIncome - 12n * parseDecimal(monthlyCommitments ?? '0'));
}

/** The cash that a price takes never falls as the price rises, so binary search applies. */
function findMaxFundablePrice({ cash, depositPct, maxLoan }, buyer, regionRules) {
  const cashAfterFees = cash - parseDecimal(buyer.totalFees);
  const unitCount = findLargestInteger((cashAfterFees + maxLoan) / ONE, (wholeUnits) => {
    const price = wholeUnits * ONE;
    const deposit = max(applyDepositPct(price, depositPct), price - maxLoan);
    return deposit + assessTax(price, buyer, regionRules).total <= cashAfterFees;
  });
  return (unitCount ?? 0n) * ONE;
}

function getLimitingFactor({ maxPrice, maxFundablePrice, incomeLimit }) {
  if (maxFundablePrice < maxPrice) return 'costs';
  return maxPrice === incomeLimit ? 'income' : 'savings';
}

/**
 * Returns the price limits in whole units. `incomeLimit` is null for a cash purchase and
 * `savingsLimit` is null for a 0% deposit, since neither then constrains the price.
 */
export function calculateAffordability(buyer, regionRules) {
  const cash = parseDecimal(buyer.availableCash);
  const depositPct = parseDecimal(buyer.depositPct);
  const incomeMultiple = getIncomeMultiple(buyer, regionRules);
  const netIncome = calculateNetIncome(buyer);
  const maxLoan = roundDown(multiply(netIncome, parseDecimal(incomeMultiple)), 0);

  const incomeLimit = isCashPurchase(buyer) ? null : maxLoan;
  const savingsLimit =
    depositPct === 0n ? null : roundDown((max(0n, cash) * HUNDRED) / depositPct, 0);
  const maxPrice = min(incomeLimit ?? savingsLimit, savingsLimit ?? incomeLimit);
  const maxFundablePrice = findMaxFundablePrice({ cash, depositPct, maxLoan }, buyer, regionRules);

  return {
    maxPrice: formatWhole(maxPrice),
    priceAfterCosts: formatWhole(min(maxPrice, maxFundablePrice)),
    maxFundablePrice: formatWhole(maxFundablePrice),
    incomeLimit: formatWhole(incomeLimit),
    savingsLimit: formatWhole(savingsLimit),
    incomeMultiple,
    netIncome: formatAmount(netIncome),
    limitingFactor: getLimitingFactor({ maxPrice, maxFundablePrice, incomeLimit }),
  };
}

/** Returns the names of the inputs that affordability still needs: income, savings, or neither. */
export function listMissingInputs(budget) {
  const needsIncome = budget.grossIncome === null && !isCashPurchase(budget);
  return [needsIncome && 'income', budget.savings === null && 'savings'].filter(Boolean);
}

/** Returns the affordability of a resolved budget, or null while an input is missing. */
export const assessBudget = (budget, regionRules) =>
  listMissingInputs(budget).length === 0 ? calculateAffordability(budget, regionRules) : null;

/** Returns `{status, overBy}`; status is within_budget, within_reach or over_budget. */
export function classifyPrice(price, { priceAfterCosts, maxFundablePrice }) {
  if (compareDecimals(price, priceAfterCosts) <= 0) {
    return { status: 'within_budget', overBy: null };
  }
  return {
    status: compareDecimals(price, maxFundablePrice) <= 0 ? 'within_reach' : 'over_budget',
    overBy: subtractAmounts(price, priceAfterCosts),
  };
}
