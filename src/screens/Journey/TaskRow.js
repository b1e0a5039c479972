import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Checkbox, IconButton, Row, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { getTaskSchedule } from '../../lib/journey';
import { TaskSummary } from './TaskSummary';
import { TOOLS, useOpenTool } from './tools';
import { useTaskActions } from './useTaskActions';

export function TaskRow({ task, now, onOpen }) {
  const { t } = useTranslation('journey');
  const { toggleTask } = useTaskActions();
  const openTool = useOpenTool();
  return (
    <Row gap="xs" style={styles.row}>
      <Checkbox label={task.title} value={task.done} onChange={() => toggleTask(task)} />
      <Touchable onPress={onOpen} style={styles.summary}>
        <TaskSummary hasIcon task={task} schedule={getTaskSchedule(task, now)} now={now} />
      </Touchable>
      {task.tool && !task.done && (
        <IconButton
          variant="tinted"
          icon={TOOLS[task.tool].icon}
          label={t(`tools.${task.tool}`)}
          onPress={() => openTool(task.tool)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the checkbox's circle, not its touch area, with the card's padding.
  row: { marginLeft: -9 },
  summary: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
});
