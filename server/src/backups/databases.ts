import { existsSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import type { Connection, DatabaseAddress } from '../db/connection';
import { connect, openDatabase } from '../db/database';
import { codeOf } from '../db/faults';
import { SettingError, type Settings } from '../settings';

export type StoredAddress = Exclude<DatabaseAddress, { kind: 'memory' }>;

export function storedDatabase({ database }: Settings): StoredAddress {
  if (database.kind !== 'memory') return database;
  throw new SettingError('DATABASE_URL is "memory", which stores nothing.');
}

export async function withConnection<T>(
  opening: Connection | Promise<Connection>,
  work: (connection: Connection) => Promise<T>
): Promise<T> {
  const connection = await opening;
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

/** Neither creates nor migrates the database, so a wrong DATA_DIR cannot pass for an empty clinic. */
export function connectToRead(address: StoredAddress): Connection {
  if (address.kind === 'file' && !existsSync(address.path)) {
    throw new SettingError(`There is no database at ${address.path}. Check DATA_DIR.`);
  }
  return connect(address, { readonly: true });
}

export function withSqliteFile<T>(path: string, work: (handle: Sqlite.Database) => T): T {
  const handle = new Sqlite(path, { fileMustExist: true, timeout: 0 });
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** Migrates the file and runs `work`, then leaves it whole, with no journal beside it. */
export async function writeSqliteFile<T>(
  path: string,
  work: (connection: Connection) => Promise<T>
): Promise<T> {
  const result = await withConnection(openDatabase({ database: { kind: 'file', path } }), work);
  // Closing hides a failure to empty the journal into the file. This reports it.
  withSqliteFile(path, file => file.pragma('journal_mode = DELETE'));
  return result;
}

export const isDamage = (error: unknown): boolean =>
  error instanceof Error && /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf(error));

/** Even an idle server holds a shared lock on its file, which denies this exclusive one. */
function isFileInUse(path: string): boolean {
  if (!existsSync(path)) return false;
  try {
    withSqliteFile(path, file =>
      file.exec('pragma locking_mode = exclusive; begin exclusive; end')
    );
    return false;
  } catch (error) {
    if (error instanceof Error && codeOf(error).startsWith('SQLITE_BUSY')) return true;
    if (isDamage(error)) return false;
    throw error;
  }
}

/** A connection that has just been closed can stay listed for a moment. */
const LINGER_CHECKS = 20;

async function hasOtherClients({ db }: Connection): Promise<boolean> {
  for (let check = 0; check < LINGER_CHECKS; check++) {
    const { rows } = await sql`
      select 1 from pg_stat_activity
      where datname = current_database() and usename is not null and pid <> pg_backend_pid()
    `.execute(db);
    if (rows.length === 0) return false;
    await sql`select pg_sleep(0.1)`.execute(db);
  }
  return true;
}

export async function checkUnused(address: StoredAddress): Promise<void> {
  const isInUse =
    address.kind === 'file'
      ? isFileInUse(address.path)
      : await withConnection(connect(address), hasOtherClients);
  if (isInUse) throw new SettingError('The database is in use. Stop every server on it first.');
}
