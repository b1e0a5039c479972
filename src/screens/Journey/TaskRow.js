import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Checkbox, Icon, IconButton, Row, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { getTaskSchedule } from '../../lib/journey';
import { TaskSummary } from './TaskSummary';
import { TOOLS, useOpenTool } from './tools';
import { useTaskActions } from './useTaskActions';

export function TaskRow({ task, now, onOpen }) {
  const { t } = useTranslation('journey');
  const { updateTask } = useTaskActions();
  const openTool = useOpenTool();
  const schedule = getTaskSchedule(task, now);
  return (
    <Row gap="xs" style={styles.row}>
      <Checkbox
        label={task.title}
        value={task.done}
        onChange={(done) => updateTask(task.key, { done })}
      />
      <Touchable onPress={onOpen} style={styles.summary}>
        <TaskSummary task={task} schedule={schedule} now={now} />
        {schedule?.kind === 'reminder' && (
          <Icon name="alarm-outline" color="accent" style={styles.alarm} />
        )}
      </Touchable>
      {task.tool && !task.done && (
        <IconButton
          variant="plain"
          color="accent"
          icon={TOOLS[task.tool].icon}
          label={t(`tools.${task.tool}`)}
          onPress={() => openTool(task.tool)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the circle, not its touch area, with the card's padding.
  row: { marginHorizontal: -9 },
  summary: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  alarm: { marginHorizontal: SPACING.md },
});
