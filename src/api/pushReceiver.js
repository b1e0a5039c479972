import { createApiClient } from './client';
import { acknowledgeNotifications, fetchNotifications, registerInstallation } from './push';

const TOKEN_KEY = 'push/token';
const SHOWN_IDS_KEY = 'push/shownIds';
const MAX_SHOWN_ID_COUNT = 200;

// The background task and the open app share this module, so their storage operations take turns.
let lastOperation = Promise.resolve();

function enqueue(operation) {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => {});
  return result;
}

/** A notification replaces an earlier one for the same route, so a thread has one at a time. */
export function showSystemNotification(notifications, { title, body, route }) {
  return notifications.show({ id: `push:${route}`, title, body, route });
}

/**
 * Passes each notification to `show` once. The server repeats one until it is acknowledged, and the
 * socket may deliver it as well, so the ids already shown are stored.
 */
export function createPushReceiver({
  services: { storage, tokenStore, createId },
  apiClient,
  show,
}) {
  async function getOrCreateToken() {
    const storedToken = await storage.getItem(TOKEN_KEY);
    if (storedToken) return storedToken;
    const token = createId();
    await storage.setItem(TOKEN_KEY, token);
    return token;
  }

  async function showOnce(notification) {
    const shownIds = (await storage.getItem(SHOWN_IDS_KEY))?.split(',') ?? [];
    const hasSignedOut = !(await tokenStore.getToken());
    if (hasSignedOut || shownIds.includes(notification.id)) return;
    await show(notification);
    const recentIds = [...shownIds, notification.id].slice(-MAX_SHOWN_ID_COUNT);
    await storage.setItem(SHOWN_IDS_KEY, recentIds.join(','));
  }

  async function receive(notifications) {
    for (const notification of notifications) await enqueue(() => showOnce(notification));
    const ids = notifications.map(({ id }) => id);
    await acknowledgeNotifications(apiClient, await enqueue(getOrCreateToken), ids);
  }

  async function collect() {
    const token = await enqueue(getOrCreateToken);
    await registerInstallation(apiClient, token);
    let notifications;
    while ((notifications = await fetchNotifications(apiClient, token)).length > 0) {
      await receive(notifications);
    }
  }

  return { receive, collect };
}

/** Defines the task that collects notifications while the app is closed, until sign-out. */
export function defineBackgroundCollection(services) {
  const { apiUrl, httpAdapter, backgroundTasks, notifications, tokenStore } = services;
  backgroundTasks.define(async () => {
    const sessionToken = await tokenStore.getToken();
    if (!sessionToken) await backgroundTasks.stop();
    if (!sessionToken || (await notifications.getPermission()) !== 'granted') return;
    const apiClient = createApiClient({ apiUrl, httpAdapter });
    apiClient.setToken(sessionToken);
    const show = (notification) => showSystemNotification(notifications, notification);
    await createPushReceiver({ services, apiClient, show }).collect();
  });
}
