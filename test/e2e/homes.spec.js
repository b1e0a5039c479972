import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createAccount, expect, openApp, setIsOnline, test, writeRecords } from './support';
import { fillNumberField } from './support/numberFields';

const SAVED_PATH = '/homes?view=saved';
const PICTURE_PATH = 'server/dev/pictures/interior_kitchen.webp';

async function addHome(page, { address, price, region }) {
  await page.getByRole('button', { name: 'Add a home', exact: true }).click();
  await page.getByLabel('Address').fill(address);
  await fillNumberField(page, 'Asking price', price);
  if (region) {
    await page.getByRole('button', { name: /^Region/ }).click();
    await page.getByRole('radio', { name: region }).click();
  }
  await page.getByRole('button', { name: 'Save home' }).click();
  await expect(page.getByText(address)).toBeVisible();
}

const countLoadedImages = (page) =>
  page
    .locator('img[src^="blob:"]')
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);

test('adds three homes, compares them, fills a gap and shares the result', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: SAVED_PATH });
  await addHome(page, { address: '14 Alder Road', price: '£325,000' });
  await addHome(page, { address: '8 Linden Avenue', price: '335k' });
  await addHome(page, { address: '2 Usk View', price: '300 000', region: 'Wales' });
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await page.getByRole('button', { name: 'Compare 3 homes' }).click();

  await expect(page.getByLabel('Alder Road, LTT / Stamp duty, £1,250, best in row')).toBeVisible();
  await expect(page.getByLabel('Usk View, LTT / Stamp duty, £4,500')).toBeVisible();

  await page.getByLabel('Usk View, Council tax, not known').click();
  await fillNumberField(page, 'Council tax a year', '1,800');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByLabel('Usk View, Council tax, £150')).toBeVisible();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as PDF' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('8 Linden Avenue');
});

test('a home added offline survives a restart and reaches a second device', async ({
  page,
  openSecondDevice,
}) => {
  const session = await createAccount();
  await openApp(page, { session, path: SAVED_PATH });
  await expect(page.getByText('No saved homes yet')).toBeVisible();
  await setIsOnline(page, false);

  await addHome(page, { address: '3 Orchard Close', price: '310,000' });
  await page.reload();
  await expect(page.getByText('3 Orchard Close')).toBeVisible();
  await setIsOnline(page, true);

  const secondPage = await openSecondDevice({ session, path: SAVED_PATH });
  await expect(secondPage.getByText('3 Orchard Close')).toBeVisible();
});

test('a photo added offline uploads later, shows on a second device and can be deleted', async ({
  page,
  openSecondDevice,
}) => {
  const session = await createAccount();
  const key = randomUUID();
  await writeRecords(session, [
    {
      entity: 'property',
      key,
      fields: { address: '5 Mill Lane', price: '250000', region: 'england' },
    },
    { entity: 'savedHome', key, fields: { status: 'viewed' } },
  ]);
  const path = `/properties/${key}`;
  await openApp(page, { session, path });
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await setIsOnline(page, false);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your library' }).click();
  await (await fileChooser).setFiles(PICTURE_PATH);
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await page.reload();
  await expect.poll(() => countLoadedImages(page)).toBeGreaterThan(0);
  await setIsOnline(page, true);

  const secondPage = await openSecondDevice({ session, path });
  await expect.poll(() => countLoadedImages(secondPage)).toBeGreaterThan(0);
  await secondPage.getByRole('button', { name: 'Delete this photo' }).click();
  await secondPage.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('1 of 1')).toBeHidden();
});
