import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15000;

/** An error frame has no HTTP status, so it gets the one of its class. */
const convertErrorFrame = ({ code, message }) => ({
  status: code === 'internal_error' ? 500 : 400,
  code,
  message,
});

/** Resolves on the message's acknowledgement or when `signal` aborts. Rejects with an `ApiError`. */
export function sendMessageFrame(socket, message, signal) {
  const cleanups = [];
  return new Promise((resolve, reject) => {
    const rejectAsTimeout = () => reject({ status: null, code: 'timeout' });
    const timeoutId = setTimeout(rejectAsTimeout, ACKNOWLEDGEMENT_TIMEOUT_MS);
    cleanups.push(
      () => clearTimeout(timeoutId),
      socket.subscribe('message.new', ({ id }) => id === message.id && resolve()),
      socket.subscribe('error', (frame) => {
        if (frame.requestId === message.id) reject(convertErrorFrame(frame));
      }),
    );
    signal.addEventListener('abort', resolve);
    socket.send('message.send', message);
  }).finally(() => cleanups.forEach((cleanup) => cleanup()));
}

/**
 * Without `after` or `before` in `params`, returns the latest page.
 *
 * @returns {Promise<Schemas['MessagePage']>}
 */
export const fetchMessagePage = (apiClient, threadId, params) =>
  apiClient.request({ url: `/threads/${threadId}/messages`, params });

export const threadsApi = baseApi.enhanceEndpoints({ addTagTypes: ['Threads'] }).injectEndpoints({
  endpoints: (build) => ({
    /** Returns `Schemas['ThreadResponse'][]`. */
    getThreads: build.query({
      query: () => ({ url: '/threads' }),
      transformResponse: ({ items }) => items,
      providesTags: ['Threads'],
    }),
    startThread: build.mutation({
      query: (professionalId) => ({ method: 'post', url: '/threads', data: { professionalId } }),
      invalidatesTags: ['Threads'],
    }),
    setThreadBlocked: build.mutation({
      query: ({ threadId, isBlocked }) => ({
        method: isBlocked ? 'put' : 'delete',
        url: `/threads/${threadId}/block`,
      }),
      invalidatesTags: ['Threads'],
    }),
  }),
});

export const invalidateThreads = () => threadsApi.util.invalidateTags(['Threads']);

export const { useGetThreadsQuery, useStartThreadMutation, useSetThreadBlockedMutation } =
  threadsApi;
