import { chmodSync, copyFileSync, existsSync, rmSync, statSync } from 'node:fs';

import { sql } from 'kysely';

import { clinicStores } from '../db/clinicStore';
import type { Connection } from '../db/connection';
import { connect, openDatabase } from '../db/database';
import type { Db } from '../db/schema';
import { reconcileErasures } from '../privacy/erasure';
import type { Unscoped } from '../services';
import { SettingError, type Settings } from '../settings';

import {
  checkUnused,
  isDamage,
  storedDatabase,
  withConnection,
  withSqliteFile,
  writeSqliteFile,
  type StoredAddress,
} from './databases';
import { everyMember, repeatDepartures, type MemberRow } from './departures';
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

const unscoped = (connection: Connection): Unscoped => ({
  db: connection.db,
  storeOf: clinicStores(connection),
});

/**
 * Saves what only the outgoing database knows. Erasures, such as another server's, go into the
 * ledger, and its members are returned.
 */
async function rescue(database: StoredAddress, dataDir: string): Promise<MemberRow[]> {
  if (database.kind === 'file' && !existsSync(database.path)) return [];
  try {
    return await withConnection(openDatabase({ database }), async outgoing => {
      await reconcileErasures(unscoped(outgoing), dataDir);
      return everyMember(outgoing.db);
    });
  } catch (error) {
    // Damage, or a newer release's schema, may be the very reason for this restore.
    const isUnreadable = isDamage(error) || error instanceof SettingError;
    if (!isUnreadable || database.kind !== 'file') throw error;
    return [];
  }
}

async function makeFitToServe(draft: Connection, dataDir: string, latest: MemberRow[]) {
  // A single-use link that was used or revoked after the backup would work again.
  for (const table of ['sessions', 'tickets', 'invites'] as const) {
    await draft.db.deleteFrom(table).execute();
  }
  const backup = unscoped(draft);
  await reconcileErasures(backup, dataDir);
  const lockedAdmins = await repeatDepartures(backup, latest);
  await draft.scrub();
  return lockedAdmins;
}

/** A killed server's own file can stand for a backup, and has its latest writes in the journal. */
function copyPrivately(file: string, draft: string): void {
  for (const suffix of ['', '-wal'].filter(each => existsSync(file + each))) {
    copyFileSync(file + suffix, draft + suffix);
    chmodSync(draft + suffix, 0o600);
  }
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

interface Restored {
  /** False when the outgoing database was missing, empty or unreadable. */
  knowsDepartures: boolean;
  /** The emails of former admins who are left with no password. */
  lockedAdmins: string[];
}

/** Works on a copy of the backup, and replaces the database only as its last step. */
export async function restore(settings: Settings, file: string): Promise<Restored> {
  const database = storedDatabase(settings);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new SettingError(`There is no file ${file}.`);
  }
  await checkUnused(database);

  return withDraftFile(settings.dataDir, async draft => {
    copyPrivately(file, draft);
    if (!isWholeBackup(draft)) {
      throw new SettingError(`${file} is damaged, or is not a backup. Nothing was changed.`);
    }
    const latest = await rescue(database, settings.dataDir);
    const lockedAdmins = await writeSqliteFile(draft, connection =>
      makeFitToServe(connection, settings.dataDir, latest)
    );
    // A supervisor may have started the server in the meantime.
    await checkUnused(database);
    await replaceDatabase(database, draft);
    return { knowsDepartures: latest.length > 0, lockedAdmins };
  });
}
