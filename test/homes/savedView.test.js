import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { buildPartner, PARTNER_ID, USER_ID } from '../support/users';
import { ALDER, ALDER_ID, buildHomeId, buildRatings, buildRecords } from './fixtures';

const renderSavedView = (options) => renderApp({ path: '/homes?view=saved', ...options });

const listAddresses = () =>
  screen.getAllByText(/^\d+ (Alder|Linden|Weaver)/).map((text) => text.props.children);

test('a new account has no saved homes', async () => {
  await renderSavedView();

  expect(screen.getByText('No saved homes yet')).toBeOnTheScreen();
});

test('shows “Our homes” with both ratings when linked', async () => {
  const rating = buildRatings([ALDER_ID, USER_ID, 5], [ALDER_ID, PARTNER_ID, 4]);

  await renderSavedView({ partner: buildPartner(), records: buildRecords({ rating }) });

  expect(screen.getByText('Our homes')).toBeOnTheScreen();
  expect(screen.getByLabelText('Priya: 5 out of 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tom: 4 out of 5')).toBeOnTheScreen();
});

test('sorts by quiz priorities', async () => {
  const preferences = { current: { quizPriorities: ['low_bills', 'parking'] } };

  await renderSavedView({ records: buildRecords({ preferences }) });

  expect(listAddresses()).toEqual(['12 Weaver’s Mill', '8 Linden Avenue', '14 Alder Road']);
});

test('lists rejected homes last', async () => {
  await renderSavedView({
    records: buildRecords({ savedHomes: { [ALDER_ID]: { status: 'rejected' } } }),
  });

  expect(listAddresses().at(-1)).toBe('14 Alder Road');
});

test('removing a home added by hand returns to the list, where it can be undone', async () => {
  const properties = { [ALDER_ID]: { ...ALDER, source: 'manual' } };
  await renderSavedView({ records: buildRecords({ properties }) });
  fireEvent.press(screen.getByText('14 Alder Road'));
  fireEvent.press(screen.getByText('Remove from saved homes'));
  expect(screen.getByText('No saved homes yet')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Undo'));

  expect(listAddresses()).toEqual(['14 Alder Road']);
});

test('needs two homes to compare', async () => {
  await renderSavedView({ records: buildRecords() });

  fireEvent.press(screen.getByLabelText('Compare 14 Alder Road'));

  expect(screen.getByRole('button', { name: 'Pick 1 more to compare' })).toBeDisabled();
});

test('refuses a fifth home for comparison', async () => {
  const indexes = [1, 2, 3, 4, 5];
  const properties = Object.fromEntries(
    indexes.map((index) => [buildHomeId(index), { ...ALDER, address: `${index} Alder Road` }]),
  );
  await renderSavedView({ records: buildRecords({ properties }) });

  for (const index of indexes)
    fireEvent.press(screen.getByLabelText(`Compare ${index} Alder Road`));

  expect(screen.getByText(/You can compare up to 4 homes/)).toBeOnTheScreen();
  expect(screen.getByText('Compare 4 homes')).toBeOnTheScreen();
});
