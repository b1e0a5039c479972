import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import schemes from '../../server/gable/schemes/data/schemes.json';
import { SCHEME_QUESTIONS } from '../../src/lib/schemes';
import { i18n } from '../../src/locales';
import { HttpError } from '../fakes/api';
import { pressButton, pressControl } from '../journey/interactions';
import { renderApp } from '../support/renderApp';

const ANSWERS = {
  housing: 'private',
  ageBand: '18_to_70',
  hasHelpToBuyIsa: false,
  isInLondon: false,
};
const BUDGET = { price: '325000', income: '78000', isNewBuild: false };

function renderSchemes({ budget = BUDGET, schemeAnswers = ANSWERS, ...options } = {}) {
  return renderApp({
    path: '/money?tool=schemes',
    records: { budget: { current: budget }, preferences: { current: { schemeAnswers } } },
    handlers: { 'GET /schemes': () => ({ items: schemes }) },
    ...options,
  });
}

const chooseOption = (name) => pressControl('radio', name);

test('shows the status, the reason and the estimated saving', async () => {
  await renderSchemes();

  expect(await screen.findByText('2 schemes may fit')).toBeOnTheScreen();
  expect(screen.getByText(/on a £325,000 home from £6,250 to £1,250/)).toBeOnTheScreen();
  expect(screen.getByText('For council tenants. You rent privately.')).toBeOnTheScreen();
  expect(screen.getByText('This scheme closed on 31 March 2023.')).toBeOnTheScreen();
});

test('an answer updates the result and is synced with the earlier answers', async () => {
  const { api } = await renderSchemes();

  await pressButton('Answer 1 question');
  await chooseOption('Yes, for 12 months or more');

  expect(await screen.findByText('3 schemes may fit')).toBeOnTheScreen();
  await waitFor(() =>
    expect(api.records.preferences.current.schemeAnswers).toEqual({
      ...ANSWERS,
      lifetimeIsa: 'over_year',
    }),
  );
});

test('a price given in the questionnaire is saved to the budget', async () => {
  const { api } = await renderSchemes({ budget: { income: '78000' } });
  await pressButton(/Answer \d questions/);

  const field = screen.getByLabelText('Property price');
  fireEvent(field, 'focus');
  fireEvent.changeText(field, '300k');
  await pressButton('Next');

  await waitFor(() => expect(api.records.budget.current.price).toBe('300000'));
});

test('Back returns to an answered question', async () => {
  await renderSchemes({ schemeAnswers: {} });
  await pressButton(/Answer \d questions/);
  await chooseOption('Yes');

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Yes', checked: true })).toBeOnTheScreen();
});

test('the detail opens the official page', async () => {
  const { services } = await renderSchemes();

  await pressButton(/Lifetime ISA/);
  fireEvent.press(screen.getByRole('link', { name: 'Read the official page' }));

  expect(services.links.openWebPage).toHaveBeenCalledWith('https://www.gov.uk/lifetime-isa');
});

test('works from the cache after an offline restart', async () => {
  const { setIsOnline, restart } = await renderSchemes();
  await screen.findByText('2 schemes may fit');

  await setIsOnline(false);
  await restart();

  expect(await screen.findByText('2 schemes may fit')).toBeOnTheScreen();
});

test('a failed first load offers a retry', async () => {
  const rejectRequest = () => {
    throw new HttpError(404, { code: 'not_found', message: 'Not found.' });
  };
  const { api } = await renderSchemes({ handlers: { 'GET /schemes': rejectRequest } });
  await screen.findByText('Couldn’t load schemes');

  api.handlers['GET /schemes'] = () => ({ items: schemes });
  await pressButton('Try again');

  expect(await screen.findByText('2 schemes may fit')).toBeOnTheScreen();
});

test('every question and answer has text', () => {
  const keys = SCHEME_QUESTIONS.flatMap(({ fact, options = [] }) => [
    `questions.${fact}.title`,
    `questions.${fact}.hint`,
    `checks.${fact}.unknown`,
    ...options.map((option) => `answers.${option}`),
  ]);

  expect(keys.filter((key) => !i18n.exists(key, { ns: 'schemes' }))).toEqual([]);
});
