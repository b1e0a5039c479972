import { once } from 'node:events';
import { WebSocket } from 'ws';

import { callApi, createAccount, expect, openApp, test } from './support';
import { API_URL } from './support/environment';
import { createProfessional } from './support/professionals';

async function sendMessage({ token }, professional, text) {
  const body = { professionalId: professional.user.id };
  const thread = await callApi('POST', '/threads', { token, body });
  const socket = new WebSocket(`${API_URL.replace('http', 'ws')}/ws?token=${token}`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'message.send', data: { threadId: thread.id, text } }));
  await once(socket, 'message');
  socket.close();
  return thread;
}

/** Opens the app, and waits for the first response of its collection. */
async function openAndCollect(page, open) {
  const collection = page.waitForResponse('**/push/installations/*/notifications');
  await open();
  return (await collection).json();
}

test('a message sent while the app is closed is shown once, and opens its thread', async ({
  page,
}) => {
  const professional = await createProfessional();
  await openAndCollect(page, () => openApp(page, { session: professional }));
  await page.close();
  const thread = await sendMessage(await createAccount(), professional, 'Are you free on Friday?');

  const reopenedPage = await page.context().newPage();
  await openApp(reopenedPage, { path: '/profile' });
  await reopenedPage.getByTestId('notification').click();

  await expect(reopenedPage).toHaveURL(`/chats/${thread.id}`);
  expect(await openAndCollect(reopenedPage, () => reopenedPage.reload())).toEqual({ items: [] });
});
