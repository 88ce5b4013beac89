export * from './days';
export * from './formats';
export * from './instants';
export * from './zone';
