export * from './conversation';
export * from './dates';
export * from './messageQueue';
export * from './purchaseSummary';
export * from './threads';
export * from './timeline';
