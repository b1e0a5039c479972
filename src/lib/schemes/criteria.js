import { compareDecimals } from '../money';

/**
 * @typedef {object} Check The result of testing one criterion.
 * @property {string} code Names the criterion. For an `unknown` outcome, it names the missing fact.
 * @property {'met'|'unmet'|'unknown'|'unconfirmed'} outcome `unknown` needs an answer from the
 *   buyer; `unconfirmed` depends on a rule that only the provider can settle.
 * @property {string} [context] Selects a more specific message.
 */

const isUnknown = (value) => value === null || value === undefined;
const isAbove = (value, limit) => !isUnknown(limit) && compareDecimals(value, limit) > 0;
const getOutcome = (isMet) => (isMet ? 'met' : 'unmet');

function checkValue({ fact, value, acceptedValues, unconfirmedValues = [] }) {
  if (isUnknown(value)) return { code: fact, outcome: 'unknown' };
  const outcome = unconfirmedValues.includes(value)
    ? 'unconfirmed'
    : getOutcome(acceptedValues.includes(value));
  return { code: fact, outcome, context: String(value) };
}

function checkValues({ acceptedValues, unconfirmedValues }, facts) {
  return Object.keys(acceptedValues ?? {}).map((fact) =>
    checkValue({
      fact,
      value: facts[fact],
      acceptedValues: acceptedValues[fact],
      unconfirmedValues: unconfirmedValues?.[fact],
    }),
  );
}

function checkFirstTime({ firstTimeOnly, firstTimeAlternative: fact }, facts) {
  if (!firstTimeOnly) return null;
  if (facts.isFirstTimeBuyer || !fact) {
    return { code: 'firstTime', outcome: getOutcome(facts.isFirstTimeBuyer) };
  }
  return checkValue({ fact, value: facts[fact], acceptedValues: [true] });
}

function checkPrice({ maxPrice, unconfirmedAbovePrice }, { price }) {
  const limit = unconfirmedAbovePrice ?? maxPrice;
  if (isUnknown(limit)) return null;
  if (isUnknown(price)) return { code: 'price', outcome: 'unknown' };
  const check = { code: 'price', value: price, limit };
  if (isAbove(price, maxPrice)) {
    return { ...check, outcome: 'unmet', context: unconfirmedAbovePrice ? 'range' : undefined };
  }
  return { ...check, outcome: isAbove(price, limit) ? 'unconfirmed' : 'met' };
}

function checkIncome({ maxIncome: limit }, { income }) {
  if (isUnknown(limit)) return null;
  if (isUnknown(income)) return { code: 'income', outcome: 'unknown' };
  return { code: 'income', outcome: getOutcome(!isAbove(income, limit)), value: income, limit };
}

function checkMinDeposit({ minDepositPct: limitPct }, { depositPct }) {
  if (isUnknown(limitPct)) return null;
  return { code: 'minDeposit', outcome: getOutcome(!isAbove(limitPct, depositPct)), limitPct };
}

function checkMaxDeposit({ maxDepositPct: limitPct }, { depositPct }) {
  if (isUnknown(limitPct)) return null;
  return { code: 'maxDeposit', outcome: getOutcome(!isAbove(depositPct, limitPct)), limitPct };
}

const CHECKERS = [checkFirstTime, checkPrice, checkIncome, checkMinDeposit, checkMaxDeposit];

/**
 * Applies the variant's criteria when its fact is true. When the fact is unknown, it is requested
 * only if it changes the outcome. A variant's limits must be at least as high as the base limits.
 */
function runChecker(checker, { criteria, variant }, facts) {
  const baseCheck = checker(criteria, facts);
  if (!baseCheck || !variant || facts[variant.fact] === false) return baseCheck;
  const variantCheck = checker({ ...criteria, ...variant.criteria }, facts);
  if (facts[variant.fact]) return variantCheck;
  if (baseCheck.outcome !== variantCheck.outcome) return { code: variant.fact, outcome: 'unknown' };
  return baseCheck.outcome === 'unmet' ? variantCheck : baseCheck;
}

/** @returns {Check[]} One check for each criterion of `scheme`; codes are unique. */
export function checkCriteria(scheme, facts) {
  const checks = [
    ...checkValues(scheme.criteria, facts),
    ...CHECKERS.map((checker) => runChecker(checker, scheme, facts)).filter(Boolean),
  ];
  return [...new Map(checks.map((check) => [check.code, check])).values()];
}

/** `today`, `opensOn` and `closesOn` are YYYY-MM-DD, and both bounds are inclusive. */
export function checkAvailability({ opensOn, closesOn, isStatusUnconfirmed }, today) {
  return [
    opensOn && today < opensOn && { code: 'opensOn', outcome: 'unconfirmed', date: opensOn },
    closesOn && { code: 'closesOn', outcome: getOutcome(today <= closesOn), date: closesOn },
    isStatusUnconfirmed && { code: 'status', outcome: 'unconfirmed' },
  ].filter(Boolean);
}
