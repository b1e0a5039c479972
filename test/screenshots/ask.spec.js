import {
  callApi,
  createAccount,
  expect,
  openApp,
  setIsOnline,
  test,
  writeRecords,
} from '../e2e/support';
import { API_URL } from '../e2e/support/environment';
import { captureScreen } from './captureScreen';

async function openAsk(page, session) {
  await writeRecords(session, [{ entity: 'journey', key: 'current', fields: { currentStage: 3 } }]);
  await openApp(page, { session, path: '/ask' });
  await expect(page.getByText(/questions left today/)).toBeVisible();
}

async function sendQuestion(page, question, expectedText) {
  await page.getByLabel('Your question').fill(question);
  await page.getByRole('button', { name: 'Send question' }).click();
  await expect(page.getByText(expectedText)).toBeVisible();
}

test('ask answers', async ({ page }) => {
  await openAsk(page, await createAccount());
  await captureScreen(page, 'ask-empty');
  await sendQuestion(page, 'What should we check at a second viewing?', 'Go at a different time');
  await captureScreen(page, 'ask-answer');
  await sendQuestion(page, 'the flat we like has 78 yrs left, should we buy it', 'Find a lawyer');
  await captureScreen(page, 'ask-personal', { isFullHeight: true });
  await sendQuestion(page, 'who won the football', "I don't have a good answer");
  await captureScreen(page, 'ask-declined', { isFullHeight: true });
  await page.getByLabel('Your question').fill('A very long question. '.repeat(47));
  await captureScreen(page, 'ask-too-long');
});

test('ask waiting, failure and offline', async ({ page }) => {
  await openAsk(page, await createAccount());
  const heldRoute = new Promise((resolve) => page.route(`${API_URL}/ask`, resolve));
  await page.getByText('How do I make an offer?').click();
  await captureScreen(page, 'ask-waiting');
  await (await heldRoute).abort();
  await expect(page.getByText("Couldn't answer now")).toBeVisible();
  await captureScreen(page, 'ask-failed');
  await setIsOnline(page, false);
  await page.reload();
  await expect(page.getByText('Ask needs a connection')).toBeVisible();
  await captureScreen(page, 'ask-offline');
});

test('ask daily limit', async ({ page }) => {
  const session = await createAccount();
  const request = { ...session, body: { stageIndex: 3, question: 'What is a property chain?' } };
  await Promise.all(Array.from({ length: 30 }, () => callApi('POST', '/ask', request)));
  await openAsk(page, session);
  await captureScreen(page, 'ask-limit');
});
