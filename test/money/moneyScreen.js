import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { flushUpdates, renderApp } from '../support/renderApp';

/** Opens the Money tab on `tool`, with `budget` and `scenarios` on the server. */
export async function renderMoney({
  tool = 'costs',
  budget = {},
  scenarios = {},
  ...options
} = {}) {
  const records = { budget: { current: budget }, scenario: scenarios, ...options.records };
  const app = await renderApp({ ...options, path: `/money?tool=${tool}`, records });
  await screen.findByTestId('hero-figure');
  await flushUpdates();
  return app;
}

export const getField = (label) => screen.getByLabelText(label);
export const getFigure = () => screen.getByTestId('hero-figure');
export const getStressRow = (risePoints) => screen.getByTestId(`stress-row-${risePoints}`);

// Text queries are several times faster than role queries on a screen of this size.
export const pressText = (text) => fireEvent.press(screen.getByText(text));
export const pressLabel = (label) => fireEvent.press(screen.getByLabelText(label));

/** Focuses the field and gives it each of `texts` in turn, as successive keystrokes would. */
export function typeTexts(label, ...texts) {
  fireEvent(getField(label), 'focus');
  for (const text of texts) fireEvent.changeText(getField(label), text);
}

export const blurField = (label) => fireEvent(getField(label), 'blur');

export function fillField(label, text) {
  typeTexts(label, text);
  blurField(label);
}

export const waitForServerBudget = (api, fields) =>
  waitFor(() => expect(api.records.budget.current).toMatchObject(fields));
