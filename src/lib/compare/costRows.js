import { createBalanceCell, createMissingCell, createMoneyCell, joinRuleNames } from './cells';

function createCashBalanceCell({ pricing: { cashBalance, currency, isOtherCurrency } }, context) {
  if (cashBalance === null) return createMissingCell(isOtherCurrency ? undefined : ['savings']);
  return createBalanceCell(cashBalance, currency, context);
}

export function listCostRows(entries, context) {
  return [
    {
      key: 'tax',
      labelValues: { name: joinRuleNames(entries, 'taxShortName') },
      best: 'lowest',
      createCell: ({ pricing }) => createMoneyCell(pricing.tax, pricing.currency, context),
    },
    {
      key: 'cashNeeded',
      best: 'lowest',
      createCell: ({ pricing }) => createMoneyCell(pricing.totalCash, pricing.currency, context),
    },
    { key: 'cashBalance', best: 'highest', isPrivate: true, createCell: createCashBalanceCell },
  ];
}
