export * from './columns';
export * from './csvGuard';
export * from './fileTypes';
export * from './request';
