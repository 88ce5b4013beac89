export { SyncGate } from './SyncGate';
export { SyncStatusLine } from './SyncStatusLine';
