import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

const NEW_USER = {
  displayName: null,
  role: null,
  buyerType: null,
  region: null,
  firstPurchase: null,
  isOnboarded: false,
};

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function answerQuestions(choices) {
  const app = await renderApp({ user: NEW_USER });
  fireEvent.changeText(await screen.findByLabelText('Your name'), ' Siobhán ');
  for (const choice of choices) {
    pressButton('Continue');
    fireEvent.press(await screen.findByRole('radio', { name: choice }));
  }
  return app;
}

async function finishOnboarding(choices) {
  const { api } = await answerQuestions(choices);
  pressButton('Get started');
  await screen.findAllByRole('tab');
  return api.requests.find(({ route }) => route === 'PUT /me').body;
}

test('saves the answers of a first-time buyer', async () => {
  const profile = await finishOnboarding([
    /I am buying/,
    /My first home/,
    /Scotland/,
    /Yes, the first/,
  ]);

  expect(profile).toEqual({
    displayName: 'Siobhán',
    role: 'buyer',
    buyerType: 'first_time',
    region: 'scotland',
    firstPurchase: true,
  });
});

test('does not ask a mover about a first purchase', async () => {
  const profile = await finishOnboarding([/I am buying/, /Moving up/, /Wales/]);

  expect(profile.firstPurchase).toBe(false);
});

test('asks a professional only for a name and region', async () => {
  const profile = await finishOnboarding([/I help people/, /Wales/]);

  expect(profile).toEqual({ displayName: 'Siobhán', role: 'professional', region: 'wales' });
});

test('blocks a name of only spaces', async () => {
  await renderApp({ user: NEW_USER });

  fireEvent.changeText(await screen.findByLabelText('Your name'), '  ');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('keeps the name after going back', async () => {
  await answerQuestions([/I am buying/]);

  pressButton('Back');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue(/Siobhán/);
});

test('explains a failed save', async () => {
  const { setIsOnline } = await answerQuestions([/I am buying/, /Moving up/, /Wales/]);
  await setIsOnline(false);

  pressButton('Get started');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});
