import { createSelector } from '@reduxjs/toolkit';

import { buildScenarioFields, calculateResults, restoreScenarioFields } from '../lib/money';
import { updateBudget } from './budgetActions';
import {
  selectBudget,
  selectBudgetCurrency,
  selectBudgetRules,
  selectBuyer,
} from './budgetSelectors';
import { selectRegionRules } from './localValuesSlice';
import { editRecord, selectRecords } from './records';

/** The live scenarios as `{key, ...fields}`, newest first. */
export const selectScenarios = createSelector([selectRecords('scenario')], (fieldsByKey) =>
  Object.entries(fieldsByKey)
    .filter(([, fields]) => !fields.isDeleted)
    .map(([key, fields]) => ({ ...fields, key }))
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
);

export const updateScenario = (key, fields) => editRecord({ entity: 'scenario', key, fields });

/** Saves the current budget and its results. `tool` is the tool that the scenario reopens in. */
export const saveScenario =
  ({ name, tool }) =>
  (dispatch, getState, { services }) => {
    const budget = selectBudget(getState());
    const results = calculateResults(budget, selectBudgetRules(getState()));
    const createdAt = new Date().toISOString();
    const fields = { ...buildScenarioFields(budget, results), name, tool, createdAt };
    dispatch(updateScenario(services.createId(), fields));
  };

/** Replaces the budget's inputs with the scenario's: see `restoreScenarioFields`. */
export const openScenario = (scenario) => (dispatch, getState) => {
  const state = getState();
  const fields = restoreScenarioFields(scenario, {
    buyer: selectBuyer(state),
    regionRules: selectRegionRules(state)[scenario.region],
    currentCurrency: selectBudgetCurrency(state),
  });
  dispatch(updateBudget(fields));
};
