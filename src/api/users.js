import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']['UserResponse']} User */

/** Both endpoints resolve to a `User`, which the session slice stores. */
export const usersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getCurrentUser: build.query({ query: () => ({ url: '/me' }) }),
    updateProfile: build.mutation({
      query: (profile) => ({ method: 'PUT', url: '/me', data: profile }),
    }),
  }),
});

export const { useGetCurrentUserQuery, useUpdateProfileMutation } = usersApi;
