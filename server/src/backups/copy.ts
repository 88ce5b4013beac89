import { sql } from 'kysely';

import { openDatabase } from '../db/database';
import type { Db } from '../db/schema';
import { isPostgresUrl, SettingError, type Settings } from '../settings';

import { checkUnused, connectToRead, storedDatabase, withConnection } from './databases';
import { copyRows } from './rowCopy';

/** A server that was merely started on it leaves no more than a setup link, which is dropped. */
async function claimEmpty(db: Db): Promise<void> {
  const { rows } = await sql`select 1 from clinics union select 1 from accounts`.execute(db);
  if (rows.length > 0) {
    throw new SettingError('That PostgreSQL database already holds data. Name an empty one.');
  }
  await db.deleteFrom('tickets').execute();
}

/** Copies every row, sessions included, and returns their number. The source stays as it is. */
export async function copyToPostgres(settings: Settings, url: string): Promise<number> {
  if (!isPostgresUrl(url)) {
    throw new SettingError('The target must be a postgres:// address.');
  }
  const database = storedDatabase(settings);
  // Whatever a server accepted from here on would be left behind.
  await checkUnused(database);
  return withConnection(connectToRead(database), source =>
    withConnection(openDatabase({ database: { kind: 'postgres', url } }), target =>
      copyRows(source, target, claimEmpty)
    )
  );
}
