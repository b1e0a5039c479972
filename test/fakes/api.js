import { AxiosError } from 'axios';

import { REGIONS } from '../../src/constants/profile';
import { assertValidResponse, findOperation, getSuccessStatus } from './openApiValidator';

export const SIGN_IN_CODE = '123456';
const JOURNEY_ID = '00000000-0000-4000-8000-0000000000aa';

/** Throw this from a handler to answer with an error. */
export class HttpError extends Error {
  constructor(status, body) {
    super(`Status ${status}`);
    Object.assign(this, { status, body });
  }
}

/** Fields are stored in arrival order: conflict resolution is tested against the real server. */
function handleSync(api, { mutations }) {
  for (const { entity, key, fields } of mutations) api.setRecord(entity, key, fields);
  const serverTime = new Date().toISOString();
  const owners = [api.user, api.partner].filter(Boolean);
  return {
    cursor: 'cursor',
    serverTime,
    isSnapshot: true,
    journey: {
      id: JOURNEY_ID,
      owners: owners.map(({ id, displayName, firstPurchase }) => ({
        id,
        displayName,
        firstPurchase,
      })),
    },
    changes: Object.entries(api.records).flatMap(([entity, records]) =>
      Object.entries(records).map(([key, fields]) => ({
        entity,
        key,
        fields,
        editedAt: serverTime,
      })),
    ),
    rejections: [],
  };
}

function createDefaultHandlers(api) {
  return {
    'POST /auth/email/request': () => undefined,
    'POST /auth/email/verify': ({ body }) => {
      if (body.code === SIGN_IN_CODE) return { token: 'token', user: api.user };
      throw new HttpError(400, { code: 'wrong_code', message: 'That code is not right.' });
    },
    'POST /auth/sign-out': () => undefined,
    'GET /me': () => api.user,
    'PUT /me': ({ body }) => (api.user = { ...api.user, ...body, isOnboarded: true }),
    'GET /regions': () => ({
      items: REGIONS.map((region) => require(`../../server/gable/regions/data/${region}.json`)),
    }),
    'POST /sync': ({ body }) => handleSync(api, body),
  };
}

/**
 * An in-memory API behind an axios adapter. `handlers` maps `'METHOD /openapi/{template}'` to a
 * function of `{body, params, pathValues}`. An operation without a handler answers 404.
 */
export function createFakeApi({ user, partner, records, handlers }) {
  const api = { user, partner, records, isReachable: true, requests: [], contractErrors: [] };
  api.handlers = { ...createDefaultHandlers(api), ...handlers };

  api.setRecord = (entity, key, fields) => {
    const entityRecords = api.records[entity] ?? {};
    api.records = {
      ...api.records,
      [entity]: { ...entityRecords, [key]: { ...entityRecords[key], ...fields } },
    };
  };

  async function runHandler(operation, request) {
    const handler = api.handlers[request.route];
    try {
      if (!handler) throw new HttpError(404, { code: 'not_found', message: 'Not found.' });
      return { status: getSuccessStatus(operation), body: await handler(request) };
    } catch (error) {
      if (error instanceof HttpError) return error;
      throw error;
    }
  }

  async function respond({ method, url, data, params }) {
    const { template, pathValues } = findOperation(method, url);
    const route = `${method.toUpperCase()} ${template}`;
    const request = {
      route,
      params,
      pathValues,
      body: typeof data === 'string' ? JSON.parse(data) : data,
    };
    api.requests.push(request);
    const { status, body } = await runHandler({ method, template }, request);
    assertValidResponse({ method, template, status, body });
    return { status, data: JSON.stringify(body) ?? '' };
  }

  api.httpAdapter = async (config) => {
    if (!api.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = await respond(config).catch((error) => {
      api.contractErrors.push(error.message);
      throw error;
    });
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return api;
}
