export const createFakeBackgroundTasks = () => ({});
