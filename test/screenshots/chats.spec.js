import {
  callApi,
  createAccount,
  createSession,
  expect,
  openApp,
  setIsOnline,
  test,
} from '../e2e/support';
import {
  buildPdf,
  chooseFile,
  createLawyer,
  createThread,
  typeAndSend,
} from '../e2e/support/chats';
import { API_URL } from '../e2e/support/environment';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Alexandra Featherstonehaugh-Cholmondeley';
const SERVER_ERROR = {
  code: 'internal_error',
  message: 'Something went wrong on our side. Try again.',
};

const pressButton = (page, name) => page.getByRole('button', { name }).click();

/** `getReply` may answer a frame itself. Read receipts are dropped, to leave the samples unread. */
function interceptFrames(page, getReply = () => null) {
  return page.routeWebSocket(/\/ws\?/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((text) => {
      const frame = JSON.parse(text);
      const reply = getReply(frame);
      if (reply) socket.send(JSON.stringify(reply));
      else if (frame.type !== 'thread.read') server.send(text);
    });
  });
}

/** Captures a screen while its request to `url` is pending, and again after it has failed. */
async function captureLoadStates(page, name, { url, ...options }) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(url, (route) =>
    failure.then(() => route.fulfill({ status: 400, json: SERVER_ERROR })),
  );
  await openApp(page, options);
  await expect(page.getByLabel('Loading').last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, `${name}-error`);
}

test('buyer chats', async ({ page }) => {
  await interceptFrames(page);
  await openApp(page, { session: await createSession('priya@example.com'), path: '/chats' });
  await expect(page.getByText('Aisha Rahman')).toBeVisible();
  await captureScreen(page, 'chats');
  await pressButton(page, /Hannah Okafor/);
  await expect(page.getByText('Here it is, thank you.')).toBeVisible();
  await captureScreen(page, 'chat');
  await pressButton(page, 'Attach a file');
  await captureScreen(page, 'chat-attach');
  await pressButton(page, 'From your Documents');
  await captureScreen(page, 'chat-attach-document');
  await pressButton(page, /Passport/);
  await page.getByRole('textbox').fill('And my passport. Tom will send his own this evening.');
  await captureScreen(page, 'chat-draft');
  await pressButton(page, 'Chat options');
  await captureScreen(page, 'chat-options');
  await pressButton(page, 'Block this chat');
  await captureScreen(page, 'chat-block');
});

test('inbox', async ({ page }) => {
  await interceptFrames(page);
  await openApp(page, { session: await createSession('hannah@example.com') });
  await expect(page.getByText('Ellie Brandt')).toBeVisible();
  await captureScreen(page, 'inbox');
  await pressButton(page, /Priya/);
  await expect(page.getByText('Here it is, thank you.')).toBeVisible();
  await captureScreen(page, 'inbox-chat');
});

