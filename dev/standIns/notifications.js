const POLL_INTERVAL_MS = 1000;

const scheduledById = new Map();
const listeners = { tap: new Set(), display: new Set() };

function subscribe(eventName, listener) {
  listeners[eventName].add(listener);
  return () => listeners[eventName].delete(listener);
}

function emit(eventName, value) {
  listeners[eventName].forEach((listener) => listener(value));
}

function displayDueNotifications() {
  for (const notification of scheduledById.values()) {
    if (notification.date > new Date()) continue;
    scheduledById.delete(notification.id);
    emit('display', notification);
  }
}

/** Playwright sets `GABLE_BLOCKS_NOTIFICATIONS`. */
const getPermission = async () => (globalThis.GABLE_BLOCKS_NOTIFICATIONS ? 'denied' : 'granted');

/** Notifications appear in `NotificationBanner` while the page is open. */
export const notifications = {
  getPermission,
  requestPermission: getPermission,
  schedule: async (notification) => scheduledById.set(notification.id, notification),
  show: async (notification) => emit('display', notification),
  listScheduled: async () => [...scheduledById.values()],
  cancel: async (id) => scheduledById.delete(id),
  cancelAll: async () => scheduledById.clear(),
  subscribeToTaps: (listener) => subscribe('tap', listener),
};

export function subscribeToDisplayed(listener) {
  const intervalId = setInterval(displayDueNotifications, POLL_INTERVAL_MS);
  const unsubscribe = subscribe('display', listener);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

export const tapNotification = ({ route }) => emit('tap', route);
