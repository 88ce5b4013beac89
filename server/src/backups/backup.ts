import { existsSync } from 'node:fs';
import { dirname } from 'node:path';

import { SettingError, type Settings } from '../settings';

import { connectToRead, storedDatabase, withConnection, writeSqliteFile } from './databases';
import { publish, withDraftFile } from './files';
import { copyRows } from './rowCopy';

/** Writes one snapshot of either engine as a SQLite file, and returns the number of rows. */
export async function backUp(settings: Settings, file: string): Promise<number> {
  const folder = dirname(file);
  if (existsSync(file)) throw new SettingError(`${file} already exists. Choose a new name.`);
  if (!existsSync(folder)) throw new SettingError(`There is no folder ${folder}.`);

  return withDraftFile(folder, async path => {
    const count = await withConnection(connectToRead(storedDatabase(settings)), source =>
      writeSqliteFile(path, target => copyRows(source, target))
    );
    publish(path, file);
    return count;
  });
}
