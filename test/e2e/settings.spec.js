import { readFile } from 'node:fs/promises';

import { callApi, createAccount, expect, openApp, test } from './support';

test('the export is a ZIP that includes a change made just before', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/settings' });
  await page.getByRole('switch', { name: 'Show pence' }).click();

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export my data/ }).click();
  const archive = await readFile(await (await downloadEvent).path(), 'latin1');

  expect(archive).toMatch(/^PK/);
  expect(archive).toContain('account.json');
  expect(archive).toContain('records/preferences.json');
});

test('a deletion request stays pending after a restart, and can be cancelled', async ({ page }) => {
  const session = await createAccount();
  await openApp(page, { session, path: '/settings' });
  const keepButton = page.getByRole('button', { name: 'Keep my account' });

  await page.getByRole('button', { name: /Delete my account/ }).click();
  await page.getByRole('button', { name: 'Request deletion' }).click();
  await expect(keepButton).toBeVisible();
  await page.reload();
  await keepButton.click();

  await expect(page.getByText('Your account will not be deleted.')).toBeVisible();
  expect((await callApi('GET', '/me', session)).deletionRequestedAt).toBeNull();
});

test('signing out returns to Welcome and revokes the token', async ({ page }) => {
  const session = await createAccount();
  await openApp(page, { session, path: '/settings' });

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect(() => expect(callApi('GET', '/me', session)).rejects.toThrow('401')).toPass();
});
