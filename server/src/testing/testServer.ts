import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Instant } from '@clinic-crm/core/model';

import type { Engine } from '../db/connection';
import { readSettings } from '../settings';
import { startServer, type RunningServer } from '../startServer';

import { apiClient } from './apiClient';
import { createDatabase } from './postgres';
import { addTestClinic, type TestClinicOptions } from './testClinic';

type Environment = Record<string, string>;

/** Runs with real time, from wherever a test has put it. */
class TestClock {
  private offsetMs = 0;

  now = (): number => Date.now() + this.offsetMs;

  set(at: Instant): void {
    this.offsetMs = Date.parse(at) - Date.now();
  }

  advance(ms: number): void {
    this.offsetMs += ms;
  }

  reset(): void {
    this.offsetMs = 0;
  }
}

async function databaseUrlFor(engine: Engine | 'memory'): Promise<string> {
  if (engine !== 'postgres') return engine === 'memory' ? engine : '';
  const url = process.env.TEST_POSTGRES_URL;
  if (!url) throw new Error('TEST_POSTGRES_URL is unset, and no DATABASE_URL was given.');
  return createDatabase(url);
}

/** The real server, on a free port and in a folder of its own. */
export async function startTestServer({
  engine = 'memory',
  env: given = {},
  clock = new TestClock(),
}: { engine?: Engine | 'memory'; env?: Environment; clock?: TestClock } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'clinic-crm-test-'));
  const env: Environment = {
    PORT: '0',
    DATA_DIR: folder,
    DATABASE_URL: given.DATABASE_URL ?? (await databaseUrlFor(engine)),
    ...given,
  };
  const logs: string[] = [];
  const start = () =>
    startServer(readSettings(env), {
      now: clock.now,
      logStream: { write: line => logs.push(line) },
    });

  const running: RunningServer = await start();
  const { url, services } = running;
  env.PORT = new URL(url).port;

  const server = {
    ...running,
    engine,
    env,
    clock,
    logs,
    dataDir: services.settings.dataDir,
    anonymous: apiClient(url),
    operator: apiClient(url, services.settings.operatorToken),
    as: (token: string) => apiClient(url, token),
    addClinic: (options?: TestClinicOptions) => addTestClinic(() => running, options),
    /** Comes back on the same port. `whileDown` may change the files, or `env`. */
    async restart(whileDown?: () => unknown): Promise<void> {
      await running.close();
      // `fetch` needs two turns of the event loop to notice that its idle connections are gone.
      await nextTurn();
      await nextTurn();
      await whileDown?.();
      Object.assign(running, await start());
      Object.assign(server, running, { close });
    },
    close,
  };
  async function close(): Promise<void> {
    await running.close();
    rmSync(folder, { recursive: true, force: true });
  }
  return server;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** A second server on the same PostgreSQL. Like another process, it shares nothing else but time. */
export const startPeer = ({ env, clock, services }: TestServer): Promise<TestServer> =>
  startTestServer({
    engine: 'postgres',
    clock,
    env: { DATABASE_URL: env.DATABASE_URL ?? '', OPERATOR_TOKEN: services.settings.operatorToken },
  });
