import { getMagnitude, isNegative } from '../money';
import { createMissingCell, createMoneyCell, joinRuleNames } from './cells';

function createCashBalanceCell({ pricing }, { t, formatMoney }) {
  const { cashBalance, currency, isOtherCurrency } = pricing;
  if (cashBalance === null) return createMissingCell(isOtherCurrency ? undefined : ['savings']);
  const cell = { text: formatMoney(getMagnitude(cashBalance), { currency }), value: cashBalance };
  return isNegative(cashBalance)
    ? { ...cell, detail: t('compare:short'), tone: 'danger', isIneligible: true }
    : { ...cell, detail: t('compare:leftOver') };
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
