export * from './reminders';
export * from './schedule';
export * from './stages';
export * from './taskDraft';
export * from './tasks';
