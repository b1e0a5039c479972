import { FEE_FIELDS, pickBudgetFields, resolveBudget } from './budget';

export const MAX_SCENARIO_COUNT = 200;
export const MAX_SCENARIO_NAME_LENGTH = 80;

const ESTIMATED_FIELDS = [...FEE_FIELDS, 'ratePct', 'sellingCosts'];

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
 * Returns the budget fields that reopen `scenario`. An estimate that still equals its default is
 * stored as null, so that it keeps following the region and the sale price.
 */
export function restoreScenarioFields(scenario, buyer, regionRules) {
  const defaults = resolveBudget({ salePrice: scenario.salePrice }, buyer, regionRules);
  const defaultFields = ESTIMATED_FIELDS.filter((field) => scenario[field] === defaults[field]);
  return {
    ...pickBudgetFields(scenario),
    ...Object.fromEntries(defaultFields.map((field) => [field, null])),
  };
}
