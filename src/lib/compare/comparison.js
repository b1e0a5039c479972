import { calculateMonthlyCosts, formatFullAddress, listShortNames } from '../homes';
import { formatPercent, isCashPurchase } from '../money';
import { buildAgentChecklist } from './agentChecklist';
import { markBestCells } from './bestCells';
import { listCostRows } from './costRows';
import { listHomeRows } from './homeRows';
import { listMonthlyRows } from './monthlyRows';
import { listViewRows } from './viewRows';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

/**
 * @typedef {object} CompareContext
 * @property {object} budget The resolved budget.
 * @property {(home: object) => object} priceHome
 * @property {Record<string, object>} rulesByRegion
 * @property {{id: string, displayName: string, isCurrentUser: boolean}[]} raters
 * @property {string[] | null} priorityIds
 * @property {import('i18next').TFunction} t
 * @property {(amount: string, options: {currency: string}) => string} formatMoney
 *
 * @typedef {object} RowDefinition
 * @property {string} key Also names the label in the `compare` namespace, unless `label` is given.
 * @property {object} [labelValues]
 * @property {(entry: object, context: CompareContext) => import('./cells').Cell} createCell
 * @property {'lowest' | 'highest'} [best] Omitted when the row is a matter of taste.
 * @property {boolean} [isHidden]
 * @property {boolean} [isPrivate] Left out of the PDF.
 * @property {boolean} [isTotal]
 * @property {boolean} [isProse]
 */

const ROW_LISTERS = {
  home: listHomeRows,
  cost: listCostRows,
  monthly: listMonthlyRows,
  view: listViewRows,
};

function createEntry(home, { priceHome, rulesByRegion }) {
  const pricing = priceHome(home);
  return {
    home,
    pricing,
    monthlyCosts: calculateMonthlyCosts(home, pricing),
    rules: rulesByRegion[home.region],
  };
}

function buildRow({ createCell, best, label, labelValues, ...row }, entries, context) {
  const cells = entries.map((entry) => createCell(entry, context));
  return {
    ...row,
    label: label ?? context.t(`compare:rows.${row.key}`, labelValues),
    cells: best ? markBestCells(cells, best) : cells,
  };
}

function buildGroups(entries, context) {
  return Object.entries(ROW_LISTERS).map(([key, listRows]) => ({
    key,
    title: context.t(`compare:groups.${key}`),
    rows: listRows(entries, context)
      .filter((definition) => !definition.isHidden)
      .map((definition) => buildRow(definition, entries, context)),
  }));
}

function buildColumns(entries, context) {
  const shortNames = listShortNames(entries.map(({ home }) => home));
  return entries.map((entry, index) => ({
    key: entry.home.id,
    title: shortNames[index],
    subtitle: context.formatMoney(entry.pricing.price, { currency: entry.pricing.currency }),
    fullAddress: formatFullAddress(entry.home),
    ...buildAgentChecklist(entry, context),
  }));
}

function describeAssumptions({ budget, t }) {
  if (isCashPurchase(budget)) return t('compare:assumptions.cash');
  return t(`compare:assumptions.${budget.isInterestOnly ? 'interestOnly' : 'repayment'}`, {
    deposit: formatPercent(budget.depositPct),
    rate: formatPercent(budget.ratePct, 4),
    termYears: budget.termYears,
  });
}

/**
 * Prices `homes` for one buyer and returns the table that the screen and the PDF both render.
 * There is no overall winner: each row is ranked alone.
 *
 * @param {CompareContext} context
 */
export function buildComparison(homes, context) {
  const entries = homes.map((home) => createEntry(home, context));
  const hasOtherCurrency = entries.some(({ pricing }) => pricing.isOtherCurrency);
  return {
    columns: buildColumns(entries, context),
    groups: buildGroups(entries, context),
    assumptions: describeAssumptions(context),
    currencyNote: hasOtherCurrency ? context.t('compare:otherCurrency') : null,
  };
}
