import type { Pool } from 'pg';

import type { Db, TableName } from './schema';

export type Engine = 'sqlite' | 'postgres';

/** Where a database is, in a form that can be posted to a worker thread. */
export type DatabaseAddress =
  | { kind: 'file'; path: string }
  | { kind: 'memory'; bytes?: Uint8Array }
  | { kind: 'postgres'; url: string };

/** Rows for one table, all with the same columns. */
export interface RowBatch {
  table: TableName;
  rows: Record<string, unknown>[];
  /** Whether a row whose key exists has the given columns replaced, or is an error. */
  replace: boolean;
}

/** An open database, with the few things that each engine does in its own way. */
export interface Connection {
  engine: Engine;
  db: Db;
  /** PostgreSQL only. */
  pool?: Pool;
  /** Stores rows through `db` or one of its transactions, in as few steps as the engine allows. */
  saveRows(db: Db, batches: RowBatch[]): Promise<void>;
  /** Where another thread can read the same data. */
  address(): Promise<DatabaseAddress>;
  /** Clears erased rows out of the engine's files, as far as the engine allows. */
  scrub(): Promise<void>;
  close(): Promise<void>;
}

export const readSnapshot = <T>(db: Db, read: (snapshot: Db) => Promise<T>): Promise<T> =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
