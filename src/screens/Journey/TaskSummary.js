import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '../../components/ui';
import { formatSchedule } from './dateText';

export const SCHEDULE_ICONS = { reminder: 'alarm-outline', due: 'calendar-outline' };

const URGENCY_COLORS = { overdue: 'danger', today: 'warning', upcoming: 'foregroundMuted' };

function ScheduleLabel({ schedule, now, hasIcon }) {
  const { t } = useTranslation('journey');
  const color = URGENCY_COLORS[schedule.urgency];
  return (
    <Row gap="xs">
      {hasIcon && <Icon name={SCHEDULE_ICONS[schedule.kind]} size={15} color={color} />}
      <Column fill>
        <Text
          variant="small"
          weight={schedule.urgency === 'upcoming' ? 'regular' : 'semibold'}
          color={color}
        >
          {formatSchedule(schedule, now, t)}
        </Text>
      </Column>
    </Row>
  );
}

/** A task's title above its reminder or due date. `schedule` comes from `getTaskSchedule`. */
export function TaskSummary({ task, schedule, now, hasIcon = false }) {
  return (
    <Column fill gap="none">
      <Text
        weight={task.done ? 'regular' : 'medium'}
        color={task.done ? 'foregroundMuted' : 'foreground'}
      >
        {task.title}
      </Text>
      {schedule && <ScheduleLabel schedule={schedule} now={now} hasIcon={hasIcon} />}
    </Column>
  );
}
