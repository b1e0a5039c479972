import { baseApi } from './baseApi';

/**
 * @typedef {import('./schema').components['schemas']['NotificationResponse']} PushNotification
 * @typedef {import('./schema').components['schemas']['NotificationSettings']} NotificationSettings
 */

const SETTINGS_URL = '/me/notification-settings';

export const pushApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNotificationSettings: build.query({ query: () => ({ url: SETTINGS_URL }) }),
    /** Takes any subset of `NotificationSettings`. The change shows at once, and a failure undoes it. */
    updateNotificationSettings: build.mutation({
      query: (changes) => ({ method: 'PATCH', url: SETTINGS_URL, data: changes }),
      onQueryStarted(changes, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          pushApi.util.updateQueryData('getNotificationSettings', undefined, (settings) => {
            Object.assign(settings, changes);
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
  }),
});

export const { useGetNotificationSettingsQuery, useUpdateNotificationSettingsMutation } = pushApi;

// These take the client, because the background task runs without a store.

export function registerInstallation(apiClient, token) {
  return apiClient.request({ method: 'PUT', url: `/push/installations/${token}` });
}

/** @returns {Promise<PushNotification[]>} */
export async function fetchNotifications(apiClient, token) {
  return (await apiClient.request({ url: `/push/installations/${token}/notifications` })).items;
}

export function acknowledgeNotifications(apiClient, token, ids) {
  const url = `/push/installations/${token}/acknowledgements`;
  return apiClient.request({ method: 'POST', url, data: { ids } });
}
