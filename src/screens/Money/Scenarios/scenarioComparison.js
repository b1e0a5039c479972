import { filterRows, markBestCells } from '../../../lib/compare/bestCells';
import { createBalanceCell, createMissingCell, createMoneyCell } from '../../../lib/compare/cells';
import {
  calculateResults,
  formatPercent,
  MAX_RATE_RISE,
  MISSING_VALUE,
  resolveBudget,
} from '../../../lib/money';
import { formatRate } from '../describeMortgage';

/** Returns a row's `createCell` for the amount that `getAmount` reads from an entry. */
const createAmountCellFactory = (getAmount) => (entry, context) =>
  createMoneyCell(getAmount(entry) ?? null, entry.budget.currency, context);

const createPaymentCellFactory = (risePoints) =>
  createAmountCellFactory(({ stress }) => stress && (stress.rows[risePoints]?.payment ?? '0'));

function createDepositCell({ budget, costs }, { formatMoney }) {
  const detail = costs && formatMoney(costs.deposit, { currency: budget.currency });
  return { text: formatPercent(budget.depositPct), detail };
}

function createTermsCell({ budget, stress }, { t }) {
  if (stress?.rows.length === 0) return { text: t('stress.noMortgage'), tone: 'muted' };
  const years = t('comparison.years', { count: budget.termYears });
  return {
    text: formatRate(budget.ratePct),
    detail: budget.isInterestOnly ? t('stress.interestOnly') : years,
  };
}

function createCashBalanceCell({ budget, costs }, context) {
  return costs?.cashBalance
    ? createBalanceCell(costs.cashBalance, budget.currency, context)
    : createMissingCell();
}

const defineCostRow = (key, getAmount = (costs) => costs[key]) => ({
  key,
  best: 'lowest',
  createCell: createAmountCellFactory(({ costs }) => costs && getAmount(costs)),
});

const defineLimitRow = (key) => ({
  key,
  best: 'highest',
  createCell: createAmountCellFactory(({ affordability }) => affordability?.[key]),
});

const ROWS_BY_GROUP = {
  purchase: [
    {
      key: 'region',
      createCell: ({ budget }, { t }) => ({ text: t(`common:regions.${budget.region}`) }),
    },
    { key: 'deposit', createCell: createDepositCell },
    defineCostRow('loan'),
    { key: 'terms', createCell: createTermsCell },
  ],
  costs: [
    defineCostRow('tax', (costs) => costs.tax.total),
    defineCostRow('totalFees'),
    { ...defineCostRow('totalCash'), isTotal: true },
    { key: 'cashBalance', best: 'highest', createCell: createCashBalanceCell },
  ],
  monthly: [
    { key: 'payment', best: 'lowest', isTotal: true, createCell: createPaymentCellFactory(0) },
    { key: 'stressedPayment', best: 'lowest', createCell: createPaymentCellFactory(MAX_RATE_RISE) },
  ],
  budget: [defineLimitRow('priceAfterCosts'), defineLimitRow('maxPrice')],
};

function buildRow({ key, best, isTotal, createCell }, entries, context) {
  const cells = entries.map((entry) => createCell(entry, context));
  return {
    key,
    isTotal,
    label: context.t(`comparison.rows.${key}`),
    cells: best ? markBestCells(cells, best) : cells,
  };
}

/**
 * Returns the `columns` and `groups` of a `CompareTable`, recalculated with today's rules. A row
 * that no scenario has a value for is left out.
 */
export function buildScenarioComparison(scenarios, context) {
  const { t, formatMoney, buyer, rulesByRegion } = context;
  const entries = scenarios.map((scenario) => {
    const rules = rulesByRegion[scenario.region];
    const budget = resolveBudget(scenario, buyer, rules);
    return { scenario, budget, ...calculateResults(budget, rules) };
  });
  const groups = Object.entries(ROWS_BY_GROUP).map(([key, rows]) => ({
    key,
    title: t(`comparison.groups.${key}`),
    rows: rows.map((row) => buildRow(row, entries, context)),
  }));
  return {
    columns: entries.map(({ scenario, budget: { price, currency } }) => ({
      key: scenario.key,
      title: scenario.name,
      subtitle: price && formatMoney(price, { currency }),
    })),
    groups: filterRows(groups, (row) => row.cells.some((cell) => cell.text !== MISSING_VALUE)),
  };
}
