import { isRetryableError } from '../api/errors';
import { postSync } from '../api/sync';
import { getBackoffDelayMs } from '../lib/backoff';
import { takeBatch } from '../lib/outbox';
import { syncFailed } from './connectionSlice';
import { selectPendingMutations } from './outboxSlice';
import { selectCheckpoint, syncCompleted } from './serverStateSlice';
import { selectHasJourney, selectUser } from './sessionSlice';

// Edits made within this interval of each other's first share one request.
const EDIT_BATCH_DELAY_MS = 80;

/** Runs `POST /sync` one call at a time, and retries failed calls with backoff. */
export function createSyncEngine({ store, apiClient, persistence }) {
  let runningSync = Promise.resolve();
  let queuedSync = null;
  let timeoutId = null;
  let failureCount = 0;

  /** Identifies the cache that a response applies to; it changes on sign-out. */
  function getCacheId() {
    const state = store.getState();
    return `${selectUser(state)?.id} ${selectCheckpoint(state).cursor}`;
  }

  async function sendBatch() {
    const cacheId = getCacheId();
    const { cursor } = selectCheckpoint(store.getState());
    const mutations = takeBatch(selectPendingMutations(store.getState()));
    await persistence.flush();
    if (getCacheId() !== cacheId) return;
    const response = await postSync(apiClient, { cursor, mutations });
    if (getCacheId() !== cacheId) return;
    const sentIds = mutations.map(({ id }) => id);
    store.dispatch(syncCompleted({ response, sentIds, receivedAtMs: Date.now() }));
  }

  async function drainOutbox() {
    cancelScheduledSync();
    if (!selectHasJourney(store.getState())) return { error: null };
    try {
      do {
        await sendBatch();
      } while (selectPendingMutations(store.getState()).length > 0);
      failureCount = 0;
      return { error: null };
    } catch (error) {
      if (selectHasJourney(store.getState())) handleFailure(error);
      return { error };
    }
  }

  function handleFailure(error) {
    store.dispatch(syncFailed(error));
    if (!isRetryableError(error)) return;
    cancelScheduledSync();
    scheduleSync(getBackoffDelayMs(failureCount));
    failureCount += 1;
  }

  /** Callers that arrive during a sync share the one that follows it. */
  function syncNow() {
    queuedSync ??= runningSync.then(() => {
      queuedSync = null;
      runningSync = drainOutbox();
      return runningSync;
    });
    return queuedSync;
  }

  /** Does nothing while a sync is already scheduled, so edits do not shorten a backoff. */
  function scheduleSync(delayMs = EDIT_BATCH_DELAY_MS) {
    timeoutId ??= setTimeout(syncNow, delayMs);
  }

  function cancelScheduledSync() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  return { syncNow, scheduleSync, cancelScheduledSync };
}
