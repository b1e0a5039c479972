import { addAmounts, isNegative, isPositive, subtractAmounts } from './arithmetic';
import { calculateDeposit } from './deposit';
import { calculateTransferTax } from './transferTax';

/**
 * Returns the cash that buying at `budget.price` takes. `budget` comes from `resolveBudget`.
 * `cashBalance` is negative for a shortfall, and null while the available cash is unknown.
 */
export function calculateCosts(budget, regionRules) {
  const { price, totalFees, availableCash } = budget;
  const deposit = calculateDeposit(budget);
  const tax = calculateTransferTax(budget, regionRules);
  const totalCash = addAmounts(deposit, tax.total, totalFees);
  return {
    price,
    deposit,
    loan: subtractAmounts(price, deposit),
    tax,
    totalFees,
    totalCash,
    cashBalance: availableCash === null ? null : subtractAmounts(availableCash, totalCash),
  };
}

/**
 * Returns the cash that a mover who buys before selling lacks on completion day, when only the sale
 * makes `costs.cashBalance` non-negative. Otherwise returns null.
 */
export function calculateShortfallBeforeSale(budget, costs) {
  const isSaleLater =
    budget.isAdditionalProperty && !budget.isInvestor && budget.saleProceeds !== null;
  if (!isSaleLater || isNegative(costs.cashBalance)) return null;
  const shortfall = subtractAmounts(costs.totalCash, budget.savings ?? '0');
  return isPositive(shortfall) ? shortfall : null;
}
