export * from './fields';
export * from './leadInputs';
export * from './validation';
