/** `runTask` is the defined task, for a test to call as the system would. */
export function createFakeBackgroundTasks() {
  const fake = {
    isStarted: false,
    define: (runTask) => (fake.runTask = runTask),
    start: async () => (fake.isStarted = true),
    stop: async () => (fake.isStarted = false),
  };
  return fake;
}
