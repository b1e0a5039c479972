import { format } from 'date-fns/format';
import { isEqual } from 'date-fns/isEqual';
import { isSameDay } from 'date-fns/isSameDay';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip, Column, FieldError, Row, Text } from '../../components/ui';
import {
  combineDayAndTime,
  getTimeOfDay,
  listUpcomingDays,
  REMINDER_TIMES,
} from '../../lib/journey';
import { formatLongDay, formatTime } from './dateText';
import { DateTimeEditor } from './DateTimeEditor';
import { DayChip } from './DayChip';

// Below this window width, five day chips and "More" would be under 44 px each.
const FIVE_DAY_MIN_WIDTH = 350;

function DayChips({ value, now, onChange, onMore }) {
  const { t } = useTranslation('journey');
  const days = listUpcomingDays(now, useWindowDimensions().width < FIVE_DAY_MIN_WIDTH ? 4 : 5);
  const isOtherDay = !days.some((day) => isSameDay(day, value));
  return (
    <Row role="radiogroup" aria-label={t('reminder.day')} gap="sm">
      {days.map((day, index) => (
        <DayChip
          key={day.getTime()}
          label={formatLongDay(day, now)}
          caption={index === 0 ? t('reminder.today') : format(day, 'EEE')}
          dayNumber={format(day, 'd')}
          isSelected={isSameDay(day, value)}
          onPress={() => onChange(day)}
        />
      ))}
      <DayChip
        label={t('reminder.moreDaysLabel')}
        caption={isOtherDay ? format(value, 'MMM') : t('reminder.moreDays')}
        dayNumber={isOtherDay ? format(value, 'd') : null}
        isSelected={isOtherDay}
        onPress={onMore}
      />
    </Row>
  );
}

function TimeChips({ value, onChange, onOther }) {
  const { t } = useTranslation('journey');
  const dates = REMINDER_TIMES.map((time) => combineDayAndTime(value, time));
  const isOtherTime = !dates.some((date) => isEqual(date, value));
  return (
    <Row wrap role="radiogroup" aria-label={t('reminder.time')} gap="sm">
      {dates.map((date) => (
        <Chip
          key={formatTime(date)}
          role="radio"
          label={formatTime(date)}
          isSelected={isEqual(date, value)}
          onPress={() => onChange(date)}
          style={styles.timeChip}
        />
      ))}
      <Chip
        role="radio"
        aria-label={t('reminder.otherTimeLabel')}
        label={isOtherTime ? formatTime(value) : t('reminder.otherTime')}
        isSelected={isOtherTime}
        onPress={onOther}
        style={styles.timeChip}
      />
    </Row>
  );
}

function getConfirmationKey({ value, now, isTaskDone }) {
  if (value <= now) return 'reminder.elapsed';
  return isTaskDone ? 'reminder.inactive' : 'reminder.confirmation';
}

/** Day chips, time chips and a sentence that confirms `value`, a Date. */
export function ReminderPicker({ value, now, isTaskDone, error, onChange }) {
  const { t } = useTranslation('journey');
  const [editorMode, setEditorMode] = useState(null);
  const today = startOfDay(now);
  const changeDay = (day) => onChange(combineDayAndTime(day, getTimeOfDay(value)));
  const changeTime = (time) => onChange(combineDayAndTime(value, getTimeOfDay(time)));
  const closeEditor = () => setEditorMode(null);
  return (
    <Column gap="sm">
      <DayChips value={value} now={now} onChange={changeDay} onMore={() => setEditorMode('date')} />
      {editorMode === 'date' && (
        <DateTimeEditor
          mode="date"
          label={t('reminder.day')}
          value={max([value, today])}
          minimumDate={today}
          onChange={changeDay}
          onClose={closeEditor}
        />
      )}
      <TimeChips value={value} onChange={changeTime} onOther={() => setEditorMode('time')} />
      {editorMode === 'time' && (
        <DateTimeEditor
          mode="time"
          label={t('reminder.time')}
          value={value}
          onChange={changeTime}
          onClose={closeEditor}
        />
      )}
      <FieldError message={error} />
      {!error && (
        <Text variant="small" color="foregroundMuted" aria-live="polite">
          {t(getConfirmationKey({ value, now, isTaskDone }), {
            day: formatLongDay(value, now),
            time: formatTime(value),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ timeChip: { flexGrow: 1 } });
