import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { USER_ID } from '../support/users';
import { ALDER, ALDER_ID, buildRatings, buildRecords } from './fixtures';
import { fillField, pressButton, pressRadio } from './interactions';

const PATH = `/properties/${ALDER_ID}`;

const createFeedHandlers = ({ isListed }) => ({
  'GET /properties/{property_id}': () => ({ id: ALDER_ID, source: 'feed', isListed, ...ALDER }),
});

const renderSavedHome = (fields) =>
  renderApp({ path: PATH, records: buildRecords({ savedHomes: { [ALDER_ID]: fields } }) });

const waitForSavedFields = (api, fields) =>
  waitFor(() => expect(api.records.savedHome[ALDER_ID]).toMatchObject(fields));

describe('a saved home', () => {
  test('shows its costs and budget badge', async () => {
    await renderSavedHome();

    for (const text of ['Within budget', '£36,750', '£1,250', '£3,250 left over', '£1,808']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('shows only the tax when it is in another currency', async () => {
    await renderSavedHome({ region: 'ireland' });

    expect(screen.getByText('€3,250')).toBeOnTheScreen();
    expect(screen.queryByText('Cash needed')).toBeNull();
  });

  test('states the budget behind its badge when its region changes that budget', async () => {
    await renderSavedHome({ region: 'wales' });

    // 10% of 315,625 + 6% of the 90,625 above 225,000 + 3,000 of fees = the 40,000 saved.
    expect(screen.getByText(/your budget for it is £315,625/)).toBeOnTheScreen();
    expect(screen.getByText('£9,375 over budget')).toBeOnTheScreen();
  });

  test('states no budget of its own in the budget’s region', async () => {
    await renderSavedHome();

    expect(screen.queryByText(/your budget for it/)).toBeNull();
  });

  test('is repriced by an offer', async () => {
    await renderSavedHome();

    pressButton('Your offer, Add');
    fillField('Your offer', '310k');
    pressButton('Save');

    expect(screen.getByText('£34,500')).toBeOnTheScreen();
  });

  test('pressing the current rating clears it', async () => {
    const rating = buildRatings([ALDER_ID, USER_ID, 3]);
    const { api } = await renderApp({
      path: PATH,
      records: buildRecords({ rating }),
    });

    pressRadio('3 stars');

    await waitFor(() =>
      expect(api.records.rating).toEqual(buildRatings([ALDER_ID, USER_ID, null])),
    );
  });

  test('takes a status', async () => {
    const { api } = await renderSavedHome();

    pressButton('Status, Interested');
    pressRadio('Offer made');

    await waitForSavedFields(api, { status: 'offer_made' });
  });

  test('keeps notes that are typed just before leaving', async () => {
    const { api } = await renderSavedHome();

    fireEvent.changeText(screen.getByLabelText('Notes'), 'Damp in the cellar');
    pressButton('Back');

    await waitForSavedFields(api, { notes: 'Damp in the cellar' });
  });

  test('keeps notes past the limit on screen, with an error', async () => {
    await renderSavedHome();
    const notes = 'a'.repeat(5001);

    fillField('Notes', notes);

    expect(screen.getByText(/Too long to save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(notes);
  });

  test('returns with its notes when its removal is undone', async () => {
    await renderSavedHome({ notes: 'Lovely light' });
    pressButton('Remove 14 Alder Road from saved homes');
    expect(screen.queryByLabelText('Notes')).toBeNull();

    pressButton('Undo');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lovely light');
  });

  test('outlives its listing, and says that it was taken down', async () => {
    await renderApp({
      path: PATH,
      records: buildRecords(),
      handlers: createFeedHandlers({ isListed: false }),
    });

    expect(await screen.findByText(/has been taken down/)).toBeOnTheScreen();
    expect(screen.getByText('Your view')).toBeOnTheScreen();
  });

  test('opens its listing link', async () => {
    const { services } = await renderSavedHome({ listingUrl: 'https://example.com/14' });

    fireEvent.press(screen.getByText('View the listing'));

    expect(services.links.openWebPage).toHaveBeenCalledWith('https://example.com/14');
  });

  test('opens in Money at its offer price and region', async () => {
    const { api } = await renderSavedHome({ offerPrice: '310000', region: 'wales' });

    pressButton('Open in Money');

    await waitFor(() =>
      expect(api.records.budget.current).toMatchObject({ price: '310000', region: 'wales' }),
    );
  });

  test('compares with the rest of a short shortlist', async () => {
    await renderSavedHome();

    pressButton('Compare');

    expect(screen.getByText('Compare 3 homes')).toBeOnTheScreen();
  });
});

describe('a listing that is not saved', () => {
  test('is saved in one press, offline too', async () => {
    const { setIsOnline } = await renderApp({
      path: PATH,
      handlers: createFeedHandlers({ isListed: true }),
    });
    await screen.findByText('14 Alder Road, Heaton Moor');
    await setIsOnline(false);

    pressButton('Save 14 Alder Road');

    expect(screen.getByText('Your view')).toBeOnTheScreen();
  });

  test('says so when it no longer exists', async () => {
    await renderApp({ path: PATH });

    expect(await screen.findByText('This home isn’t available')).toBeOnTheScreen();
  });
});
