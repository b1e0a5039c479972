import { createApi, retry } from '@reduxjs/toolkit/query/react';

import { getBackoffDelayMs } from '../lib/backoff';
import { isRetryableError } from './errors';

const MAX_QUERY_RETRIES = 2;

async function sendRequest(config, { extra, signal }) {
  try {
    return { data: await extra.apiClient.request({ ...config, signal }) };
  } catch (error) {
    return { error };
  }
}

/** Only reads retry by themselves. A timeout has already made the user wait, so it does not. */
function shouldRetry(error, _config, { attempt, baseQueryApi }) {
  return (
    baseQueryApi.type === 'query' &&
    attempt <= MAX_QUERY_RETRIES &&
    isRetryableError(error) &&
    error.code !== 'timeout' &&
    baseQueryApi.getState().connection.isNetworkConnected
  );
}

const waitBeforeRetry = (attempt) =>
  new Promise((resolve) => setTimeout(resolve, getBackoffDelayMs(attempt - 1)));

/**
 * Server data that does not work offline. Each resource module injects its endpoints, whose `query`
 * returns an axios request config and whose errors are `ApiError`s.
 */
export const baseApi = createApi({
  baseQuery: retry(sendRequest, { retryCondition: shouldRetry, backoff: waitBeforeRetry }),
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
