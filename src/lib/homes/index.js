export * from './address';
export * from './fields';
export * from './mergeHome';
export * from './monthlyCosts';
export * from './pictures';
export * from './summary';
export * from './validation';
