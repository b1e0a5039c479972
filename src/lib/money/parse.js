// Each `read…` function returns `{value}` with a decimal string, or `{value: null, reason}`.
// Reasons: empty, incomplete (a prefix of valid text), negative, exponent, ambiguous, grouping,
// tooManyDecimals, notWhole, notNumber, tooLong.
import { CURRENCY_SYMBOLS } from './currency';
import { formatTrimmed, parseDecimal, roundDown } from './decimal';

const MAX_TEXT_LENGTH = 24;
const SUFFIX_MULTIPLIERS = { k: 1000n, m: 1000000n };

const CURRENCY_BY_MARKER = Object.fromEntries(
  Object.entries(CURRENCY_SYMBOLS).flatMap(([code, symbol]) => [
    [symbol, code],
    [code.toLowerCase(), code],
  ]),
);
const MARKERS = Object.keys(CURRENCY_BY_MARKER).join('|');
const AMOUNT_PATTERN = new RegExp(`^(${MARKERS})? ?([\\d., ]*?) ?([km])? ?(${MARKERS})?$`);

// In each format, group 1 is the integer part and group 2 the fraction. The first match wins.
const PLAIN_FORMAT = /^(\d*)(?:[.,](\d*))?$/;
const AMOUNT_FORMATS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){2,})$/,
  PLAIN_FORMAT,
];
const AMBIGUOUS_DOT = /^[1-9]\d{0,2}\.\d{3}$/;
const UNFINISHED_GROUP = /^[1-9]\d{0,2}([,. ])(?:\d{3}\1)*\d{0,2}$/;

const createRefusal = (reason) => ({ value: null, reason });

/** Removes the invisible direction marks that copied text carries, and unifies whitespace. */
const normalizeText = (text) =>
  text
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

function findCommonRefusal(text) {
  if (text === '') return 'empty';
  if (text.length > MAX_TEXT_LENGTH) return 'tooLong';
  if (/^\D*[-−–]/.test(text)) return 'negative';
  return /\de[+-]?\d/.test(text) ? 'exponent' : null;
}

const joinParts = ([, integerPart, fraction]) =>
  parseDecimal(`0${integerPart.replace(/\D/g, '')}.${fraction || '0'}`);

function readAmountDigits(digits, suffix) {
  if (!/\d/.test(digits))
    return createRefusal(suffix || digits.length > 1 ? 'notNumber' : 'incomplete');
  if (!suffix && AMBIGUOUS_DOT.test(digits)) return createRefusal('ambiguous');
  const match = AMOUNT_FORMATS.map((format) => format.exec(digits)).find(Boolean);
  if (!match) return createRefusal(UNFINISHED_GROUP.test(digits) ? 'incomplete' : 'grouping');
  // Without a suffix, a third digit after the separator may be a mistyped thousands group.
  if (!suffix && match[2]?.length > 2) {
    return createRefusal(digits.includes('.') ? 'tooManyDecimals' : 'grouping');
  }
  const amount = joinParts(match) * (SUFFIX_MULTIPLIERS[suffix] ?? 1n);
  if (amount !== roundDown(amount, 2)) return createRefusal('tooManyDecimals');
  return { value: formatTrimmed(amount) };
}

/** Also returns `currency`, the code of the currency that the text names, or null. */
export function readAmount(rawText) {
  const text = normalizeText(rawText);
  const reason = findCommonRefusal(text);
  if (reason) return createRefusal(reason);
  const match = AMOUNT_PATTERN.exec(text);
  if (!match) return createRefusal('notNumber');
  const [, leadingMarker, digits, suffix, trailingMarker] = match;
  if (leadingMarker && trailingMarker) return createRefusal('notNumber');
  const currency = CURRENCY_BY_MARKER[leadingMarker ?? trailingMarker] ?? null;
  return { ...readAmountDigits(digits, suffix), currency };
}

export function readPercent(rawText) {
  const text = normalizeText(rawText);
  const reason = findCommonRefusal(text);
  if (reason) return createRefusal(reason);
  const match = PLAIN_FORMAT.exec(text.replace(/ ?%$/, ''));
  if (!match) return createRefusal('notNumber');
  return /\d/.test(text) ? { value: formatTrimmed(joinParts(match)) } : createRefusal('incomplete');
}

/** Reads a number that has no unit; it takes the separators that an amount does. */
export function readDecimal(rawText) {
  const text = normalizeText(rawText);
  const reason = findCommonRefusal(text) ?? (/^[\d., ]+$/.test(text) ? null : 'notNumber');
  return reason ? createRefusal(reason) : readAmountDigits(text);
}

export function readInteger(rawText) {
  const reading = readDecimal(rawText);
  return reading.value?.includes('.') ? createRefusal('notWhole') : reading;
}

export const parseAmount = (text) => readAmount(text).value;
export const parsePercent = (text) => readPercent(text).value;
