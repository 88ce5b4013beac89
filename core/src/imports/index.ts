export * from './columns';
export * from './contract';
export { SERIAL_OF_1970 } from './dateCells';
export * from './plan';
export * from './table';
