import { sql } from 'kysely';

import { readSnapshot, type Connection } from '../db/connection';
import { TABLES, type Db, type TableName } from '../db/schema';
import { SettingError } from '../settings';

const PAGE_ROWS = 2000;

type AnyRow = Record<string, unknown>;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

/** A table in the order of its key, a page at a time, so that memory does not grow with it. */
async function* pagesOf(db: Db, table: TableName): AsyncGenerator<AnyRow[]> {
  const { key } = TABLES[table];
  const order = sql.join(key.map(column => sql.id(column)));
  let rest = sql``;
  for (;;) {
    const { rows } = await sql<AnyRow>`
      select * from ${sql.table(table)} ${rest} order by ${order} limit ${sql.lit(PAGE_ROWS)}
    `.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    rest = sql`where (${order}) > (${sql.join(key.map(column => last[column]))})`;
  }
}

async function migrationsOf(db: Db): Promise<string> {
  const query = sql<{ name: string }>`select name from kysely_migration order by name`;
  return (await query.execute(db)).rows.map(({ name }) => name).join();
}

/**
 * Copies one snapshot of every table, all of it or none, and returns the number of rows.
 * `prepare` runs first, in the transaction that writes.
 */
export function copyRows(
  source: Connection,
  target: Connection,
  prepare?: (writing: Db) => Promise<unknown>
): Promise<number> {
  return readSnapshot(source.db, snapshot =>
    target.db.transaction().execute(async writing => {
      if ((await migrationsOf(snapshot)) !== (await migrationsOf(writing))) {
        throw new SettingError(
          'The database belongs to another release of clinic-crm. Use the release that serves it.'
        );
      }
      await prepare?.(writing);
      let count = 0;
      for (const table of TABLE_NAMES) {
        for await (const rows of pagesOf(snapshot, table)) {
          await target.saveRows(writing, [{ table, rows, replace: false }]);
          count += rows.length;
        }
      }
      return count;
    })
  );
}
