import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';

import { useToast } from '../../components/ui';
import { updateTask } from '../../redux/journeyActions';
import { selectJourneySummary, selectStages } from '../../redux/journeySelectors';
import { useServices } from '../../services/ServicesContext';
import { useOpenTool } from './tools';

/** The task edits that come with feedback: a toast with Undo, a haptic or a change of screen. */
export function useTaskActions() {
  const { t } = useTranslation('journey');
  const { haptics } = useServices();
  const store = useStore();
  const dispatch = useDispatch();
  const showToast = useToast();
  const openTool = useOpenTool();

  function offerUndo(message, { key }, fields) {
    showToast({
      message,
      actionLabel: t('common:actions.undo'),
      onAction: () => dispatch(updateTask(key, fields)),
    });
  }

  /** A stage's last tick always offers Undo; `hasUndo` does so for any tick. */
  function toggleTask(task, { hasUndo = false } = {}) {
    dispatch(updateTask(task.key, { done: !task.done }));
    const state = store.getState();
    const isStageDone = selectStages(state)[task.stageIndex - 1].status === 'done';
    if (isStageDone) haptics.playSuccess();
    if (isStageDone || hasUndo) {
      offerUndo(t(isStageDone ? 'task.stageFinished' : 'task.ticked'), task, { done: task.done });
    }
    if (selectJourneySummary(state).isFinished) openTool('dashboard');
  }

  function deleteTask(task) {
    dispatch(updateTask(task.key, { isDeleted: true }));
    offerUndo(t('task.deleted'), task, { isDeleted: false });
  }

  return { toggleTask, deleteTask };
}
