import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useNotificationSettings } from '../hooks/useNotificationSettings';
import { useSchemes } from '../hooks/useSchemes';
import { reconcileReminders } from '../lib/journey';
import { selectIsForeground } from '../redux/connectionSlice';
import { saveProgress } from '../redux/journeyActions';
import { selectStages, selectTasks } from '../redux/journeySelectors';
import { selectJourney } from '../redux/serverStateSlice';
import { useServices } from '../services/ServicesContext';
import { useToast } from './ui';

const selectStatusList = (state) =>
  selectStages(state)
    .map(({ status }) => status)
    .join();

/**
 * Runs when a derived status changes, by a local edit or a sync, and not when a stored status does:
 * two app versions with different starter tasks would otherwise overwrite each other indefinitely.
 */
function useProgressSync() {
  const dispatch = useDispatch();
  const statusList = useSelector(selectStatusList);
  const journeyId = useSelector((state) => selectJourney(state)?.id);

  useEffect(() => {
    dispatch(saveProgress());
  }, [dispatch, statusList, journeyId]);
}

function useReminderSync() {
  const { t } = useTranslation('journey');
  const { notifications } = useServices();
  const store = useStore();
  const showToast = useToast();
  const tasks = useSelector(selectTasks);
  const isForeground = useSelector(selectIsForeground);
  const { status } = useNotificationPermission();
  const canAlert = useNotificationSettings().reminder && status === 'granted';
  const queue = useRef(Promise.resolve());

  // Runs are serialised, and each reads the tasks when it starts.
  const enqueueReconciliation = useEffectEvent(() => {
    const getTitle = ({ stageIndex }) =>
      t('reminder.notificationTitle', { stage: t(`common:stages.${stageIndex}`) });
    const runReconciliation = () =>
      reconcileReminders({
        tasks: canAlert ? selectTasks(store.getState()) : [],
        now: new Date(),
        notifications,
        getTitle,
      });
    queue.current = queue.current
      .then(runReconciliation)
      .catch(() => showToast({ message: t('reminder.failed') }));
  });

  useEffect(() => {
    if (status) enqueueReconciliation();
  }, [tasks, status, canAlert, isForeground]);

  // After sign-out there are no reminders, so this cancels any that a run in progress scheduled.
  useEffect(() => () => enqueueReconciliation(), []);
}

export function JourneyEffects() {
  useProgressSync();
  useReminderSync();
  // Caches the schemes, so that they work offline before the tool has been opened.
  useSchemes();
  return null;
}
