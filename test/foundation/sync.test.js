import { selectIsOffline } from '../../src/redux/connectionSlice';
import { mutationDiscarded, selectOutbox } from '../../src/redux/outboxSlice';
import { signOut } from '../../src/redux/sessionActions';
import { HttpError } from '../fakes/api';
import {
  createTestRuntime,
  rejectMutations,
  transformSyncResponses,
} from '../support/createTestRuntime';

const HOUR_MS = 3600000;
const TASK = 'starter.viewing';
const OTHER_TASK = 'starter.offer';

afterEach(() => jest.useRealTimers());

test('shows an edit before it is sent', async () => {
  const runtime = await createTestRuntime();

  runtime.edit('task', TASK, { done: true });

  expect(runtime.getRecords('task')[TASK]).toEqual({ done: true });
});

test('empties the outbox once the server accepts an edit', async () => {
  const runtime = await createTestRuntime();
  runtime.edit('task', TASK, { done: true });

  await runtime.syncEngine.syncNow();

  expect(selectOutbox(runtime.store.getState())).toEqual([]);
});

test('stores an edit before sending it', async () => {
  const runtime = await createTestRuntime();
  let keysAtSending;
  transformSyncResponses(runtime.api, (response) => {
    keysAtSending = [...runtime.services.storage.entries.keys()];
    return response;
  });
  runtime.edit('task', TASK, { done: true });

  await runtime.syncEngine.syncNow();

  expect(keysAtSending).toContainEqual(expect.stringContaining('/outbox/'));
});

test('sends an edit made during a sync in the next request', async () => {
  const runtime = await createTestRuntime();
  transformSyncResponses(runtime.api, (response, { cursor }) => {
    if (!cursor) runtime.edit('task', TASK, { title: 'Second' });
    return response;
  });
  runtime.edit('task', TASK, { title: 'First' });

  await runtime.syncEngine.syncNow();

  expect(runtime.api.records.task[TASK]).toEqual({ title: 'Second' });
});

test('shares one request between simultaneous callers', async () => {
  const runtime = await createTestRuntime();

  await Promise.all([1, 2, 3].map(runtime.syncEngine.syncNow));

  expect(runtime.getSyncRequests()).toHaveLength(1);
});

test('dates an edit by the server clock', async () => {
  const runtime = await createTestRuntime();
  const serverTimeMs = Date.now() + HOUR_MS;
  transformSyncResponses(runtime.api, (response) => ({
    ...response,
    serverTime: new Date(serverTimeMs).toISOString(),
  }));
  await runtime.syncEngine.syncNow();

  runtime.edit('task', TASK, { done: true });

  expect(selectOutbox(runtime.store.getState())[0].editedAtMs).toBeGreaterThan(
    serverTimeMs - HOUR_MS / 2,
  );
});

test('dates an edit after the value it replaces when the clock has gone back', async () => {
  const runtime = await createTestRuntime({ records: { task: { [TASK]: { done: true } } } });
  const syncTimeMs = Date.now();
  await runtime.syncEngine.syncNow();
  jest.useFakeTimers({ now: syncTimeMs - HOUR_MS });

  runtime.edit('task', TASK, { done: false });

  expect(selectOutbox(runtime.store.getState())[0].editedAtMs).toBeGreaterThan(syncTimeMs);
});

test('reports offline while the server does not respond', async () => {
  const runtime = await createTestRuntime();
  runtime.api.isReachable = false;

  await runtime.syncEngine.syncNow();

  expect(selectIsOffline(runtime.store.getState())).toBe(true);
});

test.each([408, 429, 500, 503])('retries after status %i', async (status) => {
  const runtime = await createTestRuntime();
  jest.useFakeTimers();
  runtime.api.handlers['POST /sync'] = jest
    .fn(runtime.api.handlers['POST /sync'])
    .mockImplementationOnce(() => {
      throw new HttpError(status, { code: 'failed', message: 'Try again.' });
    });
  runtime.edit('task', TASK, { done: true });

  await jest.advanceTimersByTimeAsync(2000);

  expect(runtime.api.records.task[TASK]).toEqual({ done: true });
});

test('keeps the selector result while another entity is edited', async () => {
  const runtime = await createTestRuntime();
  runtime.edit('task', TASK, { done: true });
  const tasks = runtime.getRecords('task');

  runtime.edit('budget', 'current', { price: '300000' });

  expect(runtime.getRecords('task')).toBe(tasks);
});

test('ignores a response that arrives after sign-out', async () => {
  const runtime = await createTestRuntime({ records: { task: { [TASK]: { done: true } } } });
  transformSyncResponses(runtime.api, async (response) => {
    await runtime.store.dispatch(signOut());
    return response;
  });

  await runtime.syncEngine.syncNow();

  expect(runtime.getRecords('task')).toEqual({});
});

describe('a rejected edit', () => {
  async function createRuntimeWithRejection() {
    const runtime = await createTestRuntime();
    rejectMutations(runtime.api, ({ fields }) => fields.title === 'Bad');
    runtime.edit('task', TASK, { title: 'Bad' });
    await runtime.syncEngine.syncNow();
    return runtime;
  }

  test('stays with the server message', async () => {
    const { store } = await createRuntimeWithRejection();

    expect(selectOutbox(store.getState())[0].rejection.message).toBe('That is too long.');
  });

  test('does not block a later edit', async () => {
    const runtime = await createRuntimeWithRejection();
    runtime.edit('task', OTHER_TASK, { done: true });

    await runtime.syncEngine.syncNow();

    expect(runtime.api.records.task).toEqual({ [OTHER_TASK]: { done: true } });
  });

  test('is replaced by a new edit of the field', async () => {
    const runtime = await createRuntimeWithRejection();
    runtime.edit('task', TASK, { title: 'Good' });

    await runtime.syncEngine.syncNow();

    expect(selectOutbox(runtime.store.getState())).toEqual([]);
  });

  test('leaves the screen when discarded', async () => {
    const { store, getRecords } = await createRuntimeWithRejection();

    store.dispatch(mutationDiscarded(selectOutbox(store.getState())[0].id));

    expect(getRecords('task')).toEqual({});
  });
});
