export * from './moves';
export * from './terms';
