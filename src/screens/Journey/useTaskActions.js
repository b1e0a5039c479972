import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useToast } from '../../components/ui';
import { addTask, updateTask } from '../../redux/journeyActions';

export function useTaskActions() {
  const { t } = useTranslation('journey');
  const dispatch = useDispatch();
  const showToast = useToast();

  function setFlagWithUndo(key, field, message) {
    dispatch(updateTask(key, { [field]: true }));
    showToast({
      message,
      actionLabel: t('common:actions.undo'),
      onAction: () => dispatch(updateTask(key, { [field]: false })),
    });
  }

  return {
    addTask: (fields) => dispatch(addTask(fields)),
    updateTask(key, fields) {
      if (Object.keys(fields).length > 0) dispatch(updateTask(key, fields));
    },
    completeTask: (key) => setFlagWithUndo(key, 'done', t('task.ticked')),
    deleteTask: (key) => setFlagWithUndo(key, 'isDeleted', t('task.deleted')),
  };
}
