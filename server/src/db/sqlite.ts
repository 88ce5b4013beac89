import { existsSync, writeFileSync } from 'node:fs';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import type { Connection, DatabaseAddress } from './connection';
import { columnsOf, insertSql } from './insertSql';
import type { Tables } from './schema';

type SqliteAddress = Exclude<DatabaseAddress, { kind: 'postgres' }>;

const LOCK_WAIT_MS = 5000;
const JOURNAL_PAGES = 8000;
const PAGE_BYTES = 4096;

/** Takes the write lock at the start, since a lock upgraded midway cannot wait for another process. */
class LockingDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** SQLite can roll back a change of schema, though Kysely assumes that it cannot. */
class AtomicSchemaAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

function dialectFor(database: SqliteDatabase): SqliteDialect {
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new LockingDriver({ database }),
    createAdapter: () => new AtomicSchemaAdapter(),
  });
}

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
  // Between rarer checkpoints, a busy page is copied back once for many writes.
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

export function connectSqlite(address: SqliteAddress, readonly: boolean): Connection {
  const handle = openHandle(address, readonly);
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 300,
    memoMethod: source => handle.prepare(source),
  });
  const db = new Kysely<Tables>({
    dialect: dialectFor({
      prepare: source => statements.memo(source),
      close: () => handle.close(),
      // How Kysely learns that SQLite has rolled back by itself, as it does on a full disk.
      get inTransaction() {
        return handle.inTransaction;
      },
    }),
  });
  const betweenTransactions = <T>(work: () => T) =>
    db.connection().execute(() => Promise.resolve(work()));

  return {
    engine: 'sqlite',
    db,
    async saveRows(target, batches) {
      for (const batch of batches) {
        const columns = columnsOf(batch);
        const source = insertSql(batch, `values (${columns.map(() => '?').join(', ')})`);
        for (const row of batch.rows) {
          const values = columns.map(column => row[column]);
          await target.executeQuery(CompiledQuery.raw(source, values));
        }
      }
    },
    address: () =>
      betweenTransactions(() =>
        address.kind === 'file' ? address : { kind: 'memory', bytes: handle.serialize() }
      ),
    async scrub() {
      if (address.kind === 'file') await betweenTransactions(() => scrubFiles(handle));
    },
    async close() {
      await betweenTransactions(() => undefined);
      await db.destroy();
    },
  };
}
