import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']['RegionRules']} RegionRules */

export const regionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to `RegionRules` by region name. */
    getRegionRules: build.query({
      query: () => ({ url: '/regions' }),
      transformResponse: ({ items }) =>
        Object.fromEntries(items.map((rules) => [rules.region, rules])),
    }),
  }),
});

export const { useGetRegionRulesQuery } = regionsApi;
