import { spawn } from 'node:child_process';
import { once } from 'node:events';
import WebSocket from 'ws';

import { createSocketClient } from '../../src/api/socket';

let echoServer;
let port;
let client;

beforeAll(async () => {
  echoServer = spawn('server/.venv/bin/python', ['test/fakes/echo_socket_server.py']);
  port = Number(await once(echoServer.stdout, 'data'));
});

afterAll(async () => {
  echoServer.stdin.end();
  await once(echoServer, 'exit');
});

afterEach(() => client.stop());

function startClient({ token = 'valid', ...options } = {}) {
  client = createSocketClient({
    getUrl: () => `ws://127.0.0.1:${port}/ws?token=${token}`,
    // Unlike a phone's WebSocket, `ws` throws an error event that has no listener.
    createWebSocket: (url) => new WebSocket(url).on('error', () => {}),
    getReconnectDelayMs: () => 0,
    ...options,
  });
  client.start();
}

const waitForEvent = (type) => new Promise((resolve) => client.subscribe(type, resolve));

test('delivers an event to the subscribers of its type', async () => {
  startClient();
  await waitForEvent('socket.opened');

  client.send('rating.changed', { value: 4 });

  expect(await waitForEvent('rating.changed')).toEqual({ value: 4 });
});

test('refuses to send before the socket is open', () => {
  startClient();

  expect(client.send('rating.changed', {})).toBe(false);
});

test('reconnects after a dropped connection, with a growing backoff', async () => {
  const getReconnectDelayMs = jest.fn(() => 0);
  startClient({ getReconnectDelayMs });
  await waitForEvent('socket.opened');

  for (let dropCount = 0; dropCount < 2; dropCount += 1) {
    client.send('test.drop');
    await waitForEvent('socket.opened');
  }

  expect(getReconnectDelayMs.mock.calls).toEqual([[0], [1]]);
});

test('sends a heartbeat', async () => {
  startClient({ heartbeatIntervalMs: 100 });

  await expect(waitForEvent('pong')).resolves.toBeUndefined();
});

test('replaces a connection that stops answering the heartbeat', async () => {
  const getReconnectDelayMs = jest.fn(() => 0);
  startClient({ token: 'silent', heartbeatIntervalMs: 100, getReconnectDelayMs });
  await waitForEvent('socket.opened');

  await waitForEvent('socket.opened');

  expect(getReconnectDelayMs).toHaveBeenCalled();
});

test('reports a revoked token and does not reconnect', async () => {
  const getReconnectDelayMs = jest.fn(() => 0);

  await new Promise((onUnauthorized) =>
    startClient({ token: 'revoked', onUnauthorized, getReconnectDelayMs }),
  );

  expect(getReconnectDelayMs).not.toHaveBeenCalled();
});
