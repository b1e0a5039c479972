// Formats from the decimal string: Hermes' Intl.NumberFormat would convert it to a double.
import { CURRENCY_SYMBOLS, DEFAULT_CURRENCY } from './currency';
import { formatFixed, formatTrimmed, parseDecimal } from './decimal';

export const MISSING_VALUE = '—';

const groupThousands = (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ',');

export const getCurrencyLabel = ({ currency = DEFAULT_CURRENCY, currencyFormat }) =>
  currencyFormat === 'code' ? currency : CURRENCY_SYMBOLS[currency];

/**
 * @param {string | null} amount Null gives MISSING_VALUE.
 * @param {{currency?: string, currencyFormat?: 'symbol' | 'code', showPence?: boolean}} options
 */
export function formatMoney(amount, options = {}) {
  if (amount == null) return MISSING_VALUE;
  const rounded = formatFixed(parseDecimal(amount), options.showPence ? 2 : 0);
  const [, sign, integerPart, fraction] = /^(-?)(\d+)(.*)$/.exec(rounded);
  const prefix = getCurrencyLabel(options) + (options.currencyFormat === 'code' ? '\u00a0' : '');
  return `${sign && '−'}${prefix}${groupThousands(integerPart)}${fraction}`;
}

/** Returns the decimal string without trailing zeros, rounded half up to `maxDigits`. */
export const formatNumber = (value, maxDigits) => formatTrimmed(parseDecimal(value), maxDigits);

export const formatPercent = (percent, maxDigits = 2) =>
  percent == null ? MISSING_VALUE : `${formatNumber(percent, maxDigits)}%`;

/** Returns the unmasked text of an amount: whole units, or exactly 2 fractional digits. */
export const formatPlainAmount = (amount) =>
  formatFixed(parseDecimal(amount), 2).replace(/\.00$/, '');
