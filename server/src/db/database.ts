import type { Settings } from '../settings';

import type { Connection, DatabaseAddress } from './connection';
import { migrate } from './migrations';
import { connectPostgres } from './postgres';
import { connectSqlite } from './sqlite';

export const connect = (address: DatabaseAddress, { readonly = false } = {}): Connection =>
  address.kind === 'postgres' ? connectPostgres(address.url) : connectSqlite(address, readonly);

/** Connects and migrates. */
export async function openDatabase({ database }: Pick<Settings, 'database'>): Promise<Connection> {
  const connection = connect(database);
  try {
    await migrate(connection.db, connection.engine);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
