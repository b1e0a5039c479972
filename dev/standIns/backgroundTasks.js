export const backgroundTasks = {};
