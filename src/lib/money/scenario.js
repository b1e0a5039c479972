import { BUDGET_FIELDS, FEE_FIELDS, pickBudgetFields, resolveBudget } from './budget';

export const MAX_SCENARIO_COUNT = 200;
export const MAX_SCENARIO_NAME_LENGTH = 80;

const DEFAULTED_FIELDS = [...FEE_FIELDS, 'ratePct', 'sellingCosts', 'isNewBuild'];

/** Inputs without a default. A group is restored whole: one income must not pair with a stale one. */
const OPTIONAL_FIELD_GROUPS = [
  ['price'],
  ['savings'],
  ['income', 'partnerIncome', 'monthlyCommitments'],
  ['salePrice', 'mortgageOwed', 'sellingCosts'],
  ['monthlyLimit'],
  ['takeHomePay', 'otherSpending'],
];

/** Stores the resolved inputs, so that a later change of a default does not alter the scenario. */
export function buildScenarioFields(budget, { costs, stress, affordability }) {
  return {
    ...pickBudgetFields(budget),
    result: {
      currency: budget.currency,
      totalCash: costs?.totalCash ?? null,
      cashBalance: costs?.cashBalance ?? null,
      monthlyPayment: stress && (stress.rows[0]?.payment ?? '0'),
      maxPrice: affordability?.maxPrice ?? null,
      priceAfterCosts: affordability?.priceAfterCosts ?? null,
    },
  };
}

/**
 * Returns the budget fields that reopen `scenario`. A value that equals its default is stored as
 * null, so that it keeps following the region and the sale price. A group of inputs that `scenario`
 * lacks is omitted, and so keeps what was entered since, unless that is in another currency.
 */
export function restoreScenarioFields(scenario, { buyer, regionRules, currentCurrency }) {
  const fields = pickBudgetFields(scenario);
  const defaults = resolveBudget({ salePrice: fields.salePrice }, buyer, regionRules);
  const isUnset = (group) => group.every((field) => fields[field] === null);
  const retainedFields =
    defaults.currency === currentCurrency ? OPTIONAL_FIELD_GROUPS.filter(isUnset).flat() : [];
  const isDefault = (field) =>
    DEFAULTED_FIELDS.includes(field) && fields[field] === defaults[field];
  return Object.fromEntries(
    BUDGET_FIELDS.filter((field) => !retainedFields.includes(field)).map((field) => [
      field,
      isDefault(field) ? null : fields[field],
    ]),
  );
}
