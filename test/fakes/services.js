import { randomUUID } from 'node:crypto';

import { createFakeBackgroundTasks } from './backgroundTasks';
import { createFakeDateTimePicker } from './dateTimePicker';
import { createFakeLocation } from './location';
import { createFakeSocialAuth } from './socialAuth';
import { createFakeStorage } from './storage';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createFakeNetwork(isInitiallyConnected) {
  const emitter = createEmitter();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener) {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    setIsConnected(value) {
      isConnected = value;
      emitter.emit(value);
    },
  };
}

function createFakeTokenStore(initialToken) {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (value) => (token = value),
    deleteToken: async () => (token = null),
  };
}

/** Set `permission`, and `promptAnswer` for the next request, to steer it. */
function createFakeNotifications(launchRoute) {
  const taps = createEmitter();
  const fake = {
    permission: 'granted',
    promptAnswer: 'granted',
    scheduled: new Map(),
    getPermission: async () => fake.permission,
    requestPermission: jest.fn(async () => (fake.permission = fake.promptAnswer)),
    schedule: async (notification) => fake.scheduled.set(notification.id, notification),
    show: jest.fn(async () => {}),
    listScheduled: async () => [...fake.scheduled.values()],
    cancel: async (id) => fake.scheduled.delete(id),
    cancelAll: async () => fake.scheduled.clear(),
    tap: taps.emit,
    subscribeToTaps(listener) {
      if (launchRoute) listener(launchRoute);
      return taps.subscribe(listener);
    },
  };
  return fake;
}

function createFakeFiles() {
  const urisByName = new Map();
  return {
    getSizeBytes: jest.fn(async () => 1024),
    readLeadingBytes: jest.fn(async () => Uint8Array.from(Buffer.from('%PDF-1.7'))),
    createFormPart: async ({ name }) => name,
    download: jest.fn(async (_source, name) => `file:///cache/${name}`),
    storeFile: async ({ name, uri }) => urisByName.set(name, uri),
    getStoredFileUri: async ({ name }) => urisByName.get(name) ?? null,
    deleteStoredFile: async ({ name }) => urisByName.delete(name),
    deleteStoredFiles: async () => urisByName.clear(),
    clearCache: jest.fn(async () => {}),
  };
}

/** `webSockets` lists each socket made. It opens by itself unless the API is unreachable. */
function createFakeWebSockets(api) {
  const webSockets = [];
  function createWebSocket() {
    const webSocket = { sentEvents: [], close() {} };
    webSocket.send = (text) => webSocket.sentEvents.push(JSON.parse(text));
    webSockets.push(webSocket);
    Promise.resolve().then(() => api.isReachable && webSocket.onopen?.());
    return webSocket;
  }
  return { webSockets, createWebSocket };
}

export function createFakeServices({
  api,
  token = null,
  storedEntries,
  initialPath,
  notificationRoute,
}) {
  const createAsyncMock = (result) => jest.fn(async () => result);
  return {
    apiUrl: 'https://api.test',
    httpAdapter: api.httpAdapter,
    createId: randomUUID,
    ...createFakeWebSockets(api),
    storage: createFakeStorage(storedEntries),
    appearance: { setThemePreference: jest.fn() },
    appState: createEmitter(),
    backgroundTasks: createFakeBackgroundTasks(),
    clipboard: { copyText: createAsyncMock() },
    dateTimePicker: createFakeDateTimePicker(),
    files: createFakeFiles(),
    fileViewer: { InlineView: null, openInOtherApp: createAsyncMock() },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    links: {
      getInitialUrl: async () => (initialPath ? `gable:/${initialPath}` : null),
      openSettings: createAsyncMock(),
      openWebPage: createAsyncMock(),
    },
    location: createFakeLocation(),
    network: createFakeNetwork(api.isReachable),
    notifications: createFakeNotifications(notificationRoute),
    pickers: {
      pickDocument: createAsyncMock({ status: 'cancelled' }),
      pickImage: createAsyncMock({ status: 'cancelled' }),
    },
    sharing: { shareFile: createAsyncMock(), sharePdf: createAsyncMock() },
    socialAuth: createFakeSocialAuth(),
    splashScreen: { hide: jest.fn() },
    tokenStore: createFakeTokenStore(token),
  };
}
