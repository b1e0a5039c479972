import { createFakeApi } from '../fakes/api';
import { createFakeServices } from '../fakes/services';
import { editRecord, selectRecords } from '../../src/redux/records';
import { restoreSession } from '../../src/redux/sessionActions';
import { createRuntime } from '../../src/redux/store';
import { buildUser } from './users';

const runtimes = [];

afterEach(() => {
  for (const { syncEngine } of runtimes.splice(0)) syncEngine.cancelScheduledSync();
});

async function startRuntime(api, services) {
  const runtime = createRuntime(services);
  const { store, persistence } = runtime;
  runtimes.push(runtime);
  await store.dispatch(restoreSession());
  return {
    ...runtime,
    api,
    edit: (entity, key, fields) => store.dispatch(editRecord({ entity, key, fields })),
    getRecords: (entity) => selectRecords(entity)(store.getState()),
    getSyncRequests: () => api.requests.filter(({ route }) => route === 'POST /sync'),
    async restart() {
      await persistence.flush();
      return startRuntime(api, services);
    },
  };
}

/** A signed-in store on fake services, without any screens. */
export function createTestRuntime({ records = {}, handlers, storedEntries } = {}) {
  const user = buildUser();
  const api = createFakeApi({ user, records, handlers });
  const services = createFakeServices({
    api,
    token: 'token',
    storedEntries: { 'device/user': JSON.stringify(user), ...storedEntries },
  });
  return startRuntime(api, services);
}

/** Changes each `POST /sync` response of `api` with `transform(response, requestBody)`. */
export function transformSyncResponses(api, transform) {
  const handleSync = api.handlers['POST /sync'];
  api.handlers['POST /sync'] = (request) => transform(handleSync(request), request.body);
}

/** Makes `api` reject each mutation that `isRejected`, with `message`. */
export function rejectMutations(api, isRejected, message = 'That is too long.') {
  const handleSync = api.handlers['POST /sync'];
  api.handlers['POST /sync'] = ({ body }) => ({
    ...handleSync({ body: { mutations: body.mutations.filter((item) => !isRejected(item)) } }),
    rejections: body.mutations
      .filter(isRejected)
      .map(({ id }) => ({ mutationId: id, code: 'invalid_input', message })),
  });
}
