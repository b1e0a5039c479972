import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

export const REMINDER_TIMES = [
  { hours: 8, minutes: 0 },
  { hours: 10, minutes: 0 },
  { hours: 17, minutes: 30 },
];

const DEFAULT_REMINDER_TIME = REMINDER_TIMES[1];

// Noon keeps the calendar day of `dueAt` the same for a partner in another time zone.
const DUE_TIME = { hours: 12, minutes: 0 };

/** Returns the instant of a local wall-clock time on `day`, with that day's UTC offset. */
export function combineDayAndTime(day, { hours, minutes }) {
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function getTimeOfDay(date) {
  return { hours: date.getHours(), minutes: date.getMinutes() };
}

export function listUpcomingDays(now, dayCount) {
  return Array.from({ length: dayCount }, (_, offset) => addDays(startOfDay(now), offset));
}

export function getDefaultReminderDate(now) {
  return combineDayAndTime(addDays(now, 1), DEFAULT_REMINDER_TIME);
}

export function getDueDate(day) {
  return combineDayAndTime(day, DUE_TIME);
}

function getUrgency(dayOffset) {
  if (dayOffset < 0) return 'overdue';
  return dayOffset === 0 ? 'today' : 'upcoming';
}

/**
 * Returns the date to display for an open task, or null: the earlier of `remindAt` and `dueAt`,
 * except that `dueAt` replaces a reminder of a previous day.
 *
 * @returns {{kind: 'reminder'|'due', date: Date, urgency: 'overdue'|'today'|'upcoming'}|null}
 */
export function getTaskSchedule({ done, remindAt, dueAt }, now) {
  if (done || (!remindAt && !dueAt)) return null;
  const showsReminder =
    remindAt &&
    (!dueAt ||
      (differenceInCalendarDays(remindAt, now) >= 0 &&
        differenceInCalendarDays(remindAt, dueAt) <= 0));
  const date = new Date(showsReminder ? remindAt : dueAt);
  const urgency = getUrgency(differenceInCalendarDays(date, now));
  return { kind: showsReminder ? 'reminder' : 'due', date, urgency };
}

/** Returns `{task, schedule}` for each open task that has a date, earliest first. */
export function listScheduledTasks(tasks, now) {
  return tasks
    .map((task) => ({ task, schedule: getTaskSchedule(task, now) }))
    .filter(({ schedule }) => schedule !== null)
    .sort((left, right) => left.schedule.date - right.schedule.date);
}
