import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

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
