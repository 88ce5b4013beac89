export type { SyncEngine, SyncStanding } from './engine';
export type { AccessLoss } from './exchange';
