import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useDispatch } from 'react-redux';

import {
  BottomSheet,
  Button,
  Column,
  Divider,
  Row,
  SwitchRow,
  Text,
  TextField,
} from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { getDefaultReminderDate } from '../../lib/journey';
import { addTask, updateTask } from '../../redux/journeyActions';
import { DueDateField } from './DueDateField';
import { ReminderNotice } from './ReminderNotice';
import { ReminderPicker } from './ReminderPicker';
import { TOOLS, useOpenTool } from './tools';
import { useTaskActions } from './useTaskActions';
import { useTaskForm } from './useTaskForm';

// A longer title would scroll out of a single-line field on a narrow phone.
const MAX_SINGLE_LINE_LENGTH = 32;

/** `isPrimary` gives the first shortcut the sheet's one solid button. */
function TaskShortcuts({ task, isPrimary, onOpenTool, onToggleDone }) {
  const { t } = useTranslation('journey');
  const firstVariant = isPrimary ? 'primary' : 'tinted';
  return (
    <Row wrap gap="sm">
      {task.tool && (
        <Button
          isCompact
          variant={firstVariant}
          icon={TOOLS[task.tool].icon}
          title={t(`tools.${task.tool}`)}
          onPress={onOpenTool}
          style={styles.shortcut}
        />
      )}
      <Button
        isCompact
        variant={task.tool ? 'tinted' : firstVariant}
        icon={task.done ? 'arrow-undo-outline' : 'checkmark'}
        title={t(task.done ? 'task.markOpen' : 'task.markDone')}
        onPress={onToggleDone}
        style={styles.shortcut}
      />
    </Row>
  );
}

function ReminderField({ form, now, isTaskDone, onOpenSettings }) {
  const { t } = useTranslation('journey');
  const { requestPermission } = useNotificationPermission();
  const { remindAt } = form.draft;
  const changeReminder = (date) => form.updateDraft({ remindAt: date?.toISOString() ?? null });

  function toggleReminder(isOn) {
    changeReminder(isOn ? getDefaultReminderDate(now) : null);
    if (isOn) requestPermission();
  }

  return (
    <Column gap="sm">
      <SwitchRow
        icon="alarm-outline"
        label={t('reminder.toggle')}
        value={Boolean(remindAt)}
        onChange={toggleReminder}
      />
      {remindAt && (
        <>
          <ReminderPicker
            value={new Date(remindAt)}
            now={now}
            isTaskDone={isTaskDone}
            error={form.reminderError}
            onChange={changeReminder}
          />
          <ReminderNotice onOpenSettings={onOpenSettings} />
        </>
      )}
    </Column>
  );
}

/** Edits `task`, or adds a task to `stageIndex` when `task` is undefined. */
export function TaskSheet({ task, stageIndex, onClose }) {
  const { t } = useTranslation('journey');
  const now = useNow();
  const form = useTaskForm(task, now);
  const dispatch = useDispatch();
  const { toggleTask, deleteTask } = useTaskActions();
  const openTool = useOpenTool();
  // Delete gives its space to the form while the keyboard is open.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const canSave = !task || form.hasChanges;

  /** Saves the draft, closes the sheet and calls `onSaved`. An invalid draft only shows errors. */
  function saveTask(onSaved) {
    form.submitDraft((fields) => {
      if (canSave)
        dispatch(task ? updateTask(task.key, fields) : addTask({ ...fields, stageIndex }));
      onClose();
      onSaved?.();
    });
  }

  function handleDelete() {
    onClose();
    deleteTask(task);
  }

  return (
    <BottomSheet
      title={t(task ? 'task.editTitle' : 'task.addTitle')}
      hasUnsavedChanges={form.hasChanges}
      onClose={onClose}
      footer={
        <>
          <Button title={t('task.save')} disabled={!canSave} onPress={() => saveTask()} />
          {task && !isKeyboardVisible && (
            <Button
              isCompact
              variant="dangerText"
              icon="trash-outline"
              title={t('task.delete')}
              onPress={handleDelete}
            />
          )}
        </>
      }
    >
      <TextField
        label={t('task.titleLabel')}
        placeholder={t('task.titlePlaceholder')}
        value={form.draft.title}
        error={form.titleError}
        autoFocus={!task}
        multiline={task?.title.length > MAX_SINGLE_LINE_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(title) => form.updateDraft({ title })}
      />
      {task?.hint && <Text color="foregroundMuted">{task.hint}</Text>}
      {task && (
        <TaskShortcuts
          task={task}
          isPrimary={!canSave && !task.done}
          onOpenTool={() => saveTask(() => openTool(task.tool))}
          onToggleDone={() => saveTask(() => toggleTask(task))}
        />
      )}
      <ReminderField
        form={form}
        now={now}
        isTaskDone={task?.done}
        onOpenSettings={() => saveTask(() => openTool('notificationSettings'))}
      />
      <Column gap="none">
        <Divider />
        <DueDateField
          value={form.draft.dueAt}
          now={now}
          onChange={(dueAt) => form.updateDraft({ dueAt })}
        />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ shortcut: { flexGrow: 1, flexShrink: 1 } });
