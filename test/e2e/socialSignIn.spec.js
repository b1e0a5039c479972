import { createAccount, createEmail, expect, openApp, test } from './support';

async function openProvider(page, name) {
  await openApp(page);
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: `Sign in with ${name}` }).click();
  return popupPromise;
}

async function continueAs(popup, email) {
  await popup.getByLabel('Email').fill(email);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}

test('Google signs in a new user, who then onboards', async ({ page }) => {
  await continueAs(await openProvider(page, 'Google'), createEmail());

  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('Apple joins the account that has the same verified email', async ({ page }) => {
  const { user } = await createAccount({ displayName: 'Nia' });

  await continueAs(await openProvider(page, 'Apple'), user.email);

  await expect(page.getByText('Hello, Nia')).toBeVisible();
});
