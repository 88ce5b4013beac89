export * from './limits';
export * from './rows';
