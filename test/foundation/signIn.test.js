import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError, SIGN_IN_CODE } from '../fakes/api';
import { renderApp } from '../support/renderApp';

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Email me a sign-in code' }));
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

const listCodeRequests = (api) =>
  api.requests.filter(({ route }) => route === 'POST /auth/email/request');

test('shows an inline error for an incomplete email address', async () => {
  await renderApp({ isSignedIn: false });

  submitEmail('priya@example');

  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
});

test('trims the email address before requesting a code', async () => {
  const { api } = await renderApp({ isSignedIn: false });

  submitEmail(' priya@example.com ');

  await screen.findByText('Check your email');
  expect(listCodeRequests(api)[0].body).toEqual({ email: 'priya@example.com' });
});

test('explains a code request made offline', async () => {
  const { setIsOnline } = await renderApp({ isSignedIn: false });
  await setIsOnline(false);

  submitEmail('priya@example.com');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});

test('signs in with a pasted code that contains a space', async () => {
  const { services } = await renderApp({ isSignedIn: false });
  submitEmail('priya@example.com');

  await enterCode(`${SIGN_IN_CODE.slice(0, 3)} ${SIGN_IN_CODE.slice(3)}`);

  await screen.findByRole('tab', { name: 'Money' });
  expect(await services.tokenStore.getToken()).toBe('token');
});

test('shows the server message for a wrong code', async () => {
  await renderApp({ isSignedIn: false });
  submitEmail('priya@example.com');

  await enterCode('000000');

  expect(await screen.findByText('That code is not right.')).toBeOnTheScreen();
});

test('requests another code on resend', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  submitEmail('priya@example.com');

  fireEvent.press(await screen.findByRole('button', { name: 'Send a new code' }));

  await screen.findByText('New code sent');
  expect(listCodeRequests(api)).toHaveLength(2);
});

test('opens into the app after an offline restart', async () => {
  const { setIsOnline, restart } = await renderApp();
  await screen.findByRole('tab', { name: 'Money' });
  await setIsOnline(false);

  await restart();

  expect(await screen.findByRole('tab', { name: 'Money' })).toBeOnTheScreen();
});

test('returns to Welcome when the server refuses the token', async () => {
  const refuseToken = () => {
    throw new HttpError(401, { code: 'unauthorized', message: 'Sign in again.' });
  };

  await renderApp({ handlers: { 'POST /sync': refuseToken } });

  await waitFor(() => expect(screen.getByText(/You were signed out/)).toBeOnTheScreen());
});
