export * from './address';
export * from './fields';
export * from './mergeHome';
export * from './monthlyCosts';
export * from './summary';
export * from './validation';
