import { existsSync } from 'node:fs';
import { dirname } from 'node:path';

import { openDatabase } from '../db/database';
import { SettingError, type Settings } from '../settings';

import { connectToRead, storedDatabase, withConnection, withSqliteFile } from './databases';
import { publish, withDraftFile } from './files';
import { copyRows } from './rowCopy';

/** Writes one snapshot of either engine as a SQLite file, and returns the number of rows. */
export async function backUp(settings: Settings, file: string): Promise<number> {
  const folder = dirname(file);
  if (existsSync(file)) throw new SettingError(`${file} already exists. Choose a new name.`);
  if (!existsSync(folder)) throw new SettingError(`There is no folder ${folder}.`);

  return withDraftFile(folder, async path => {
    const count = await withConnection(connectToRead(storedDatabase(settings)), source =>
      withConnection(openDatabase({ database: { kind: 'file', path } }), target =>
        copyRows(source, target)
      )
    );
    // Closing hides a failure to empty the journal into the file. This reports it.
    withSqliteFile(path, draft => draft.pragma('journal_mode = DELETE'));
    publish(path, file);
    return count;
  });
}
