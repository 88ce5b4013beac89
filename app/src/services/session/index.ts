export { session } from './session';
export type { SessionState, SessionStatus } from './sessionState';
