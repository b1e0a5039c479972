import { calculateTransferTax, compareDecimals, divideAmount, multiplyAmount } from '../money';

function estimateTaxRelief(budget, regionRules) {
  const calculateTax = (isFirstTimeBuyer) =>
    calculateTransferTax({ ...budget, isFirstTimeBuyer }, regionRules).total;
  const standardTax = calculateTax(false);
  const reducedTax = calculateTax(true);
  return compareDecimals(standardTax, reducedTax) > 0 ? { standardTax, reducedTax } : null;
}

function estimateShareOfPrice({ pct, maxAmount }, price) {
  const share = divideAmount(multiplyAmount(price, pct), '100');
  return { amount: maxAmount && compareDecimals(share, maxAmount) > 0 ? maxAmount : share };
}

/** Returns `{kind, amounts}` for the scheme's value at the budget's price, or null if it has none. */
export function estimateBenefit({ benefit }, budget, regionRules) {
  if (!benefit || budget.price === null) return null;
  const amounts =
    benefit.kind === 'tax_relief'
      ? estimateTaxRelief(budget, regionRules)
      : estimateShareOfPrice(benefit, budget.price);
  return amounts && { kind: benefit.kind, amounts: { ...amounts, price: budget.price } };
}
