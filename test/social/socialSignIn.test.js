import { fireEvent, screen } from '@testing-library/react-native';

import { HttpError } from '../fakes/api';
import { CREDENTIAL } from '../fakes/socialAuth';
import { flushUpdates, renderApp } from '../support/renderApp';
import { buildUser } from '../support/users';

const GOOGLE = {
  id: 'google',
  flow: 'code',
  clientId: 'client',
  authorizationEndpoint: 'https://provider.test/authorize',
  tokenEndpoint: 'https://provider.test/token',
  returnUrl: null,
};

async function renderWelcome() {
  const verifyToken = jest.fn(() => ({ token: 'session-token', user: buildUser() }));
  const { services } = await renderApp({
    isSignedIn: false,
    handlers: {
      'GET /auth/social/providers': () => ({ items: [GOOGLE] }),
      'POST /auth/social/{provider}/verify': verifyToken,
    },
  });
  const googleButton = await screen.findByRole('button', { name: 'Sign in with Google' });
  async function pressGoogle() {
    fireEvent.press(googleButton);
    await flushUpdates();
  }
  return { services, verifyToken, pressGoogle };
}

test('shows no button for an unconfigured provider', async () => {
  await renderWelcome();

  expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
});

test('exchanges the ID token for a session', async () => {
  const { services, verifyToken, pressGoogle } = await renderWelcome();

  await pressGoogle();

  expect(verifyToken.mock.calls[0][0].body).toEqual(CREDENTIAL);
  expect(await services.tokenStore.getToken()).toBe('session-token');
});

test('shows no error when the user backs out', async () => {
  const { services, verifyToken, pressGoogle } = await renderWelcome();
  services.socialAuth.authorize.mockResolvedValue(null);

  await pressGoogle();

  expect(verifyToken).not.toHaveBeenCalled();
  expect(screen.queryByText(/Couldn’t sign in/)).toBeNull();
});

test('offers email when the provider fails', async () => {
  const { services, pressGoogle } = await renderWelcome();
  services.socialAuth.authorize.mockRejectedValue(new Error('invalid_grant'));

  await pressGoogle();

  expect(screen.getByText(/Couldn’t sign in with Google/)).toBeOnTheScreen();
});

test('shows the server’s reason for a refusal', async () => {
  const { verifyToken, pressGoogle } = await renderWelcome();
  verifyToken.mockRejectedValue(
    new HttpError(400, { code: 'email_not_verified', message: 'No verified email.' }),
  );

  await pressGoogle();

  expect(await screen.findByText('No verified email.')).toBeOnTheScreen();
});
