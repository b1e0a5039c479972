export * from './criteria';
export * from './descriptions';
export * from './pages';
