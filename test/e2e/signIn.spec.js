import { callApi, createAccount, createEmail, expect, openApp, setIsOnline, test } from './support';

async function readSignInCode(email) {
  const emails = await callApi('GET', `/dev/emails?to=${email}`);
  return emails.at(-1).body.match(/\d{6}/)[0];
}

test('a new buyer signs in with an emailed code and finishes onboarding', async ({ page }) => {
  const email = createEmail();
  await openApp(page);

  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Email me a sign-in code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Sign-in code', { exact: true }).fill(await readSignInCode(email));
  await page.getByLabel('Your name').fill('Alex');
  for (const choice of ['I am buying', 'Moving up', 'Wales']) {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('radio', { name: choice }).click();
  }
  await page.getByRole('button', { name: 'Get started' }).click();

  await expect(page.getByRole('tab', { name: 'Money' })).toBeVisible();
});

test('a returning buyer opens straight into the app while offline', async ({ page }) => {
  await openApp(page, { session: await createAccount() });
  await expect(page.getByRole('tab', { name: 'Money' })).toBeVisible();

  await setIsOnline(page, false);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Money' })).toBeVisible();
});

test('a revoked session returns to Welcome with the reason', async ({ page }) => {
  const session = await createAccount();
  await openApp(page, { session });
  await expect(page.getByRole('tab', { name: 'Money' })).toBeVisible();

  await callApi('POST', '/auth/sign-out', session);

  await expect(page.getByText('You were signed out.')).toBeVisible();
});
