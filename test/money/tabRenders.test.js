import { fireEvent, screen } from '@testing-library/react-native';

import { ALDER, buildHomeId, buildRecords } from '../homes/fixtures';
import { flushUpdates, renderApp } from '../support/renderApp';
import { getField, waitForServerBudget } from './moneyScreen';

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

async function pressControl(element) {
  fireEvent.press(element);
  await flushUpdates(FREEZE_DELAY_MS);
  await flushUpdates();
}

test('a keystroke in Costs and its sync render no other visited tab', async () => {
  const properties = Object.fromEntries(
    Array.from({ length: HOME_COUNT }, (_, index) => [buildHomeId(index), ALDER]),
  );
  const { api } = await renderApp({ path: '/money', records: buildRecords({ properties }) });
  await screen.findByTestId('hero-figure');
  // Elements are found before any tab freezes: a query of a tree with a frozen tab can hang.
  const priceField = getField('Property price');
  const [homeTab, journeyTab, homesTab, moneyTab] = ['Home', 'Journey', 'Homes', 'Money'].map(
    (name) => screen.getByRole('tab', { name }),
  );
  fireEvent.press(homesTab);
  await pressControl(screen.getByText(`Saved (${HOME_COUNT})`));
  for (const tab of [homeTab, journeyTab, moneyTab]) await pressControl(tab);
  expect(listCommittedScreens()).toHaveLength(4);
  mockRecordCommit.mockClear();

  fireEvent.changeText(priceField, '325000');
  await waitForServerBudget(api, { price: '325000' });
  await flushUpdates();

  expect(listCommittedScreens()).toEqual(['MoneyScreen']);
});
