import { array, create, enums, nullable, number, record, string, type, unknown } from 'superstruct';

import { compareMutations } from '../../lib/outbox';

/*
 * The stored format. Every record, mutation and local value is a JSON value under its own key, so an
 * edit writes only what it changed and no value nears Android's 2 MB limit.
 *
 *   device/{user, themePreference}
 *   users/<userId>/records/<entity>/<key>
 *   users/<userId>/sync/checkpoint
 *   users/<userId>/outbox/<mutationId>
 *   users/<userId>/local/<key>
 *   push/{token, shownIds}, which `api/pushReceiver.js` writes without the store
 */

export const DEVICE_PREFIX = 'device/';

export const getUserPrefix = (userId) => `users/${userId}/`;

const fieldsSchema = record(string(), unknown());

const DEVICE_SCHEMAS = {
  user: type({ id: string() }),
  themePreference: enums(['system', 'light', 'dark']),
};

const USER_SCHEMAS = {
  records: type({ fields: fieldsSchema, editedAtMs: number() }),
  sync: type({
    cursor: nullable(string()),
    clockOffsetMs: number(),
    journey: nullable(type({ owners: array(fieldsSchema) })),
  }),
  outbox: type({
    id: string(),
    entity: string(),
    key: string(),
    fields: fieldsSchema,
    editedAtMs: number(),
    sequence: number(),
  }),
  local: unknown(),
};

/** Returns the value of the JSON `text`, or undefined when it is corrupt. */
function parseValue(text, schema) {
  try {
    return create(JSON.parse(text), schema);
  } catch {
    return undefined;
  }
}

/**
 * Returns the stored parts of `state` as a map from key prefix to a collection, in writing order.
 * Records precede the cursor that covers them, and the cursor precedes the removal of acknowledged
 * mutations, so an interrupted write only causes a repeated sync.
 */
export function getStoredSections({ session, device, serverState, outbox, localValues }) {
  const sections = new Map();
  if (session.user) {
    const prefix = getUserPrefix(session.user.id);
    for (const [entity, records] of Object.entries(serverState.recordsByEntity)) {
      sections.set(`${prefix}records/${entity}/`, records);
    }
    sections.set(`${prefix}sync/`, { checkpoint: serverState.checkpoint });
    sections.set(`${prefix}outbox/`, Object.fromEntries(outbox.map((item) => [item.id, item])));
    sections.set(`${prefix}local/`, localValues);
  }
  return sections.set(DEVICE_PREFIX, {
    user: session.user,
    themePreference: device.themePreference,
  });
}

/** @param {[string, string][]} entries Keys without `DEVICE_PREFIX`, and their JSON text. */
export function parseDeviceState(entries) {
  return Object.fromEntries(
    entries.map(([name, text]) => [name, parseValue(text, DEVICE_SCHEMAS[name])]),
  );
}

/**
 * Skips corrupt entries and lists them in `corruptKeys`.
 *
 * @param {[string, string][]} entries Keys without the user's prefix, and their JSON text.
 */
export function parseUserState(entries) {
  const state = {
    checkpoint: {},
    recordsByEntity: {},
    mutations: [],
    localValues: {},
    corruptKeys: [],
  };
  for (const [storageKey, text] of entries) {
    const [section, ...path] = storageKey.split('/');
    const value = parseValue(text, USER_SCHEMAS[section]);
    if (value === undefined) state.corruptKeys.push(storageKey);
    else if (section === 'sync') state.checkpoint = value;
    else if (section === 'outbox') state.mutations.push(value);
    else if (section === 'local') state.localValues[path.join('/')] = value;
    else (state.recordsByEntity[path[0]] ??= {})[path[1]] = value;
  }
  state.mutations.sort(compareMutations);
  return state;
}
