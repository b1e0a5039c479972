import { selectStorageFault } from '../../src/redux/deviceSlice';
import { selectOutbox } from '../../src/redux/outboxSlice';
import { migrateStorage } from '../../src/redux/persistence/migrations';
import { expireSession, signIn, signOut } from '../../src/redux/sessionActions';
import { selectUser } from '../../src/redux/sessionSlice';
import { createFakeStorage } from '../fakes/storage';
import { createTestRuntime } from '../support/createTestRuntime';
import { buildPartner, buildUser, USER_ID } from '../support/users';
import storedFormatVersion1 from './storedFormatVersion1.json';

const TASK = 'starter.viewing';
const RECORDS = { task: { [TASK]: { title: 'Book a viewing' } } };
const USER_PREFIX = `users/${USER_ID}/`;

async function createSyncedRuntime() {
  const runtime = await createTestRuntime({ records: RECORDS });
  await runtime.syncEngine.syncNow();
  await runtime.persistence.flush();
  return runtime;
}

test('opens everything stored in format version 1', async () => {
  const storedEntries = Object.fromEntries(
    Object.entries(storedFormatVersion1).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  const { store, getRecords } = await createTestRuntime({ storedEntries });

  expect({ ...store.getState(), tasks: getRecords('task') }).toMatchObject({
    tasks: { [TASK]: { title: 'Book a viewing', done: true } },
    device: { themePreference: 'dark' },
    serverState: { checkpoint: { cursor: 'cursor' } },
    localValues: { 'draft/thread': 'Hello' },
  });
});

test('runs only the migrations after the stored version', async () => {
  const migrations = [jest.fn(), jest.fn()];

  await migrateStorage(createFakeStorage({ formatVersion: '2' }), migrations);

  expect(migrations.map(({ mock }) => mock.calls.length)).toEqual([0, 1]);
});

test('restores the outbox in order after a restart', async () => {
  const runtime = await createTestRuntime();
  runtime.edit('task', 'starter.b', { done: true });
  runtime.edit('task', 'starter.a', { done: true });
  runtime.edit('task', 'starter.b', { done: false });

  const { store } = await runtime.restart();

  expect(selectOutbox(store.getState())).toEqual(selectOutbox(runtime.store.getState()));
});

test('writes one key for one edit', async () => {
  const runtime = await createSyncedRuntime();
  const { multiSet } = runtime.services.storage;
  multiSet.mockClear();

  runtime.edit('budget', 'current', { price: '300000' });
  await runtime.persistence.flush();

  expect(multiSet.mock.calls.flat(2)).toHaveLength(1);
});

test('removes records that a snapshot no longer holds', async () => {
  const runtime = await (await createSyncedRuntime()).restart();
  runtime.api.records = {};
  await runtime.syncEngine.syncNow();

  const { getRecords } = await runtime.restart();

  expect(getRecords('task')).toEqual({});
});

describe('corrupt storage', () => {
  test.each(['{"fields":', 'null', '[]'])(
    'requests a snapshot when a record is %s',
    async (text) => {
      const runtime = await createSyncedRuntime();
      runtime.services.storage.entries.set(`${USER_PREFIX}records/task/${TASK}`, text);
      const restarted = await runtime.restart();

      await restarted.syncEngine.syncNow();

      expect(restarted.getSyncRequests().at(-1).body.cursor).toBeNull();
    },
  );

  test('keeps the outbox when a record is unreadable', async () => {
    const runtime = await createSyncedRuntime();
    runtime.edit('task', TASK, { done: true });
    runtime.services.storage.entries.set(`${USER_PREFIX}records/task/${TASK}`, '?');

    const { getRecords } = await runtime.restart();

    expect(getRecords('task')[TASK]).toEqual({ done: true });
  });

  test('reports an unreadable edit', async () => {
    const { store } = await createTestRuntime({
      storedEntries: { [`${USER_PREFIX}outbox/1`]: '?' },
    });

    expect(selectStorageFault(store.getState())).toBe('editsUnreadable');
  });

  test('signs out when the stored user is unreadable', async () => {
    const { store } = await createTestRuntime({ storedEntries: { 'device/user': '?' } });

    expect(selectUser(store.getState())).toBeNull();
  });
});

describe('a failed write', () => {
  async function createRuntimeWithFullDisk() {
    const runtime = await createSyncedRuntime();
    const { storage } = runtime.services;
    const workingMultiSet = storage.multiSet;
    storage.multiSet = () => Promise.reject(new Error('SQLITE_FULL'));
    runtime.edit('task', TASK, { done: true });
    await runtime.persistence.flush();
    return { ...runtime, freeDisk: () => (storage.multiSet = workingMultiSet) };
  }

  test('is reported', async () => {
    const { store } = await createRuntimeWithFullDisk();

    expect(selectStorageFault(store.getState())).toBe('writeFailed');
  });

  test('is repeated once storage works', async () => {
    const runtime = await createRuntimeWithFullDisk();
    runtime.freeDisk();

    const { getRecords } = await runtime.restart();

    expect(getRecords('task')[TASK].done).toBe(true);
  });
});

describe('ending a session', () => {
  async function createExpiredRuntime() {
    const runtime = await createSyncedRuntime();
    runtime.edit('task', TASK, { done: true });
    await runtime.store.dispatch(expireSession());
    return runtime;
  }

  test('keeps the outbox for the next sign-in after a 401', async () => {
    const { store } = await createExpiredRuntime();

    await store.dispatch(signIn({ token: 'token', user: buildUser() }));

    expect(selectOutbox(store.getState())).toHaveLength(1);
  });

  test('shows another user none of the kept data', async () => {
    const { store, getRecords } = await createExpiredRuntime();

    await store.dispatch(signIn({ token: 'token', user: buildPartner() }));

    expect(getRecords('task')).toEqual({});
  });

  test('stays signed out after a restart', async () => {
    const { store } = await (await createExpiredRuntime()).restart();

    expect(selectUser(store.getState())).toBeNull();
  });

  test('leaves nothing of the user in storage after sign-out', async () => {
    const { store, services } = await createSyncedRuntime();

    await store.dispatch(signOut());

    expect(JSON.stringify([...services.storage.entries])).not.toContain(USER_ID);
  });

  test('leaves nothing of the user in storage after a restart and sign-out', async () => {
    const { store, services } = await (await createSyncedRuntime()).restart();

    await store.dispatch(signOut());

    expect(JSON.stringify([...services.storage.entries])).not.toContain(USER_ID);
  });

  test('deletes the data of the user although the file cache cannot be cleared', async () => {
    const { store, services } = await createSyncedRuntime();
    services.files.clearCache.mockRejectedValue(new Error('Directory is in use'));

    await store.dispatch(signOut());

    expect(JSON.stringify([...services.storage.entries])).not.toContain(USER_ID);
  });

  test('deletes a token that outlived an uninstall', async () => {
    const { services, restart } = await createSyncedRuntime();
    services.storage.entries.clear();

    await restart();

    expect(await services.tokenStore.getToken()).toBeNull();
  });

  test('cancels reminders on sign-out', async () => {
    const { store, services } = await createSyncedRuntime();
    await services.notifications.schedule({ id: TASK });

    await store.dispatch(signOut());

    expect(await services.notifications.listScheduled()).toEqual([]);
  });
});
