import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdtempSync, openSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { spawnServer } from '../../bench/harness/serverProcess';
import manifest from '../../package.json';
import { apiClient } from '../../server/src/testing/apiClient';
import { freePort } from '../../server/src/testing/postgres';

const run = promisify(execFile);
const folder = mkdtempSync(join(tmpdir(), 'clinic-crm-package-'));
const command = join(folder, 'node_modules/.bin/clinic-crm');
const settings = name => ({ DATA_DIR: join(folder, name), DATABASE_URL: '' });
const failureOf = env =>
  run(command, ['serve'], { env: { ...process.env, ...env } }).catch(error => error);

async function serve(env) {
  const server = await spawnServer(env, command);
  onTestFinished(server.stop);
  return server;
}

beforeAll(async () => {
  await run('npm', ['pack', '--ignore-scripts', '--pack-destination', folder]);
  writeFileSync(join(folder, 'package.json'), '{}');
  const tarball = `./${manifest.name}-${manifest.version}.tgz`;
  await run('npm', ['install', '--ignore-scripts', '--prefer-offline', tarball], { cwd: folder });
  // The addon is already compiled for this machine, which takes minutes.
  const addon = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
  cpSync(addon, join(folder, addon));
}, 300_000);

afterAll(() => rmSync(folder, { recursive: true }));

test('the installed command gives its version and its help', async () => {
  expect((await run(command, ['--version'])).stdout.trim()).toBe(manifest.version);
  expect((await run(command, ['--help'])).stdout).toContain('serve');
});

test('a first start offers a clinic, whose leads are there after a restart', async () => {
  const first = await serve(settings('clinic'));
  expect(await (await fetch(`${first.url}/app/`)).text()).toContain('<script');
  const setup = await apiClient(first.url).post('/auth/setup', {
    code: /setup\?code=(\S+)/.exec(first.output)[1],
    name: 'Clínica Teste',
    admin: { name: 'Alice', email: 'alice@example.com', password: 'correct horse battery' },
  });
  const { token } = setup.body;
  await apiClient(first.url, token).post('/leads', { name: 'Ana Teste', phone: '11912345678' });
  expect(await first.stop()).toBe(0);

  const second = await serve(settings('clinic'));
  expect(second.output).not.toContain('setup');
  const report = '/reports?report=leads&format=csv&from=2020-01-01&to=2099-12-31';
  expect((await apiClient(second.url, token).get(report)).bytes.toString()).toContain('Ana Teste');
});

test('a busy port and a bad setting are named', async () => {
  const { port } = new URL((await serve(settings('holder'))).url);
  expect(await failureOf({ ...settings('late'), PORT: port })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Port ${port} is in use`),
  });
  expect(await failureOf({ ...settings('late'), PORT: 'web' })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('PORT must be a whole number'),
  });
});

test.runIf(existsSync('/dev/full'))('a log on a full disk does not stop the server', async () => {
  const port = await freePort();
  const server = spawn(command, ['serve'], {
    env: { ...process.env, ...settings('unlogged'), PORT: String(port) },
    stdio: ['ignore', openSync('/dev/full', 'w'), 'inherit'],
  });
  onTestFinished(() => void server.kill('SIGKILL'));
  const health = async () => (await apiClient(`http://127.0.0.1:${port}`).get('/health')).status;
  await expect.poll(health).toBe(200);
  for (let request = 0; request < 20; request++) expect(await health()).toBe(200);

  server.kill();
  expect(await once(server, 'exit')).toEqual([0, null]);
});
