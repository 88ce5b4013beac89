import type { Instant } from '@clinic-crm/core/model';
import type { BaseLogger } from 'pino';

import type { StoreOf } from './db/clinicStore';
import type { Db } from './db/schema';
import type { Settings } from './settings';

/** Closes sockets in every server process. Call it after the change is committed. */
export interface SocketControl {
  cutSession: (sessionId: string) => void;
  cutMember: (memberId: string) => void;
  cutClinic: (clinicId: string) => void;
}

/** What every subject may use. None of it reaches a clinic's rows. */
export interface Services {
  settings: Settings;
  log: BaseLogger;
  sockets: SocketControl;
  now: () => Instant;
  publicUrl: () => string;
  /** Runs when the server stops, after its last request. */
  onClose: (release: () => unknown) => void;
  /** Clears erased rows out of the database's files. A failure is logged, and a job tries again. */
  scrub: () => Promise<void>;
}

/** The way to every clinic, for code that acts before a caller's clinic is known, or for none. */
export interface Unscoped {
  db: Db;
  storeOf: StoreOf;
}
