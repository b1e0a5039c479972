import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildScenarioFields, calculateResults, MAX_SCENARIO_COUNT } from '../../src/lib/money';
import { buildBudget, COUPLE_FIELDS, RULES } from './fixtures';
import {
  getField,
  getFigure,
  pressLabel,
  pressText,
  renderMoney,
  waitForServerBudget,
} from './moneyScreen';

function buildScenario(name, { tool = 'costs', ...fields } = {}) {
  const budget = buildBudget({ ...COUPLE_FIELDS, ...fields });
  const results = calculateResults(budget, RULES[budget.region]);
  return { ...buildScenarioFields(budget, results), name, tool, createdAt: '2027-01-04T10:00:00Z' };
}

const keyScenarios = (scenarios) =>
  Object.fromEntries(scenarios.map((scenario) => [randomUUID(), scenario]));

async function openScenarioList(...scenarios) {
  await renderMoney({ budget: COUPLE_FIELDS, scenarios: keyScenarios(scenarios) });
  pressLabel('Saved scenarios');
}

function submitName(name) {
  fireEvent.changeText(getField('Scenario name'), name);
  pressText('Save');
}

test.each([
  ['costs', { totalCash: '36750.00' }],
  ['afford', { priceAfterCosts: '337500' }],
  ['stress', { monthlyPayment: '1625.81' }],
])('saving in %s sends the inputs and the result', async (tool, result) => {
  const { api } = await renderMoney({ tool, budget: COUPLE_FIELDS });

  pressText('Save scenario');
  submitName('  Alder Road ');

  await waitFor(() =>
    expect(Object.values(api.records.scenario)).toMatchObject([
      { ...COUPLE_FIELDS, name: 'Alder Road', depositPct: '10', tool, result },
    ]),
  );
});

test('a name over 80 characters is kept but cannot be saved', async () => {
  await renderMoney({ budget: COUPLE_FIELDS });
  pressText('Save scenario');

  submitName('x'.repeat(81));

  expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
});

test('saving past the scenario limit is refused with the limit', async () => {
  const scenarios = keyScenarios(Array(MAX_SCENARIO_COUNT).fill(buildScenario('Plan')));
  await renderMoney({ budget: COUPLE_FIELDS, scenarios });

  pressText('Save scenario');

  expect(screen.getByText(/You can keep 200 scenarios/)).toBeOnTheScreen();
});

test('reopening restores the inputs in the tool that saved them', async () => {
  await openScenarioList(buildScenario('Cheaper', { tool: 'stress', price: '310000' }));

  pressText('Cheaper');

  expect(getFigure()).toHaveTextContent('£1,550.77');
});

test('undoing a reopen brings the previous budget back', async () => {
  await openScenarioList(buildScenario('Dublin', { region: 'ireland', price: '400000' }));
  pressText('Dublin');

  pressText('Undo');

  expect(getFigure()).toHaveTextContent('£36,750');
});

describe('reopening a scenario', () => {
  const NO_FINANCES = {
    savings: null,
    income: null,
    partnerIncome: null,
    monthlyCommitments: null,
  };

  async function reopenScenario(fields) {
    const scenarios = keyScenarios([buildScenario('Plan', { price: '310000', ...fields })]);
    const { api } = await renderMoney({ budget: COUPLE_FIELDS, scenarios });
    pressLabel('Saved scenarios');
    pressText('Plan');
    await waitForServerBudget(api, { price: '310000' });
    return api.records.budget.current;
  }

  test('keeps the income and savings that were entered after it was saved', async () => {
    const budget = await reopenScenario(NO_FINANCES);

    expect(budget).toMatchObject({ savings: COUPLE_FIELDS.savings, income: COUPLE_FIELDS.income });
  });

  test('with one income clears the partner’s income', async () => {
    const budget = await reopenScenario({ partnerIncome: null });

    expect(budget.partnerIncome ?? null).toBeNull();
  });

  test('in euros keeps no amount in pounds', async () => {
    const budget = await reopenScenario({ ...NO_FINANCES, region: 'ireland' });

    expect(budget.savings ?? null).toBeNull();
  });

  test('does not answer the schemes’ new-build question', async () => {
    const budget = await reopenScenario({});

    expect(budget.isNewBuild ?? null).toBeNull();
  });
});

test('a renamed scenario is listed by its new name', async () => {
  await openScenarioList(buildScenario('Plan A'));
  pressLabel('More for Plan A');

  pressText('Rename');
  submitName('Plan B');

  expect(screen.getByText('Plan B')).toBeOnTheScreen();
});

test('a deleted scenario leaves the list until the deletion is undone', async () => {
  await openScenarioList(buildScenario('Plan A'));
  pressLabel('More for Plan A');

  pressText('Delete');
  expect(screen.getByText('No scenarios yet')).toBeOnTheScreen();
  pressText('Undo');

  expect(screen.getByText('Plan A')).toBeOnTheScreen();
});

describe('comparing', () => {
  async function compareScenarios(...scenarios) {
    await openScenarioList(...scenarios);
    pressText('Compare scenarios');
    pressText(`Compare ${scenarios.length} scenarios`);
  }

  test('marks the best cell of a row', async () => {
    await compareScenarios(buildScenario('Dear'), buildScenario('Cheap', { price: '310000' }));

    expect(screen.getByLabelText(/^Cheap, Cash needed, £34,500, best/i)).toBeOnTheScreen();
  });

  test('does not rank amounts in different currencies', async () => {
    await compareScenarios(buildScenario('Leeds'), buildScenario('Cork', { region: 'ireland' }));

    expect(screen.queryByLabelText(/, best/i)).toBeNull();
  });

  test('allows at most four scenarios', async () => {
    const names = ['A', 'B', 'C', 'D', 'E'];
    await openScenarioList(...names.map((name) => buildScenario(name)));
    pressText('Compare scenarios');

    names.forEach(pressText);

    expect(screen.getByText('Compare 4 scenarios')).toBeOnTheScreen();
  });
});
