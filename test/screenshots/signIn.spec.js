import { createAccount, createEmail, createSession, expect, openApp, test } from '../e2e/support';
import { captureScreen } from './captureScreen';

test('sign-in', async ({ page }) => {
  await openApp(page);
  const submitButton = page.getByRole('button', { name: 'Email me a sign-in code' });
  await expect(submitButton).toBeVisible();
  await captureScreen(page, 'welcome');
  await submitButton.click();
  await captureScreen(page, 'welcome-invalid');
  await page.getByLabel('Email address').fill(createEmail());
  await submitButton.click();
  await expect(page.getByLabel('Sign-in code', { exact: true })).toBeVisible();
  await captureScreen(page, 'code');
  await page.getByLabel('Sign-in code', { exact: true }).fill('000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'code-wrong');
});

test('onboarding', async ({ page }) => {
  await openApp(page, { session: await createSession(createEmail()) });
  await page.getByLabel('Your name').fill('Priya');
  await captureScreen(page, 'onboarding-name');
  const choices = { role: 'I am buying', type: 'My first home', region: 'England', first: 'Yes' };
  for (const [step, choice] of Object.entries(choices)) {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('radio', { name: choice }).click();
    await captureScreen(page, `onboarding-${step}`);
  }
});

test('first sync', async ({ page }) => {
  const { promise: heldRoute, resolve } = createDeferred();
  await page.route('**/sync', resolve);
  await openApp(page, { session: await createAccount() });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'first-sync-loading');
  await (await heldRoute).abort();
  await expect(page.getByText('Couldn’t load your journey')).toBeVisible();
  await captureScreen(page, 'first-sync-error');
});

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
