import { selectStorageFault, storageFaultChanged } from '../deviceSlice';
import { selectIsSessionRestored, selectUser } from '../sessionSlice';
import {
  DEVICE_PREFIX,
  getStoredSections,
  getUserPrefix,
  parseDeviceState,
  parseUserState,
} from './format';
import { migrateStorage } from './migrations';

/** Writes the entries of `next` that are not identical in `previous`, and removes the missing. */
async function writeSection(storage, prefix, previous = {}, next = {}) {
  if (previous === next) return;
  const changedEntries = Object.keys(next)
    .filter((key) => next[key] !== previous[key])
    .map((key) => [prefix + key, JSON.stringify(next[key])]);
  const removedKeys = Object.keys(previous)
    .filter((key) => !(key in next))
    .map((key) => prefix + key);
  if (changedEntries.length > 0) await storage.multiSet(changedEntries);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}

/** Mirrors the store to `storage`, which has AsyncStorage's interface. */
export function createPersistence({ store, storage }) {
  /** What `storage` holds, by key prefix. */
  const writtenSections = new Map();
  let lastOperation = Promise.resolve();

  /** Runs storage operations one at a time, in order. */
  function enqueue(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  async function readEntries(prefix) {
    const entries = await storage.multiGet(await listKeys(prefix));
    return entries.map(([key, text]) => [key.slice(prefix.length), text]);
  }

  async function writeState(state) {
    const sections = getStoredSections(state);
    const user = selectUser(state);
    // An entity can vanish in a snapshot. Another user's sections are left as they are.
    const vanishedPrefixes = [...writtenSections.keys()].filter(
      (prefix) => user && prefix.startsWith(getUserPrefix(user.id)) && !sections.has(prefix),
    );
    for (const prefix of [...vanishedPrefixes, ...sections.keys()]) {
      await writeSection(storage, prefix, writtenSections.get(prefix), sections.get(prefix));
      writtenSections.set(prefix, sections.get(prefix));
    }
  }

  /** Resolves once the current state is stored. A failure is shown, and retried on the next call. */
  async function flush() {
    const state = store.getState();
    if (!selectIsSessionRestored(state)) return;
    const hadWriteFailed = selectStorageFault(state) === 'writeFailed';
    try {
      await enqueue(() => writeState(state));
      if (hadWriteFailed) store.dispatch(storageFaultChanged(null));
    } catch {
      if (!hadWriteFailed) store.dispatch(storageFaultChanged('writeFailed'));
    }
  }

  async function loadDeviceState() {
    await migrateStorage(storage);
    return parseDeviceState(await readEntries(DEVICE_PREFIX));
  }

  async function loadUserState(userId) {
    const prefix = getUserPrefix(userId);
    const { corruptKeys, ...stored } = parseUserState(await readEntries(prefix));
    writtenSections.clear();
    const loadedSections = getStoredSections({
      session: { user: { id: userId } },
      device: {},
      serverState: stored,
      outbox: stored.mutations,
      localValues: stored.localValues,
    });
    loadedSections.forEach((section, sectionPrefix) => writtenSections.set(sectionPrefix, section));
    if (corruptKeys.length === 0) return stored;

    // Without a cursor, the next sync is a snapshot that replaces the lost records.
    await storage.multiRemove([...corruptKeys, 'sync/checkpoint'].map((key) => prefix + key));
    return {
      ...stored,
      checkpoint: { ...stored.checkpoint, cursor: null },
      hasUnreadableEdits: corruptKeys.some((key) => key.startsWith('outbox/')),
    };
  }

  return {
    flush,
    loadDeviceState: () => enqueue(loadDeviceState),
    loadUserState: (userId) => enqueue(() => loadUserState(userId)),
    deleteUserState: (userId) =>
      enqueue(async () => storage.multiRemove(await listKeys(getUserPrefix(userId)))),
  };
}
