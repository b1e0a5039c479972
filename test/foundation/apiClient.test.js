import { AxiosError } from 'axios';

import { createApiClient } from '../../src/api/client';
import { getErrorMessage } from '../../src/api/errors';
import { i18n } from '../../src/locales';

function createClient(httpAdapter) {
  const onUnauthorized = jest.fn();
  const client = createApiClient({ apiUrl: 'https://api.test', httpAdapter, onUnauthorized });
  client.setToken('first');
  return { client, onUnauthorized };
}

const failWith = (status, data) => async (config) => {
  throw new AxiosError('Failed', AxiosError.ERR_BAD_REQUEST, config, null, { status, data });
};

const captureError = (client) => client.request({ url: '/me' }).catch((error) => error);

test('sends the bearer token with a 15 second timeout', async () => {
  const { client } = createClient(async (config) => ({ status: 200, data: config }));

  const config = await client.request({ url: '/me' });

  expect(config).toMatchObject({ timeout: 15000, headers: { Authorization: 'Bearer first' } });
});

test('reports a 401', async () => {
  const { client, onUnauthorized } = createClient(failWith(401));

  await captureError(client);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for an earlier token', async () => {
  const { client, onUnauthorized } = createClient(failWith(401));
  const request = captureError(client);
  client.setToken('second');

  await request;

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('shows the server message of a 4xx', async () => {
  const { client } = createClient(failWith(400, { code: 'code_expired', message: 'Code expired' }));

  expect(getErrorMessage(await captureError(client), i18n.t)).toBe('Code expired');
});

test('shows a general message for an error page from a proxy', async () => {
  const { client } = createClient(failWith(502, '<html>Bad gateway</html>'));

  expect(getErrorMessage(await captureError(client), i18n.t)).toMatch(/Something went wrong/);
});

test('never shows the message of an exception', () => {
  expect(getErrorMessage(new TypeError('x is undefined'), i18n.t)).toMatch(/Something went wrong/);
});

test('sends no token to a picture on another host', () => {
  const { client } = createClient();

  expect(client.getFileSource('https://pictures.test/a.jpg')).toEqual({
    uri: 'https://pictures.test/a.jpg',
  });
});
