import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '../fakes/api';
import { flushUpdates, waitForModalDismissal } from '../support/renderApp';
import {
  BUDGET,
  buildListing,
  buildPage,
  createId,
  listRequests,
  pressLabel,
  pressText,
  renderListings,
} from './fixtures';

const FEED = 'GET /properties';
const FIRST_ADDRESS = '1 Alder Road, Cheadle';
const SECOND_ADDRESS = '2 Alder Road, Cheadle';

const renderBrowse = (options) => renderListings({ path: '/homes?view=browse', ...options });

const waitForLastSearch = (api, expected) =>
  waitFor(() => expect(listRequests(api, FEED).at(-1).params).toMatchObject(expected));

function refuseRequest() {
  throw new HttpError(400, { code: 'bad_request', message: 'That did not work.' });
}

const loadNextPage = () => fireEvent(screen.getByTestId('listings'), 'endReached');

const pullToRefresh = () =>
  act(() => screen.getByTestId('listings').props.refreshControl.props.onRefresh());

const serveTwoPages = ({ params }) =>
  params.cursor
    ? buildPage([buildListing(2)], { totalCount: null })
    : buildPage([buildListing(1)], { nextCursor: 'next', totalCount: 2 });

describe('a card', () => {
  test('shows the badge, the cash needed and the monthly payment', async () => {
    await renderBrowse();

    expect(await screen.findByTestId('listing')).toHaveTextContent(
      /£325,000Within budget.*£36,750cash needed£1,626a month/,
    );
  });

  test('shows no mortgage to a cash buyer', async () => {
    await renderBrowse({ records: { budget: { current: { ...BUDGET, depositPct: '100' } } } });

    expect(await screen.findByText('No mortgage')).toBeOnTheScreen();
  });

  test('shows only price and tax in another currency than the budget', async () => {
    const page = buildPage([buildListing(1, { region: 'ireland' })], { currency: 'EUR' });
    await renderBrowse({ handlers: { [FEED]: () => page } });

    expect(await screen.findByTestId('listing')).toHaveTextContent(
      /^€325,000.*house€3,250tax to pay$/,
    );
  });

  test('saves its listing in one tap', async () => {
    const { api } = await renderBrowse();

    await pressLabel('Save 1 Alder Road');

    await waitFor(() => expect(api.records.savedHome?.[createId(1)]?.isDeleted).toBe(false));
  });
});

describe('filters', () => {
  test('search by a suggested area', async () => {
    const { api } = await renderBrowse();

    await pressLabel('Area: Any');
    await pressText('Stockport');

    await waitForLastSearch(api, { area: 'Stockport', currency: 'GBP' });
  });

  test('take the currency of a typed area', async () => {
    const { api } = await renderBrowse();
    await pressLabel('Area: Any');
    const field = screen.getByLabelText('Town or neighbourhood');

    fireEvent.changeText(field, ' dublin ');
    fireEvent(field, 'submitEditing');

    await waitForLastSearch(api, { area: 'Dublin', currency: 'EUR' });
  });

  test('send one request for a price typed digit by digit', async () => {
    const { api } = await renderBrowse();
    await pressLabel('Price: Any');

    for (const text of ['3', '30', '300', '300k']) {
      fireEvent.changeText(screen.getByLabelText('Maximum price'), text);
    }

    await waitForLastSearch(api, { maxPrice: '300000' });
    expect(listRequests(api, FEED)).toHaveLength(2);
  });

  test('refuse a maximum below the minimum', async () => {
    await renderBrowse();
    await pressLabel('Price: Any');

    fireEvent.changeText(screen.getByLabelText('Minimum price'), '300000');
    fireEvent.changeText(screen.getByLabelText('Maximum price'), '200000');

    expect(screen.getByLabelText('Show homes')).toBeDisabled();
  });

  test('restore the earlier range when an invalid price is discarded', async () => {
    await renderBrowse();
    await pressLabel('Price: Any');
    for (const text of ['300', '300.000']) {
      fireEvent.changeText(screen.getByLabelText('Maximum price'), text);
    }

    await pressLabel('Close');
    await pressText('Discard');
    await waitForModalDismissal();

    expect(screen.getByLabelText('Price: Any')).toBeOnTheScreen();
  });

  test('are kept after a restart', async () => {
    const { restart } = await renderBrowse();
    await pressLabel('Bedrooms: Any');
    await pressText('2+ beds');

    await restart();

    expect(await screen.findByLabelText('Bedrooms: 2+ beds')).toBeOnTheScreen();
  });

  test('can be cleared when nothing matches', async () => {
    const serveFeed = ({ params }) => buildPage(params.type ? [] : [buildListing(1)]);
    await renderBrowse({ handlers: { [FEED]: serveFeed } });
    await pressLabel('Type of home: Any');
    await pressText('Flats');

    await pressText('Clear filters');

    expect(await screen.findByText(FIRST_ADDRESS)).toBeOnTheScreen();
  });
});

