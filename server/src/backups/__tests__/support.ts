import { sql } from 'kysely';

import type { DatabaseAddress } from '../../db/connection';
import { connect } from '../../db/database';
import { TABLES } from '../../db/schema';
import { withConnection } from '../databases';

/** Every row of every table, in the order of its key. */
export const everyRow = (address: DatabaseAddress) =>
  withConnection(connect(address, { readonly: true }), async ({ db }) => {
    const tables: Record<string, unknown[]> = {};
    for (const [name, { key }] of Object.entries(TABLES)) {
      const order = sql.join(key.map(column => sql.id(column)));
      tables[name] = (await sql`select * from ${sql.id(name)} order by ${order}`.execute(db)).rows;
    }
    return tables;
  });
