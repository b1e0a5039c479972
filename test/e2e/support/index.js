import { test as baseTest, expect } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

export { expect };
export * from './api';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const offlineContexts = new WeakSet();

function configurePreview(apiUrl) {
  globalThis.GABLE_API_URL = apiUrl;
  globalThis.GABLE_HIDES_TEST_LOGINS = true;
}

/** Runs before every page load, but signs in only on the first, so that signing out lasts. */
function storeSession({ token, user }) {
  if (localStorage.length > 0) return;
  localStorage.setItem('sessionToken', token);
  localStorage.setItem('device/user', JSON.stringify(user));
}

/** Opens the app at `path`, signed in when `session` is given, with an iPhone's safe areas. */
export async function openApp(page, { session, path = '/' } = {}) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript(configurePreview, API_URL);
  if (session) await page.addInitScript(storeSession, session);
  await page.goto(path);
}

/** Switches airplane mode. The app's own files still load, as on a phone, so `reload` restarts it. */
export async function setIsOnline(page, isOnline) {
  const context = page.context();
  if (!offlineContexts.has(context)) {
    offlineContexts.add(context);
    await context.route(`${PREVIEW_URL}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
  }
  await context.setOffline(!isOnline);
}

export const test = baseTest.extend({
  /** Fails the test when the app throws an uncaught error. */
  page: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await runTest(page);
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors).toEqual([]);
  },

  /** Opens the app on another phone: a page with its own storage. Takes `openApp`'s options. */
  openSecondDevice: async ({ browser }, runTest) => {
    const contexts = [];
    await runTest(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await openApp(page, options);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
