import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '../fakes/api';
import {
  buildListing,
  createId,
  listRequests,
  pressLabel,
  pressText,
  renderListings,
} from './fixtures';

const TIMESTAMP = '2027-01-10T09:00:00.000Z';
const UPDATE = 'PUT /alerts/{alert_id}';
const LIMIT_MESSAGE = 'You can have 10 active alerts. Pause or delete one first.';

const ALERT = {
  id: createId(9),
  area: 'Cheadle, Stockport',
  currency: 'GBP',
  minPrice: null,
  maxPrice: '300000',
  minBeds: 3,
  type: null,
  active: true,
  lastRunAt: TIMESTAMP,
};

const ONE_MATCH = {
  items: [{ property: buildListing(1), matchedAt: TIMESTAMP, isSeen: false }],
  unseenCount: 1,
};

function renderAlerts({ alerts = [], path = '/alerts', handlers, ...options } = {}) {
  let items = alerts;
  const replaceAlert = ({ body }) => (items = [{ ...ALERT, ...body }])[0];
  return renderListings({
    ...options,
    path,
    handlers: {
      'GET /alerts': () => ({ items, maxActiveCount: 10 }),
      'POST /alerts': replaceAlert,
      [UPDATE]: replaceAlert,
      'DELETE /alerts/{alert_id}': () => {
        items = [];
      },
      ...handlers,
    },
  });
}

function refuseAtLimit() {
  throw new HttpError(409, { code: 'limit_exceeded', message: LIMIT_MESSAGE });
}

async function submitAlertForStockport() {
  await pressText('New alert');
  await pressLabel('Area, Choose');
  await pressText('Stockport');
  await pressText('Save alert');
}

test('a new alert starts at the budget price', async () => {
  await renderAlerts();

  await submitAlertForStockport();

  expect(await screen.findByText('Up to £337,500')).toBeOnTheScreen();
});

test('a new alert needs an area', async () => {
  await renderAlerts();

  await pressText('New alert');
  await pressText('Save alert');

  expect(screen.getByText('Choose an area for this alert.')).toBeOnTheScreen();
});

test('asks for the notification permission after the first alert', async () => {
  const { services } = await renderAlerts();
  services.notifications.permission = 'undetermined';

  await submitAlertForStockport();

  await waitFor(() => expect(services.notifications.requestPermission).toHaveBeenCalled());
});

test('says when notifications are off', async () => {
  const configureServices = ({ notifications }) => (notifications.permission = 'denied');
  await renderAlerts({ alerts: [ALERT], configureServices });

  expect(await screen.findByText('New matches will still be listed here.')).toBeOnTheScreen();
});

test('a refused alert stays in the editor with the reason', async () => {
  await renderAlerts({ handlers: { 'POST /alerts': refuseAtLimit } });

  await submitAlertForStockport();

  await screen.findByText(LIMIT_MESSAGE);
  expect(screen.getByLabelText('Area, Stockport')).toBeOnTheScreen();
});

test('creates an alert from the Browse filters', async () => {
  const { api } = await renderAlerts({ path: '/homes?view=browse' });
  await pressLabel('Area: Any');
  await pressText('Stockport');
  await pressLabel('Bedrooms: Any');
  await pressText('2+ beds');

  await pressText('Create an alert');
  await pressText('Save alert');

  await screen.findByText(/Alert saved/);
  expect(listRequests(api, 'POST /alerts')[0].body).toMatchObject({
    area: 'Stockport',
    minBeds: 2,
  });
});

test('edits an alert', async () => {
  await renderAlerts({ alerts: [ALERT] });
  await pressText('Cheadle');

  fireEvent.changeText(screen.getByLabelText('Maximum price'), '350k');
  await pressText('Save alert');

  expect(await screen.findByText('3+ beds · Up to £350,000')).toBeOnTheScreen();
});

test('pauses an alert', async () => {
  const { api } = await renderAlerts({ alerts: [ALERT] });

  await pressLabel('Alert for Cheadle');

  await screen.findByText('0 of 10 active');
  await waitFor(() => expect(listRequests(api, UPDATE)[0]?.body.active).toBe(false));
});

test('a refused resume turns the switch off again', async () => {
  await renderAlerts({
    alerts: [{ ...ALERT, active: false }],
    handlers: { [UPDATE]: refuseAtLimit },
  });

  await pressLabel('Alert for Cheadle');

  await screen.findByText(LIMIT_MESSAGE);
  await waitFor(() => expect(screen.getByLabelText('Alert for Cheadle')).not.toBeChecked());
});

test('deletes an alert after confirmation', async () => {
  await renderAlerts({ alerts: [ALERT] });
  await pressText('Cheadle');

  await pressText('Delete alert');
  await pressText('Delete');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test('the bell counts a match that the socket reports', async () => {
  const { api, emitSocketEvent } = await renderAlerts({ path: '/homes?view=browse' });
  await screen.findByTestId('listing');
  api.handlers['GET /alerts/matches'] = () => ONE_MATCH;

  await emitSocketEvent('alerts.matched', {});

  expect(await screen.findByLabelText('Alerts, 1 new match')).toBeOnTheScreen();
});

test('marks the matches as seen once they are shown', async () => {
  const { api } = await renderAlerts({ handlers: { 'GET /alerts/matches': () => ONE_MATCH } });

  await screen.findByText('3 bed house · Cheadle');

  await waitFor(() => expect(listRequests(api, 'POST /alerts/matches/seen')).toHaveLength(1));
});
