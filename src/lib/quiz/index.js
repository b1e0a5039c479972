export * from './priorities';
export * from './questions';
