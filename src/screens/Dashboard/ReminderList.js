import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import {
  Button,
  Checkbox,
  IconTile,
  ListCard,
  Row,
  SectionHeader,
  Touchable,
} from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { listScheduledTasks } from '../../lib/journey';
import { selectTasks } from '../../redux/journeySelectors';
import { ReminderNotice } from '../Journey/ReminderNotice';
import { SCHEDULE_ICONS, TaskSummary } from '../Journey/TaskSummary';
import { useOpenTool } from '../Journey/tools';
import { useTaskActions } from '../Journey/useTaskActions';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;
const URGENCY_TONES = { overdue: 'danger', today: 'warning', upcoming: 'accent' };

function ReminderRow({ task, schedule, now }) {
  const navigation = useNavigation();
  const { toggleTask } = useTaskActions();
  return (
    <Row gap="xs">
      <Touchable
        onPress={() =>
          navigation.navigate('Stage', { stageIndex: task.stageIndex, taskKey: task.key })
        }
        style={styles.summary}
      >
        <IconTile icon={SCHEDULE_ICONS[schedule.kind]} tone={URGENCY_TONES[schedule.urgency]} />
        <TaskSummary task={task} schedule={schedule} now={now} />
      </Touchable>
      <Checkbox
        label={task.title}
        value={false}
        onChange={() => toggleTask(task, { hasUndo: true })}
        style={styles.checkbox}
      />
    </Row>
  );
}

export function ReminderList() {
  const { t } = useTranslation('dashboard');
  const tasks = useSelector(selectTasks);
  const now = useNow();
  const openTool = useOpenTool();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const entries = listScheduledTasks(tasks, now);
  if (entries.length === 0) return null;
  const hasPendingReminder = entries.some(({ task }) => new Date(task.remindAt) > now);
  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      <ListCard>
        {entries.slice(0, rowCount).map(({ task, schedule }) => (
          <ReminderRow key={task.key} task={task} schedule={schedule} now={now} />
        ))}
        {entries.length > rowCount && (
          <Button
            isCompact
            variant="text"
            title={t('reminders.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
      {hasPendingReminder && (
        <ReminderNotice onOpenSettings={() => openTool('notificationSettings')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  checkbox: { marginRight: -SPACING.sm },
});
