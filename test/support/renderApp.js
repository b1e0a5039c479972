import { act, cleanup, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useStore } from 'react-redux';

import { baseApi } from '../../src/api/baseApi';
import { App } from '../../src/App';
import { runAfterModalDismissal } from '../../src/components/ui';
import { createFakeApi } from '../fakes/api';
import { createFakeServices } from '../fakes/services';
import { buildUser } from './users';

// React Navigation's tab view updates its state 32 ms after it mounts.
const TAB_SETTLE_DELAY_MS = 50;

let currentApi = null;
const stores = [];

function StoreRecorder() {
  const store = useStore();
  useEffect(() => {
    stores.push(store);
  }, [store]);
  return null;
}

afterEach(() => {
  // Cached queries hold expiry timers that would outlive the test.
  cleanup();
  for (const store of stores.splice(0)) store.dispatch(baseApi.util.resetApiState());
  const contractErrors = currentApi?.contractErrors ?? [];
  currentApi = null;
  expect(contractErrors).toEqual([]);
});

/** Lets resolved promises, and the renders that they cause, finish. */
export const flushUpdates = (delayMs = 0) =>
  act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));

/** On iOS, an overlay that follows the dismissal of another opens or closes after a delay. */
export const waitForModalDismissal = () => act(() => new Promise(runAfterModalDismissal));

async function mountApp(services) {
  // The whole app runs on real timers, which also fire between a test's `act` scopes. Testing
  // Library sets this flag again inside each scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(
    <App services={services}>
      <StoreRecorder />
    </App>,
  );
  await flushUpdates();
  await flushUpdates(TAB_SETTLE_DELAY_MS);
}

/**
 * Renders the whole app on fake services and the in-memory API.
 *
 * @param {object} [options]
 * @param {string} [options.path] The deep link to open, such as `/money`.
 * @param {string} [options.notificationRoute] The route of the notification that launches the app.
 * @param {object} [options.user] Overrides of `buildUser`.
 * @param {object} [options.partner] From `buildPartner`.
 * @param {object} [options.records] The server's records, as `{entity: {key: fields}}`.
 * @param {object} [options.handlers] See `createFakeApi`.
 * @param {(services: object) => void} [options.configureServices] Runs before the first render.
 */
export async function renderApp({
  path,
  notificationRoute,
  isSignedIn = true,
  user: userOverrides,
  partner,
  records,
  handlers,
  configureServices,
} = {}) {
  const user = buildUser(userOverrides);
  const { region, buyerType, firstPurchase } = user;
  const journey = {
    current: { currentStage: 1, region, buyerType, firstPurchase, ...records?.journey?.current },
  };
  const api = createFakeApi({ user, partner, records: { ...records, journey }, handlers });
  const session = { token: 'token', storedEntries: { 'device/user': JSON.stringify(user) } };
  const services = createFakeServices({
    api,
    initialPath: path,
    notificationRoute,
    ...(isSignedIn && session),
  });
  currentApi = api;
  configureServices?.(services);
  await mountApp(services);

  return {
    api,
    services,
    getStore: () => stores.at(-1),
    async setIsOnline(isOnline) {
      api.isReachable = isOnline;
      act(() => services.network.setIsConnected(isOnline));
      await flushUpdates();
    },
    async emitSocketEvent(type, data) {
      act(() => services.webSockets.at(-1).onmessage({ data: JSON.stringify({ type, data }) }));
      await flushUpdates();
    },
    /** Starts the app again on the same phone. */
    async restart() {
      await flushUpdates();
      screen.unmount();
      await mountApp(services);
    },
  };
}
