import { createAccount, expect, openApp, test } from '../e2e/support';
import { fillNumberField } from '../e2e/support/numberFields';
import { captureScreen } from './captureScreen';

async function openCosts(page) {
  await openApp(page, { session: await createAccount(), path: '/money' });
  await expect(page.getByLabel('Property price')).toBeVisible();
}

/** Sends each edit with a price that the server refuses. */
function sendInvalidPrice(route) {
  const body = route.request().postDataJSON();
  const mutations = body.mutations.map((mutation) => ({ ...mutation, fields: { price: '0' } }));
  return route.continue({ postData: { ...body, mutations } });
}

function failStorageWrites() {
  Storage.prototype.setItem = () => {
    throw new Error('The storage quota is exceeded');
  };
}

function failTokenRead() {
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function getItemExceptToken(key) {
    if (key === 'sessionToken') throw new Error('The token store is unavailable');
    return getItem.call(this, key);
  };
}

test('a failed sync', async ({ page }) => {
  await openCosts(page);
  const json = { code: 'internal_error', message: 'Something went wrong on our side.' };
  await page.route('**/sync', (route) => route.fulfill({ status: 500, json }));
  await fillNumberField(page, 'Property price', '325000');
  await expect(page.getByText('Not synced yet')).toBeVisible();
  await captureScreen(page, 'fault-sync');
});

test('a rejected edit', async ({ page }) => {
  await openCosts(page);
  await page.route('**/sync', sendInvalidPrice);
  await fillNumberField(page, 'Property price', '325000');
  await expect(page.getByText('A change to your budget could not be saved')).toBeVisible();
  await captureScreen(page, 'fault-rejected-edit');
});

test('full storage', async ({ page }) => {
  await openCosts(page);
  await page.evaluate(failStorageWrites);
  await fillNumberField(page, 'Property price', '325000');
  await expect(page.getByText('Could not save to this phone')).toBeVisible();
  await captureScreen(page, 'fault-storage');
});

test('a failed start', async ({ page }) => {
  await page.addInitScript(failTokenRead);
  await openApp(page);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'fault-crash');
});
