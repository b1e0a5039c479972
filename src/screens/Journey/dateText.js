import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RELATIVE_DAYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function formatWithYear(date, now, pattern) {
  return format(date, isSameYear(date, now) ? pattern : `${pattern} yyyy`);
}

export const formatTime = (date) => format(date, 'HH:mm');
export const formatShortDay = (date, now) => formatWithYear(date, now, 'EEE d MMM');
export const formatLongDay = (date, now) => formatWithYear(date, now, 'EEEE d MMMM');

/** Formats a result of `getTaskSchedule`. `t` is bound to the journey namespace. */
export function formatSchedule({ kind, date, urgency }, now, t) {
  const day = formatShortDay(date, now);
  if (kind === 'due') return t('schedule.due', { context: urgency, day });
  const relativeDay = RELATIVE_DAYS[differenceInCalendarDays(date, now)];
  return t('schedule.reminder', {
    day: relativeDay ? t(`schedule.days.${relativeDay}`) : day,
    time: formatTime(date),
  });
}
