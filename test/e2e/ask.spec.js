import { createAccount, expect, openApp, test, writeRecords } from './support';

async function openAskAtSurveys(page) {
  const session = await createAccount();
  await writeRecords(session, [{ entity: 'journey', key: 'current', fields: { currentStage: 5 } }]);
  await openApp(page, { session, path: '/ask' });
  await expect(page.getByText('Your stage: Surveys')).toBeVisible();
}

async function sendQuestion(page, question) {
  await page.getByLabel('Your question').fill(question);
  await page.getByRole('button', { name: 'Send question' }).click();
}

test('acceptance check 12: a survey question is answered and ends with the disclaimer', async ({
  page,
}) => {
  await openAskAtSurveys(page);

  await sendQuestion(page, 'Which survey do I need?');

  const answer = page.getByText('The right survey depends').locator('..');
  await expect(answer).toContainText('A homebuyer survey');
  await expect(answer).toHaveText(/not financial, legal or tax advice\. .+ professional\.$/);
  await expect(page.getByText('29 of 30 questions left today')).toBeVisible();
});

test('a personal question leads to the directory of that kind of professional', async ({
  page,
}) => {
  await openAskAtSurveys(page);

  await sendQuestion(page, 'survey found damp in 2 rooms, should we walk away');
  await page.getByRole('button', { name: 'Find a surveyor' }).click();

  await expect(page.getByRole('tab', { name: 'Surveyors', selected: true })).toBeVisible();
});
