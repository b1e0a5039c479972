import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { convertFromMetres, getDistanceUnit } from '../../src/lib/professionals';
import { HttpError } from '../fakes/api';
import { POSITION } from '../fakes/location';
import { flushUpdates, renderApp } from '../support/renderApp';
import { buildEntry, buildPage, buildProfessional, PROFESSIONAL_ID } from './fixtures';

const SEARCH_ROUTE = 'POST /professionals/search';
const REFUSAL = new HttpError(400, { code: 'bad_request', message: 'Refused.' });

async function renderDirectory({ search = () => buildPage(), ...options } = {}) {
  const app = await renderApp({
    path: '/professionals?kind=lawyer',
    handlers: {
      [SEARCH_ROUTE]: ({ body }) => search(body),
      'GET /professionals/{professional_id}': () => buildProfessional(),
      'GET /threads': () => ({ items: [] }),
    },
    ...options,
  });
  await screen.findByLabelText('Postcode or town');
  await flushUpdates();
  const getLastSearch = () => app.api.requests.findLast(({ route }) => route === SEARCH_ROUTE).body;
  return { ...app, getLastSearch };
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
  await flushUpdates();
}

async function submitPlace(text) {
  fireEvent.changeText(screen.getByLabelText('Postcode or town'), text);
  fireEvent(screen.getByLabelText('Postcode or town'), 'submitEditing');
  await flushUpdates();
}

test('lists the region without asking for the location', async () => {
  const items = [buildEntry({ distanceMetres: null })];
  const { services } = await renderDirectory({ search: () => buildPage({ items }) });

  expect(await screen.findByText('Heaton Law · Stockport, SK4 3AB')).toBeOnTheScreen();
  expect(services.location.requestPosition).not.toHaveBeenCalled();
});

test('searches near the device after a tap', async () => {
  const { getLastSearch } = await renderDirectory();

  await pressControl('Use my location');

  expect(getLastSearch()).toMatchObject({ position: POSITION, radiusMetres: 16093 });
});

test.each([
  ['denied', 'Location is off for Gable'],
  ['unavailable', 'Couldn’t find your location'],
])('falls back to a typed postcode when the location is %s', async (status, title) => {
  const { services, getLastSearch } = await renderDirectory();
  services.location.requestPosition.mockResolvedValue({ status });

  await pressControl('Use my location');
  expect(screen.getByText(title)).toBeOnTheScreen();
  await submitPlace(' sk44nx ');

  expect(getLastSearch().place).toBe('sk44nx');
  expect(screen.queryByText(title)).toBeNull();
});

test('keeps text that was typed while waiting for the position', async () => {
  const { services, getLastSearch } = await renderDirectory();
  let resolvePosition;
  services.location.requestPosition.mockReturnValue(
    new Promise((resolve) => (resolvePosition = resolve)),
  );
  await pressControl('Use my location');
  await submitPlace('Leeds');

  await act(async () => resolvePosition({ status: 'found', position: POSITION }));

  expect(screen.getByLabelText('Postcode or town')).toHaveDisplayValue('Leeds');
  expect(getLastSearch().position).toBeUndefined();
});

test('names an unknown place and searches the chosen suggestion', async () => {
  const unknownPage = buildPage({ items: [], place: { label: null, suggestions: ['Stockport'] } });
  const { getLastSearch } = await renderDirectory({
    search: ({ place }) => (place === 'stokport' ? unknownPage : buildPage()),
  });

  await submitPlace('stokport');
  expect(await screen.findByText('We couldn’t find “stokport”')).toBeOnTheScreen();
  await pressControl('Stockport');

  expect(getLastSearch().place).toBe('Stockport');
});

test('keeps the origin when the kind changes', async () => {
  const { getLastSearch } = await renderDirectory();
  await submitPlace('SK4');

  await pressControl('Surveyors', 'tab');

  expect(getLastSearch()).toMatchObject({ kind: 'surveyor', place: 'SK4' });
});

test('offers any distance when nobody is within the radius', async () => {
  await renderDirectory({
    search: ({ radiusMetres }) => buildPage(radiusMetres ? { items: [] } : {}),
  });
  await submitPlace('Lerwick');

  await pressControl('Search any distance');

  expect(await screen.findByText('Hannah Okafor')).toBeOnTheScreen();
});

test('uses kilometres in Ireland', async () => {
  await renderDirectory({ user: { region: 'ireland' } });

  expect(await screen.findByText('Heaton Law · 1.3 km')).toBeOnTheScreen();
});

test.each([
  [0, 0.1],
  [1609, 1],
  [15000, 9.3],
  [40000, 25],
])('shows %d metres as %d miles', (metres, expected) => {
  expect(convertFromMetres(metres, getDistanceUnit('england'))).toBe(expected);
});

test('keeps the first page when the next fails, and retries it', async () => {
  const secondPage = buildPage({
    items: [buildEntry({ id: PROFESSIONAL_ID.replace('b1', 'b2'), displayName: 'Mei Chen' })],
  });
  const search = jest
    .fn()
    .mockReturnValueOnce(buildPage({ nextCursor: 'cursor' }))
    .mockRejectedValueOnce(REFUSAL)
    .mockReturnValue(secondPage);
  await renderDirectory({ search });
  await screen.findByText('Hannah Okafor');

  fireEvent(screen.UNSAFE_getAllByType(FlatList).at(-1), 'endReached');
  await pressControl('Try again');

  expect(await screen.findByText('Mei Chen')).toBeOnTheScreen();
  expect(screen.getByText('Hannah Okafor')).toBeOnTheScreen();
});

test('searches again on reconnecting', async () => {
  const { setIsOnline } = await renderDirectory();
  await setIsOnline(false);
  await pressControl('Brokers', 'tab');
  expect(await screen.findByText('Couldn’t load professionals')).toBeOnTheScreen();

  await setIsOnline(true);

  expect(await screen.findByText('Hannah Okafor')).toBeOnTheScreen();
});

test('opens a profile from its card', async () => {
  await renderDirectory();

  await pressControl('Hannah Okafor, Heaton Law, 0.8 miles, Verified');

  expect(await screen.findByText('Conveyancing for first-time buyers.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Message' })).toBeOnTheScreen();
});

test('says when a linked profile is no longer listed', async () => {
  await renderApp({ path: `/professionals/${PROFESSIONAL_ID}` });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

test('Message on a directory card opens a new chat', async () => {
  await renderDirectory();

  await pressControl('Message Hannah Okafor');

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

test('Message on a profile opens a new chat', async () => {
  await renderDirectory();
  await pressControl(/^Hannah Okafor, Heaton Law/);

  await pressControl('Message');

  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});
