import { isCashPurchase, isPositive } from '../money';

function getHasFirstTimeBuyer(owners) {
  if (owners.some((owner) => owner.firstPurchase)) return true;
  // With a single owner, an unlinked partner may still be a first-time buyer.
  return owners.length > 1 ? false : null;
}

function getOwnsHome(budget) {
  if (budget.hasHomeToSell || budget.isAdditionalProperty) return true;
  return budget.isFirstTimeBuyer ? false : null;
}

function getIsJointPurchase(budget, owners) {
  return owners.length > 1 || isPositive(budget.partnerIncome ?? '0') ? true : null;
}

/**
 * Returns the facts that criteria test. A null or absent fact is unknown. A fact that follows
 * from `budget` or `owners` overrides the entry of the same name in `answers`.
 *
 * @param {object} options
 * @param {object} options.budget The budget with defaults applied.
 * @param {{firstPurchase: boolean}[]} options.owners The journey's owners.
 * @param {object} options.answers Questionnaire answers by fact name.
 */
export function buildSchemeFacts({ budget, owners, answers }) {
  const derivedFacts = {
    price: budget.price,
    income: budget.grossIncome,
    depositPct: budget.depositPct,
    isFirstTimeBuyer: budget.isFirstTimeBuyer,
    isMainHome: !budget.isInvestor,
    isOnlyHome: !budget.isAdditionalProperty,
    hasMortgage: !isCashPurchase(budget),
    isRepayment: !budget.isInterestOnly,
    hasFirstTimeBuyer: getHasFirstTimeBuyer(owners),
    isJointPurchase: getIsJointPurchase(budget, owners),
    ownsHome: getOwnsHome(budget),
    housing: budget.hasHomeToSell ? 'owner' : null,
  };
  const knownEntries = Object.entries(derivedFacts).filter(([, value]) => value !== null);
  return { ...answers, ...Object.fromEntries(knownEntries) };
}
