import { createAccount, createSession, expect, openApp, setIsOnline, test } from '../e2e/support';
import { createProfessional } from '../e2e/support/professionals';
import { captureScreen } from './captureScreen';

const LONG_PROFILE = {
  displayName: 'Dr Alexandria Featherstonehaugh-Cholmondeley',
  firm: 'Featherstonehaugh, Cholmondeley & Partners Chartered Surveyors LLP',
  feeNote: 'Level 2 from £1,250 and level 3 from £100,000,000, depending on the size of the castle',
  area: 'Kirkwall',
};

const getButton = (page, name) => page.getByRole('button', { name });

async function searchPlace(page, place, expectedText) {
  await page.getByLabel('Postcode or town').fill(place);
  await page.getByLabel('Postcode or town').blur();
  await expect(page.getByText(expectedText).first()).toBeVisible();
}

test('directory', async ({ page }) => {
  await createProfessional(LONG_PROFILE);
  await openApp(page, { session: await createAccount(), path: '/professionals?kind=lawyer' });
  await expect(page.getByText('Across England')).toBeVisible();
  await captureScreen(page, 'professionals-region');
  await getButton(page, 'Use my location').click();
  await expect(page.getByText('Location is off for Gable')).toBeVisible();
  await captureScreen(page, 'professionals-location-denied');
  await searchPlace(page, 'SK4 4NX', 'Heaton Law · 0.9 miles');
  await captureScreen(page, 'professionals');
  await getButton(page, 'Distance, 10 miles').click();
  await captureScreen(page, 'professionals-distance');
  await getButton(page, 'Close').click();
  for (const [name, screenshot] of [
    ['Hannah Okafor, Heaton Law', 'professional-verified'],
    ['Sam Whitlock, Whitlock', 'professional-not-verified'],
  ]) {
    await getButton(page, name).click();
    await expect(page.getByText('Regulator number')).toBeVisible();
    await captureScreen(page, screenshot);
    await getButton(page, 'Back').click();
  }
  await searchPlace(page, 'stokport', 'We couldn’t find');
  await captureScreen(page, 'professionals-unknown-place');
  await searchPlace(page, 'Newport', 'No lawyers this close');
  await captureScreen(page, 'professionals-empty');
  await page.getByRole('tab', { name: 'Surveyors' }).click();
  await searchPlace(page, 'Kirkwall', LONG_PROFILE.displayName);
  await captureScreen(page, 'professionals-long-names');
  await getButton(page, `${LONG_PROFILE.displayName},`).first().click();
  await expect(page.getByText('Regulator number')).toBeVisible();
  await captureScreen(page, 'professional-long-names');
});

test('directory without a server', async ({ page }) => {
  const session = await createAccount();
  await page.route('**/professionals/search', () => {});
  await openApp(page, { session, path: '/professionals' });
  await expect(page.getByLabel('Postcode or town')).toBeVisible();
  await captureScreen(page, 'professionals-loading');
  await page.unroute('**/professionals/search');
  await setIsOnline(page, false);
  await page.getByRole('tab', { name: 'Lawyers' }).click();
  await expect(page.getByText('Couldn’t load professionals')).toBeVisible();
  await captureScreen(page, 'professionals-offline');
  await setIsOnline(page, true);
  await page.goto(`/professionals/${session.user.id}`);
  await expect(page.getByText('No longer listed')).toBeVisible();
  await captureScreen(page, 'professional-unlisted');
});

test('new professional', async ({ page }) => {
  const session = await createAccount({ role: 'professional', displayName: 'Noor Haddad' });
  await openApp(page, { session });
  await expect(page.getByLabel('Firm')).toBeVisible();
  await captureScreen(page, 'profile-editor-new');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile-empty');
  await getButton(page, 'Set up your profile').click();
  await page.getByRole('radio', { name: 'Broker' }).click();
  await page.getByLabel('Area').fill('manchster');
  await getButton(page, 'Save profile').click();
  await expect(page.getByText('Did you mean Manchester?')).toBeVisible();
  await captureScreen(page, 'profile-editor-error');
  await page.getByLabel('Area').fill('Manchester');
  await getButton(page, 'Save profile').click();
  await expect(page.getByText('Buyers can’t find you')).toBeVisible();
  await captureScreen(page, 'profile-incomplete');
});

test('verified professional', async ({ page }) => {
  await openApp(page, { session: await createSession('hannah@example.com'), path: '/profile' });
  await expect(page.getByText('You’re listed')).toBeVisible();
  await captureScreen(page, 'profile');
  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'profile-editor');
  await page.getByLabel('Firm').fill('Heaton Law LLP');
  await getButton(page, 'Save profile').click();
  await captureScreen(page, 'profile-editor-clear-verification');
});

test('notification settings', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/settings/notifications' });
  await page.getByRole('switch', { name: 'Alert matches' }).click();
  await captureScreen(page, 'notification-settings');
  await setIsOnline(page, false);
  await captureScreen(page, 'notification-settings-offline');
});

test('notifications blocked on the phone', async ({ page }) => {
  await page.addInitScript(() => {
    globalThis.GABLE_BLOCKS_NOTIFICATIONS = true;
  });
  await openApp(page, { session: await createAccount(), path: '/settings/notifications' });
  await expect(page.getByRole('button', { name: 'Open phone settings' })).toBeVisible();
  await captureScreen(page, 'notification-settings-blocked');
});
