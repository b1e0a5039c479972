import { addAmounts, compareDecimals, subtractAmounts } from './arithmetic';
import { getCurrency } from './currency';
import { applyPercent, formatFixed, parseDecimal } from './decimal';

const DEFAULT_DEPOSIT_PCT = '10';
const DEFAULT_TERM_YEARS = 25;
const SELLER_TYPES = ['moving_up', 'downsizing'];

export const FEE_FIELDS = ['legalFee', 'surveyFee', 'movingCost', 'otherCosts'];

/** The stored inputs. A null or absent field means "use the default". */
export const BUDGET_FIELDS = [
  'price',
  'depositPct',
  'region',
  'isFirstTimeBuyer',
  'isAdditionalProperty',
  'isNonResident',
  'isNewBuild',
  ...FEE_FIELDS,
  'savings',
  'income',
  'partnerIncome',
  'monthlyCommitments',
  'hasHomeToSell',
  'salePrice',
  'mortgageOwed',
  'sellingCosts',
  'ratePct',
  'termYears',
  'monthlyLimit',
  'takeHomePay',
  'otherSpending',
  'isInterestOnly',
  'expectedRent',
];

/** Returns every budget field of `source`, with null for an absent one. */
export const pickBudgetFields = (source) =>
  Object.fromEntries(BUDGET_FIELDS.map((field) => [field, source[field] ?? null]));

function getDefaultDepositPct(buyerType, regionRules) {
  if (buyerType === 'downsizing') return '100';
  return (buyerType === 'investor' && regionRules.buyToLetMinDepositPct) || DEFAULT_DEPOSIT_PCT;
}

function estimateSellingCosts(salePrice, { sellingFees }) {
  if (!salePrice || !sellingFees) return null;
  const agentFee = applyPercent(parseDecimal(salePrice), parseDecimal(sellingFees.agentPct));
  return formatFixed(agentFee + parseDecimal(sellingFees.legalFee), 0);
}

function buildDefaults(storedFields, buyer, regionRules) {
  return {
    depositPct: getDefaultDepositPct(buyer.buyerType, regionRules),
    isFirstTimeBuyer: Boolean(buyer.firstPurchase),
    isAdditionalProperty: buyer.buyerType === 'investor' && !buyer.firstPurchase,
    isNonResident: false,
    isNewBuild: false,
    ...Object.fromEntries(FEE_FIELDS.map((fee) => [fee, regionRules.defaultFees?.[fee] ?? '0'])),
    hasHomeToSell: SELLER_TYPES.includes(buyer.buyerType) && !buyer.firstPurchase,
    sellingCosts: estimateSellingCosts(storedFields.salePrice, regionRules),
    ratePct: regionRules.defaultRatePct,
    termYears: DEFAULT_TERM_YEARS,
    isInterestOnly: false,
  };
}

/** Returns why first-time relief cannot apply, or null when it can. */
function findFirstTimeBlocker(inputs, buyer) {
  if (buyer.buyerType === 'investor') return 'investor';
  if (buyer.hasPartnerOwnedBefore) return 'partner';
  if (inputs.isAdditionalProperty) return 'additionalProperty';
  return inputs.hasHomeToSell ? 'homeToSell' : null;
}

function calculateSaleProceeds({ hasHomeToSell, salePrice, mortgageOwed, sellingCosts }) {
  if (!hasHomeToSell || salePrice === null) return null;
  return subtractAmounts(salePrice, addAmounts(mortgageOwed ?? '0', sellingCosts ?? '0'));
}

/** Sums the amounts that are not null; returns null when all are. */
function addKnownAmounts(...amounts) {
  const knownAmounts = amounts.filter((amount) => amount !== null);
  return knownAmounts.length === 0 ? null : addAmounts(...knownAmounts);
}

/**
 * Applies defaults and eligibility rules to the stored inputs, and adds the derived totals.
 * @param {object} storedFields The synced `budget` or `scenario` record.
 * @param {{buyerType: string, firstPurchase: boolean, hasPartnerOwnedBefore: boolean}} buyer
 */
export function resolveBudget(storedFields, buyer, regionRules) {
  const defaults = buildDefaults(storedFields, buyer, regionRules);
  const inputs = Object.fromEntries(
    BUDGET_FIELDS.map((field) => [field, storedFields[field] ?? defaults[field] ?? null]),
  );
  const isInvestor = buyer.buyerType === 'investor';
  const firstTimeBlocker = findFirstTimeBlocker(inputs, buyer);
  const saleProceeds = calculateSaleProceeds(inputs);
  return {
    ...inputs,
    region: regionRules.region,
    currency: getCurrency(regionRules),
    isInvestor,
    isFirstTimeBuyer: inputs.isFirstTimeBuyer && firstTimeBlocker === null,
    firstTimeBlocker,
    expectedRent: isInvestor ? inputs.expectedRent : null,
    totalFees: addAmounts(...FEE_FIELDS.map((fee) => inputs[fee])),
    grossIncome: addKnownAmounts(inputs.income, inputs.partnerIncome),
    saleProceeds,
    availableCash: addKnownAmounts(inputs.savings, saleProceeds),
  };
}

/** Returns the minimum deposit that lenders usually need when the budget's is lower, else null. */
export function findUnmetMinDepositPct(budget, regionRules) {
  const minPct = budget.isInvestor ? regionRules.buyToLetMinDepositPct : regionRules.minDepositPct;
  return minPct && compareDecimals(budget.depositPct, minPct) < 0 ? minPct : null;
}

/**
 * Returns the budget fields to store for a change of region. Nothing is converted; across
 * currencies the fees and the rate, which belong to one market, revert to their defaults.
 */
export function buildRegionChange(currentRules, nextRules) {
  const { region } = nextRules;
  if (getCurrency(currentRules) === getCurrency(nextRules)) return { region };
  const resetFields = [...FEE_FIELDS, 'ratePct'].map((field) => [field, null]);
  return { region, ...Object.fromEntries(resetFields) };
}
