import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

const DEBIAN_ROOT = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
function program(name: string): string {
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT) : [];
  const paths = versions
    .sort((one, other) => Number(other) - Number(one))
    .map(version => join(DEBIAN_ROOT, version, 'bin', name));
  return paths.find(path => existsSync(path)) ?? name;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export interface ThrowawayPostgres {
  url: string;
  /** Stops the server as a crash would, runs `whileDown`, and starts it again. */
  restart: (whileDown?: () => Promise<unknown>) => Promise<void>;
  stop: () => Promise<void>;
}

/** A PostgreSQL of its own, in a temporary folder. Tests that never crash it may turn `fsync` off. */
export async function startPostgres({ fsync = true } = {}): Promise<ThrowawayPostgres> {
  const folder = mkdtempSync(join(tmpdir(), 'clinic-crm-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(program(name), ['-D', join(folder, 'data'), ...args], {
      ...user,
      cwd: folder,
    });

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300 -c fsync=${String(fsync)}`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options);
  const halt = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async restart(whileDown) {
      await halt();
      try {
        await whileDown?.();
      } finally {
        await start();
      }
    },
    async stop() {
      await halt();
      rmSync(folder, { recursive: true });
    },
  };
}

/** Returns the address of a new database on that server: empty, or a copy of the one at `url`. */
export async function createDatabase(url: string, { copy = false } = {}): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const template = copy ? new URL(url).pathname.slice(1) : 'template0';
  const client = new pg.Client(new URL('/postgres', url).href);
  await client.connect();
  try {
    await client.query(`create database ${name} template ${template}`);
  } finally {
    await client.end();
  }
  return new URL(`/${name}`, url).href;
}
