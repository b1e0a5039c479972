import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']['AskLogResponse']} AskLog */

const askApi = baseApi.enhanceEndpoints({ addTagTypes: ['AskLog'] }).injectEndpoints({
  endpoints: (build) => ({
    getAskOverview: build.query({
      query: (stageIndex) => ({ url: '/ask/overview', params: { stageIndex } }),
      providesTags: ['AskLog'],
    }),
    getAskHistory: build.infiniteQuery({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor ?? undefined,
      },
      query: ({ pageParam }) => ({ url: '/ask/history', params: { cursor: pageParam } }),
      providesTags: ['AskLog'],
    }),
    askQuestion: build.mutation({
      query: (body) => ({ method: 'POST', url: '/ask', data: body }),
      invalidatesTags: ['AskLog'],
    }),
  }),
});

export const { useGetAskOverviewQuery, useGetAskHistoryInfiniteQuery, useAskQuestionMutation } =
  askApi;
