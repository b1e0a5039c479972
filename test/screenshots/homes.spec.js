import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  callApi,
  createAccount,
  createSession,
  expect,
  openApp,
  setIsOnline,
  test,
  writeRecords,
} from '../e2e/support';
import { captureScreen } from './captureScreen';

const SAVED_PATH = '/homes?view=saved';
const FULL_HEIGHT = { isFullHeight: true };

const EDGE_CASE_HOMES = [
  {
    address: 'Flat 27, The Old Pumping Station, Llanfairpwllgwyngyll Road',
    price: '185000',
    region: 'wales',
    type: 'flat',
    bedrooms: 1,
    tenure: 'share_of_freehold',
    leaseYears: 79,
    serviceCharge: '2400',
    groundRent: '350',
    expectedRent: '1150',
  },
  {
    address: 'Highclere Grange',
    price: '100000000',
    region: 'england',
    bedrooms: 24,
    type: 'house',
  },
  {
    address: '6 Quay Street',
    price: '410000',
    region: 'ireland',
    type: 'bungalow',
    energyRating: 'B2',
  },
  {
    address: '40 Byres Road',
    price: '240000',
    region: 'scotland',
    offerPrice: '252000',
    expectedRent: '1400',
  },
];

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

async function saveHomes(session, homes) {
  const ids = homes.map(() => randomUUID());
  const edits = homes.flatMap(({ address, price, region, ...fields }, index) => [
    { entity: 'property', key: ids[index], fields: { address, price, region } },
    { entity: 'savedHome', key: ids[index], fields },
  ]);
  await writeRecords(session, edits);
  return ids;
}

async function openSampleHomes(page) {
  await openApp(page, { session: await createSession('priya@example.com'), path: SAVED_PATH });
  await expect(page.getByText('Our homes')).toBeVisible();
}

test('saved homes and Compare', async ({ page }) => {
  await openSampleHomes(page);
  for (const name of [/Alder/, /Linden/, /Mill/])
    await page.getByRole('checkbox', { name }).click();
  await page.getByText('Our homes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'homes-saved');
  await pressButton(page, 'Compare 3 homes');
  await captureScreen(page, 'compare', FULL_HEIGHT);
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: /Orchard/ }).click();
  await pressButton(page, 'Compare 4 homes');
  await captureScreen(page, 'compare-four', FULL_HEIGHT);
  await pressButton(page, /Floor area, not known/);
  await captureScreen(page, 'compare-fill');
  await pressButton(page, /^Close$/);
  await pressButton(page, /Change deposit/);
  await captureScreen(page, 'compare-terms');
});

test('the shared comparison', async ({ page }) => {
  await openSampleHomes(page);
  await pressButton(page, /14 Alder Road/);
  await pressButton(page, /^Compare$/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share as PDF');
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await (await download).path(), 'utf8'));
  const pdf = await printPage.pdf({ path: 'screenshots/comparison.pdf', format: 'A4' });
  expect(pdf.length).toBeGreaterThan(0);
});

test('home detail', async ({ page }) => {
  await openSampleHomes(page);
  await pressButton(page, /14 Alder Road/);
  await captureScreen(page, 'home-detail', FULL_HEIGHT);
  await page.getByText('Edit details').scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-detail-scrolled');
  await pressButton(page, 'Edit details');
  await captureScreen(page, 'home-form-edit', FULL_HEIGHT);
});

test('a listing that is not saved', async ({ page }) => {
  const session = await createAccount();
  const { items } = await callApi('GET', '/properties', session);
  await openApp(page, { session, path: `/properties/${items[1].id}` });
  await expect(page.getByRole('button', { name: 'Save home' })).toBeVisible();
  await captureScreen(page, 'home-detail-unsaved', FULL_HEIGHT);
  await page.route('**/properties/*', (route) =>
    route.request().isNavigationRequest() ? route.continue() : route.abort(),
  );
  await page.reload();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScreen(page, 'home-detail-loading');
  await expect(page.getByText('Couldn’t load this home')).toBeVisible();
  await captureScreen(page, 'home-detail-error');
  await page.unrouteAll();
  await page.goto(`/properties/${randomUUID()}`);
  await expect(page.getByText('This home isn’t available')).toBeVisible();
  await captureScreen(page, 'home-detail-gone');
});

test('a first home, offline', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: SAVED_PATH });
  await expect(page.getByText('No saved homes yet')).toBeVisible();
  await captureScreen(page, 'homes-empty');
  await pressButton(page, 'Add a home yourself');
  await captureScreen(page, 'home-form', FULL_HEIGHT);
  await pressButton(page, 'Save home');
  await captureScreen(page, 'home-form-invalid');
  await setIsOnline(page, false);
  await page.getByLabel('Address').fill('5 Mill Lane');
  await page.getByLabel('Asking price').fill('250k');
  await pressButton(page, 'Save home');
  await captureScreen(page, 'homes-saved-offline');
  await pressButton(page, /5 Mill Lane/);
  await captureScreen(page, 'home-detail-manual');
  await pressButton(page, 'Add a photo');
  await captureScreen(page, 'photo-source');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from your library');
  await (await fileChooser).setFiles('server/dev/pictures/interior_kitchen.webp');
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await captureScreen(page, 'photo-waiting');
});

test('an investor’s mixed shortlist', async ({ page }) => {
  const session = await createAccount({ buyerType: 'investor', firstPurchase: false });
  const ids = await saveHomes(session, EDGE_CASE_HOMES);
  await writeRecords(session, [
    { entity: 'budget', key: 'current', fields: { savings: '80000', isInterestOnly: true } },
    { entity: 'preferences', key: 'current', fields: { quizPriorities: ['space', 'low_bills'] } },
  ]);
  await openApp(page, { session, path: SAVED_PATH });
  await expect(page.getByText('Your homes')).toBeVisible();
  await captureScreen(page, 'homes-saved-manual');
  await page.goto(`/compare/${ids}`);
  await expect(page.getByText('Compare 4 homes')).toBeVisible();
  await captureScreen(page, 'compare-investor', FULL_HEIGHT);
  await page.goto(`/compare/${[ids[0], ids[3]]}`);
  await page.getByRole('switch', { name: 'Differences only' }).click();
  await captureScreen(page, 'compare-differences');
});
