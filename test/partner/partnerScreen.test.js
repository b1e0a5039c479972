import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { editRecord } from '../../src/redux/records';
import { HttpError } from '../fakes/api';
import { flushUpdates, renderApp } from '../support/renderApp';
import { buildPartner, PARTNER_ID, USER_ID } from '../support/users';

const HOME_ID = '00000000-0000-4000-8000-0000000000b1';
const HOME_RECORDS = {
  property: {
    [HOME_ID]: { address: '14 Alder Road', price: '285000', region: 'england', source: 'manual' },
  },
  savedHome: { [HOME_ID]: { status: 'viewed' } },
  rating: {
    [`${HOME_ID}:${USER_ID}`]: { value: 4, propertyId: HOME_ID, userId: USER_ID },
    [`${HOME_ID}:${PARTNER_ID}`]: { value: 2, propertyId: HOME_ID, userId: PARTNER_ID },
  },
};

const createCodeHandlers = (hours) => ({
  'POST /partner/code': () => ({
    code: 'K7M4QX',
    expiresAt: addHours(Date.now(), hours).toISOString(),
  }),
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Have a code from your partner?'), text);
  await pressButton('Link');
}

async function renderPartnerScreen(options) {
  const app = await renderApp({ path: '/partner', ...options });
  app.api.handlers['POST /partner/link'] ??= () => void (app.api.partner = buildPartner());
  app.api.handlers['DELETE /partner/link'] ??= () => void (app.api.partner = undefined);
  return app;
}

const listRoutes = (api) => api.requests.map(({ route }) => route);

describe('without a partner', () => {
  test('says what is shared before any code exists', async () => {
    const { api } = await renderPartnerScreen();

    expect(await screen.findByText('Tasks, homes, notes, photos and ratings.')).toBeOnTheScreen();
    expect(listRoutes(api)).not.toContain('POST /partner/code');
  });

  test('copies the code', async () => {
    const { services } = await renderPartnerScreen({ handlers: createCodeHandlers(24) });

    await pressButton('Get a code to send');
    await pressButton('Copy code');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('K7M4QX');
  });

  test('keeps the code across a restart', async () => {
    const { restart } = await renderPartnerScreen({ handlers: createCodeHandlers(24) });
    await pressButton('Get a code to send');

    await restart();

    expect(await screen.findByLabelText('Your code is K 7 M 4 Q X')).toBeOnTheScreen();
  });

  test('does not show an expired code', async () => {
    await renderPartnerScreen({ handlers: createCodeHandlers(-1) });

    await pressButton('Get a code to send');

    expect(screen.queryByText('Your code')).not.toBeOnTheScreen();
  });

  test('links with a code typed in lower case and with spaces', async () => {
    const { api } = await renderPartnerScreen();

    await enterCode(' k7m 4qx ');
    await pressButton('Link journeys');

    expect(await screen.findByText('You and Tom')).toBeOnTheScreen();
    expect(api.requests).toContainEqual(expect.objectContaining({ body: { code: 'K7M4QX' } }));
  });

  test('refuses an incomplete code', async () => {
    await renderPartnerScreen();

    await enterCode('K7M');

    expect(screen.getByText('Enter the 6 characters of your partner’s code.')).toBeOnTheScreen();
  });

  test('shows the reason for a refused code and keeps the text', async () => {
    const refuseCode = () => {
      throw new HttpError(400, { code: 'code_expired', message: 'Code expired' });
    };
    await renderPartnerScreen({ handlers: { 'POST /partner/link': refuseCode } });

    await enterCode('K7M4QX');
    await pressButton('Link journeys');

    expect(await screen.findByText('Code expired')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('K7M4QX')).toBeOnTheScreen();
  });

  test('sends queued edits before it links', async () => {
    const { api, getStore } = await renderPartnerScreen();
    let tasksAtLink;
    api.handlers['POST /partner/link'] = () => void (tasksAtLink = api.records.task);
    await enterCode('K7M4QX');

    act(() =>
      getStore().dispatch(editRecord({ entity: 'task', key: HOME_ID, fields: { done: true } })),
    );
    await pressButton('Link journeys');

    await waitFor(() => expect(tasksAtLink).toEqual({ [HOME_ID]: { done: true } }));
  });

  test('explains that linking needs a connection', async () => {
    const { setIsOnline } = await renderPartnerScreen();

    await setIsOnline(false);

    expect(screen.getByText('You need a connection to link with a partner.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Link' })).toBeDisabled();
  });

  test('says why relief is off when someone who has owned before enters the code', async () => {
    const { api, emitSocketEvent } = await renderPartnerScreen();

    api.partner = buildPartner({ firstPurchase: false });
    await emitSocketEvent('journey.updated', {});

    expect(await screen.findByText('First-time buyer relief is off')).toBeOnTheScreen();
    expect(screen.getByText(/You’re now linked. Tom has owned a home before/)).toBeOnTheScreen();
  });
});

describe('with a partner', () => {
  test('shows both ratings of each home', async () => {
    await renderPartnerScreen({ partner: buildPartner(), records: HOME_RECORDS });

    expect(await screen.findByLabelText('Priya: 4 out of 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tom: 2 out of 5')).toBeOnTheScreen();
  });

  test('does not mention relief in a region that has none', async () => {
    const partner = buildPartner({ firstPurchase: false });
    await renderPartnerScreen({ partner, user: { region: 'wales' } });

    await screen.findByText('You and Tom');

    expect(screen.queryByText('First-time buyer relief is off')).not.toBeOnTheScreen();
  });

  test('unlinks only after confirmation', async () => {
    const { api } = await renderPartnerScreen({ partner: buildPartner() });

    await pressButton('Unlink');
    expect(listRoutes(api)).not.toContain('DELETE /partner/link');
    await pressButton('Yes, unlink');

    expect(await screen.findByText(/You’re no longer linked with Tom/)).toBeOnTheScreen();
  });

  test('stays linked and says why when the unlink cannot be sent', async () => {
    const { setIsOnline } = await renderPartnerScreen({ partner: buildPartner() });
    await pressButton('Unlink');
    await setIsOnline(false);

    await pressButton('Yes, unlink');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  });
});