test('empty inbox', async ({ page }) => {
  await openApp(page, { session: await createLawyer() });
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('new chat', async ({ page }) => {
  const lawyer = await createLawyer(LONG_NAME);
  const session = await createSession('priya@example.com');
  await openApp(page, { session, path: `/new-chat/${lawyer.user.id}` });
  await expect(page.getByText('Say hello')).toBeVisible();
  await captureScreen(page, 'new-chat');
  await page.getByRole('switch').click();
  await captureScreen(page, 'new-chat-summary');
});

test('unsent messages', async ({ page }) => {
  const { buyer, path } = await createThread(['Could you start the searches this week?']);
  await interceptFrames(page, ({ type, data }) =>
    type === 'message.send'
      ? { type: 'error', data: { ...SERVER_ERROR, requestId: data.id } }
      : null,
  );
  await openApp(page, { session: buyer, path });
  await typeAndSend(page, 'The seller wants to exchange by March.');
  await expect(page.getByText(/Not sent/)).toBeVisible();
  await captureScreen(page, 'chat-failed');
  await setIsOnline(page, false);
  await pressButton(page, 'Attach a file');
  await chooseFile(page, buildPdf('Memorandum of sale for 14 Alder Road, Heaton Moor.pdf', 412000));
  await expect(page.getByRole('button', { name: 'Remove attachment' })).toBeVisible();
  await pressButton(page, 'Send');
  await captureScreen(page, 'chat-offline');
});

test('closed chats', async ({ page }) => {
  const { buyer, threadId, path } = await createThread(['Could you start the searches this week?']);
  await callApi('PUT', `/threads/${threadId}/block`, buyer);
  await openApp(page, { session: buyer, path });
  await expect(page.getByRole('button', { name: 'Unblock' })).toBeVisible();
  await captureScreen(page, 'chat-blocked');
  const { items } = await callApi('GET', '/threads', buyer);
  const json = { items: [{ ...items[0], counterpart: null }] };
  await page.route('**/threads', (route) => route.fulfill({ json }));
  await page.reload();
  await expect(page.getByText(/has been deleted/)).toBeVisible();
  await captureScreen(page, 'chat-deleted-account');
});

test('empty chats', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/chats' });
  await expect(page.getByText('No chats yet')).toBeVisible();
  await captureScreen(page, 'chats-empty');
  await setIsOnline(page, false);
  await captureScreen(page, 'chats-offline');
});

test('chats load states', async ({ page }) => {
  const session = await createAccount();
  await captureLoadStates(page, 'chats', { url: '**/threads', session, path: '/chats' });
});

test('chat load states', async ({ page }) => {
  const { buyer, path } = await createThread();
  await captureLoadStates(page, 'chat', { url: '**/messages*', session: buyer, path });
});

test('documents load states', async ({ page }) => {
  const url = `${API_URL}/documents`;
  await captureLoadStates(page, 'documents', {
    url,
    session: await createAccount(),
    path: '/documents',
  });
});

test('documents', async ({ page }) => {
  await openApp(page, { session: await createSession('priya@example.com'), path: '/documents' });
  await expect(page.getByText('Passport.jpg')).toBeVisible();
  await captureScreen(page, 'documents');
  await pressButton(page, 'Actions for Payslips.pdf');
  await captureScreen(page, 'document-actions-partner');
  await pressButton(page, 'Close');
  const steps = { edit: 'Rename or move', send: 'Send in a chat', delete: 'Delete' };
  for (const [step, name] of Object.entries(steps)) {
    await pressButton(page, 'Actions for Alder Road floor plan.png');
    if (step === 'edit') await captureScreen(page, 'document-actions');
    await pressButton(page, name);
    await captureScreen(page, `document-${step}`);
    await pressButton(page, 'Close');
  }
  await pressButton(page, /Open Passport/);
  await expect(page.getByRole('img', { name: 'Passport.jpg' })).toBeVisible();
  await captureScreen(page, 'document-viewer');
  await pressButton(page, 'Back');
  await setIsOnline(page, false);
  await pressButton(page, /Open Passport/);
  await expect(page.getByText('Couldn’t open this file')).toBeVisible();
  await captureScreen(page, 'document-viewer-error');
});

test('upload', async ({ page }) => {
  await openApp(page, { session: await createAccount(), path: '/documents' });
  await expect(page.getByText('No documents yet')).toBeVisible();
  await captureScreen(page, 'documents-empty');
  await pressButton(page, 'Upload a file');
  await chooseFile(page, { ...buildPdf('Notes.pdf'), buffer: Buffer.from('Plain text') });
  await expect(page.getByText(/isn’t a PDF/)).toBeVisible();
  await captureScreen(page, 'upload-refused');
  await chooseFile(page, buildPdf('Homebuyer report.pdf', 2_400_000));
  await expect(page.getByLabel('Stage')).toBeVisible();
  await captureScreen(page, 'upload-form');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 300_000,
  });
  await page.getByRole('button', { name: 'Upload', exact: true }).click();
  await expect(page.getByText(/Uploading, [1-9]\d%/)).toBeVisible();
  await captureScreen(page, 'upload-progress');
});
