export type { ClinicDirectory } from './copyState';
export type { OutboxEntry, OutboxReader } from './outbox';
export type { ReplicaChange } from './replica';
export type { SqlReader } from './sql';
export * from './visibleRows';
