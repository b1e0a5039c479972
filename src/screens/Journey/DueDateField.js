import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, DisclosureRow, IconButton, Row } from '../../components/ui';
import { getDueDate } from '../../lib/journey';
import { formatShortDay } from './dateText';
import { DateTimeEditor } from './DateTimeEditor';

/** `value` is an ISO timestamp or null. */
export function DueDateField({ value, now, onChange }) {
  const { t } = useTranslation('journey');
  const [isEditing, setIsEditing] = useState(false);

  function removeDueDate() {
    setIsEditing(false);
    onChange(null);
  }

  return (
    <Column gap="none">
      <Row gap="none">
        <Column fill>
          <DisclosureRow
            label={t('task.dueDate')}
            valueLabel={value ? formatShortDay(value, now) : t('task.noDueDate')}
            onPress={() => setIsEditing(!isEditing)}
          />
        </Column>
        {value && (
          <IconButton
            variant="plain"
            icon="close-circle-outline"
            label={t('task.removeDueDate')}
            onPress={removeDueDate}
          />
        )}
      </Row>
      {isEditing && (
        <DateTimeEditor
          mode="date"
          label={t('task.dueDate')}
          value={value ? new Date(value) : getDueDate(now)}
          onChange={(day) => onChange(getDueDate(day).toISOString())}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Column>
  );
}
