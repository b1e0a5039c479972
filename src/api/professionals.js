import { baseApi } from './baseApi';

/**
 * @typedef {import('./schema').components['schemas']['DirectorySearch']} DirectorySearch
 * @typedef {import('./schema').components['schemas']['ProfessionalResponse']} Professional
 */

const OWN_PROFILE_URL = '/me/professional-profile';

export const professionalsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Takes a `DirectorySearch`. It is a POST so that the position stays out of the URL. */
    searchProfessionals: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ queryArg, pageParam }) => ({
        method: 'POST',
        url: '/professionals/search',
        data: { ...queryArg, cursor: pageParam },
      }),
    }),
    getProfessional: build.query({
      query: (id) => ({ url: `/professionals/${encodeURIComponent(id)}` }),
    }),
    /** Resolves to `{profile}`: a `Professional`, or null before the first save. */
    getOwnProfile: build.query({ query: () => ({ url: OWN_PROFILE_URL }) }),
    saveOwnProfile: build.mutation({
      query: (values) => ({ method: 'PUT', url: OWN_PROFILE_URL, data: values }),
      onQueryStarted(_values, { dispatch, queryFulfilled }) {
        const cacheProfile = ({ data }) =>
          dispatch(professionalsApi.util.updateQueryData('getOwnProfile', undefined, () => data));
        // The caller of the mutation shows its error.
        queryFulfilled.then(cacheProfile, () => {});
      },
    }),
  }),
});

export const {
  useSearchProfessionalsInfiniteQuery,
  useGetProfessionalQuery,
  useGetOwnProfileQuery,
  useSaveOwnProfileMutation,
} = professionalsApi;
