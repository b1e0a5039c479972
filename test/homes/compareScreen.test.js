import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { renderApp } from '../support/renderApp';
import { buildPartner, PARTNER_ID, USER_ID } from '../support/users';
import { ALDER_ID, buildRatings, buildRecords, LINDEN_ID, MILL_ID } from './fixtures';
import { fillField, pressButton, pressRadio } from './interactions';

const renderComparison = (options) =>
  renderApp({ path: `/compare/${ALDER_ID},${LINDEN_ID}`, records: buildRecords(), ...options });

const listCellLabels = (rowLabel) =>
  screen
    .getAllByLabelText(new RegExp(`^[^,]+, ${rowLabel},`))
    .map((cell) => cell.props['aria-label'] ?? cell.props.accessibilityLabel);

test('acceptance check 6: three saved homes compare by price, bedrooms, rating and status', async () => {
  const records = buildRecords({
    savedHomes: { [ALDER_ID]: { status: 'viewed' }, [LINDEN_ID]: { status: 'viewing_booked' } },
    rating: buildRatings([ALDER_ID, USER_ID, 5], [LINDEN_ID, USER_ID, 4]),
  });
  await renderApp({ path: '/homes?view=saved', records });

  for (const name of [/Alder/, /Linden/, /Mill/])
    fireEvent.press(screen.getByRole('checkbox', { name }));
  pressButton('Compare 3 homes');

  expect(['Price', 'Bedrooms', 'Your rating', 'Status'].flatMap(listCellLabels)).toEqual([
    'Alder Road, Price, £325,000',
    'Linden Avenue, Price, £335,000',
    'Weaver’s Mill, Price, £245,000, best in row',
    'Alder Road, Bedrooms, 3, best in row',
    'Linden Avenue, Bedrooms, 3, best in row',
    'Weaver’s Mill, Bedrooms, 2',
    'Alder Road, Your rating, 5 out of 5, best in row',
    'Linden Avenue, Your rating, 4 out of 5',
    'Weaver’s Mill, Your rating, not known',
    'Alder Road, Status, Viewed',
    'Linden Avenue, Status, Viewing booked',
    'Weaver’s Mill, Status, Interested',
  ]);
});

test('“Differences only” hides equal rows', async () => {
  await renderComparison();

  fireEvent.press(screen.getByLabelText('Differences only'));

  expect(screen.queryByLabelText(/, Bedrooms,/)).toBeNull();
  expect(listCellLabels('Bathrooms')).toHaveLength(2);
});

test('pressing a dash fills in the fact, offline too', async () => {
  const { setIsOnline } = await renderComparison();
  await setIsOnline(false);

  fireEvent.press(screen.getByLabelText('Linden Avenue, Energy rating (EPC), not known'));
  pressRadio('C');
  pressButton('Save');

  expect(
    screen.getByLabelText('Linden Avenue, Energy rating (EPC), C, best in row'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('What is the EPC rating?')).toBeNull();
});

test('pressing a missing rating rates the home', async () => {
  const { api } = await renderComparison();

  fireEvent.press(screen.getByLabelText('Alder Road, Your rating, not known'));
  pressRadio('4 stars');

  await waitFor(() => expect(api.records.rating).toEqual(buildRatings([ALDER_ID, USER_ID, 4])));
});

test('editing the footer reprices every home', async () => {
  await renderComparison();

  fireEvent.press(screen.getByText('Change deposit, rate and term'));
  fillField('Deposit', '20');
  pressButton('Done');

  expect(listCellLabels('Cash needed')).toEqual([
    'Alder Road, Cash needed, £69,250, best in row',
    'Linden Avenue, Cash needed, £71,750',
  ]);
});

test('shows a partner’s rating when it changes', async () => {
  const { api, emitSocketEvent } = await renderComparison({ partner: buildPartner() });

  api.records.rating = buildRatings([LINDEN_ID, PARTNER_ID, 2]);
  await emitSocketEvent('rating.changed', {});

  expect(await screen.findByLabelText('Linden Avenue, Tom’s rating, 2 out of 5')).toBeOnTheScreen();
});

test('names the home beside each value when large text leaves no room for columns', async () => {
  await renderComparison();
  const defaultWindow = Dimensions.get('window');

  act(() => Dimensions.set({ window: { ...defaultWindow, width: 320, fontScale: 3 } }));
  const cell = screen.getByLabelText('Linden Avenue, Price, £335,000');

  expect(cell).toHaveTextContent('Linden Avenue£335,000');
  act(() => Dimensions.set({ window: defaultWindow }));
});

test('warns about a short lease', async () => {
  const records = buildRecords({ savedHomes: { [MILL_ID]: { leaseYears: 79 } } });

  await renderComparison({ path: `/compare/${ALDER_ID},${MILL_ID}`, records });

  expect(screen.getByText(/The lease has 79 years left/)).toBeOnTheScreen();
});

test('shares the comparison as a PDF', async () => {
  const { services } = await renderComparison();

  fireEvent.press(screen.getByLabelText('Share as PDF'));

  await waitFor(() =>
    expect(services.sharing.sharePdf).toHaveBeenCalledWith({
      name: 'Gable comparison.pdf',
      html: expect.stringContaining('8 Linden Avenue, Cheadle'),
    }),
  );
});

test('reports a failure to share', async () => {
  const { services } = await renderComparison();
  services.sharing.sharePdf.mockRejectedValue(new Error('Printing failed'));

  fireEvent.press(screen.getByLabelText('Share as PDF'));

  expect(await screen.findByText(/Couldn’t share the comparison/)).toBeOnTheScreen();
});

test('explains when fewer than two of the homes are still saved', async () => {
  await renderComparison({
    records: buildRecords({ savedHomes: { [LINDEN_ID]: { isDeleted: true } } }),
  });

  expect(screen.getByText('Not enough homes to compare')).toBeOnTheScreen();
});
