import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';

const initialState = {
  checkpoint: { cursor: null, clockOffsetMs: 0, journey: null },
  /** @type {Record<string, Record<string, {fields: object, editedAtMs: number}>>} */
  recordsByEntity: {},
};

/** The synced records as the server last sent them. Screens read them through `records.js`. */
export const serverStateSlice = createSlice({
  name: 'serverState',
  initialState,
  reducers: {
    syncCompleted(state, { payload: { response, receivedAtMs } }) {
      const { checkpoint } = state;
      checkpoint.cursor = response.cursor;
      checkpoint.clockOffsetMs = Date.parse(response.serverTime) - receivedAtMs;
      // An unchanged journey keeps its identity, so that its subscribers do not re-render.
      if (JSON.stringify(checkpoint.journey) !== JSON.stringify(response.journey)) {
        checkpoint.journey = response.journey;
      }
      if (response.isSnapshot) state.recordsByEntity = {};
      for (const { entity, key, fields, editedAt } of response.changes) {
        state.recordsByEntity[entity] ??= {};
        state.recordsByEntity[entity][key] = { fields, editedAtMs: Date.parse(editedAt) || 0 };
      }
    },
    /** Stores a record that the app learnt of outside a sync, such as a listing being saved. */
    recordCached(state, { payload: { entity, key, fields } }) {
      state.recordsByEntity[entity] ??= {};
      state.recordsByEntity[entity][key] ??= { fields, editedAtMs: 0 };
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        checkpoint: { ...initialState.checkpoint, ...payload.checkpoint },
        recordsByEntity: payload.recordsByEntity,
      }))
      .addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectCheckpoint: (state) => state.checkpoint,
    /** `{id, owners}`, or null before the first sync. */
    selectJourney: (state) => state.checkpoint.journey,
  },
});

export const { syncCompleted, recordCached } = serverStateSlice.actions;
export const { selectCheckpoint, selectJourney } = serverStateSlice.selectors;
