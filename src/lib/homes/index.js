export * from './address';
export * from './fields';
export * from './mergeHome';
export * from './monthlyCosts';
export * from './validation';
