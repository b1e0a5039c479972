import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'collect-notifications';
// The shortest interval that Android allows. On both platforms the system decides the real one.
const MINIMUM_INTERVAL_MINUTES = 15;

/** The app's one periodic task. */
export const backgroundTasks = {
  /** Call this from the entry module: the system starts the task without mounting any component. */
  define(runTask) {
    defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
  },
  start: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  stop: () => unregisterTaskAsync(TASK_NAME),
};
