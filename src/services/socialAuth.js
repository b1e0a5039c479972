import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, makeRedirectUri, Prompt } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const REDIRECT_PATH = 'oauthredirect';
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Returns the parameters of the provider's response, or null when the user backs out. */
async function promptInBrowser(request, provider, options) {
  const result = await request.promptAsync(provider, options);
  if (result.type === 'success') return result.params;
  if (result.type !== 'error' || CANCELLATION_ERRORS.includes(result.error.code)) return null;
  throw result.error;
}

/** Google's flow for installed apps: a code with PKCE, redirected to the application id's scheme. */
async function runCodeFlow(provider, nonceHash) {
  const client = {
    clientId: provider.clientId,
    redirectUri: makeRedirectUri({
      native: `${applicationId}:/${REDIRECT_PATH}`,
      path: REDIRECT_PATH,
    }),
  };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce: nonceHash },
  });
  const params = await promptInBrowser(request, provider);
  if (!params) return null;
  const extraParams = { code_verifier: request.codeVerifier };
  return (await exchangeCodeAsync({ ...client, code: params.code, extraParams }, provider)).idToken;
}

/** Apple's browser flow: it posts to `returnUrl`, which redirects to the app URL in `state`. */
async function runFormPostFlow(provider, nonceHash) {
  const appUrl = makeRedirectUri({ scheme: 'gable', path: REDIRECT_PATH });
  const config = {
    clientId: provider.clientId,
    responseType: 'code id_token',
    scopes: ['email'],
    usePKCE: false,
    state: `${randomUUID()} ${appUrl}`,
    extraParams: { nonce: nonceHash, response_mode: 'form_post' },
  };
  const appleRequest = new AuthRequest({ ...config, redirectUri: provider.returnUrl });
  // Apple requires a space to be encoded as %20; URLSearchParams writes a plus sign.
  const url = (await appleRequest.makeAuthUrlAsync(provider)).replaceAll('+', '%20');
  const appRequest = new AuthRequest({ ...config, redirectUri: appUrl });
  return (await promptInBrowser(appRequest, provider, { url }))?.id_token;
}

/** Apple's flow on iOS: the system sheet. */
async function runNativeFlow(_provider, nonceHash) {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    return (await signInAsync({ requestedScopes, nonce: nonceHash })).identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

const FLOWS = { code: runCodeFlow, form_post: runFormPostFlow, native: runNativeFlow };

export const socialAuth = {
  platform: Platform.select({ ios: 'ios', default: 'android' }),

  /**
   * The provider sees only the hash of `nonce`, so an intercepted ID token cannot sign in.
   *
   * @param {import('../api/schema').components['schemas']['ProviderResponse']} provider
   * @returns {Promise<{idToken: string, nonce: string} | null>} Null when the user backs out.
   */
  async authorize(provider) {
    const nonce = randomUUID();
    const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    const idToken = await FLOWS[provider.flow](provider, nonceHash);
    return idToken ? { idToken, nonce } : null;
  },
};
