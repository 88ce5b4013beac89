import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { KEY_HEADER } from '@clinic-crm/core/sync';

import { seededRandom } from '../../bench/generator/random';
import { startTestServer, type TestServer } from '../../server/src/testing/testServer';

import { simulate } from './simulation/simulate';
import type { Network } from './support/testDevice';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SEEDS ?? 200);
/** Each batch gets a new server, since every erasure rewrites the whole file. */
const BATCH = 10;
const TIME_LIMIT_MS = 300_000;

// The server's ids decide the order of rows in a page, so they too must follow from the seed.
const serverIds = vi.hoisted(() => ({ next: () => crypto.randomUUID() as string }));
vi.mock('node:crypto', async original => ({
  ...(await original()),
  randomUUID: () => serverIds.next(),
}));

let server: TestServer;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  server = await startTestServer({ engine: 'sqlite', env: { LOG_LEVEL: 'error' } });
});
afterEach(() => server.close());

async function simulateSeeds(first: number, last: number, sabotage?: Network) {
  const outcomes = new Set<string>();
  for (let seed = first; seed <= last; seed++) {
    vi.setSystemTime('2030-03-12T12:00:00Z');
    serverIds.next = seededRandom(-seed).id;
    const answers = await simulate(server, seed, sabotage).catch(error => {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    });
    answers.forEach(answer => outcomes.add(answer));
  }
  return outcomes;
}

const batches = Array.from({ length: Math.ceil(SEEDS / BATCH) }, (_, index) => [
  FIRST_SEED + index * BATCH,
  FIRST_SEED + Math.min((index + 1) * BATCH, SEEDS) - 1,
]);

test.each(batches)(
  'five devices settle with nothing lost, seeds %i to %i',
  async (first, last) => {
    expect(await simulateSeeds(first, last)).toContain('accepted');
  },
  TIME_LIMIT_MS
);

describe('the simulation catches a protocol that', { timeout: TIME_LIMIT_MS }, () => {
  const caught = (sabotage: Network) => expect(simulateSeeds(1, 30, sabotage)).rejects;

  test('forgets idempotency keys', async () => {
    await caught((request, deliver) => {
      const { [KEY_HEADER]: _, ...headers } = request.headers ?? {};
      return deliver({ ...request, headers });
    }).toThrow('a command is applied exactly once');
  });

  test('moves its cursor past the rest of a write', async () => {
    await caught((request, deliver) =>
      deliver({ ...request, path: request.path.replace(/(since=\d+~)[^~]+/, '$1z') })
    ).toThrow(/the device equals the server|erased work is dropped/);
  });

  test('does not check versions', async () => {
    await caught(async (request, deliver) => {
      const id = request.method === 'PATCH' && /^\/leads\/(.+)/.exec(request.path)?.[1];
      const stored =
        id &&
        (await server.db.selectFrom('leads').select('doc').where('id', '=', id).execute()).at(-1);
      if (!stored) return deliver(request);
      return deliver({
        ...request,
        body: { ...request.body, version: JSON.parse(stored.doc).version },
      });
    }).toThrow('nothing is overwritten unseen');
  });
});
