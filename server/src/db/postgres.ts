import { CompiledQuery, Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

import type { Connection, RowBatch } from './connection';
import { columnsOf, insertSql, quoted } from './insertSql';
import type { Tables } from './schema';

const MAX_PREPARED_STATEMENTS = 300;
const ROWS_PER_STATEMENT = 5000;

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once per connection. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** These have no answer worth a round trip, so they travel with the statement after them. */
const OPENING = /^(begin|start transaction|savepoint)\b/;

function pipelining(client: pg.PoolClient): PostgresPoolClient {
  const openings: string[] = [];
  async function query(text: string, values: unknown[]) {
    if (OPENING.test(text)) {
      openings.push(text);
      return { rows: [] };
    }
    const name = values.length > 0 ? statementName(text) : undefined;
    client.connection.stream.cork();
    const opened = openings.splice(0).map(opening => client.query(opening));
    const answered = client.query({ text, values, name });
    client.connection.stream.uncork();
    await Promise.all([...opened, answered]);
    return answered;
  }
  // Kysely's other overload is for cursors, which nothing here uses.
  return { query, release: () => client.release() } as unknown as PostgresPoolClient;
}

function openPool(url: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    max: 12,
    pipeline: true,
    keepAlive: true,
    // A server that vanishes in mid-write must not keep its clinic locked.
    idle_in_transaction_session_timeout: 60_000,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return pool;
}

/** One statement, and so one round trip, for all the tables. */
function saveStatement(batches: RowBatch[]): CompiledQuery {
  const inserts = batches.map((batch, index) => {
    const rows = `json_populate_recordset(null::"${batch.table}", $${index + 1})`;
    return `t${index} as (${insertSql(batch, `select ${quoted(columnsOf(batch))} from ${rows}`)})`;
  });
  const values = batches.map(({ rows }) => JSON.stringify(rows));
  return CompiledQuery.raw(`with ${inserts.join(', ')} select`, values);
}

export function connectPostgres(url: string): Connection {
  const pool = openPool(url);
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({
      pool: { connect: async () => pipelining(await pool.connect()), end: () => Promise.resolve() },
    }),
  });
  return {
    engine: 'postgres',
    db,
    pool,
    async saveRows(target, batches) {
      for (let start = 0; ; start += ROWS_PER_STATEMENT) {
        const slices = batches
          .map(batch => ({ ...batch, rows: batch.rows.slice(start, start + ROWS_PER_STATEMENT) }))
          .filter(({ rows }) => rows.length > 0);
        if (slices.length === 0) return;
        await target.executeQuery(saveStatement(slices));
      }
    },
    address: () => Promise.resolve({ kind: 'postgres', url }),
    // PostgreSQL reuses that space by its own vacuum.
    scrub: () => Promise.resolve(),
    close: () => pool.end(),
  };
}
