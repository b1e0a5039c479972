import { createSelector } from '@reduxjs/toolkit';

import { countJointRatings, rankByJointRating } from '../lib/partner';
import { selectBudget, selectBudgetRules } from './budgetSelectors';
import { selectSavedHomes } from './homeSelectors';
import { selectJourney } from './serverStateSlice';
import { selectUser } from './sessionSlice';

const selectOwnerIds = createSelector(
  [selectJourney],
  (journey) => journey?.owners.map(({ id }) => id) ?? [],
);

export const selectJointShortlist = createSelector(
  [selectSavedHomes, selectOwnerIds],
  rankByJointRating,
);

export const selectJointRatingCounts = createSelector(
  [selectSavedHomes, selectOwnerIds],
  countJointRatings,
);

/** True when the region favours first-time buyers and only the partner rules this buyer out. */
export function selectIsReliefLostToPartner(state) {
  const rules = selectBudgetRules(state);
  return Boolean(
    selectBudget(state)?.firstTimeBlocker === 'partner' &&
    selectUser(state).firstPurchase &&
    (rules.firstTimeBands || rules.firstTimeIncomeMultiple),
  );
}
