import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListCard, ListItem } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { TaskRow } from './TaskRow';

// Bounds the number of mounted rows, since a stage may hold up to 2,000 tasks.
const PAGE_SIZE = 50;

function ActionRow({ icon, title, onPress }) {
  return (
    <ListItem
      title={title}
      titleColor="accent"
      leading={<Icon name={icon} size={26} color="accent" />}
      trailing={null}
      onPress={onPress}
    />
  );
}

export function Checklist({ tasks, onOpenTask, onAddTask }) {
  const { t } = useTranslation('journey');
  const now = useNow();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <ListCard>
      {tasks.slice(0, visibleCount).map((task) => (
        <TaskRow key={task.key} task={task} now={now} onOpen={() => onOpenTask(task.key)} />
      ))}
      {tasks.length > visibleCount && (
        <ActionRow
          icon="chevron-down"
          title={t('stage.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <ActionRow icon="add" title={t('stage.addTask')} onPress={onAddTask} />
    </ListCard>
  );
}
