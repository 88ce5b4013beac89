import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { BaseLogger } from 'pino';

/** The adapter's table is for payloads past 8 kB. Ours are ids, so it is neither made nor swept. */
const NEVER_MS = 2 ** 31 - 1;

/**
 * Carries socket events between server processes. The adapter never gives back a listening
 * connection that it has lost, so each restart of PostgreSQL would cost the pool a place.
 */
export function peerAdapter(pool: Pool, log: BaseLogger) {
  const listening = new Set<PoolClient>();
  let isClosed = false;

  async function connect(): Promise<PoolClient> {
    const client = await pool.connect();
    const release = client.release.bind(client);
    listening.add(client);
    client.release = () => {
      if (listening.delete(client)) release(true);
    };
    if (!isClosed) return client.once('end', () => client.release());
    client.release();
    // A rejection would make the adapter try again.
    return new Promise(() => undefined);
  }

  const lender = Object.assign(Object.create(pool) as Pool, {
    connect,
    query: pool.query.bind(pool),
  });
  return {
    adapter: createAdapter(lender, {
      cleanupInterval: NEVER_MS,
      errorHandler: err => log.warn({ err }, 'an event did not reach the other servers'),
    }),
    close() {
      isClosed = true;
      for (const client of listening) client.removeAllListeners('end').release();
    },
  };
}
