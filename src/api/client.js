import { create as createAxios } from 'axios';

import { createApiError } from './errors';

const TIMEOUT_MS = 15000;
const UNAUTHORIZED_STATUS = 401;

/**
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {import('axios').AxiosAdapter} [options.httpAdapter] Defaults to the platform's.
 * @param {() => void} [options.onUnauthorized] Called when the current token is refused.
 */
export function createApiClient({ apiUrl, httpAdapter, onUnauthorized }) {
  const http = createAxios({ baseURL: apiUrl, timeout: TIMEOUT_MS, adapter: httpAdapter });
  let token = null;

  const getAuthHeaders = () => (token ? { Authorization: `Bearer ${token}` } : {});

  /** Resolves to the response body, or rejects with an `ApiError`. */
  async function request(config) {
    const requestToken = token;
    try {
      const response = await http.request({
        ...config,
        headers: { ...config.headers, ...getAuthHeaders() },
      });
      return response.data;
    } catch (error) {
      if (!error.isAxiosError) throw error;
      const apiError = createApiError(error);
      // A late 401 for an earlier session must not end the current one.
      if (apiError.status === UNAUTHORIZED_STATUS && token && token === requestToken) {
        onUnauthorized?.();
      }
      throw apiError;
    }
  }

  return {
    request,
    setToken(nextToken) {
      token = nextToken;
    },
    getSocketUrl: () => `${apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`,
    /** Returns an image or download source. Only a server-relative `url` carries the token. */
    getFileSource: (url) =>
      url.startsWith('/') ? { uri: apiUrl + url, headers: getAuthHeaders() } : { uri: url },
  };
}
