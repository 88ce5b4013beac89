import { ENGINES } from './engines';
import { startPostgres } from './postgres';

/** One PostgreSQL for a whole vitest run. Each test server makes its own database in it. */
export async function setup() {
  if (!ENGINES.includes('postgres')) return undefined;
  const postgres = await startPostgres({ fsync: false });
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.stop;
}
