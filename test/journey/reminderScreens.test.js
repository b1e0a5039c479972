import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { signOut } from '../../src/redux/sessionActions';
import { renderApp } from '../support/renderApp';
import { pressButton, pressControl } from './interactions';

const TASK_KEY = 'starter.book_survey';
const TASK_PATH = `/tasks/${TASK_KEY}`;
const RECORDS = { task: { [TASK_KEY]: { remindAt: addDays(new Date(), 3).toISOString() } } };

const listScheduled = (services) => [...services.notifications.scheduled.values()];
const switchReminderOn = () => pressControl('switch', 'Remind me');
const saveTask = () => pressButton('Save task');

const configurePrompt = (promptAnswer) => (services) =>
  Object.assign(services.notifications, { permission: 'undetermined', promptAnswer });

test('the first reminder asks for permission and is then scheduled', async () => {
  const { services } = await renderApp({
    path: TASK_PATH,
    configureServices: configurePrompt('granted'),
  });
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  await switchReminderOn();
  fireEvent.press(screen.getByRole('radio', { name: '17:30' }));
  await saveTask();

  const date = set(addDays(new Date(), 1), { hours: 17, minutes: 30, seconds: 0, milliseconds: 0 });
  expect(listScheduled(services)).toEqual([
    expect.objectContaining({ title: 'Reminder · Surveys', body: 'Book a survey', date }),
  ]);
});

test('a refused permission is explained, with a link to the settings', async () => {
  const { services } = await renderApp({
    path: TASK_PATH,
    configureServices: configurePrompt('denied'),
  });

  await switchReminderOn();
  fireEvent.press(screen.getByRole('button', { name: 'Open phone settings' }));

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(services.links.openSettings).toHaveBeenCalled();
});

test('reminders switched off in Settings are not scheduled, and Home says so', async () => {
  const settings = { reminder: false, alert: true, message: true };

  const { services } = await renderApp({
    records: RECORDS,
    handlers: { 'GET /me/notification-settings': () => settings },
  });

  expect(await screen.findByText('Reminders are switched off')).toBeOnTheScreen();
  await waitFor(() => expect(listScheduled(services)).toEqual([]));
});

test('a past time is refused inline', async () => {
  const { services } = await renderApp({ path: TASK_PATH });
  await switchReminderOn();

  fireEvent.press(screen.getByText('Today'));
  fireEvent.press(screen.getByRole('radio', { name: 'Choose another time' }));
  fireEvent(screen.getByTestId('timePicker'), 'change', new Date(2027, 0, 1, 0, 0));
  await saveTask();

  expect(screen.getByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
  expect(listScheduled(services)).toEqual([]);
});

test("a partner's tick cancels the reminder", async () => {
  const { api, services, emitSocketEvent } = await renderApp({ records: RECORDS });
  await waitFor(() => expect(listScheduled(services)).toHaveLength(1));

  api.setRecord('task', TASK_KEY, { done: true });
  await emitSocketEvent('journey.updated', {});

  await waitFor(() => expect(listScheduled(services)).toEqual([]));
});

test('signing out leaves no reminder', async () => {
  const { services, getStore } = await renderApp({ records: RECORDS });
  await waitFor(() => expect(listScheduled(services)).toHaveLength(1));

  await act(() => getStore().dispatch(signOut()));

  expect(listScheduled(services)).toEqual([]);
});

test('a scheduling failure is reported', async () => {
  const configureServices = ({ notifications }) => {
    notifications.schedule = () => Promise.reject(new Error('Scheduling failed'));
  };

  await renderApp({ records: RECORDS, configureServices });

  expect(await screen.findByText(/couldn’t set a reminder/)).toBeOnTheScreen();
});

test('a notification opens its task from a cold start', async () => {
  await renderApp({ notificationRoute: TASK_PATH, records: RECORDS });

  expect(await screen.findByDisplayValue('Book a survey')).toBeOnTheScreen();
});

test('a notification opens its task while another stage is shown', async () => {
  const { services } = await renderApp({ path: '/stages/1', records: RECORDS });
  await screen.findByText('Checklist');

  act(() => services.notifications.tap(TASK_PATH));

  expect(await screen.findByDisplayValue('Book a survey')).toBeOnTheScreen();
});

test('a notification for a deleted task says so', async () => {
  const records = { task: { [TASK_KEY]: { isDeleted: true } } };

  await renderApp({ notificationRoute: TASK_PATH, records });

  expect(await screen.findByText('That task is no longer on your checklist.')).toBeOnTheScreen();
});
