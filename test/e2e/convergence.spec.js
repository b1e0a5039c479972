import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { callApi, createAccount } from './support/api';
import { createHeadlessDevice } from './support/headlessDevice';
import { linkAccounts } from './support/partner';

const SEED = 20270110;
const RUN_COUNT = Number(process.env.CONVERGENCE_RUN_COUNT ?? 15);
const MAX_STEP_COUNT = 40;
const DAY_MS = 24 * 60 * 60 * 1000;
// Every edit writes a value of its own, above this one, so a value identifies its edit.
const FIRST_VALUE = 7700000;

const SHARED_ENTITIES = ['task', 'savedHome', 'property'];
const EDIT_TARGETS = [
  { entity: 'task', names: ['title'] },
  { entity: 'savedHome', names: ['offerPrice'] },
  { entity: 'savedHome', names: ['offerPrice', 'expectedRent'] },
  { entity: 'budget', names: ['income'] },
];

// Devices 0 and 1 are the first buyer's, and device 2 is the second buyer's.
const deviceIndex = fc.nat(2);
const createStep = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }),
});
const steps = fc.array(
  fc.oneof(
    createStep(8, 'edit', { target: fc.constantFrom(...EDIT_TARGETS) }),
    createStep(7, 'sync', {
      outcome: fc.constantFrom('delivered', 'delivered', 'requestLost', 'responseLost'),
    }),
    createStep(3, 'setClock', { errorMs: fc.constantFrom(-DAY_MS, -500, 0, 500, DAY_MS) }),
    createStep(2, 'replay', { requestIndex: fc.nat() }),
    createStep(2, 'toggleLink'),
  ),
  { minLength: 20, maxLength: MAX_STEP_COUNT, size: 'max' },
);

async function createScenario() {
  const [first, second] = [await createAccount(), await createAccount()];
  const devices = await Promise.all([first, first, second].map(createHeadlessDevice));
  const [listing] = (await callApi('GET', '/properties', first)).items;
  return {
    devices,
    keys: { task: 'starter.shared', savedHome: listing.id, budget: 'current' },
    isLinked: false,
    edits: [],
    shownValues: devices.map(() => new Set()),
  };
}

const STEP_RUNNERS = {
  async edit(scenario, device, { deviceIndex: index, target: { entity, names } }) {
    const value = String(FIRST_VALUE + scenario.edits.length);
    const shownValues = new Set(scenario.shownValues[index]);
    scenario.edits.push({ device, entity, names, value, shownValues });
    const fields = Object.fromEntries(names.map((name) => [name, value]));
    await device.edit({ entity, key: scenario.keys[entity], fields });
  },
  sync: (_scenario, device, { outcome }) => device.sync(outcome),
  setClock: (_scenario, device, { errorMs }) => Object.assign(device, { clockErrorMs: errorMs }),
  async replay(_scenario, { session, deliveredRequests }, { requestIndex }) {
    const body = deliveredRequests[requestIndex % deliveredRequests.length];
    if (body) await callApi('POST', '/sync', { token: session.token, body });
  },
  async toggleLink(scenario, { session }) {
    const other = scenario.devices.find((device) => device.session !== session).session;
    await (scenario.isLinked
      ? callApi('DELETE', '/partner/link', session)
      : linkAccounts(session, other));
    scenario.isLinked = !scenario.isLinked;
  },
};

const getFields = ({ keys }, device, entity) => device.getRecords(entity)[keys[entity]] ?? {};

async function runStep(scenario, step) {
  const device = scenario.devices[step.deviceIndex];
  await STEP_RUNNERS[step.type](scenario, device, step);
  for (const entity of Object.keys(scenario.keys)) {
    for (const [name, value] of Object.entries(getFields(scenario, device, entity))) {
      scenario.shownValues[step.deviceIndex].add(`${name}=${value}`);
    }
  }
}

async function expectConvergence({ devices, isLinked }) {
  for (const device of devices) {
    const freshDevice = await createHeadlessDevice(device.session);
    await freshDevice.sync();
    expect(device.getOutbox()).toEqual([]);
    for (const entity of [...SHARED_ENTITIES, 'budget']) {
      expect(device.getRecords(entity)).toEqual(freshDevice.getRecords(entity));
    }
  }
  for (const entity of isLinked ? SHARED_ENTITIES : []) {
    expect(devices[2].getRecords(entity)).toEqual(devices[0].getRecords(entity));
  }
}

function expectNoEditLostToShownValue(scenario) {
  for (const { device, entity, names, shownValues } of scenario.edits) {
    for (const name of names) {
      const finalValue = getFields(scenario, device, entity)[name];
      expect(finalValue).toBeDefined();
      expect([...shownValues]).not.toContain(`${name}=${finalValue}`);
    }
  }
}

function expectPrivateBudgets({ devices, edits }) {
  for (const { device, value } of edits.filter(({ entity }) => entity === 'budget')) {
    for (const other of devices.filter(({ session }) => session !== device.session)) {
      expect(other.responseBodies.join()).not.toContain(`"${value}"`);
    }
  }
}

test('devices converge despite wrong clocks, replays, lost responses, links and unlinks', async () => {
  test.slow();
  const property = fc.asyncProperty(steps, async (stepList) => {
    const scenario = await createScenario();
    for (const step of stepList) await runStep(scenario, step);
    // The first round sends every outbox, and the second fetches what the others sent.
    for (const device of [...scenario.devices, ...scenario.devices]) await device.sync();

    await expectConvergence(scenario);
    expectNoEditLostToShownValue(scenario);
    expectPrivateBudgets(scenario);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
