import { useTranslation } from 'react-i18next';

import { Column, Text } from '../../components/ui';
import { formatSchedule } from './dateText';

const URGENCY_COLORS = { overdue: 'danger', today: 'warning', upcoming: 'foregroundMuted' };

/** A task's title above its reminder or due date. `schedule` comes from `getTaskSchedule`. */
export function TaskSummary({ task, schedule, now }) {
  const { t } = useTranslation('journey');
  return (
    <Column fill gap="none">
      <Text
        weight={task.done ? 'regular' : 'medium'}
        color={task.done ? 'foregroundMuted' : 'foreground'}
      >
        {task.title}
      </Text>
      {schedule && (
        <Text
          variant="small"
          weight={schedule.urgency === 'upcoming' ? 'regular' : 'semibold'}
          color={URGENCY_COLORS[schedule.urgency]}
        >
          {formatSchedule(schedule, now, t)}
        </Text>
      )}
    </Column>
  );
}
