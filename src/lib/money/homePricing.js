import { assessBudget, classifyPrice } from './affordability';
import { resolveBudget } from './budget';
import { calculateCosts } from './costs';
import { getCurrency } from './currency';
import { calculateMonthlyPayment } from './mortgage';
import { MAX_RATE_RISE, raiseRate } from './stress';
import { calculateTransferTax } from './transferTax';

function priceInOtherCurrency(purchase, regionRules) {
  return {
    tax: calculateTransferTax(purchase, regionRules).total,
    deposit: null,
    loan: null,
    totalFees: null,
    totalCash: null,
    cashBalance: null,
    monthlyPayment: null,
    stressedPayment: null,
    badge: null,
    budgetLimit: null,
  };
}

function priceInBudgetCurrency(purchase, regionRules, affordability) {
  const { tax, ...costs } = calculateCosts(purchase, regionRules);
  const { ratePct, termYears, isInterestOnly } = purchase;
  const mortgage = { loan: costs.loan, ratePct, termYears, isInterestOnly };
  return {
    ...costs,
    tax: tax.total,
    monthlyPayment: calculateMonthlyPayment(mortgage),
    stressedPayment: calculateMonthlyPayment({
      ...mortgage,
      ratePct: raiseRate(ratePct, MAX_RATE_RISE),
    }),
    badge: affordability && classifyPrice(purchase.price, affordability),
    budgetLimit: affordability?.priceAfterCosts ?? null,
  };
}

/**
 * Returns `priceHome({price, offerPrice, region, isNewBuild})` for one buyer's budget.
 * A home takes its tax and default fees from its own region, and so does the `budgetLimit` of its
 * badge: "Within budget" therefore never appears beside a shortfall. A home in another currency
 * gets only `price` and `tax`.
 */
export function createHomePricer({ storedFields, buyer, budgetRules, rulesByRegion }) {
  const { depositPct, ratePct, currency } = resolveBudget(storedFields, buyer, budgetRules);
  const contextCache = new Map();

  function getContext(regionRules, isNewBuild) {
    const cacheKey = `${regionRules.region}:${isNewBuild}`;
    if (!contextCache.has(cacheKey)) {
      const fields = { ...storedFields, depositPct, ratePct, isNewBuild };
      const budget = resolveBudget(fields, buyer, regionRules);
      contextCache.set(cacheKey, { budget, affordability: assessBudget(budget, regionRules) });
    }
    return contextCache.get(cacheKey);
  }

  return function priceHome(home) {
    const regionRules = rulesByRegion[home.region];
    const { budget, affordability } = getContext(regionRules, Boolean(home.isNewBuild));
    const purchase = { ...budget, price: home.offerPrice ?? home.price };
    const isOtherCurrency = getCurrency(regionRules) !== currency;
    return {
      price: purchase.price,
      currency: budget.currency,
      isOtherCurrency,
      ...(isOtherCurrency
        ? priceInOtherCurrency(purchase, regionRules)
        : priceInBudgetCurrency(purchase, regionRules, affordability)),
    };
  };
}
