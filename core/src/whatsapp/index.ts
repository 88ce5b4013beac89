export * from './conversations';
export * from './delivery';
export * from './link';
