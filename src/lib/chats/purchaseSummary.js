import { formatPercent, isPositive } from '../money';

function describePrice({ budget, costs, affordability }, { t, formatAmount }) {
  if (costs) {
    const deposit = formatAmount(costs.deposit);
    return [
      t('summary.price', { amount: formatAmount(costs.price) }),
      t('summary.deposit', { amount: deposit, percent: formatPercent(budget.depositPct) }),
      isPositive(costs.loan)
        ? t('summary.mortgage', { amount: formatAmount(costs.loan) })
        : t('summary.noMortgage'),
    ];
  }
  const maxPrice = affordability?.priceAfterCosts;
  if (!maxPrice || !isPositive(maxPrice)) return [];
  return [t('summary.budget', { amount: formatAmount(maxPrice) })];
}

/**
 * Returns the text of a buyer's summary, one fact a line. Only a broker needs the income.
 *
 * @param {{t: Function, formatAmount: Function}} formatters `t` is of the `chats` namespace.
 */
export function buildPurchaseSummary(purchase, formatters) {
  const { budget, buyerType, hasPartner, professionalKind } = purchase;
  const { t, formatAmount } = formatters;
  const isIncomeRelevant = professionalKind === 'broker' && budget.grossIncome !== null;
  return [
    t(`summary.buyerTypes.${buyerType}`, { region: t(`common:regions.${budget.region}`) }),
    hasPartner && t('summary.partner'),
    budget.hasHomeToSell && t('summary.homeToSell'),
    ...describePrice(purchase, formatters),
    isIncomeRelevant && t('summary.income', { amount: formatAmount(budget.grossIncome) }),
  ]
    .filter(Boolean)
    .join('\n');
}
