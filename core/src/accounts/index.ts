export * from './accountInputs';
export * from './answers';
export * from './clinicInputs';
export * from './links';
export * from './team';
