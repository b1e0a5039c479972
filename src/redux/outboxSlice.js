import { createSelector, createSlice, original } from '@reduxjs/toolkit';

import { addMutation } from '../lib/outbox';
import { syncCompleted } from './serverStateSlice';
import { sessionEnded, sessionStarted } from './sessionSlice';

function applySyncResult(mutations, { payload: { response, sentIds } }) {
  const rejectionsById = new Map(response.rejections.map((item) => [item.mutationId, item]));
  const sentIdSet = new Set(sentIds);
  return original(mutations).flatMap((mutation) => {
    const rejection = rejectionsById.get(mutation.id);
    if (rejection) return [{ ...mutation, rejection }];
    return sentIdSet.has(mutation.id) ? [] : [mutation];
  });
}

/** The `Mutation`s that the server has not accepted, in sending order. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [],
  reducers: {
    mutationQueued: (mutations, { payload }) => addMutation(original(mutations), payload),
    mutationRetried(mutations, { payload: mutationId }) {
      const mutation = mutations.find(({ id }) => id === mutationId);
      if (mutation) delete mutation.rejection;
    },
    mutationDiscarded: (mutations, { payload: mutationId }) =>
      mutations.filter(({ id }) => id !== mutationId),
  },
  extraReducers: (builder) => {
    builder
      .addCase(syncCompleted, applySyncResult)
      .addCase(sessionStarted, (_mutations, { payload }) => payload.mutations)
      .addCase(sessionEnded, () => []);
  },
});

export const { mutationQueued, mutationRetried, mutationDiscarded } = outboxSlice.actions;

export const selectOutbox = (state) => state.outbox;

export const selectPendingMutations = createSelector([selectOutbox], (mutations) =>
  mutations.filter(({ rejection }) => !rejection),
);
