import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';

/** State of the phone rather than of a user. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    themePreference: 'system',
    /** @type {null | 'writeFailed' | 'editsUnreadable'} */
    storageFault: null,
  },
  reducers: {
    themePreferenceChanged(state, { payload }) {
      state.themePreference = payload;
    },
    storageFaultChanged(state, { payload }) {
      state.storageFault = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionStarted, (state, { payload }) => {
      if (payload.hasUnreadableEdits) state.storageFault = 'editsUnreadable';
    });
    builder.addCase(sessionEnded, (state) => {
      state.storageFault = null;
    });
  },
  selectors: {
    selectThemePreference: (state) => state.themePreference,
    selectStorageFault: (state) => state.storageFault,
  },
});

export const { themePreferenceChanged, storageFaultChanged } = deviceSlice.actions;
export const { selectThemePreference, selectStorageFault } = deviceSlice.selectors;
