import { baseApi } from './baseApi';

export const EXPORT_URL = '/me/export';

const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to the updated `User`. */
    setDeletionRequested: build.mutation({
      query: (isRequested) => ({ method: isRequested ? 'PUT' : 'DELETE', url: '/me/deletion' }),
    }),
  }),
});

export const { useSetDeletionRequestedMutation } = accountApi;
