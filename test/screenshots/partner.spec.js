import {
  callApi,
  createAccount,
  createSession,
  expect,
  openApp,
  setIsOnline,
  test,
} from '../e2e/support';
import { createLinkCode, linkAccounts } from '../e2e/support/partner';
import { captureScreen } from './captureScreen';

test('partner link', async ({ page }) => {
  const codeOwner = await createAccount();
  const expiredCode = await createLinkCode(codeOwner);
  await callApi('POST', '/dev/partner/expire-codes', codeOwner);
  await openApp(page, { session: await createAccount(), path: '/partner' });
  await expect(page.getByRole('heading', { name: 'Buy together' })).toBeVisible();
  await captureScreen(page, 'partner-invite');

  await page.getByRole('button', { name: 'Get a code to send' }).click();
  await expect(page.getByRole('button', { name: 'Copy code' })).toBeVisible();
  await captureScreen(page, 'partner-code');

  await page.getByLabel('Have a code from your partner?').fill(expiredCode);
  await page.getByRole('button', { name: 'Link', exact: true }).click();
  await captureScreen(page, 'partner-confirm');

  await page.getByRole('button', { name: 'Link journeys' }).click();
  await expect(page.getByText('Code expired')).toBeVisible();
  await captureScreen(page, 'partner-code-expired');

  await setIsOnline(page, false);
  await captureScreen(page, 'partner-offline');
});

test('linked partner', async ({ page }) => {
  await openApp(page, { session: await createSession('priya@example.com'), path: '/partner' });
  await expect(page.getByRole('heading', { name: 'You and Tom' })).toBeVisible();
  await captureScreen(page, 'partner-linked', { isFullHeight: true });

  await page.getByRole('button', { name: 'Unlink', exact: true }).click();
  await captureScreen(page, 'partner-unlink');
});

test('newly linked partner who has owned before', async ({ page }) => {
  const session = await createAccount();
  const displayName = 'Maximiliana Featherstonehaugh-Okonkwo';
  const partner = await createAccount({
    displayName,
    buyerType: 'moving_up',
    firstPurchase: false,
  });
  await openApp(page, { session, path: '/partner' });
  await expect(page.getByRole('heading', { name: 'Buy together' })).toBeVisible();

  await linkAccounts(session, partner);

  await expect(page.getByText('No homes yet')).toBeVisible();
  await captureScreen(page, 'partner-relief-off');
});
