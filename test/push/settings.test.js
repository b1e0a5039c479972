import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HttpError } from '../fakes/api';
import { flushUpdates, renderApp } from '../support/renderApp';

const getSwitch = (name) => screen.getByRole('switch', { name });

async function renderSettings(options) {
  const settings = { reminder: true, alert: true, message: true };
  const saveSettings = jest.fn(({ body }) => Object.assign(settings, body));
  const app = await renderApp({
    path: '/settings/notifications',
    handlers: {
      'GET /me/notification-settings': () => settings,
      'PATCH /me/notification-settings': saveSettings,
    },
    ...options,
  });
  await waitFor(() => expect(getSwitch('Messages')).toBeEnabled());
  return { ...app, saveSettings };
}

async function toggleSwitch(name) {
  fireEvent.press(getSwitch(name));
  await flushUpdates();
}

test('saves only the changed kind', async () => {
  const { saveSettings } = await renderSettings();

  await toggleSwitch('Alert matches');

  expect(saveSettings.mock.calls[0][0].body).toEqual({ alert: false });
  expect(getSwitch('Alert matches')).not.toBeChecked();
});

test('restores a switch whose save fails', async () => {
  const { saveSettings } = await renderSettings();
  saveSettings.mockRejectedValue(new HttpError(503, { code: 'down', message: 'Unavailable.' }));

  await toggleSwitch('Messages');

  expect(await screen.findByText('Not saved. Unavailable.')).toBeOnTheScreen();
  expect(getSwitch('Messages')).toBeChecked();
});

test('remembers the settings across an offline restart', async () => {
  const { setIsOnline, restart } = await renderSettings();
  await toggleSwitch('Reminders');
  await setIsOnline(false);

  await restart();

  expect(await screen.findByRole('switch', { name: 'Reminders' })).not.toBeChecked();
});

test('offers a professional only messages', async () => {
  await renderSettings({ user: { role: 'professional', buyerType: null, firstPurchase: null } });

  expect(screen.getAllByRole('switch')).toHaveLength(1);
});

test('asks for permission on a tap', async () => {
  await renderSettings({
    configureServices: ({ notifications }) => (notifications.permission = 'undetermined'),
  });

  fireEvent.press(screen.getByRole('button', { name: 'Allow notifications' }));
  await flushUpdates();

  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('points to the phone’s settings after permission is revoked there', async () => {
  const { services } = await renderSettings();

  act(() => services.appState.emit(false));
  services.notifications.permission = 'denied';
  act(() => services.appState.emit(true));
  await flushUpdates();
  fireEvent.press(screen.getByRole('button', { name: 'Open phone settings' }));

  expect(services.links.openSettings).toHaveBeenCalled();
});
