import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTasks } from '../../src/services/backgroundTasks';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Offline'))],
])('reports %s to the system', async (resultName, runTask) => {
  backgroundTasks.define(runTask);

  const [, execute] = defineTask.mock.lastCall;

  expect(await execute()).toBe(BackgroundTaskResult[resultName]);
});

test('starts and stops the task that it defined', async () => {
  backgroundTasks.define(async () => {});
  const [taskName] = defineTask.mock.lastCall;

  await backgroundTasks.start();
  await backgroundTasks.stop();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
