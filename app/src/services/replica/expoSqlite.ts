import { openDatabaseAsync } from 'expo-sqlite';

import { openProtected } from './protection';
import type { SqlDriver } from './sql';

const FILE_NAME = 'clinic-copy.db';

export async function openExpoSqlite(): Promise<SqlDriver> {
  const connection = await openProtected(FILE_NAME, () => openDatabaseAsync(FILE_NAME));
  return {
    all: (sql, params = []) => connection.getAllAsync(sql, params),
    run: async (sql, params = []) => {
      await connection.runAsync(sql, params);
    },
    script: sql => connection.execAsync(sql),
  };
}
