export * from './catalog';
export * from './refusal';
