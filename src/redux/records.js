import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { isSameRecord } from '../lib/outbox';
import { mutationQueued, selectOutbox } from './outboxSlice';
import { selectCheckpoint, selectJourney } from './serverStateSlice';
import { selectUser } from './sessionSlice';

const NO_RECORDS = {};
const selectorsByEntity = new Map();

function applyMutations(serverRecords, mutations) {
  const fieldsByKey = {};
  for (const [key, { fields }] of Object.entries(serverRecords)) fieldsByKey[key] = fields;
  for (const { key, fields } of mutations) fieldsByKey[key] = { ...fieldsByKey[key], ...fields };
  return fieldsByKey;
}

function createRecordsSelector(entity) {
  // The equality check keeps the result's identity while other entities are edited.
  const selectMutations = createSelector(
    [selectOutbox],
    (mutations) => mutations.filter((mutation) => mutation.entity === entity),
    { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );
  const selectServerRecords = (state) => state.serverState.recordsByEntity[entity] ?? NO_RECORDS;
  return createSelector([selectServerRecords, selectMutations], applyMutations);
}

/**
 * Returns the selector of an entity's `{key: fields}`: the last server state with the outbox applied
 * on top. Deleted records are included, and an unset field is null or absent.
 */
export function selectRecords(entity) {
  if (!selectorsByEntity.has(entity)) selectorsByEntity.set(entity, createRecordsSelector(entity));
  return selectorsByEntity.get(entity);
}

/** Returns the selector of one record's fields, which are undefined when it does not exist. */
export const selectRecord = (entity, key) => (state) => selectRecords(entity)(state)[key];

/** The journey's other owner, or null. */
export const selectPartner = (state) =>
  selectJourney(state)?.owners.find(({ id }) => id !== selectUser(state).id) ?? null;

/** An edit is later than every value that this phone has shown, whatever its clock says. */
function getEditTimeMs(state, record) {
  const serverRecord = state.serverState.recordsByEntity[record.entity]?.[record.key];
  const queuedEdit = selectOutbox(state).findLast((mutation) => isSameRecord(mutation, record));
  const previousTimeMs = Math.max(serverRecord?.editedAtMs ?? 0, queuedEdit?.editedAtMs ?? 0);
  return Math.max(Date.now() + selectCheckpoint(state).clockOffsetMs, previousTimeMs + 1);
}

/** Sets `fields` on a record, creating it if needed. Null clears a field. Works offline. */
export const editRecord =
  ({ entity, key, fields }) =>
  (dispatch, getState, { services }) => {
    const editedAtMs = getEditTimeMs(getState(), { entity, key });
    dispatch(mutationQueued({ id: services.createId(), entity, key, fields, editedAtMs }));
  };

/** Sends the whole outbox and fetches changes. Resolves to `{error}`, which is null on success. */
export const syncNow =
  () =>
  (_dispatch, _getState, { syncEngine }) =>
    syncEngine.syncNow();
