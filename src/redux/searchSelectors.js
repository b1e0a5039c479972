import { createSelector } from '@reduxjs/toolkit';

import { isPositive } from '../lib/money';
import { filterKnownPriorities } from '../lib/quiz';
import { resolveCriteria } from '../lib/search';
import { selectAffordability, selectBudgetCurrency } from './budgetSelectors';
import { selectPriorityIds } from './homeSelectors';
import { selectLocalValue } from './localValuesSlice';

export const BROWSE_CRITERIA_KEY = 'browseCriteria';
export const BROWSE_SORT_KEY = 'browseSort';

export const selectKnownPriorityIds = createSelector([selectPriorityIds], filterKnownPriorities);

export const selectBrowseCriteria = createSelector(
  [selectLocalValue(BROWSE_CRITERIA_KEY), selectBudgetCurrency],
  resolveCriteria,
);

/** With no stored choice, Browse sorts by best match once the quiz is taken. */
export function selectBrowseSort(state) {
  const defaultSort = selectKnownPriorityIds(state).length > 0 ? 'best_match' : 'newest';
  return selectLocalValue(BROWSE_SORT_KEY)(state) ?? defaultSort;
}

export const selectBrowseQuery = createSelector(
  [selectBrowseCriteria, selectBrowseSort, selectKnownPriorityIds],
  (criteria, sort, priorityIds) => ({
    ...criteria,
    sort,
    priorityIds: sort === 'best_match' ? priorityIds : [],
  }),
);

/** The price after tax and fees; null when it is unknown, zero or not in `currency`. */
export const selectBudgetPrice = (currency) => (state) => {
  const price = selectAffordability(state)?.priceAfterCosts;
  return price && isPositive(price) && currency === selectBudgetCurrency(state) ? price : null;
};
