import {
  callApi,
  createAccount,
  createSession,
  expect,
  openApp,
  setIsOnline,
  test,
} from '../e2e/support';
import { captureScreen } from './captureScreen';

const BROWSE_PATH = '/homes?view=browse';
const FEED_URL = /\/properties\?/;

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

async function chooseOption(page, buttonName, optionName) {
  await clickButton(page, buttonName);
  await page.getByRole('radio', { name: optionName }).click();
}

async function searchArea(page, area) {
  await clickButton(page, /^Area:/);
  await page.getByLabel('Town or neighbourhood').fill(area);
  await page.getByLabel('Town or neighbourhood').press('Enter');
}

async function openAsPriya(page, path) {
  // Keeps the sample matches unseen for other screenshots.
  await page.route('**/alerts/matches/seen', (route) => route.abort());
  await openApp(page, { session: await createSession('priya@example.com'), path });
}

test('browse', async ({ page }) => {
  await openAsPriya(page, BROWSE_PATH);
  await clickButton(page, 'Area: Any');
  await page.getByLabel('Town or neighbourhood').fill('Sto');
  await expect(page.getByText('Cheadle, Stockport')).toBeVisible();
  await captureScreen(page, 'browse-area');
  await clickButton(page, /^Stockport/);
  await chooseOption(page, 'Bedrooms: Any', '2+ beds');
  await expect(page.getByText(/^\d\d homes ·/)).toBeVisible();
  await captureScreen(page, 'browse', { isFullHeight: true });
  await clickButton(page, 'Price: Any');
  await clickButton(page, 'Up to my budget');
  await captureScreen(page, 'browse-price');
  await clickButton(page, 'Show homes');
  await clickButton(page, 'Sort by');
  await captureScreen(page, 'browse-sort');
});

test('browse in euros, with extreme values and with no results', async ({ page }) => {
  const area = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
  const address = 'The Old Coach House, Plas Newydd Estate, 1240 Ffordd Brynsiencyn';
  const listing = { externalId: 'extreme', address, area, region: 'wales', price: '100000000' };
  await callApi('POST', '/dev/listings', { body: [{ ...listing, listedAt: '2020-01-01' }] });
  await openAsPriya(page, BROWSE_PATH);
  await searchArea(page, 'dublin');
  await expect(page.getByText('in euros')).toBeVisible();
  await captureScreen(page, 'browse-other-currency');
  await searchArea(page, area);
  await expect(page.getByText('1 home ·')).toBeVisible();
  await captureScreen(page, 'browse-extreme');
  await searchArea(page, 'Atlantis');
  await expect(page.getByText('No homes match')).toBeVisible();
  await captureScreen(page, 'browse-empty');
});

test('browse while loading and offline', async ({ page }) => {
  const heldRoutes = [];
  await page.route(FEED_URL, (route) => heldRoutes.push(route));
  await openApp(page, { session: await createAccount(), path: BROWSE_PATH });
  await expect.poll(() => heldRoutes.length).toBe(1);
  await captureScreen(page, 'browse-loading');
  await setIsOnline(page, false);
  await expect(page.getByText('Offline')).toBeVisible();
  await heldRoutes[0].abort();
  await expect(page.getByText('Couldn’t load homes')).toBeVisible();
  await captureScreen(page, 'browse-offline');
});

test('quiz', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/quiz' });
  for (let questionNumber = 1; questionNumber <= 10; questionNumber += 1) {
    await page.getByRole('radio').first().click();
    if ([4, 6, 10].includes(questionNumber)) await captureScreen(page, `quiz-${questionNumber}`);
    await clickButton(page, /^(Next|See my priorities)$/);
  }
  await captureScreen(page, 'quiz-result');
  await clickButton(page, 'Show my best matches');
  await expect(page.getByTestId('listing').first()).toBeVisible();
  await captureScreen(page, 'browse-best-match');
});

test('alerts', async ({ page }) => {
  await openAsPriya(page, '/alerts');
  await expect(page.getByText('New matches')).toBeVisible();
  await captureScreen(page, 'alerts');
  await clickButton(page, /^Cheadle/);
  await captureScreen(page, 'alert-edit');
  await clickButton(page, 'Delete alert');
  await captureScreen(page, 'alert-delete');
});

test('alerts when empty, invalid and offline', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/alerts' });
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await captureScreen(page, 'alerts-empty');
  await clickButton(page, 'New alert');
  await clickButton(page, 'Save alert');
  await captureScreen(page, 'alert-invalid');
  await setIsOnline(page, false);
  await page.reload();
  await expect(page.getByText('Couldn’t load your alerts')).toBeVisible();
  await captureScreen(page, 'alerts-offline');
});
