import { randomUUID } from 'node:crypto';

import { callApi, createAccount, expect, openApp, setIsOnline, test } from './support';
import { fillNumberField } from './support/numberFields';

const BROWSE_PATH = '/homes?view=browse';

const createAreaName = () => `Testham ${randomUUID().slice(0, 8)}`;

/** Dated in the past, so that they never displace the samples at the top of other tests' feeds. */
function addListings(area, listings) {
  const defaults = { area, region: 'england', price: '300000', listedAt: '2020-01-01' };
  const body = listings.map((listing) => ({ externalId: randomUUID(), ...defaults, ...listing }));
  return callApi('POST', '/dev/listings', { body });
}

async function submitArea(page, area) {
  await page.getByLabel('Town or neighbourhood').fill(area);
  await page.getByLabel('Town or neighbourhood').press('Enter');
}

test('acceptance check 9: a new matching listing sends one notification that opens it', async ({
  page,
}) => {
  const area = createAreaName();
  await openApp(page, { session: await createAccount(), path: '/alerts' });
  await page.getByRole('button', { name: 'New alert' }).click();
  await page.getByRole('button', { name: 'Area, Choose' }).click();
  await submitArea(page, area);
  await fillNumberField(page, 'Maximum price', '300,000');
  await page.getByRole('button', { name: 'Save alert' }).click();
  await expect(page.getByText('1 of 10 active')).toBeVisible();

  await addListings(area, [
    { address: '1 Match Street' },
    { address: '2 Dearer Street', price: '300001' },
  ]);
  await callApi('POST', '/dev/alerts/run');

  await expect(page.getByText('New matches')).toBeVisible();
  await expect(page.getByTestId('notification')).toHaveCount(1);
  await page.getByTestId('notification').click();
  await expect(page).toHaveURL(/\/properties\//);
  await expect(page.getByText(`1 Match Street, ${area}`)).toBeVisible();
});

test('a home saved from a filtered search stays under Saved while offline', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: BROWSE_PATH });
  await page.getByRole('button', { name: 'Area: Any' }).click();
  await page.getByLabel('Town or neighbourhood').fill('  REDD');
  await page.getByRole('button', { name: 'Reddish, Stockport' }).click();
  await page.getByRole('button', { name: 'Type of home: Any' }).click();
  await page.getByRole('radio', { name: 'Flats' }).click();
  await expect(page.getByTestId('listing').first()).toContainText('12 Weaver’s Mill');

  await page.getByRole('button', { name: 'Save 12 Weaver’s Mill' }).click();
  await setIsOnline(page, false);

  await expect(page.getByText('Saved homes and Money still work.')).toBeVisible();
  await page.getByRole('tab', { name: 'Saved (1)' }).click();
  await expect(page.getByText('12 Weaver’s Mill', { exact: true })).toBeVisible();
});

test('scrolling reaches a listing on the second page', async ({ page }) => {
  const area = createAreaName();
  const firstPage = Array.from({ length: 20 }, (_, index) => ({ address: `${index} High Street` }));
  await addListings(area, [...firstPage, { address: '1 Last Lane', listedAt: '2019-01-01' }]);
  await openApp(page, { session: await createAccount(), path: BROWSE_PATH });
  await page.getByRole('button', { name: 'Area: Any' }).click();
  await submitArea(page, area);
  await expect(page.getByText('21 homes ·')).toBeVisible();

  await expect(async () => {
    await page.getByTestId('listings').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('1 Last Lane')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('the quiz puts homes that meet all three priorities first', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: BROWSE_PATH });
  await page.getByRole('button', { name: 'Put your best matches first' }).click();
  const optionIndexes = [0, 2, 0, 0, 1, 1, 3, 1, 0];
  for (const optionIndex of optionIndexes) {
    await page.getByRole('radio').nth(optionIndex).click();
    await page.getByRole('button', { name: 'Next', exact: true }).click();
  }
  await page.getByRole('radio', { name: 'Garden' }).click();
  await page.getByRole('button', { name: 'See my priorities' }).click();
  await expect(page.getByTestId('priority')).toContainText(['Garden', 'Parking', 'Low bills']);

  await page.getByRole('button', { name: 'Show my best matches' }).click();

  await expect(page.getByTestId('listing').first()).toContainText(
    /Kestrel Way.*Garden.*Parking.*Low bills/,
  );
});
