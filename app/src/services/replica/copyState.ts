import type { Clinic, Exam, Member } from '@clinic-crm/core/model';

import type { SqlReader, SqlWriter } from './sql';

export interface ClinicDirectory {
  clinic: Clinic;
  members: Member[];
  exams: Exam[];
  me: Member;
}

/** All that the device knows besides its rows. It is saved in the same transaction as they are. */
export interface CopyState {
  /** The server and member whose copy this is. */
  owner: string | null;
  leadsCursor: string | null;
  historyCursor: string | null;
  /** The leads feed has been read to its end at least once. */
  hasLeads: boolean;
  directory: ClinicDirectory | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** On the device's clock. */
  lastSyncMs: number | null;
  /** Rows were erased, and the file has not been rewritten since. */
  needsScrub: boolean;
}

export const NO_COPY: CopyState = {
  owner: null,
  leadsCursor: null,
  historyCursor: null,
  hasLeads: false,
  directory: null,
  clockOffsetMs: 0,
  lastSyncMs: null,
  needsScrub: false,
};

export async function loadCopyState(db: SqlReader): Promise<CopyState> {
  const [row] = await db.all<{ json: string }>('SELECT json FROM copyState');
  return row ? (JSON.parse(row.json) as CopyState) : NO_COPY;
}

export function saveCopyState(tx: SqlWriter, state: CopyState): Promise<void> {
  return tx.run('INSERT OR REPLACE INTO copyState VALUES (1, ?)', [JSON.stringify(state)]);
}

/** Deletes everything that came from the server. The outbox stays. */
export async function emptyCopy(tx: SqlWriter): Promise<void> {
  const tables = ['leads', 'leadNumbers', 'interactions', 'reminders', 'covered', 'removedLeads'];
  for (const table of tables) await tx.run(`DELETE FROM ${table}`);
}
