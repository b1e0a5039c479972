import { fireEvent, screen } from '@testing-library/react-native';

import { HttpError } from '../fakes/api';
import { flushUpdates, renderApp } from '../support/renderApp';
import { buildProfessional } from './fixtures';

const PROFESSIONAL = { role: 'professional', buyerType: null, firstPurchase: null };

async function renderProfile({ profile = buildProfessional(), ...options } = {}) {
  let response = { profile };
  const saveProfile = jest.fn(({ body }) => (response = { profile: buildProfessional(body) }));
  const app = await renderApp({
    user: PROFESSIONAL,
    path: '/profile/edit',
    handlers: {
      'GET /me/professional-profile': () => response,
      'PUT /me/professional-profile': saveProfile,
    },
    ...options,
  });
  return { ...app, saveProfile };
}

const typeInto = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

test('opens the editor for a professional without a profile', async () => {
  await renderProfile({ profile: null, path: undefined });

  expect(await screen.findByRole('button', { name: 'Save profile' })).toBeOnTheScreen();
});

test('requires a profession', async () => {
  const { saveProfile } = await renderProfile({ profile: null });

  await pressButton('Save profile');

  expect(screen.getByText('Choose your profession.')).toBeOnTheScreen();
  expect(saveProfile).not.toHaveBeenCalled();
});

test('shows a saved change on the Profile tab', async () => {
  await renderProfile();

  await typeInto('Fees', 'From £1,400');
  await pressButton('Save profile');

  expect(await screen.findByText('From £1,400')).toBeOnTheScreen();
});

test('asks for notification permission once the profile is listed', async () => {
  const { services } = await renderProfile({
    configureServices: ({ notifications }) => (notifications.permission = 'undetermined'),
  });

  await pressButton('Save profile');

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('shows a refused field beside it, and keeps the text', async () => {
  const { saveProfile } = await renderProfile();
  const fieldErrors = { area: 'Unknown town.' };
  saveProfile.mockRejectedValue(
    new HttpError(422, { code: 'invalid', message: 'No', fieldErrors }),
  );

  await typeInto('Area', 'Atlantis');
  await pressButton('Save profile');

  expect(await screen.findByText('Unknown town.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Area')).toHaveDisplayValue('Atlantis');
});

test('keeps the text when saving offline fails', async () => {
  const { setIsOnline } = await renderProfile();
  await typeInto('Bio', 'A longer bio');
  await setIsOnline(false);

  await pressButton('Save profile');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('A longer bio');
});

test('asks before a change that clears verification', async () => {
  const { saveProfile } = await renderProfile();
  await typeInto('Firm', 'Heaton Law LLP');

  await pressButton('Save profile');
  expect(saveProfile).not.toHaveBeenCalled();
  await pressButton('Save anyway');

  expect(saveProfile.mock.calls[0][0].body.firm).toBe('Heaton Law LLP');
});

test('asks before discarding changes', async () => {
  await renderProfile();
  await typeInto('Bio', 'A longer bio');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('names the fields that keep a profile unlisted', async () => {
  const profile = buildProfessional({ bio: '', feeNote: '', isListed: false });
  await renderProfile({ profile, path: '/profile' });

  expect(await screen.findByText('Still to add: fees, bio.')).toBeOnTheScreen();
});
