import { readFile } from 'node:fs/promises';

import { callApi, createAccount, expect, openApp, setIsOnline, test } from './support';
import {
  buildPdf,
  chooseFile,
  createLawyer,
  createThread,
  sendMessages,
  typeAndSend,
} from './support/chats';

/** `texts` are oldest first. The list is inverted, so its elements are newest first. */
const expectMessages = (page, texts) =>
  expect(page.getByTestId('message-text')).toHaveText([...texts].reverse());

/** Relays the app's socket. While `isDroppingReplies`, the server's frames are lost. */
async function interceptSocket(page) {
  const relay = { isDroppingReplies: false, isRefusing: false };
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    if (relay.isRefusing) return socket.close();
    const server = socket.connectToServer();
    server.onMessage((frame) => relay.isDroppingReplies || socket.send(frame));
    relay.closeSocket = () => socket.close();
  });
  return relay;
}

test('acceptance check 10: a PDF sent to a lawyer reaches the inbox and is filed under Legal', async ({
  page,
  openSecondDevice,
}) => {
  const [buyer, lawyer] = await Promise.all([createAccount(), createLawyer()]);
  const pdf = buildPdf('Proof of deposit.pdf');
  const lawyerPage = await openSecondDevice({ session: lawyer });
  await expect(lawyerPage.getByText('No messages yet')).toBeVisible();
  await openApp(page, { session: buyer, path: `/new-chat/${lawyer.user.id}` });

  await page.getByRole('button', { name: 'Attach a file' }).click();
  await chooseFile(page, pdf);
  await expect(page.getByRole('button', { name: 'Remove attachment' })).toBeVisible();
  await typeAndSend(page, 'Here is my deposit.');

  await lawyerPage.getByRole('button', { name: /Alex, 1 unread message, Here is my/ }).click();
  await expect(page.getByText(/Filed in Documents › Legal · [\d:]+ · Read/)).toBeVisible();
  await lawyerPage.getByRole('button', { name: 'Open Proof of deposit.pdf' }).click();
  const download = lawyerPage.waitForEvent(
    'download',
    (item) => item.suggestedFilename() === pdf.name,
  );
  await lawyerPage.getByRole('button', { name: 'Share or save a copy' }).click();
  expect(await readFile(await (await download).path())).toEqual(pdf.buffer);

  await page.goto('/documents');
  await expect(page.getByRole('heading', { name: 'Legal' })).toBeVisible();
  await expect(page.getByTestId('stage-4-documents')).toContainText('Proof of deposit.pdf');
});

test('a dropped socket mid-conversation loses, doubles and reorders nothing', async ({
  page,
  openSecondDevice,
}) => {
  const { buyer, lawyer, path } = await createThread(['One']);
  const relay = await interceptSocket(page);
  const lawyerPage = await openSecondDevice({ session: lawyer, path });
  await openApp(page, { session: buyer, path });
  await expect(page.getByText(/Read/)).toBeVisible();

  relay.isDroppingReplies = true;
  await typeAndSend(page, 'Two');
  await expectMessages(lawyerPage, ['One', 'Two']);
  await typeAndSend(lawyerPage, 'Three');
  await typeAndSend(page, 'Four');
  relay.isRefusing = true;
  await relay.closeSocket();
  await expect(page.getByText('Offline')).toBeVisible();
  await typeAndSend(page, 'Five');
  Object.assign(relay, { isRefusing: false, isDroppingReplies: false });

  await expectMessages(lawyerPage, ['One', 'Two', 'Three', 'Four', 'Five']);
  await expectMessages(page, ['One', 'Two', 'Three', 'Four', 'Five']);
  await expect(page.getByText('Sending…')).toHaveCount(0);
});

test('an attachment queued offline is sent after a restart', async ({ page }) => {
  const { buyer, threadId, path } = await createThread();
  await openApp(page, { session: buyer, path });
  await expectMessages(page, ['Hello']);
  await setIsOnline(page, false);
  await page.getByRole('button', { name: 'Attach a file' }).click();
  await chooseFile(page, buildPdf('Payslip.pdf'));
  await expect(page.getByRole('button', { name: 'Remove attachment' })).toBeVisible();
  await typeAndSend(page, 'Attached');
  await expect(page.getByText('Sending…')).toBeVisible();

  await page.reload();
  await setIsOnline(page, true);

  await expect(page.getByText(/Filed in Documents › Legal · [\d:]+ · Sent/)).toBeVisible();
  const { items } = await callApi('GET', `/threads/${threadId}/messages`, buyer);
  expect(items.map(({ document }) => document?.name)).toEqual([undefined, 'Payslip.pdf']);
});

test('scrolling up loads older history', async ({ page }) => {
  const { buyer, lawyer, threadId, path } = await createThread(['The first message']);
  await sendMessages(
    lawyer,
    threadId,
    Array.from({ length: 55 }, (_, index) => `Reply ${index}`),
  );
  await openApp(page, { session: buyer, path });
  await page.getByText('Reply 54').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('The first message')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [50] });
});

test('a document is uploaded, renamed, moved, sent and deleted', async ({
  page,
  openSecondDevice,
}) => {
  const { buyer, lawyer, path } = await createThread();
  const lawyerPage = await openSecondDevice({ session: lawyer, path });
  const selectAction = async (name) => {
    await page.getByRole('button', { name: /^Actions for/ }).click();
    await page.getByRole('button', { name }).click();
  };
  await openApp(page, { session: buyer, path: '/documents' });

  await page.getByRole('button', { name: 'Upload a file' }).click();
  await chooseFile(page, buildPdf('Relevé "mars" 🏠.PDF'));
  await page.getByLabel('Stage').selectOption({ label: 'Mortgage' });
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await expect(page.getByTestId('stage-2-documents')).toContainText('Relevé "mars" 🏠.pdf');

  await selectAction('Rename or move');
  await page.getByLabel('Name', { exact: true }).fill('Statement');
  await page.getByLabel('Stage').selectOption({ label: 'Closing' });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByTestId('stage-6-documents')).toContainText('Statement.pdf');

  await selectAction('Send in a chat');
  await page.getByRole('button', { name: /Nadia Hale/ }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(lawyerPage.getByRole('button', { name: 'Open Statement.pdf' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await selectAction('Delete');
  await page.getByRole('button', { name: 'Delete file' }).click();
  await expect(page.getByText('No documents yet')).toBeVisible();
  await expect(lawyerPage.getByText('This file was removed').last()).toBeVisible();
});
