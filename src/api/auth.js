import { baseApi } from './baseApi';

/** @typedef {import('./schema').operations} Operations */

export const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestEmailCode: build.mutation({
      query: (email) => ({ method: 'POST', url: '/auth/email/request', data: { email } }),
    }),
    /** Resolves to the `token` and `user` of a new session. */
    verifyEmailCode: build.mutation({
      query: ({ email, code }) => ({
        method: 'POST',
        url: '/auth/email/verify',
        data: { email, code },
      }),
    }),
  }),
});

export const { useRequestEmailCodeMutation, useVerifyEmailCodeMutation } = authApi;

export function revokeSession(apiClient) {
  return apiClient.request({ method: 'POST', url: '/auth/sign-out' });
}
