import {
  calculateGrossYield,
  formatPercent,
  isCashPurchase,
  isNegative,
  MAX_RATE_RISE,
  subtractAmounts,
} from '../money';
import {
  createFieldCell,
  createMissingCell,
  createMoneyCell,
  joinRuleNames,
  qualifyCell,
} from './cells';

function createPaymentCell({ pricing }, context) {
  return isCashPurchase(context.budget)
    ? { text: context.t('compare:noMortgage'), tone: 'muted' }
    : createMoneyCell(pricing.monthlyPayment, pricing.currency, context);
}

function createSumRow(key, row) {
  function createCell({ pricing, monthlyCosts }, context) {
    const { amount, unknownFields } = monthlyCosts[key];
    if (amount === null) return createMissingCell(unknownFields);
    const cell = createMoneyCell(amount, pricing.currency, context);
    return qualifyCell(cell, { bound: 'atLeast', unknownFields }, context);
  }
  return { key, best: 'lowest', createCell, ...row };
}

function createRentRow(key, createCell) {
  return {
    key,
    best: 'highest',
    createCell: (entry, context) =>
      createFieldCell(entry.home, 'expectedRent', (rent) => createCell(rent, entry, context)),
  };
}

function createRentCell(rent, { pricing }, context) {
  return createMoneyCell(rent, pricing.currency, context);
}

function createYieldCell(rent, { pricing }) {
  const yieldPct = calculateGrossYield({ price: pricing.price, expectedRent: rent });
  return { text: formatPercent(yieldPct), value: yieldPct };
}

function createCashFlowCell(rent, { pricing, monthlyCosts }, context) {
  const { amount, unknownFields } = monthlyCosts.total;
  const cashFlow = subtractAmounts(rent, amount ?? '0');
  const cell = {
    ...createMoneyCell(cashFlow, pricing.currency, context),
    ...(isNegative(cashFlow) && { tone: 'danger', isIneligible: true }),
  };
  return qualifyCell(cell, { bound: 'atMost', unknownFields }, context);
}

const INVESTOR_ROWS = [
  createRentRow('rent', createRentCell),
  createRentRow('grossYield', createYieldCell),
  createRentRow('cashFlow', createCashFlowCell),
];

/** Nothing is converted, so a home in another currency has no monthly figure. */
function restrictToBudgetCurrency(row) {
  return {
    ...row,
    createCell: (entry, context) =>
      entry.pricing.isOtherCurrency ? createMissingCell() : row.createCell(entry, context),
  };
}

function getPaymentRowKey(budget) {
  if (isCashPurchase(budget)) return 'noPayment';
  return budget.isInterestOnly ? 'interestOnlyPayment' : 'payment';
}

export function listMonthlyRows(entries, { budget }) {
  return [
    {
      key: getPaymentRowKey(budget),
      labelValues: { rate: formatPercent(budget.ratePct, 4) },
      best: 'lowest',
      createCell: createPaymentCell,
    },
    createSumRow('charges'),
    createSumRow('councilTax', { labelValues: { name: joinRuleNames(entries, 'localTaxName') } }),
    createSumRow('total', { isTotal: true }),
    createSumRow('stressedTotal', {
      labelValues: { points: MAX_RATE_RISE },
      isHidden: isCashPurchase(budget),
    }),
    ...(budget.isInvestor ? INVESTOR_ROWS : []),
  ].map(restrictToBudgetCurrency);
}
