import { getMagnitude, isNegative, MISSING_VALUE } from '../money';

/**
 * @typedef {object} Cell
 * @property {string} text
 * @property {string} [detail] Smaller second line.
 * @property {'muted' | 'danger'} [tone]
 * @property {boolean} [isRating] Shown with a star.
 * @property {string} [value] Decimal string that the row is ranked by.
 * @property {string} [unit] Cells in different units are not ranked.
 * @property {boolean} [isIneligible] Never marked best.
 * @property {boolean} [isBest]
 * @property {string[]} [editFields] The fields that tapping the cell edits.
 */

export function createMissingCell(editFields) {
  return { text: MISSING_VALUE, tone: 'muted', editFields };
}

/** Returns the cell that `createCell` builds from `home[field]`, or a missing cell that edits it. */
export function createFieldCell(home, field, createCell) {
  return home[field] === null ? createMissingCell([field]) : createCell(home[field]);
}

export function createMoneyCell(amount, currency, { formatMoney }) {
  if (amount === null) return createMissingCell();
  return { text: formatMoney(amount, { currency }), value: amount, unit: currency };
}

/** Shows the signed `cashBalance` as left over or short. A shortfall is never marked best. */
export function createBalanceCell(cashBalance, currency, context) {
  const cell = {
    ...createMoneyCell(getMagnitude(cashBalance), currency, context),
    value: cashBalance,
  };
  return isNegative(cashBalance)
    ? { ...cell, detail: context.t('compare:short'), tone: 'danger', isIneligible: true }
    : { ...cell, detail: context.t('compare:leftOver') };
}

/**
 * Qualifies `cell` when its value depends on `unknownFields`.
 *
 * @param {'atLeast' | 'atMost'} bound
 */
export function qualifyCell(cell, { bound, unknownFields }, { t }) {
  if (unknownFields.length === 0) return cell;
  return {
    ...cell,
    text: t(`compare:${bound}`, { value: cell.text }),
    isIneligible: true,
    editFields: unknownFields,
  };
}

/** Returns the distinct values of one region rule among the homes, as in "Stamp duty / LTT". */
export function joinRuleNames(entries, ruleName) {
  return [...new Set(entries.map(({ rules }) => rules[ruleName]))].join(' / ');
}
