import * as Notifications from 'expo-notifications';

import { i18n } from '../locales';

const CHANNEL_ID = 'default';

/** @returns {'granted' | 'undetermined' | 'denied'} 'denied' means that asking shows no prompt. */
function getPermissionStatus({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows no permission prompt and no notification without a channel; iOS ignores this. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('common:notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submitNotification({ id, title, body, data }, trigger) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // Without `sound`, iOS delivers silently.
    content: { title, body, data, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

export const notifications = {
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),

  /** @returns {Promise<'granted' | 'denied'>} */
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  /** Schedules a notification for the instant `date`, replacing any with the same `id`. */
  schedule: ({ route, date, ...content }) =>
    submitNotification(
      { ...content, data: { route, timeMs: date.getTime() } },
      { type: Notifications.SchedulableTriggerInputTypes.DATE, date },
    ),

  /** Shows a notification now. */
  show: ({ route, ...content }) => submitNotification({ ...content, data: { route } }),

  /** @returns {Promise<{id: string, title: string, body: string, route: string, date: Date}[]>} */
  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content: { title, body, data } }) => ({
      id: identifier,
      title,
      body,
      route: data.route,
      date: new Date(data.timeMs),
    }));
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  /**
   * Shows notifications while the app is open, and calls `listener` with the route of each tapped
   * one, starting with the tap that launched the app.
   */
  subscribeToTaps(listener) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });

    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data.route);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
