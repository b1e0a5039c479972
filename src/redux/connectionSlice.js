import { createSlice } from '@reduxjs/toolkit';

import { syncCompleted } from './serverStateSlice';
import { sessionEnded } from './sessionSlice';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isNetworkConnected: true,
    isForeground: true,
    /** @type {'connecting' | 'open' | 'closed'} */
    socketStatus: 'connecting',
    syncError: null,
  },
  reducers: {
    networkChanged(state, { payload }) {
      state.isNetworkConnected = payload;
    },
    foregroundChanged(state, { payload }) {
      state.isForeground = payload;
    },
    socketStatusChanged(state, { payload }) {
      state.socketStatus = payload;
    },
    syncFailed(state, { payload }) {
      state.syncError = payload;
    },
  },
  extraReducers: (builder) => {
    const clearSyncError = (state) => {
      state.syncError = null;
    };
    builder.addCase(syncCompleted, clearSyncError).addCase(sessionEnded, clearSyncError);
  },
  selectors: {
    selectIsNetworkConnected: (state) => state.isNetworkConnected,
    selectIsForeground: (state) => state.isForeground,
    selectSocketStatus: (state) => state.socketStatus,
    selectSyncError: (state) => state.syncError,
    /** True without a network, and also while the server gives no response to a sync. */
    selectIsOffline: (state) => !state.isNetworkConnected || state.syncError?.status === null,
  },
});

export const { networkChanged, foregroundChanged, socketStatusChanged, syncFailed } =
  connectionSlice.actions;
export const {
  selectIsNetworkConnected,
  selectIsForeground,
  selectSocketStatus,
  selectSyncError,
  selectIsOffline,
} = connectionSlice.selectors;
