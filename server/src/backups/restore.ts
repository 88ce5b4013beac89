import { chmodSync, copyFileSync, existsSync, rmSync, statSync } from 'node:fs';

import { sql } from 'kysely';

import { clinicStores } from '../db/clinicStore';
import type { Connection } from '../db/connection';
import { connect, openDatabase } from '../db/database';
import type { Db } from '../db/schema';
import { reconcileErasures } from '../privacy/erasure';
import { SettingError, type Settings } from '../settings';

import {
  checkUnused,
  isDamage,
  storedDatabase,
  withConnection,
  withSqliteFile,
  type StoredAddress,
} from './databases';
import { publish, withDraftFile } from './files';
import { copyRows, TABLE_NAMES } from './rowCopy';

function isWholeBackup(path: string): boolean {
  try {
    return withSqliteFile(path, file => {
      const tables = file.prepare('select name from sqlite_schema').pluck().all();
      const isOurs = tables.includes('kysely_migration') && tables.includes('clinicHeads');
      return isOurs && file.pragma('integrity_check', { simple: true }) === 'ok';
    });
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

const reconcile = (connection: Connection, dataDir: string) =>
  reconcileErasures({ db: connection.db, storeOf: clinicStores(connection) }, dataDir);

/** Puts into the ledger what only the outgoing database knows, such as another server's erasures. */
async function rescueErasures(database: StoredAddress, dataDir: string): Promise<void> {
  if (database.kind === 'file' && !existsSync(database.path)) return;
  try {
    await withConnection(openDatabase({ database }), outgoing => reconcile(outgoing, dataDir));
  } catch (error) {
    // Damage, or a newer release's schema, may be the very reason for this restore.
    const isUnreadable = isDamage(error) || error instanceof SettingError;
    if (!isUnreadable || database.kind !== 'file') throw error;
  }
}

async function makeFitToServe(path: string, dataDir: string): Promise<void> {
  await withConnection(openDatabase({ database: { kind: 'file', path } }), async draft => {
    await draft.db.deleteFrom('sessions').execute();
    // A single-use link that was used after the backup would work a second time.
    await draft.db.deleteFrom('tickets').execute();
    await reconcile(draft, dataDir);
    await draft.scrub();
  });
  withSqliteFile(path, draft => draft.pragma('journal_mode = DELETE'));
}

const emptyTables = (db: Db) =>
  sql`truncate ${sql.join(TABLE_NAMES.map(table => sql.table(table)))}`.execute(db);

async function replaceDatabase(database: StoredAddress, path: string): Promise<void> {
  if (database.kind === 'file') {
    // SQLite would replay the old database's journal into the new one.
    for (const suffix of ['-wal', '-shm']) rmSync(database.path + suffix, { force: true });
    publish(path, database.path);
    return;
  }
  await withConnection(connect({ kind: 'file', path }, { readonly: true }), draft =>
    withConnection(openDatabase({ database }), target => copyRows(draft, target, emptyTables))
  );
}

/** Works on a copy of the backup, and replaces the database only as its last step. */
export async function restore(settings: Settings, file: string): Promise<void> {
  const database = storedDatabase(settings);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new SettingError(`There is no file ${file}.`);
  }
  await checkUnused(database);

  await withDraftFile(settings.dataDir, async draft => {
    copyFileSync(file, draft);
    chmodSync(draft, 0o600);
    if (!isWholeBackup(draft)) {
      throw new SettingError(`${file} is damaged, or is not a backup. Nothing was changed.`);
    }
    await rescueErasures(database, settings.dataDir);
    await makeFitToServe(draft, settings.dataDir);
    // A supervisor may have started the server in the meantime.
    await checkUnused(database);
    await replaceDatabase(database, draft);
  });
}
