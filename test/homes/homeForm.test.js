import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { ALDER_ID, buildRecords } from './fixtures';
import { fillField, pressButton, pressRadio } from './interactions';

async function renderFilledForm() {
  const app = await renderApp({ path: '/home-form' });
  fillField('Address', ' 5 Mill  Lane ');
  fillField('Asking price', '£250k');
  return app;
}

async function submitForm(api) {
  pressButton('Save home');
  await waitFor(() => expect(api.records.savedHome).toBeDefined());
  const [[property], [savedHome]] = [api.records.property, api.records.savedHome].map(
    Object.values,
  );
  return { property, savedHome };
}

async function renderEditForm() {
  const app = await renderApp({ path: `/properties/${ALDER_ID}`, records: buildRecords() });
  fireEvent.press(screen.getByText('Edit details'));
  return app;
}

test('adds a home from its address and price, in the budget’s region', async () => {
  const { api } = await renderFilledForm();

  const { property } = await submitForm(api);

  expect(property).toMatchObject({ address: '5 Mill Lane', price: '250000', region: 'england' });
  expect(screen.getByText('5 Mill Lane')).toBeOnTheScreen();
});

test('stores optional facts on the saved home', async () => {
  const { api } = await renderFilledForm();
  fillField('Bedrooms', '2');
  pressRadio('Leasehold');
  fillField('Link to the listing', 'example.com/5');

  const { savedHome } = await submitForm(api);

  expect(savedHome).toMatchObject({
    bedrooms: 2,
    tenure: 'leasehold',
    listingUrl: 'https://example.com/5',
  });
});

test('converts square feet to square metres', async () => {
  const { api } = await renderFilledForm();
  fireEvent.press(screen.getByRole('tab', { name: 'sq ft' }));
  fillField('Floor area', '1,000');

  const { savedHome } = await submitForm(api);

  expect(savedHome.floorAreaSqm).toBe('92.90');
});

test('names the required fields that are empty', async () => {
  await renderApp({ path: '/home-form' });

  pressButton('Save home');

  expect(screen.getByText(/^Enter the address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter the asking price.')).toBeOnTheScreen();
});

test('blocks saving an ambiguous price, and keeps its text', async () => {
  await renderFilledForm();

  fillField('Asking price', '300.000');

  expect(screen.getByRole('button', { name: 'Save home' })).toBeDisabled();
  expect(screen.getByLabelText('Asking price')).toHaveDisplayValue('300.000');
});

test('hides the lease fields of a freehold, and their errors', async () => {
  await renderFilledForm();
  fillField('Ground rent a year', '-5');

  pressRadio('Freehold');

  expect(screen.queryByLabelText('Ground rent a year')).toBeNull();
  expect(screen.getByRole('button', { name: 'Save home' })).toBeEnabled();
});

test('follows the region’s terms', async () => {
  await renderFilledForm();

  pressButton('Region, England');
  pressRadio('Ireland');

  expect(screen.getByLabelText('Local Property Tax a year')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'B2' })).toBeOnTheScreen();
});

test('asks before discarding typed text', async () => {
  await renderFilledForm();

  pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const { api } = await renderEditForm();
  const storedFields = api.records.savedHome[ALDER_ID];

  fillField('Bedrooms', '4');
  pressButton('Save home');

  await waitFor(() =>
    expect(api.records.savedHome[ALDER_ID]).toEqual({ ...storedFields, bedrooms: 4 }),
  );
  expect(screen.getByText('4 beds')).toBeOnTheScreen();
});
