import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']['ProviderResponse']} Provider */

export const socialSignInApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to the `Provider`s that the server has configured for `platform`. */
    getSocialProviders: build.query({
      query: (platform) => ({ url: '/auth/social/providers', params: { platform } }),
      transformResponse: ({ items }) => items,
    }),
    /** Resolves to the `token` and `user` of a new session. */
    verifyIdToken: build.mutation({
      query: ({ providerId, credential }) => ({
        method: 'POST',
        url: `/auth/social/${providerId}/verify`,
        data: credential,
      }),
    }),
  }),
});

export const { useGetSocialProvidersQuery, useVerifyIdTokenMutation } = socialSignInApi;
