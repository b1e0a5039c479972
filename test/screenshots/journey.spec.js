import { randomUUID } from 'node:crypto';

import { getJourneyProfile, listTasks } from '../../src/lib/journey';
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

const FULL_HEIGHT = { isFullHeight: true };
const DAY_MS = 24 * 60 * 60 * 1000;

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

test('journey in progress', async ({ page }) => {
  await openApp(page, { session: await createSession('priya@example.com') });
  await expect(page.getByText('Up next')).toBeVisible();
  await captureScreen(page, 'home', FULL_HEIGHT);

  await page.getByRole('tab', { name: 'Journey' }).click();
  await captureScreen(page, 'journey', FULL_HEIGHT);

  await clickButton(page, /^3\. Searching/);
  await captureScreen(page, 'stage', FULL_HEIGHT);

  await clickButton(page, /^Make an offer/);
  await captureScreen(page, 'task-sheet');

  await clickButton(page, 'Close');
  await clickButton(page, 'Back');
  await clickButton(page, /^1\. Budgeting/);
  await captureScreen(page, 'stage-done', FULL_HEIGHT);
});

test('new journey', async ({ page }) => {
  await openApp(page, { session: await createAccount() });
  await expect(page.getByText('Up next')).toBeVisible();
  await captureScreen(page, 'home-new');

  await clickButton(page, 'Next step');
  await captureScreen(page, 'task-next-step');

  await clickButton(page, 'Delete task');
  await setIsOnline(page, false);
  await captureScreen(page, 'stage-offline-undo');

  await clickButton(page, 'Add a task');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await page.getByRole('radiogroup', { name: 'Reminder day' }).getByText('Today').click();
  await page.getByRole('radio', { name: 'Choose another time' }).click();
  await page.locator('input[type="time"]').fill('00:00');
  await clickButton(page, 'Save task');
  await captureScreen(page, 'task-errors');
});

test('long text and large figures', async ({ page }) => {
  const session = await createAccount({ displayName: 'Oluwadamilola Featherstonehaugh' });
  const title =
    'Ask the managing agent for the last three years of service charge accounts and any planned major works to the roof';
  const dueAt = new Date(Date.now() - 3 * DAY_MS).toISOString();
  await writeRecords(session, [
    {
      entity: 'budget',
      key: 'current',
      fields: { price: '100000000', depositPct: '100', savings: '100000000' },
    },
    { entity: 'task', key: randomUUID(), fields: { stageIndex: 1, title, dueAt } },
  ]);
  await openApp(page, { session });
  await expect(page.getByText('Reminders')).toBeVisible();
  await captureScreen(page, 'home-long-text', FULL_HEIGHT);
});

test('reminders switched off', async ({ page }) => {
  const session = await createAccount();
  const remindAt = new Date(Date.now() + DAY_MS).toISOString();
  await writeRecords(session, [
    { entity: 'task', key: 'starter.check_credit', fields: { remindAt } },
  ]);
  await callApi('PATCH', '/me/notification-settings', {
    token: session.token,
    body: { reminder: false },
  });
  await openApp(page, { session, path: '/stages/1?taskKey=starter.check_credit' });
  await expect(page.getByRole('dialog').getByText('Reminders are switched off')).toBeVisible();
  await captureScreen(page, 'task-reminders-off');
});

test('finished journey', async ({ page }) => {
  const session = await createAccount();
  const tasks = listTasks({
    records: {},
    profile: getJourneyProfile(session.user),
    getTemplateText: () => ({}),
  });
  await writeRecords(
    session,
    tasks.map(({ key }) => ({ entity: 'task', key, fields: { done: true } })),
  );
  await openApp(page, { session });
  await expect(page.getByText('The keys are yours')).toBeVisible();
  await captureScreen(page, 'home-finished');
});
