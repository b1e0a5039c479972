import { randomUUID } from 'node:crypto';

import { callApi, writeRecords } from './api';

export async function createLinkCode(session) {
  return (await callApi('POST', '/partner/code', session)).code;
}

export async function linkAccounts(codeOwner, partner) {
  const body = { code: await createLinkCode(codeOwner) };
  await callApi('POST', '/partner/link', { token: partner.token, body });
}

/** Adds a home by hand with its buyer's `rating`, and returns its property id. */
export async function saveRatedHome(session, { rating, ...facts }) {
  const key = randomUUID();
  await writeRecords(session, [
    { entity: 'property', key, fields: { price: '285000', region: 'england', ...facts } },
    { entity: 'savedHome', key, fields: { status: 'viewed' } },
    { entity: 'rating', key: `${key}:${session.user.id}`, fields: { value: rating } },
  ]);
  return key;
}
