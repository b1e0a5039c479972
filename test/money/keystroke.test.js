import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { selectAffordability, selectHomePricer } from '../../src/redux/budgetSelectors';
import { selectShortlist } from '../../src/redux/homeSelectors';
import { flushUpdates } from '../support/renderApp';
import { COUPLE_FIELDS } from './fixtures';
import { renderMoney, typeTexts } from './moneyScreen';

test.each([
  ['selectAffordability', selectAffordability],
  ['selectHomePricer', selectHomePricer],
  ['selectShortlist', selectShortlist],
])('typing a price keeps the identity of %s', async (_, selector) => {
  const { getStore } = await renderMoney({ budget: COUPLE_FIELDS });
  const previousValue = selector(getStore().getState());

  typeTexts('Property price', '330000');

  expect(selector(getStore().getState())).toBe(previousValue);
});

test('typing a price writes one outbox entry to storage', async () => {
  const { services, setIsOnline } = await renderMoney({ budget: COUPLE_FIELDS });
  await setIsOnline(false);
  const multiSet = services.storage.multiSet.mockClear();

  typeTexts('Property price', '330000');
  await flushUpdates();

  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys).toEqual([expect.stringContaining('outbox/')]);
});

describe('with the keyboard open', () => {
  const originalImplementation = useKeyboardState.getMockImplementation();
  beforeEach(() => useKeyboardState.mockImplementation((select) => select({ isVisible: true })));
  afterEach(() => useKeyboardState.mockImplementation(originalImplementation));

  test('the toolbar offers Done, and blocks saving invalid text', async () => {
    await renderMoney({ budget: COUPLE_FIELDS });

    typeTexts('Deposit', '120');

    expect(screen.getByLabelText('Done')).toBeEnabled();
    expect(screen.getAllByLabelText('Save scenario')[1]).toBeDisabled();
  });
});
