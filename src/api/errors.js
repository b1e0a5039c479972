/**
 * @typedef {object} ApiError A failed request, as a plain object that the store can hold.
 * @property {number | null} status The HTTP status, or null when no response arrived.
 * @property {string} code
 * @property {string} [message] Text for the user, from the server.
 * @property {Record<string, string>} [fieldErrors]
 */

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** @returns {ApiError} */
export function createApiError({ response, code }) {
  if (!response) {
    return { status: null, code: code === 'ECONNABORTED' ? 'timeout' : 'network' };
  }
  const { status, data } = response;
  return {
    status,
    code: data?.code ?? 'unknown',
    message: data?.message,
    fieldErrors: data?.fieldErrors,
  };
}

/** @param {ApiError} error */
export function isRetryableError({ status }) {
  return status === null || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}

/** The only function that turns an error into display text. An exception's message is never shown. */
export function getErrorMessage(error, t) {
  if (error?.status === null) return t(`common:errors.${error.code}`);
  if (error?.status && error.message) return error.message;
  return t('common:errors.unknown');
}
