import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer } from '../../testing/testServer';

const MEGABYTE = 1024 * 1024;

async function startSite() {
  const server = await startTestServer({ engine: 'sqlite' });
  onTestFinished(server.close);
  const { store } = await server.addClinic();
  const sizeOf = suffix => statSync(join(server.dataDir, `clinic-crm.sqlite${suffix}`)).size;
  const exam = () => ({ id: randomUUID(), name: 'x'.repeat(MEGABYTE), archived: 0 });
  const write = megabytes =>
    store.write(tx => tx.insert('exams', Array.from({ length: megabytes }, exam)));
  const untilCopied = megabytes =>
    vi.waitUntil(() => sizeOf('') > megabytes * MEGABYTE, { timeout: 20_000 });
  return { server, sizeOf, write, untilCopied };
}

/** Both writes stay short of the 32 MB at which SQLite would checkpoint by itself. */
async function inMidCopy() {
  const site = await startSite();
  await site.write(2);
  await site.untilCopied(2);
  await sleep(100);
  await site.write(24);
  await sleep(2);
  return site;
}

test('the journal is copied into the database with no further request', async () => {
  const { sizeOf, write, untilCopied } = await startSite();

  await write(2);
  expect(sizeOf('')).toBeLessThan(MEGABYTE);
  await untilCopied(2);
});

test('a scrub empties the journal even as it is being copied', async () => {
  const { server, sizeOf } = await inMidCopy();

  await server.services.scrub();
  expect(sizeOf('-wal')).toBe(0);
});

test('a stop leaves one whole file, even as the journal is being copied', async () => {
  const { server, sizeOf } = await inMidCopy();

  await server.restart(() => {
    expect(readdirSync(server.dataDir).filter(name => name.includes('.sqlite-'))).toEqual([]);
    expect(sizeOf('')).toBeGreaterThan(26 * MEGABYTE);
  });
});
