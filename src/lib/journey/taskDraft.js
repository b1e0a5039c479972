import { normalizeTaskTitle } from './tasks';

export const MAX_TASK_TITLE_LENGTH = 120;

function isSameInstant(left, right) {
  return left === right || (Boolean(left && right) && Date.parse(left) === Date.parse(right));
}

/** Returns the fields of `draft` that differ from `original`, so a partner's other edits survive. */
export function getChangedTaskFields(draft, original) {
  const title = normalizeTaskTitle(draft.title);
  return {
    ...(title !== original.title && { title }),
    ...(!isSameInstant(draft.remindAt, original.remindAt) && { remindAt: draft.remindAt }),
    ...(!isSameInstant(draft.dueAt, original.dueAt) && { dueAt: draft.dueAt }),
  };
}

/**
 * Returns an error code for each invalid field of `draft`. An unchanged `remindAt` is valid even
 * in the past, so that a task whose reminder has fired can still be edited.
 */
export function validateTaskDraft(draft, original, now) {
  // Code points, as the server counts them.
  const titleLength = [...normalizeTaskTitle(draft.title)].length;
  const { remindAt } = getChangedTaskFields(draft, original);
  return {
    ...(titleLength === 0 && { title: 'titleRequired' }),
    ...(titleLength > MAX_TASK_TITLE_LENGTH && { title: 'titleTooLong' }),
    ...(remindAt && new Date(remindAt) <= now && { remindAt: 'reminderInPast' }),
  };
}
