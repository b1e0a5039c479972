import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

const MONTHS_WITHOUT_YEAR = 11;

export const formatTime = (date) => format(date, 'HH:mm');

export function formatDay(date, t) {
  if (isToday(date)) return t('chats:today');
  if (isYesterday(date)) return t('chats:yesterday');
  return format(
    date,
    differenceInMonths(Date.now(), date) < MONTHS_WITHOUT_YEAR ? 'd MMM' : 'd MMM yyyy',
  );
}

export const formatTimeOrDay = (date, t) => (isToday(date) ? formatTime(date) : formatDay(date, t));
