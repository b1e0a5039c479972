import { randomUUID } from 'node:crypto';

import { STARTER_TEMPLATES } from '../../src/lib/journey/starterTemplates';
import {
  callApi,
  createAccount,
  createEmail,
  createSession,
  expect,
  openApp,
  setIsOnline,
  test,
  writeRecords,
} from './support';

const buildTaskEdit = (key, fields) => ({ entity: 'task', key, fields });

async function fetchRecords({ token }, entity) {
  const { changes } = await callApi('POST', '/sync', {
    token,
    body: { cursor: null, mutations: [] },
  });
  return changes.filter((change) => change.entity === entity).map(({ fields }) => fields);
}

test('acceptance check 1: onboarding gives seven unstarted stages, and no homes or documents', async ({
  page,
}) => {
  await openApp(page, { session: await createSession(createEmail()) });
  await page.getByLabel('Your name').fill('Alex');
  for (const choice of ['I am buying', 'My first home', 'England', 'Yes, the first']) {
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('radio', { name: choice }).click();
  }
  await page.getByRole('button', { name: 'Get started' }).click();

  await page.getByRole('tab', { name: 'Journey' }).click();
  await expect(page.getByRole('button', { name: /^\d\. .*Not started/ })).toHaveCount(7);
  await expect(page.getByRole('button', { name: /Current stage/ })).toContainText('Budgeting');

  await page.getByRole('tab', { name: 'Homes' }).click();
  await page.getByRole('tab', { name: /^Saved/ }).click();
  await expect(page.getByText('No saved homes yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Home', exact: true }).click();
  await page.getByRole('button', { name: /^Documents/ }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('acceptance check 5: ticking both tasks finishes the stage and Home shows the next task', async ({
  page,
}) => {
  const session = await createAccount();
  const titles = ['Count the savings', 'Ask about the gift'];
  await writeRecords(session, [
    ...STARTER_TEMPLATES.filter(({ stageIndex }) => stageIndex === 1).map(({ key }) =>
      buildTaskEdit(key, { isDeleted: true }),
    ),
    ...titles.map((title) => buildTaskEdit(randomUUID(), { stageIndex: 1, title })),
  ]);
  await openApp(page, { session, path: '/stages/1' });

  for (const name of titles) await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText('Budgeting is done')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Stage 2 of 7')).toBeVisible();
  await expect(page.getByText('Gather payslips, statements and ID')).toBeVisible();
  await expect.poll(() => fetchRecords(session, 'stage')).toContainEqual({ status: 'done' });
});

test('acceptance check 11: a task added offline appears at once and syncs on reconnection', async ({
  page,
}) => {
  const session = await createAccount();
  await openApp(page, { session, path: '/stages/3' });
  await expect(page.getByText('Checklist')).toBeVisible();
  await setIsOnline(page, false);

  await page.getByRole('button', { name: 'Add a task' }).click();
  await page.getByRole('textbox', { name: 'Task' }).fill('Visit the street at night');
  await page.getByRole('button', { name: 'Save task' }).click();
  await expect(page.getByRole('checkbox', { name: 'Visit the street at night' })).toBeVisible();
  expect(await fetchRecords(session, 'task')).toEqual([]);
  await setIsOnline(page, true);

  await expect
    .poll(() => fetchRecords(session, 'task'))
    .toEqual([expect.objectContaining({ title: 'Visit the street at night', stageIndex: 3 })]);
});

test('the next step opens its tool', async ({ page }) => {
  await openApp(page, { session: await createAccount() });

  await page.getByRole('button', { name: 'Next step' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Open Afford' }).click();

  await expect(page.getByRole('tab', { name: 'Afford' })).toHaveAttribute('aria-selected', 'true');
});

test('a reminder fires, and tapping it opens the task', async ({ page }) => {
  const session = await createAccount();
  const remindAt = new Date(Date.now() + 60 * 60 * 1000);
  await writeRecords(session, [
    buildTaskEdit('starter.book_survey', { remindAt: remindAt.toISOString() }),
  ]);
  await openApp(page, { session });
  await expect(page.getByRole('checkbox', { name: 'Book a survey' })).toBeVisible();

  await page.clock.setSystemTime(remindAt);
  await page.getByTestId('notification').click();

  await expect(page.getByRole('textbox', { name: 'Task' })).toHaveValue('Book a survey');
});

test('changing region swaps only the starter tasks that are unedited', async ({ page }) => {
  const session = await createAccount();
  await writeRecords(session, [buildTaskEdit('starter.order_searches', { done: true })]);
  await openApp(page, { session, path: '/stages/4' });
  await expect(page.getByRole('checkbox', { name: 'Instruct a conveyancer' })).toBeVisible();

  const { displayName, role, buyerType, firstPurchase } = session.user;
  await callApi('PUT', '/me', {
    token: session.token,
    body: { displayName, role, buyerType, firstPurchase, region: 'scotland' },
  });

  await expect(page.getByRole('checkbox', { name: 'Agree the date of entry' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Instruct a conveyancer' })).toBeHidden();
  await expect(page.getByRole('checkbox', { name: 'Order the searches' })).toBeChecked();
});
