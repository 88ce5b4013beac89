export * from './duplicates';
export * from './phoneNumber';
