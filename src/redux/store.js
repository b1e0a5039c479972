import { combineSlices, configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import { createApiClient } from '../api/client';
import { createSocketClient } from '../api/socket';
import { connectionSlice } from './connectionSlice';
import { conversationsSlice } from './conversationsSlice';
import { deviceSlice } from './deviceSlice';
import { localValuesSlice } from './localValuesSlice';
import { mutationQueued, mutationRetried, outboxSlice } from './outboxSlice';
import { createPersistence } from './persistence';
import { serverStateSlice } from './serverStateSlice';
import { expireSession } from './sessionActions';
import { sessionSlice } from './sessionSlice';
import { createSyncEngine } from './syncEngine';

const STORED_SLICES = [sessionSlice, deviceSlice, serverStateSlice, outboxSlice, localValuesSlice];

export const rootReducer = combineSlices(
  ...STORED_SLICES,
  connectionSlice,
  conversationsSlice,
  baseApi,
);

const hasStoredStateChanged = (_action, state, previousState) =>
  STORED_SLICES.some(({ name }) => state[name] !== previousState[name]);

/**
 * Creates the store and the clients around it. Thunks receive `services`, `apiClient`, `socket`,
 * `persistence` and `syncEngine` as their third argument.
 */
export function createRuntime(services) {
  const runtime = { services };
  const listeners = createListenerMiddleware();
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // Both checks walk every record on every action, and uploads pass files as arguments.
      getDefaultMiddleware({
        thunk: { extraArgument: runtime },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
  });

  const onUnauthorized = () => store.dispatch(expireSession());
  const { apiUrl, httpAdapter, createWebSocket, storage } = services;
  const apiClient = createApiClient({ apiUrl, httpAdapter, onUnauthorized });
  const socket = createSocketClient({
    getUrl: apiClient.getSocketUrl,
    createWebSocket,
    onUnauthorized,
  });
  const persistence = createPersistence({ store, storage });
  const syncEngine = createSyncEngine({ store, apiClient, persistence });

  listeners.startListening({ predicate: hasStoredStateChanged, effect: persistence.flush });
  listeners.startListening({
    matcher: isAnyOf(mutationQueued, mutationRetried),
    effect: () => syncEngine.scheduleSync(),
  });

  return Object.assign(runtime, { store, apiClient, socket, persistence, syncEngine });
}
