import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { selectBudget } from '../../src/redux/budgetSelectors';
import { queueMessage } from '../../src/redux/messageQueue';
import { addPhoto } from '../../src/redux/photoActions';
import { HttpError } from '../fakes/api';
import { flushUpdates, renderApp, waitForModalDismissal } from '../support/renderApp';

async function renderSettings(options) {
  const app = await renderApp({ path: '/settings', ...options });
  await screen.findByText('Export my data');
  return { ...app, getBudget: () => selectBudget(app.getStore().getState()) };
}

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await flushUpdates();
}

async function chooseOption(rowLabel, optionLabel) {
  await pressText(rowLabel);
  await pressText(optionLabel);
}

function refuseRequest() {
  throw new HttpError(503, { code: 'service_unavailable', message: 'Gable is unavailable.' });
}

describe('profile', () => {
  test('saves a new name', async () => {
    const { api } = await renderSettings();

    await pressText('Priya');
    fireEvent.changeText(screen.getByLabelText('Your name'), ' Priya Shah ');
    await pressText('Save');

    expect(await screen.findByText('Priya Shah')).toBeOnTheScreen();
    expect(api.user.displayName).toBe('Priya Shah');
  });

  test('keeps the typed name when saving fails', async () => {
    await renderSettings({ handlers: { 'PUT /me': refuseRequest } });

    await pressText('Priya');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Priya Shah');
    await pressText('Save');

    expect(await screen.findByText('Gable is unavailable.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Priya Shah');
  });

  test('moves the profile and the budget to a new region', async () => {
    const records = { budget: { current: { region: 'england' } } };
    const { api, getBudget } = await renderSettings({ records });

    await chooseOption('Region', 'Wales');

    expect([api.user.region, getBudget().region]).toEqual(['wales', 'wales']);
  });

  test('changes nothing when a change of currency is cancelled', async () => {
    const { api, getBudget } = await renderSettings();

    await chooseOption('Region', 'Ireland');
    await waitForModalDismissal();
    await pressText('Cancel');

    expect([api.user.region, getBudget().region]).toEqual(['england', 'england']);
  });

  test('restores the budget when the region cannot be saved', async () => {
    const { getBudget } = await renderSettings({ handlers: { 'PUT /me': refuseRequest } });

    await chooseOption('Region', 'Wales');

    expect(await screen.findByText('Not saved. Gable is unavailable.')).toBeOnTheScreen();
    expect(getBudget().region).toBe('england');
  });

  test('ends first-time relief for a buyer who is moving up', async () => {
    const records = { budget: { current: { isFirstTimeBuyer: true, hasHomeToSell: false } } };
    const { api, getBudget } = await renderSettings({ records });

    await chooseOption('Buyer type', 'Moving up');

    expect(api.user).toMatchObject({ buyerType: 'moving_up', firstPurchase: false });
    expect(getBudget().isFirstTimeBuyer).toBe(false);
  });

  test('hides buyers’ settings from a professional', async () => {
    await renderSettings({ user: { role: 'professional', buyerType: null, firstPurchase: null } });

    expect(screen.getByText('Region')).toBeOnTheScreen();
    expect(screen.queryByText(/Buyer type|First purchase|Currency display/)).toBeNull();
  });
});

describe('preferences', () => {
  test('applies and syncs the currency display', async () => {
    const { api } = await renderSettings();

    await chooseOption('Currency display', 'Code');
    await pressText('Show pence');

    expect(screen.getByText(/For example, GBP\s1,250\.00/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(api.records.preferences?.current).toEqual({ currencyFormat: 'code', showPence: true }),
    );
  });

  test('keeps the theme across a restart', async () => {
    const { restart } = await renderSettings();

    await chooseOption('Theme', 'Dark');
    await restart();

    expect(await screen.findByLabelText('Theme, Dark')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test('shares the ZIP that it downloads with the session token', async () => {
    const { services } = await renderSettings();

    await pressText('Export my data');

    expect(services.files.download).toHaveBeenCalledWith(
      { uri: 'https://api.test/me/export', headers: { Authorization: 'Bearer token' } },
      expect.stringMatching(/^Gable export .+\.zip$/),
    );
    expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('reports a failed download', async () => {
    const { services } = await renderSettings();
    services.files.download.mockRejectedValue(new Error('Status 500'));

    await pressText('Export my data');

    expect(screen.getByText(/Couldn’t export your data/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  const REQUESTED_AT = '2027-01-10T12:00:00.000Z';

  test('shows the account as pending, with its date', async () => {
    const { api } = await renderSettings();
    api.handlers['PUT /me/deletion'] = () => ({ ...api.user, deletionRequestedAt: REQUESTED_AT });

    await pressText('Delete my account');
    await pressText('Request deletion');

    expect(await screen.findByText(/will be deleted on 7 February 2027/)).toBeOnTheScreen();
  });

  test('cancels a pending deletion', async () => {
    const { api } = await renderSettings({ user: { deletionRequestedAt: REQUESTED_AT } });
    api.handlers['DELETE /me/deletion'] = () => ({ ...api.user, deletionRequestedAt: null });

    await pressText('Keep my account');

    expect(await screen.findByText('Delete my account')).toBeOnTheScreen();
    expect(screen.queryByText('Deletion pending')).toBeNull();
  });

  test('shows why a request failed', async () => {
    await renderSettings({ handlers: { 'PUT /me/deletion': refuseRequest } });

    await pressText('Delete my account');
    await pressText('Request deletion');

    expect(await screen.findByText('Gable is unavailable.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('ends the session at once when everything has synced', async () => {
    const { services } = await renderSettings();

    await pressText('Sign out');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  test('asks first when an edit is unsent', async () => {
    const { services, setIsOnline } = await renderSettings();
    await setIsOnline(false);
    await pressText('Show pence');

    await pressText('Sign out');

    expect(screen.getByText('Some changes haven’t synced')).toBeOnTheScreen();
    expect(await services.tokenStore.getToken()).toBe('token');
  });

  test.each([
    ['message', queueMessage({ threadId: 'thread', text: 'Hello', attachment: null })],
    ['photo', addPhoto({ propertyId: 'property', uri: 'file:///photo.jpg' })],
  ])('asks first when a %s is queued', async (_kind, queueItem) => {
    const { getStore, setIsOnline } = await renderSettings();
    await setIsOnline(false);
    await act(async () => getStore().dispatch(queueItem));

    await pressText('Sign out');

    expect(screen.getByText('Some changes haven’t synced')).toBeOnTheScreen();
  });
});

describe('a sheet whose screen a tapped notification covers', () => {
  beforeEach(async () => {
    const { services } = await renderSettings();
    await pressText('Priya');
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Priya Shah');
    await act(async () => services.notifications.tap('/privacy'));
  });

  test('stays presented only on iOS', () => {
    const titles = screen.queryAllByText('Change your name', { includeHiddenElements: true });

    expect(titles).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('has its typed text when the user returns', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByDisplayValue('Priya Shah')).toBeOnTheScreen();
  });
});

test('Privacy opens without a session', async () => {
  await renderApp({ isSignedIn: false, path: '/privacy' });

  expect(await screen.findByText('What we collect')).toBeOnTheScreen();
});
