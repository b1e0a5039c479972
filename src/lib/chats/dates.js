import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

export const formatTime = (date) => format(date, 'HH:mm');

export function formatDay(date, t) {
  if (isToday(date)) return t('chats:today');
  if (isYesterday(date)) return t('chats:yesterday');
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

export const formatTimeOrDay = (date, t) => (isToday(date) ? formatTime(date) : formatDay(date, t));
