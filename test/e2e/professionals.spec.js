import { randomUUID } from 'node:crypto';

import { createAccount, expect, openApp, test } from './support';

const getButton = (page, name) => page.getByRole('button', { name });

test('a buyer finds a lawyer by device location, which no URL or storage holds', async ({
  page,
}) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 53.42217, longitude: -2.18531 });
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await openApp(page, { session: await createAccount(), path: '/professionals?kind=lawyer' });

  await getButton(page, 'Use my location').click();
  await getButton(page, 'Hannah Okafor, Heaton Law, 0.9 miles, Verified').click();

  await expect(page.getByText('Stockport, SK4 3AB')).toBeVisible();
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  expect([...requestUrls, page.url(), storedText].join()).not.toContain('53.422');
});

test('a new professional completes a profile, and a buyer finds it by postcode', async ({
  page,
  openSecondDevice,
}) => {
  const displayName = `Noor ${randomUUID().slice(0, 6)}`;
  await openApp(page, { session: await createAccount({ role: 'professional', displayName }) });

  await page.getByRole('radio', { name: 'Broker' }).click();
  await page.getByLabel('Firm').fill('Fal Mortgages');
  await page.getByLabel('Area').fill('tr12sq');
  await page.getByLabel('Fees').fill('No fee');
  await page.getByLabel('Regulator number').fill('765432');
  await page.getByLabel('Bio').fill('Mortgages across Cornwall.');
  await getButton(page, 'Save profile').click();
  await expect(page.getByText('You’re listed')).toBeVisible();

  const buyerPage = await openSecondDevice({
    session: await createAccount(),
    path: '/professionals',
  });
  await buyerPage.getByLabel('Postcode or town').fill('TR1');
  await getButton(buyerPage, new RegExp(`^${displayName}, Fal Mortgages, .* mile`)).click();
  await expect(buyerPage.getByText('Not verified')).toBeVisible();
});
