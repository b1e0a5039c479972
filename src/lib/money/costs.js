import { addAmounts, subtractAmounts } from './arithmetic';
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
