import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';

import openApi from '../../server/openapi.json';

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
ajv.addSchema(openApi, 'openapi');

const escapePointer = (segment) => encodeURIComponent(segment.replaceAll('/', '~1'));

/** Returns the `openapi.json` path template that a request matches, and its parameter values. */
export function findOperation(method, url) {
  const templates = Object.keys(openApi.paths)
    .filter((template) => openApi.paths[template][method])
    .sort((left, right) => left.split('{').length - right.split('{').length);
  for (const template of templates) {
    const match = new RegExp(`^${template.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(url);
    if (match) return { template, pathValues: match.slice(1) };
  }
  throw new Error(`openapi.json has no operation for ${method} ${url}`);
}

export function getSuccessStatus({ method, template }) {
  const statuses = Object.keys(openApi.paths[template][method].responses);
  return Number(statuses.find((status) => status.startsWith('2')));
}

/** Throws unless `body` matches the operation's documented response for `status`. */
export function assertValidResponse({ method, template, status, body }) {
  const { responses } = openApi.paths[template][method];
  const statusKey = [String(status), `${String(status)[0]}XX`, 'default'].find(
    (key) => responses[key],
  );
  if (!responses[statusKey]?.content?.['application/json']) return;
  const path = [
    'paths',
    template,
    method,
    'responses',
    statusKey,
    'content',
    'application/json',
    'schema',
  ];
  const validate = ajv.getSchema(`openapi#/${path.map(escapePointer).join('/')}`);
  if (!validate(body)) {
    throw new Error(
      `Fake response to ${method} ${template} is invalid: ${ajv.errorsText(validate.errors)}`,
    );
  }
}
