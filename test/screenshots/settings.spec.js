import { createAccount, expect, openApp, setIsOnline, test } from '../e2e/support';
import { captureScreen } from './captureScreen';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function openSettings(page, profile) {
  await openApp(page, { session: await createAccount(profile), path: '/settings' });
  await expect(page.getByText('Export my data')).toBeVisible();
}

async function captureSheet(page, rowName, name) {
  await pressButton(page, rowName);
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Close' }).last().click();
}

test('settings', async ({ page }) => {
  await openSettings(page, { displayName: 'Priya Shah' });
  await captureScreen(page, 'settings', { isFullHeight: true });
  await captureSheet(page, /Change your name/, 'settings-name');
  await captureSheet(page, /Buyer type/, 'settings-buyer-type');
  await captureSheet(page, /Guidance, not advice/, 'settings-no-advice');
  await captureSheet(page, /Data credits/, 'settings-credits');
  await pressButton(page, /Privacy/);
  await captureScreen(page, 'privacy', { isFullHeight: true });
});

test('settings deletion and sign-out', async ({ page }) => {
  const displayName = 'Alexandria Featherstonehaugh-Cholmondeley';
  await openSettings(page, { displayName, region: 'northern_ireland' });
  await pressButton(page, /Delete my account/);
  await captureScreen(page, 'settings-deletion');
  await pressButton(page, 'Request deletion');
  await expect(page.getByRole('button', { name: 'Keep my account' })).toBeVisible();
  await captureScreen(page, 'settings-pending', { isFullHeight: true });
  await setIsOnline(page, false);
  await page.getByRole('switch', { name: 'Show pence' }).click();
  await captureScreen(page, 'settings-offline');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('settings of a professional', async ({ page }) => {
  await openSettings(page, { displayName: 'Hannah Okafor', role: 'professional' });
  await captureScreen(page, 'settings-professional', { isFullHeight: true });
});
