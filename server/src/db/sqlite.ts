import { existsSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely } from 'kysely';

import { Checkpoints } from './checkpoints';
import type { Connection, DatabaseAddress, RowBatch } from './connection';
import { columnsOf, insertSql } from './insertSql';
import type { Tables } from './schema';
import { sqliteDialect } from './sqliteDialect';

type SqliteAddress = Exclude<DatabaseAddress, { kind: 'postgres' }>;

const LOCK_WAIT_MS = 5000;
const JOURNAL_PAGES = 8000;
const PAGE_BYTES = 4096;

function openHandle(address: SqliteAddress, readonly: boolean): Sqlite.Database {
  if (address.kind === 'memory') {
    const { bytes } = address;
    return new Sqlite(bytes && Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
  }
  if (readonly) return new Sqlite(address.path, { readonly, timeout: LOCK_WAIT_MS });

  // SQLite gives its journal the permissions of this file.
  if (!existsSync(address.path)) writeFileSync(address.path, '', { flag: 'a', mode: 0o600 });
  const handle = new Sqlite(address.path, { timeout: LOCK_WAIT_MS });
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  handle.pragma('secure_delete = ON');
  // Savepoints would otherwise spill copies of patients' rows into a temporary file.
  handle.pragma('temp_store = MEMORY');
  // Under steady writes the journal starts over only here, with little of it left to copy.
  handle.pragma(`wal_autocheckpoint = ${JOURNAL_PAGES}`);
  // The journal shrinks back after a large import.
  handle.pragma(`journal_size_limit = ${2 * JOURNAL_PAGES * PAGE_BYTES}`);
  return handle;
}

function withPragma(handle: Sqlite.Database, name: string, value: string, work: () => void): void {
  const usual = Number(handle.pragma(name, { simple: true }));
  handle.pragma(`${name} = ${value}`);
  try {
    work();
  } finally {
    handle.pragma(`${name} = ${usual}`);
  }
}

/**
 * `secure_delete` misses the copies that a row leaves behind when SQLite rearranges a page, so an
 * erasure takes a rewrite of the file. `user_version` counts the erasures that have had theirs,
 * which lets a later call finish the work after a crash or a restore.
 */
function rewriteAfterErasures(handle: Sqlite.Database): void {
  const erased = handle
    .prepare("select count(*) from removals where reason = 'erased'")
    .pluck()
    .get();
  if (erased === handle.pragma('user_version', { simple: true })) return;
  // The new copy of the database would not fit in memory.
  withPragma(handle, 'temp_store', 'FILE', () => handle.exec('vacuum'));
  handle.pragma(`user_version = ${Number(erased)}`);
}

function scrubFiles(handle: Sqlite.Database): void {
  rewriteAfterErasures(handle);
  // Waiting for a reader would stop the whole process. A later call empties the journal instead.
  withPragma(handle, 'busy_timeout', '0', () => handle.pragma('wal_checkpoint(TRUNCATE)'));
}

const inserts = new Map<string, string>();

/** The code names these columns, so there are only a few dozen such statements. */
function insertFor(batch: RowBatch, columns: string[]): string {
  const key = `${batch.table} ${batch.replace} ${columns.join()}`;
  const source =
    inserts.get(key) ?? insertSql(batch, `values (${columns.map(() => '?').join(', ')})`);
  inserts.set(key, source);
  return source;
}

export function connectSqlite(address: SqliteAddress, readonly: boolean): Connection {
  const handle = openHandle(address, readonly);
  const checkpoints = address.kind === 'file' && !readonly ? new Checkpoints(handle) : undefined;
  const db = new Kysely<Tables>({
    dialect: sqliteDialect(handle, () => checkpoints?.afterCommit()),
  });
  const betweenTransactions = <T>(work: () => T) =>
    db.connection().execute(async () => {
      await checkpoints?.idle();
      return work();
    });

  return {
    engine: 'sqlite',
    db,
    async saveRows(target, batches) {
      for (const batch of batches) {
        if (batch.rows.length === 0) continue;
        const columns = columnsOf(batch);
        const source = insertFor(batch, columns);
        for (const row of batch.rows) {
          const values = columns.map(column => row[column]);
          await target.executeQuery(CompiledQuery.raw(source, values));
        }
      }
    },
    address: async () =>
      address.kind === 'file'
        ? address
        : { kind: 'memory', bytes: await betweenTransactions(() => handle.serialize()) },
    async scrub() {
      if (address.kind === 'file') await betweenTransactions(() => scrubFiles(handle));
    },
    async close() {
      // The last connection to close is the one that removes the journal.
      await betweenTransactions(() => checkpoints?.stop());
      await db.destroy();
    },
  };
}
