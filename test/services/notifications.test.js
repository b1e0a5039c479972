import * as Notifications from 'expo-notifications';

import { notifications } from '../../src/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER = {
  id: 'task',
  title: 'Reminder',
  body: 'Book a survey',
  route: '/tasks/task',
  date: new Date('2027-03-28T09:00:00Z'),
};

const buildResponse = (route) => ({ notification: { request: { content: { data: { route } } } } });

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads permission %j as %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifications.getPermission()).toBe(expected);
});

test('reports a refused prompt as denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await notifications.requestPermission()).toBe('denied');
});

test('schedules for an instant', async () => {
  await notifications.schedule(REMINDER);

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({
    type: 'date',
    date: REMINDER.date,
    channelId: 'default',
  });
});

test('asks for the default sound', async () => {
  await notifications.schedule(REMINDER);

  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].content.sound).toBe(true);
});

test('lists a scheduled notification as it was given', async () => {
  await notifications.schedule(REMINDER);
  const [request] = Notifications.scheduleNotificationAsync.mock.calls[0];
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

test('reports the tap that launched the app', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('/chats/1'));

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['/chats/1']]);
});

test('clears a handled tap, so that the next session does not open it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('/chats/1'));

  notifications.subscribeToTaps(jest.fn());

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
