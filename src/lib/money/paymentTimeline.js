import { addAmounts, compareDecimals, isPositive, subtractAmounts } from './arithmetic';
import { calculateDeposit } from './deposit';

const DEFAULT_SCHEDULE = [
  {
    event: 'completion',
    items: ['remainingDeposit', 'tax', 'legalFee', 'surveyFee', 'movingCost', 'otherCosts'],
  },
];

/** The part of the deposit that is due when the contract becomes binding. */
function calculateContractDeposit(costs, regionRules) {
  const depositPct = regionRules.contractDepositPct ?? '0';
  const usualAmount = calculateDeposit({ price: costs.price, depositPct });
  return compareDecimals(usualAmount, costs.deposit) < 0 ? usualAmount : costs.deposit;
}

/** Returns `[{event, items, amount}]` in order, without zero items. It sums to `totalCash`. */
export function buildPaymentTimeline(budget, costs, regionRules) {
  const contractDeposit = calculateContractDeposit(costs, regionRules);
  const amountByItem = {
    contractDeposit,
    remainingDeposit: subtractAmounts(costs.deposit, contractDeposit),
    tax: costs.tax.total,
    legalFee: budget.legalFee,
    surveyFee: budget.surveyFee,
    movingCost: budget.movingCost,
    otherCosts: budget.otherCosts,
  };
  return (regionRules.paymentSchedule ?? DEFAULT_SCHEDULE)
    .map(({ event, items }) => ({
      event,
      items: items.filter((item) => isPositive(amountByItem[item])),
      amount: addAmounts(...items.map((item) => amountByItem[item])),
    }))
    .filter((step) => step.items.length > 0);
}
