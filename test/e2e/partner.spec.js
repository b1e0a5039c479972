import { callApi, createAccount, expect, openApp, test } from './support';
import { createLinkCode, linkAccounts, saveRatedHome } from './support/partner';

async function enterCode(page, code) {
  await page.getByLabel('Have a code from your partner?').fill(code);
  await page.getByRole('button', { name: 'Link', exact: true }).click();
  await page.getByRole('button', { name: 'Link journeys' }).click();
}

test('acceptance check 7: linked partners share a shortlist and see a rating within 5 seconds', async ({
  page,
  openSecondDevice,
}) => {
  const priya = await createAccount({ displayName: 'Priya' });
  const tom = await createAccount({ displayName: 'Tom' });
  await saveRatedHome(priya, { address: '14 Alder Road', rating: 4 });
  await saveRatedHome(tom, { address: '7 Mill Lane', rating: 3 });
  await openApp(page, { session: priya, path: '/partner' });
  const partnerPage = await openSecondDevice({ session: tom, path: '/partner' });

  await page.getByRole('button', { name: 'Get a code to send' }).click();
  await enterCode(partnerPage, await page.getByLabel('Your code is').textContent());

  for (const device of [page, partnerPage]) {
    await expect(device.getByRole('button', { name: '14 Alder Road' })).toBeVisible();
    await expect(device.getByRole('button', { name: '7 Mill Lane' })).toBeVisible();
  }

  await partnerPage.getByRole('button', { name: '14 Alder Road' }).click();
  await partnerPage.getByRole('radio', { name: '5 stars' }).click();

  await expect(page.getByRole('img', { name: 'Tom: 5 out of 5' })).toBeVisible({
    timeout: 5000,
  });
});

test('acceptance check 8: an expired code shows "Code expired"', async ({ page }) => {
  const codeOwner = await createAccount();
  const code = await createLinkCode(codeOwner);
  await callApi('POST', '/dev/partner/expire-codes', codeOwner);
  await openApp(page, { session: await createAccount(), path: '/partner' });

  await enterCode(page, code);

  await expect(page.getByRole('alert')).toHaveText(/Code expired/);
});

test('a buyer whose partner unlinks is told, and keeps the homes', async ({ page }) => {
  const priya = await createAccount({ displayName: 'Priya' });
  const tom = await createAccount({ displayName: 'Tom' });
  await linkAccounts(priya, tom);
  await saveRatedHome(tom, { address: '7 Mill Lane', rating: 3 });
  await openApp(page, { session: priya, path: '/partner' });
  await expect(page.getByRole('heading', { name: 'You and Tom' })).toBeVisible();

  await callApi('DELETE', '/partner/link', tom);

  await expect(page.getByText('You’re no longer linked with Tom.')).toBeVisible();
  await page.goto('/homes?view=saved');
  await expect(page.getByText('7 Mill Lane')).toBeVisible();
});
