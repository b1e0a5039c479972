import {
  combineDayAndTime,
  getDefaultReminderDate,
  MAX_SCHEDULED_REMINDERS,
  reconcileReminders,
} from '../../src/lib/journey';
import { buildTask } from './fixtures';

const NOW = new Date('2027-01-12T09:00:00Z');
const TASK = buildTask({ remindAt: '2027-01-16T10:00:00Z' });

function createScheduler() {
  const scheduled = new Map();
  const notifications = {
    listScheduled: async () => [...scheduled.values()],
    schedule: jest.fn(async (notification) => scheduled.set(notification.id, notification)),
    cancel: jest.fn(async (id) => scheduled.delete(id)),
  };
  async function reconcileTasks(tasks, now = NOW) {
    await reconcileReminders({ tasks, now, notifications, getTitle: () => 'Reminder' });
    return notifications.listScheduled();
  }
  return { notifications, reconcileTasks };
}

test('schedules a reminder that opens its task', async () => {
  const scheduled = await createScheduler().reconcileTasks([TASK]);

  expect(scheduled).toEqual([
    expect.objectContaining({
      body: TASK.title,
      route: '/tasks/task-1',
      date: new Date(TASK.remindAt),
    }),
  ]);
});

test('makes no call when nothing changed', async () => {
  const { notifications, reconcileTasks } = createScheduler();

  await reconcileTasks([TASK]);
  await reconcileTasks([{ ...TASK }]);

  expect(notifications.schedule).toHaveBeenCalledTimes(1);
  expect(notifications.cancel).not.toHaveBeenCalled();
});

test.each([
  [{ remindAt: '2027-01-20T08:00:00Z' }, { date: new Date('2027-01-20T08:00:00Z') }],
  [{ title: 'Call the broker' }, { body: 'Call the broker' }],
])('reschedules after the edit %j', async (fields, expectedFields) => {
  const { reconcileTasks } = createScheduler();
  await reconcileTasks([TASK]);

  const scheduled = await reconcileTasks([{ ...TASK, ...fields }]);

  expect(scheduled).toEqual([expect.objectContaining(expectedFields)]);
});

test.each([
  ['ticked', [{ ...TASK, done: true }]],
  ['deleted', []],
  ['left without a reminder', [{ ...TASK, remindAt: null }]],
  ['moved to a past time', [{ ...TASK, remindAt: '2027-01-01T10:00:00Z' }]],
])('cancels when the task is %s', async (_, tasks) => {
  const { reconcileTasks } = createScheduler();
  await reconcileTasks([TASK]);

  expect(await reconcileTasks(tasks)).toEqual([]);
});

test('keeps an elapsed reminder that the system has not delivered', async () => {
  const { reconcileTasks } = createScheduler();
  await reconcileTasks([TASK]);

  expect(await reconcileTasks([TASK], new Date('2027-01-16T10:01:00Z'))).toHaveLength(1);
});

test('schedules only the earliest reminders beyond the limit', async () => {
  const tasks = Array.from({ length: 70 }, (_, index) =>
    buildTask({ key: `task-${70 - index}`, remindAt: new Date(2027, 1, 70 - index).toISOString() }),
  );

  const scheduled = await createScheduler().reconcileTasks(tasks);

  expect(scheduled).toHaveLength(MAX_SCHEDULED_REMINDERS);
  expect(scheduled.at(-1).route).toBe(`/tasks/task-${MAX_SCHEDULED_REMINDERS}`);
});

test('ignores a notification that is not a reminder', async () => {
  const { notifications, reconcileTasks } = createScheduler();
  await notifications.schedule({ id: 'other' });

  expect(await reconcileTasks([])).toEqual([{ id: 'other' }]);
});

describe('clock changes in Europe/London', () => {
  test('the default reminder is 10:00 local time after the clocks go forward', () => {
    const date = getDefaultReminderDate(new Date('2027-03-27T23:30:00Z'));

    expect(date.toISOString()).toBe('2027-03-28T09:00:00.000Z');
  });

  test('a time on the day the clocks go back uses the new offset', () => {
    const date = combineDayAndTime(new Date(2027, 9, 31), { hours: 8, minutes: 0 });

    expect(date.toISOString()).toBe('2027-10-31T08:00:00.000Z');
  });
});
