import { createAccount, createSession, expect, openApp, test } from '../e2e/support';
import { API_URL } from '../e2e/support/environment';
import { captureScreen } from './captureScreen';

const path = '/money?tool=schemes';

test('scheme results', async ({ page }) => {
  await openApp(page, { session: await createSession('priya@example.com'), path });
  await expect(page.getByText('schemes may fit')).toBeVisible();
  await captureScreen(page, 'schemes', { isFullHeight: true });

  await page.getByRole('button', { name: /Lifetime ISA/ }).click();
  await captureScreen(page, 'scheme-detail');

  await page.getByRole('dialog').getByRole('button', { name: 'Answer 1 question' }).click();
  await captureScreen(page, 'schemes-question');
});

test('schemes without a budget', async ({ page }) => {
  await openApp(page, { session: await createAccount({ region: 'ireland' }), path });
  await expect(page.getByText('Find your schemes')).toBeVisible();
  await captureScreen(page, 'schemes-new');

  await page.getByRole('button', { name: /^Answer \d/ }).click();
  await captureScreen(page, 'schemes-amount-question');
});

test('schemes that fail to load', async ({ page }) => {
  await page.route(`${API_URL}/schemes`, (route) => route.abort());
  await openApp(page, { session: await createAccount(), path });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'schemes-loading');

  await expect(page.getByText('Couldn’t load schemes')).toBeVisible();
  await captureScreen(page, 'schemes-error');
});
