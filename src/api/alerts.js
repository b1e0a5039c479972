import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']['AlertOutput']} Alert */
/** @typedef {import('./schema').components['schemas']['AlertList']} AlertList */
/** @typedef {import('./schema').components['schemas']['AlertMatchList']} AlertMatchList */

/** Shows an edit at once, and reverts it when the server refuses. */
async function updateListOptimistically(alert, { dispatch, queryFulfilled }) {
  const patch = dispatch(
    alertsApi.util.updateQueryData('listAlerts', undefined, ({ items }) => {
      const cachedAlert = items.find(({ id }) => id === alert.id);
      if (cachedAlert) Object.assign(cachedAlert, alert);
    }),
  );
  await queryFulfilled.catch(patch.undo);
}

export const alertsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['Alerts', 'AlertMatches'] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** Resolves to an `AlertList`. */
      listAlerts: build.query({ query: () => ({ url: '/alerts' }), providesTags: ['Alerts'] }),
      /** Creates an `Alert`, or replaces the one with its `id`. */
      saveAlert: build.mutation({
        query: ({ id, ...data }) =>
          id
            ? { method: 'put', url: `/alerts/${id}`, data }
            : { method: 'post', url: '/alerts', data },
        onQueryStarted: updateListOptimistically,
        invalidatesTags: (alert) => (alert ? ['Alerts'] : []),
      }),
      deleteAlert: build.mutation({
        query: (alertId) => ({ method: 'delete', url: `/alerts/${alertId}` }),
        invalidatesTags: ['Alerts'],
      }),
      /** Resolves to an `AlertMatchList`. */
      listAlertMatches: build.query({
        query: () => ({ url: '/alerts/matches' }),
        providesTags: ['AlertMatches'],
      }),
      markAlertMatchesSeen: build.mutation({
        query: () => ({ method: 'post', url: '/alerts/matches/seen' }),
        invalidatesTags: (_result, error) => (error ? [] : ['AlertMatches']),
      }),
    }),
  });

export const {
  useListAlertsQuery,
  useSaveAlertMutation,
  useDeleteAlertMutation,
  useListAlertMatchesQuery,
  useMarkAlertMatchesSeenMutation,
} = alertsApi;
