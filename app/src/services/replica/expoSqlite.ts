import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { openProtected } from './protection';
import type { SqlDriver, SqlValue } from './sql';

const FILE_NAME = 'clinic-copy.db';

export async function openExpoSqlite(): Promise<SqlDriver> {
  const connection = await openProtected(FILE_NAME, () => openDatabaseAsync(FILE_NAME));

  // Preparing and finalising are each a trip to another thread, so statements are kept.
  const statements = new Map<string, Promise<SQLiteStatement>>();
  async function execute<Row>(sql: string, params: SqlValue[] = []) {
    const prepared = statements.get(sql) ?? connection.prepareAsync(sql);
    // While it runs it is nobody else's, and if it fails it is not used again.
    statements.delete(sql);
    const result = await (await prepared).executeAsync<Row>(params);
    statements.set(sql, prepared);
    return result;
  }
  return {
    all: async <Row>(sql: string, params?: SqlValue[]) =>
      (await execute<Row>(sql, params)).getAllAsync(),
    run: async (sql, params) => {
      await execute(sql, params);
    },
    script: sql => connection.execAsync(sql),
  };
}
