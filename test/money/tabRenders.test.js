import { fireEvent, screen } from '@testing-library/react-native';

import { ALDER, buildHomeId, buildRecords } from '../homes/fixtures';
import { flushUpdates, renderApp } from '../support/renderApp';
import { getFigure, typeTexts, waitForServerBudget } from './moneyScreen';

const HOME_COUNT = 500;
// React Navigation marks a tab inactive 32 ms after it loses focus, and it freezes a task later.
const FREEZE_DELAY_MS = 50;

const mockRecordCommit = jest.fn();

// A hoisted function declaration: the `jest.mock` factories run before this module's body.
function mockProfileScreen(path, name) {
  const { createElement, Profiler } = require('react');
  const { [name]: Screen } = jest.requireActual(path);
  const onRender = (id) => mockRecordCommit(id);
  return {
    [name]: (props) =>
      createElement(Profiler, { id: name, onRender }, createElement(Screen, props)),
  };
}

jest.mock('../../src/screens/Dashboard/DashboardScreen', () =>
  mockProfileScreen('../../src/screens/Dashboard/DashboardScreen', 'DashboardScreen'),
);
jest.mock('../../src/screens/Journey/JourneyScreen', () =>
  mockProfileScreen('../../src/screens/Journey/JourneyScreen', 'JourneyScreen'),
);
jest.mock('../../src/screens/Homes/HomesScreen', () =>
  mockProfileScreen('../../src/screens/Homes/HomesScreen', 'HomesScreen'),
);
jest.mock('../../src/screens/Money/MoneyScreen', () =>
  mockProfileScreen('../../src/screens/Money/MoneyScreen', 'MoneyScreen'),
);

const listCommittedScreens = () => [...new Set(mockRecordCommit.mock.calls.flat())].sort();

async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await flushUpdates(FREEZE_DELAY_MS);
  await flushUpdates();
}

async function visitEveryTab(homeCount) {
  const properties = Object.fromEntries(
    Array.from({ length: homeCount }, (_, index) => [buildHomeId(index), ALDER]),
  );
  const app = await renderApp({ path: '/homes?view=saved', records: buildRecords({ properties }) });
  await screen.findByText(`Saved (${homeCount})`);
  for (const name of ['Home', 'Journey', 'Money']) await openTab(name);
  return app;
}

test('a keystroke in Costs and its sync render no other visited tab', async () => {
  const { api } = await visitEveryTab(HOME_COUNT);
  expect(listCommittedScreens()).toHaveLength(4);
  mockRecordCommit.mockClear();

  typeTexts('Property price', '325000');
  await waitForServerBudget(api, { price: '325000' });
  await flushUpdates();

  expect(getFigure()).toHaveTextContent('£36,750');
  expect(listCommittedScreens()).toEqual(['MoneyScreen']);
});

test('Home shows the cash needed for a price typed while it was frozen', async () => {
  await visitEveryTab(1);
  typeTexts('Property price', '325000');

  await openTab('Home');

  expect(screen.getByRole('button', { name: /^Cash needed/ })).toHaveTextContent(/£36,750/);
});