test('sorts by the chosen order', async () => {
  const { api } = await renderBrowse();

  await pressLabel('Sort by: Newest');
  await pressText('Lowest price');

  await waitForLastSearch(api, { sort: 'price_asc' });
});

test('a slow response does not replace a newer one', async () => {
  let resolveSlowResponse;
  const slowResponse = new Promise((resolve) => (resolveSlowResponse = resolve));
  const serveFeed = ({ params }) => (params.type ? buildPage([buildListing(2)]) : slowResponse);
  await renderBrowse({ handlers: { [FEED]: serveFeed } });
  await pressLabel('Type of home: Any');
  await pressText('Houses');
  await screen.findByText(SECOND_ADDRESS);

  resolveSlowResponse(buildPage([buildListing(1)]));
  await flushUpdates();

  expect(screen.getByTestId('listing')).toHaveTextContent(/2 Alder Road/);
});

test('appends the next page at the end of the list', async () => {
  await renderBrowse({ handlers: { [FEED]: serveTwoPages } });
  await screen.findByText(FIRST_ADDRESS);

  loadNextPage();

  await waitFor(() => expect(screen.getAllByTestId('listing')).toHaveLength(2));
});

test('retries a failed page without losing the first', async () => {
  const { api } = await renderBrowse({ handlers: { [FEED]: serveTwoPages } });
  await screen.findByText(FIRST_ADDRESS);
  api.handlers[FEED] = refuseRequest;
  loadNextPage();
  await screen.findByText('Couldn’t load more homes');
  api.handlers[FEED] = serveTwoPages;

  await pressText('Try again');

  await waitFor(() => expect(screen.getAllByTestId('listing')).toHaveLength(2));
});

test('pull to refresh shows the current feed', async () => {
  const { api } = await renderBrowse();
  await screen.findByText(FIRST_ADDRESS);
  api.handlers[FEED] = () => buildPage([buildListing(2)]);

  await pullToRefresh();

  expect(await screen.findByText(SECOND_ADDRESS)).toBeOnTheScreen();
});

test('a failed refresh says so above the listings', async () => {
  const { api } = await renderBrowse();
  await screen.findByText(FIRST_ADDRESS);
  api.handlers[FEED] = refuseRequest;

  await pullToRefresh();

  await waitFor(() =>
    expect(screen.getByTestId('listings')).toHaveTextContent(/Couldn’t refresh.*1 Alder Road/),
  );
});

test('a failed load offers a retry', async () => {
  const { api } = await renderBrowse({ handlers: { [FEED]: refuseRequest } });
  await screen.findByText('Couldn’t load homes');
  api.handlers[FEED] = serveTwoPages;

  await pressText('Try again');

  expect(await screen.findByText(FIRST_ADDRESS)).toBeOnTheScreen();
});

test('shows the offline notice', async () => {
  const { setIsOnline } = await renderBrowse();

  await setIsOnline(false);

  expect(screen.getByText('Saved homes and Money still work.')).toBeOnTheScreen();
});
