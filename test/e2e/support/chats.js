import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';

import { callApi, createAccount } from './api';
import { API_URL } from './environment';

/** Returns the session of a new, listed lawyer. Shetland keeps them out of directory tests. */
export async function createLawyer(displayName = 'Nadia Hale') {
  const session = await createAccount({
    role: 'professional',
    displayName,
    region: 'scotland',
    buyerType: null,
    firstPurchase: null,
  });
  const body = {
    kind: 'lawyer',
    firm: 'Hale & Partners',
    area: 'ZE1',
    bio: 'Conveyancing.',
    feeNote: 'Quote on request',
    regulatorNumber: '123456',
  };
  await callApi('PUT', '/me/professional-profile', { token: session.token, body });
  return session;
}

/** Sends `texts` in order over a socket of its own, as another of the user's phones would. */
export async function sendMessages({ token }, threadId, texts) {
  const socket = new WebSocket(`${API_URL.replace('http', 'ws')}/ws?token=${token}`);
  await once(socket, 'open');
  for (const text of texts) {
    const data = { id: randomUUID(), threadId, text };
    socket.send(JSON.stringify({ type: 'message.send', data }));
    await once(socket, 'message');
  }
  socket.close();
}

/** Returns a new buyer, a new lawyer, and their thread, in which the buyer has sent `texts`. */
export async function createThread(texts = ['Hello']) {
  const [buyer, lawyer] = await Promise.all([createAccount(), createLawyer()]);
  const body = { professionalId: lawyer.user.id };
  const { id: threadId } = await callApi('POST', '/threads', { token: buyer.token, body });
  await sendMessages(buyer, threadId, texts);
  return { buyer, lawyer, threadId, path: `/chats/${threadId}` };
}

export function buildPdf(name, sizeBytes = 2048) {
  const buffer = Buffer.alloc(sizeBytes, ' ');
  buffer.write('%PDF-1.7\n');
  return { name, mimeType: 'application/pdf', buffer };
}

/** Picks `file` in a sheet that lists the file sources. */
export async function chooseFile(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles(file);
}

export async function typeAndSend(page, text) {
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
