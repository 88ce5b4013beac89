export * from './applyCommand';
export * from './commands';
export * from './ids';
export * from './intake';
export * from './merge';
export * from './outcome';
export * from './standing';
