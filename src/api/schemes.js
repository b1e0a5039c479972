import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']['Scheme']} Scheme */

const schemesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to the `Scheme`s of every region. */
    getSchemes: build.query({
      query: () => ({ url: '/schemes' }),
      transformResponse: ({ items }) => items,
    }),
  }),
});

export const { useGetSchemesQuery } = schemesApi;
