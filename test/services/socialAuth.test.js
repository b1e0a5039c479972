import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';

import { socialAuth } from '../../src/services/socialAuth';

// expo-auth-session runs for real, over fakes of the native modules beneath it.
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-application', () => ({ applicationId: 'app.gable.mobile' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.json').expo },
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const ENDPOINTS = {
  clientId: 'client',
  authorizationEndpoint: 'https://provider.test/authorize',
  tokenEndpoint: 'https://provider.test/token',
};
const GOOGLE = { ...ENDPOINTS, flow: 'code' };
const APPLE_IN_BROWSER = { ...ENDPOINTS, flow: 'form_post', returnUrl: 'https://api.test/return' };
const APPLE_NATIVE = { ...ENDPOINTS, flow: 'native' };

const hashText = (text, encoding = 'hex') => createHash('sha256').update(text).digest(encoding);

const getAuthorizationParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);

function redirectWith(params) {
  openAuthSessionAsync.mockImplementation(async (_url, appUrl) => {
    const query = new URLSearchParams({ state: getAuthorizationParams().state, ...params });
    return { type: 'success', url: `${appUrl}?${query}` };
  });
}

beforeEach(() => {
  global.fetch = jest.fn(async () => ({
    headers: new Map(),
    json: async () => ({ access_token: 'access-token', id_token: 'id-token' }),
  }));
});

test('names the platform that it runs on', () => {
  expect(socialAuth.platform).toBe(Platform.OS);
});

test('Google: requests a code for the application id’s scheme, with a hashed nonce', async () => {
  redirectWith({ code: 'code' });

  const { idToken, nonce } = await socialAuth.authorize(GOOGLE);

  expect(idToken).toBe('id-token');
  expect(getAuthorizationParams()).toMatchObject({
    response_type: 'code',
    redirect_uri: 'app.gable.mobile:/oauthredirect',
    scope: 'openid email',
    nonce: hashText(nonce),
  });
});

test('Google: exchanges the code with the PKCE verifier', async () => {
  redirectWith({ code: 'code' });

  await socialAuth.authorize(GOOGLE);

  const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get('code_verifier');
  expect(hashText(verifier, 'base64url')).toBe(getAuthorizationParams().code_challenge);
});

test('Apple in a browser: posts to the server, and listens on the app’s scheme', async () => {
  redirectWith({ id_token: 'id-token' });

  const { idToken, nonce } = await socialAuth.authorize(APPLE_IN_BROWSER);

  const [url, appUrl] = openAuthSessionAsync.mock.lastCall;
  expect([idToken, appUrl]).toEqual(['id-token', 'gable://oauthredirect']);
  expect(url).toContain('response_type=code%20id_token');
  expect(getAuthorizationParams()).toMatchObject({
    response_mode: 'form_post',
    redirect_uri: APPLE_IN_BROWSER.returnUrl,
    state: expect.stringMatching(/^\S+ gable:\/\/oauthredirect$/),
    nonce: hashText(nonce),
  });
});

test('Apple on iOS: passes the hashed nonce to the system sheet', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'id-token' });

  const { nonce } = await socialAuth.authorize(APPLE_NATIVE);

  expect(signInAsync.mock.lastCall[0].nonce).toBe(hashText(nonce));
});

test.each([
  ['closes the browser', GOOGLE, () => openAuthSessionAsync.mockResolvedValue({ type: 'cancel' })],
  ['denies access', GOOGLE, () => redirectWith({ error: 'access_denied' })],
  ['cancels', APPLE_IN_BROWSER, () => redirectWith({ error: 'user_cancelled_authorize' })],
  [
    'dismisses the sheet',
    APPLE_NATIVE,
    () => signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' }),
  ],
])('resolves to null when the user %s', async (_action, provider, arrange) => {
  arrange();

  expect(await socialAuth.authorize(provider)).toBeNull();
});

test.each([GOOGLE, APPLE_IN_BROWSER])(
  '$flow: rejects another request’s state',
  async (provider) => {
    redirectWith({ code: 'code', id_token: 'id-token', state: 'other' });

    await expect(socialAuth.authorize(provider)).rejects.toMatchObject({ code: 'state_mismatch' });
  },
);
