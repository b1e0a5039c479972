import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { defineBackgroundCollection } from '../../src/api/pushReceiver';
import { createFakeApi, HttpError } from '../fakes/api';
import { createFakeServices } from '../fakes/services';
import { flushUpdates, renderApp } from '../support/renderApp';

const INSTALLATION_PATH = '/push/installations/{token}';
const ACKNOWLEDGE_ROUTE = `POST ${INSTALLATION_PATH}/acknowledgements`;
const CONTENT = { title: 'New match', body: '14 Alder Road', route: '/settings/notifications' };
const NOTIFICATION = { id: '00000000-0000-4000-8000-0000000000c1', kind: 'alert', ...CONTENT };

function createPushServer(initialPending = []) {
  const server = { pending: initialPending, tokens: new Set() };
  server.handlers = {
    [`PUT ${INSTALLATION_PATH}`]: ({ pathValues }) => {
      server.tokens.add(JSON.stringify(pathValues));
    },
    [`GET ${INSTALLATION_PATH}/notifications`]: () => ({ items: server.pending }),
    [ACKNOWLEDGE_ROUTE]: ({ body }) => {
      server.pending = server.pending.filter(({ id }) => !body.ids.includes(id));
    },
  };
  return server;
}

async function renderWithPush({ pending, ...options } = {}) {
  const server = createPushServer(pending);
  const app = await renderApp({ handlers: server.handlers, ...options });
  await waitFor(() => expect(server.tokens.size).toBe(1));
  await flushUpdates();
  function deliver() {
    server.pending.push(NOTIFICATION);
    return app.emitSocketEvent('notification.new', NOTIFICATION);
  }
  return { ...app, server, deliver, show: app.services.notifications.show };
}

describe('while the app is open', () => {
  test('shows and acknowledges a notification from the socket', async () => {
    const { server, deliver, show } = await renderWithPush();

    await deliver();

    expect(show.mock.calls).toEqual([[expect.objectContaining(CONTENT)]]);
    expect(server.pending).toEqual([]);
  });

  test('collects on start, and starts the background task', async () => {
    const { services, show } = await renderWithPush({ pending: [NOTIFICATION] });

    expect(show).toHaveBeenCalledTimes(1);
    expect(services.backgroundTasks.isStarted).toBe(true);
  });

  test('shows once across a lost acknowledgement and a restart', async () => {
    const { api, server, deliver, restart, show } = await renderWithPush();
    api.handlers[ACKNOWLEDGE_ROUTE] = () => {
      throw new HttpError(503, { code: 'service_unavailable', message: 'Unavailable.' });
    };
    await deliver();
    Object.assign(api.handlers, server.handlers);

    await restart();

    await waitFor(() => expect(server.pending).toEqual([]));
    expect(show).toHaveBeenCalledTimes(1);
    expect(server.tokens.size).toBe(1);
  });

  test('skips a notification for the screen in front', async () => {
    const { server, deliver, show } = await renderWithPush({ path: CONTENT.route });

    await deliver();

    expect(show).not.toHaveBeenCalled();
    expect(server.pending).toEqual([]);
  });

  test('uses a toast that opens the route once permission is revoked', async () => {
    const { services, deliver, show } = await renderWithPush();
    services.notifications.permission = 'denied';

    await deliver();
    fireEvent.press(screen.getByRole('button', { name: 'Open' }));

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
    expect(show).not.toHaveBeenCalled();
  });

  test('opens the route of a tapped notification', async () => {
    const { services, show } = await renderWithPush({ pending: [NOTIFICATION] });

    act(() => services.notifications.tap(show.mock.calls[0][0].route));

    expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('while the app is closed', () => {
  function createClosedApp({ token = 'token' } = {}) {
    const server = createPushServer([NOTIFICATION]);
    const api = createFakeApi({ handlers: server.handlers });
    const services = createFakeServices({ api, token });
    defineBackgroundCollection(services);
    return { api, server, ...services };
  }

  test('shows once when two runs overlap', async () => {
    const { server, backgroundTasks, notifications } = createClosedApp();

    await Promise.all([backgroundTasks.runTask(), backgroundTasks.runTask()]);

    expect(notifications.show).toHaveBeenCalledTimes(1);
    expect(server.pending).toEqual([]);
  });

  test('leaves a notification on the server when showing it fails', async () => {
    const { server, backgroundTasks, notifications } = createClosedApp();
    notifications.show.mockRejectedValueOnce(new Error('Failed to schedule'));

    await expect(backgroundTasks.runTask()).rejects.toThrow('Failed to schedule');

    expect(server.pending).toEqual([NOTIFICATION]);
  });

  test('collects nothing without permission', async () => {
    const { api, backgroundTasks, notifications } = createClosedApp();
    notifications.permission = 'denied';

    await backgroundTasks.runTask();

    expect(api.requests).toEqual([]);
  });

  test('stops the task after sign-out', async () => {
    const { api, backgroundTasks } = createClosedApp({ token: null });
    await backgroundTasks.start();

    await backgroundTasks.runTask();

    expect([backgroundTasks.isStarted, api.requests]).toEqual([false, []]);
  });
});
