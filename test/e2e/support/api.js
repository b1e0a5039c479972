import { randomUUID } from 'node:crypto';

import { API_URL } from './environment';

const DEFAULT_PROFILE = {
  displayName: 'Alex',
  role: 'buyer',
  buyerType: 'first_time',
  region: 'england',
  firstPurchase: true,
};

/** Calls the real server and returns the JSON body. Throws on an error status. */
export async function callApi(method, path, { token, body } = {}) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

export const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Returns `{token, user}` for a sample account. Tests that change data use `createAccount`. */
export const createSession = (email) => callApi('POST', '/dev/sign-in', { body: { email } });

/** Returns `{token, user}` for a new, onboarded account. */
export async function createAccount(profile) {
  const { token } = await createSession(createEmail());
  const user = await callApi('PUT', '/me', { token, body: { ...DEFAULT_PROFILE, ...profile } });
  return { token, user };
}

/** Writes `{entity, key, fields}` edits as another of the user's phones would. */
export async function writeRecords({ token }, edits) {
  const editedAt = new Date().toISOString();
  const mutations = edits.map((edit) => ({ id: randomUUID(), editedAt, ...edit }));
  const { rejections } = await callApi('POST', '/sync', {
    token,
    body: { cursor: null, mutations },
  });
  if (rejections.length > 0) throw new Error(`Edits were rejected: ${JSON.stringify(rejections)}`);
}
