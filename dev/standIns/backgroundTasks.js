/** A closed page runs no code. It collects its notifications when it is opened again. */
export const backgroundTasks = { define() {}, async start() {}, async stop() {} };
