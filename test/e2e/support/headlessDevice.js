import { randomUUID } from 'node:crypto';

import { AxiosError, getAdapter } from 'axios';

import { editRecord, selectRecords, syncNow } from '../../../src/redux/records';
import { signIn } from '../../../src/redux/sessionActions';
import { createRuntime } from '../../../src/redux/store';
import { API_URL } from './environment';

const sendOverHttp = getAdapter('http');

const DISCARDING_STORAGE = {
  getItem: async () => null,
  setItem: async () => {},
  getAllKeys: async () => [],
  multiGet: async () => [],
  multiSet: async () => {},
  multiRemove: async () => {},
};

/**
 * The app's real store, outbox and sync engine against the real server, with no screens. It syncs
 * only when told to, and has a clock and a network of its own. Use one device at a time.
 */
export async function createHeadlessDevice(session) {
  const device = { session, clockErrorMs: 0, deliveredRequests: [], responseBodies: [] };
  let delivery = 'delivered';

  async function httpAdapter(config) {
    const createNetworkError = () => new AxiosError('Lost', AxiosError.ERR_NETWORK, config);
    if (delivery === 'requestLost') throw createNetworkError();
    const response = await sendOverHttp({ ...config, proxy: false });
    device.deliveredRequests.push(JSON.parse(config.data));
    device.responseBodies.push(response.data);
    if (delivery === 'responseLost') throw createNetworkError();
    return response;
  }

  const { store, syncEngine } = createRuntime({
    apiUrl: API_URL,
    httpAdapter,
    createId: randomUUID,
    storage: DISCARDING_STORAGE,
    tokenStore: { setToken: async () => {} },
  });

  async function dispatchOnDeviceClock(action) {
    const getTrueTimeMs = Date.now;
    Date.now = () => getTrueTimeMs() + device.clockErrorMs;
    try {
      return await store.dispatch(action);
    } finally {
      Date.now = getTrueTimeMs;
      syncEngine.cancelScheduledSync();
    }
  }

  await store.dispatch(signIn(session));
  return Object.assign(device, {
    getRecords: (entity) => selectRecords(entity)(store.getState()),
    getOutbox: () => store.getState().outbox,
    edit: (edit) => dispatchOnDeviceClock(editRecord(edit)),
    /** @param {'delivered' | 'requestLost' | 'responseLost'} [outcome] */
    sync(outcome = 'delivered') {
      delivery = outcome;
      return dispatchOnDeviceClock(syncNow());
    },
  });
}
