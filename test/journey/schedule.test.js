import {
  getChangedTaskFields,
  getTaskSchedule,
  listScheduledTasks,
  validateTaskDraft,
} from '../../src/lib/journey';
import { buildTask } from './fixtures';

const NOW = new Date(2027, 0, 12, 9, 41);
const buildTimestamp = (day, hours = 12) => new Date(2027, 0, day, hours).toISOString();

describe('getTaskSchedule', () => {
  test.each([
    [{ remindAt: buildTimestamp(12, 17) }, 'reminder', 'today'],
    [{ remindAt: buildTimestamp(11) }, 'reminder', 'overdue'],
    [{ dueAt: buildTimestamp(12, 1) }, 'due', 'today'],
    [{ remindAt: buildTimestamp(16), dueAt: buildTimestamp(18) }, 'reminder', 'upcoming'],
    [{ remindAt: buildTimestamp(10), dueAt: buildTimestamp(18) }, 'due', 'upcoming'],
    [{ remindAt: buildTimestamp(16), dueAt: buildTimestamp(11) }, 'due', 'overdue'],
  ])('gives %j the %s date as %s', (fields, kind, urgency) => {
    expect(getTaskSchedule(buildTask(fields), NOW)).toMatchObject({ kind, urgency });
  });
});

test('listScheduledTasks lists open tasks with a date, earliest first', () => {
  const tasks = [
    buildTask({ key: 'later', remindAt: buildTimestamp(16) }),
    buildTask({ key: 'done', remindAt: buildTimestamp(13), done: true }),
    buildTask({ key: 'undated' }),
    buildTask({ key: 'earlier', dueAt: buildTimestamp(14) }),
  ];

  expect(listScheduledTasks(tasks, NOW).map(({ task }) => task.key)).toEqual(['earlier', 'later']);
});

describe('validateTaskDraft', () => {
  test.each([
    [{ title: ' \n ' }, { title: 'titleRequired' }],
    [{ title: 'a'.repeat(121) }, { title: 'titleTooLong' }],
    [{ title: '🏠'.repeat(120) }, {}],
    [{ remindAt: buildTimestamp(12, 8) }, { remindAt: 'reminderInPast' }],
    [{ remindAt: buildTimestamp(12, 10) }, {}],
  ])('case %# gives the expected errors', (fields, expectedErrors) => {
    expect(validateTaskDraft(buildTask(fields), buildTask(), NOW)).toEqual(expectedErrors);
  });

  test('accepts an unchanged reminder that has fired', () => {
    const task = buildTask({ remindAt: buildTimestamp(10) });

    expect(validateTaskDraft({ ...task, title: 'Renamed' }, task, NOW)).toEqual({});
  });
});

test('getChangedTaskFields omits equal instants and normalizes the title', () => {
  const original = buildTask({ remindAt: '2027-01-16T10:00:00Z', dueAt: buildTimestamp(18) });
  const draft = { title: ' Call\n Tom ', remindAt: '2027-01-16T10:00:00.000Z', dueAt: null };

  expect(getChangedTaskFields(draft, original)).toEqual({ title: 'Call Tom', dueAt: null });
});
