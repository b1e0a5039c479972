// iOS keeps only 64 pending local notifications. Later reminders are scheduled by a later call.
export const MAX_SCHEDULED_REMINDERS = 60;

const ID_PREFIX = 'task:';

function buildReminder(task, getTitle) {
  return {
    id: ID_PREFIX + task.key,
    title: getTitle(task),
    body: task.title,
    route: `/tasks/${task.key}`,
    date: new Date(task.remindAt),
  };
}

function isSameReminder(left, right) {
  return (
    Boolean(right) &&
    left.title === right.title &&
    left.body === right.body &&
    left.date.getTime() === right.date.getTime()
  );
}

const indexById = (reminders) => new Map(reminders.map((reminder) => [reminder.id, reminder]));

/**
 * Makes the scheduled notifications match the open `tasks`. It is idempotent, and the only code
 * that schedules or cancels a reminder. Calls must not overlap.
 *
 * @param {object} options
 * @param {object} options.notifications The notifications service.
 * @param {(task: object) => string} options.getTitle Returns a notification's title.
 */
export async function reconcileReminders({ tasks, now, notifications, getTitle }) {
  const reminders = tasks
    .filter((task) => task.remindAt && !task.done)
    .map((task) => buildReminder(task, getTitle))
    .sort((left, right) => left.date - right.date);
  const upcoming = reminders.filter(({ date }) => date > now).slice(0, MAX_SCHEDULED_REMINDERS);
  // Android may deliver an alarm late, so an elapsed reminder that is still pending is kept.
  const elapsed = reminders.filter(({ date }) => date <= now);
  const validById = indexById([...elapsed, ...upcoming]);

  const scheduled = (await notifications.listScheduled()).filter(({ id }) =>
    id.startsWith(ID_PREFIX),
  );
  const scheduledById = indexById(scheduled);
  const stale = scheduled.filter(
    (reminder) => !isSameReminder(reminder, validById.get(reminder.id)),
  );
  const missing = upcoming.filter(
    (reminder) => !isSameReminder(reminder, scheduledById.get(reminder.id)),
  );

  await Promise.all(stale.map(({ id }) => notifications.cancel(id)));
  await Promise.all(missing.map((reminder) => notifications.schedule(reminder)));
}
