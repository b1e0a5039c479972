import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']['Listing']} Listing */
/** @typedef {import('./schema').components['schemas']['ListingPage']} ListingPage */
/** @typedef {import('./schema').components['schemas']['AreaSuggestionList']} AreaSuggestionList */

function createFeedParams({ minBeds, priorityIds, ...params }, cursor) {
  return { ...params, beds: minBeds, priorities: priorityIds?.join(',') || null, cursor };
}

export const propertiesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Takes search criteria plus `sort` and `priorityIds`. Each page is a `ListingPage`. */
    listProperties: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        refetchCachedPages: false,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/properties',
        params: createFeedParams(queryArg, pageParam),
      }),
    }),
    /** Resolves to a `Listing`. */
    getProperty: build.query({
      query: (propertyId) => ({ url: `/properties/${encodeURIComponent(propertyId)}` }),
    }),
    /** Resolves to an `AreaSuggestionList`. */
    suggestAreas: build.query({
      query: (text) => ({ url: '/properties/areas', params: { text } }),
    }),
  }),
});

export const {
  useListPropertiesInfiniteQuery,
  useGetPropertyQuery,
  useSuggestAreasQuery,
  useLazySuggestAreasQuery,
} = propertiesApi;
