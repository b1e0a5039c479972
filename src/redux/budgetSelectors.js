import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import {
  assessBudget,
  calculateCosts,
  createHomePricer,
  getCurrency,
  pickBudgetFields,
  resolveBudget,
} from '../lib/money';
import { selectRegionRules } from './localValuesSlice';
import { selectPartner, selectRecord } from './records';
import { selectUser } from './sessionSlice';

/** Keeps the previous result's identity while its properties are unchanged. */
const SHALLOW_RESULT = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

/** The inputs as stored: a null field takes its default. */
export const selectStoredBudget = createSelector(
  [selectRecord('budget', 'current')],
  (fields) => pickBudgetFields(fields ?? {}),
  SHALLOW_RESULT,
);

// What is derived from this selector does not change while a price is typed in Costs.
const selectStoredBudgetWithoutPrice = createSelector(
  [selectStoredBudget],
  (fields) => ({ ...fields, price: null }),
  SHALLOW_RESULT,
);

export const selectBuyer = createSelector(
  [
    (state) => selectUser(state)?.buyerType,
    (state) => selectUser(state)?.firstPurchase,
    (state) => selectPartner(state)?.firstPurchase === false,
  ],
  (buyerType, firstPurchase, hasPartnerOwnedBefore) => ({
    buyerType,
    firstPurchase,
    hasPartnerOwnedBefore,
  }),
);

/** Null when there is no buyer, as are the selectors below that depend on it. */
export function selectBudgetRules(state) {
  const region = selectStoredBudget(state).region ?? selectUser(state)?.region;
  return selectRegionRules(state)?.[region] ?? null;
}

export const selectBudgetCurrency = (state) => getCurrency(selectBudgetRules(state));

/** The inputs with their defaults and derived totals: see `resolveBudget`. */
export const selectBudget = createSelector(
  [selectStoredBudget, selectBuyer, selectBudgetRules],
  (fields, buyer, rules) => rules && resolveBudget(fields, buyer, rules),
);

/** Null while there is no price. */
export const selectCosts = createSelector([selectBudget, selectBudgetRules], (budget, rules) =>
  budget?.price ? calculateCosts(budget, rules) : null,
);

/** Null until income and savings are entered. */
export const selectAffordability = createSelector(
  [selectStoredBudgetWithoutPrice, selectBuyer, selectBudgetRules],
  (fields, buyer, rules) => rules && assessBudget(resolveBudget(fields, buyer, rules), rules),
);

/** Returns `priceHome`: see `createHomePricer`. */
export const selectHomePricer = createSelector(
  [selectStoredBudgetWithoutPrice, selectBuyer, selectBudgetRules, selectRegionRules],
  (storedFields, buyer, budgetRules, rulesByRegion) =>
    budgetRules && createHomePricer({ storedFields, buyer, budgetRules, rulesByRegion }),
);
