import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getChangedTaskFields, MAX_TASK_TITLE_LENGTH, validateTaskDraft } from '../../lib/journey';

const EMPTY_TASK = { title: '', remindAt: null, dueAt: null };

/** Holds the draft of `task`, or of a new task when `task` is undefined. */
export function useTaskForm(task, now) {
  const { t } = useTranslation('journey');
  // Fixed at mount: a field that a partner edits meanwhile must not count as a local change.
  const [original] = useState(task ?? EMPTY_TASK);
  const [draft, setDraft] = useState(original);
  const [submittedAt, setSubmittedAt] = useState(null);
  const changedFields = getChangedTaskFields(draft, original);
  const errorCodes = validateTaskDraft(draft, original, submittedAt > now ? submittedAt : now);
  const isTitleErrorHidden = errorCodes.title === 'titleRequired' && !submittedAt;
  const formatError = (code) =>
    code && t(`task.errors.${code}`, { maxLength: MAX_TASK_TITLE_LENGTH });

  /** Validates against the exact time, since `now` lags, and calls `onValid` with the changes. */
  function submitDraft(onValid) {
    const submissionTime = new Date();
    setSubmittedAt(submissionTime);
    const isValid = Object.keys(validateTaskDraft(draft, original, submissionTime)).length === 0;
    if (isValid) onValid(changedFields);
  }

  return {
    draft,
    hasChanges: Object.keys(changedFields).length > 0,
    titleError: isTitleErrorHidden ? undefined : formatError(errorCodes.title),
    reminderError: formatError(errorCodes.remindAt),
    updateDraft: (fields) => setDraft((currentDraft) => ({ ...currentDraft, ...fields })),
    submitDraft,
  };
}
