import { gzipSync } from 'node:zlib';

import { expect, onTestFinished, test } from 'vitest';

import { ReplicaDatabase } from '@/services/replica/database';
import { storeHistoryPage, storeLeadsPage } from '@/services/replica/pages';
import { Replica } from '@/services/replica/replica';
import { openNodeSqlite } from '@/services/sync/__tests__/support/nodeSqlite';

import { generateDirectory, generateLeads } from '../../bench/generator';
import { seedClinic } from '../../bench/generator/seedClinic';
import { startTestServer } from '../../server/src/testing/testServer';

import { expectEqualToServer, serverRows } from './support/equality';
import { TestDevice } from './support/testDevice';

const BLOCK_BYTES = 32_768;
const LAST_ROWS = 500;

/** How many blocks of the device's file change when the end of a clinic's history is stored. */
async function blocksRewritten(leadCount) {
  const directory = generateDirectory(1);
  const history = { leads: leadCount, days: 1095, seed: 1, now: Date.UTC(2030, 0, 1) };
  const journeys = [...generateLeads(directory, history)];
  const interactions = journeys
    .flatMap(journey => journey.interactions)
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
  const page = { ...directory, reminders: [], removed: [], cursor: 'next', more: false };
  const memberId = directory.members[0].id;

  const sqlite = openNodeSqlite();
  const database = await ReplicaDatabase.open(sqlite);
  const replica = await Replica.open(database, { serverUrl: '', memberId }, history.now);
  const storeHistory = rows =>
    replica.write(write => storeHistoryPage(write, { ...page, interactions: rows }));
  const leads = journeys.map(({ lead }) => lead);
  await replica.write(write => storeLeadsPage(write, { ...page, leads }, memberId));
  await storeHistory(interactions.slice(0, -LAST_ROWS));
  const before = sqlite.connection.serialize();
  await storeHistory(interactions.slice(-LAST_ROWS));
  const after = sqlite.connection.serialize();

  let changed = 0;
  for (let start = 0; start < after.length; start += BLOCK_BYTES) {
    const blockOf = file => file.subarray(start, start + BLOCK_BYTES);
    if (!blockOf(after).equals(blockOf(before))) changed++;
  }
  return changed;
}

test('a page of history costs a large clinic no more writing than a small one', async () => {
  expect(await blocksRewritten(10_000)).toBeLessThan(1.5 * (await blocksRewritten(1000)));
});

test('a connection too slow for a full page gets smaller ones, and larger once it mends', async () => {
  const server = await startTestServer({ engine: 'memory' });
  onTestFinished(() => server.close());
  const { accounts } = await seedClinic(server, {
    leads: 800,
    days: 90,
    seed: 1,
    now: Date.now(),
  });
  const device = new TestDevice(server, accounts[0]);
  // Only the connection moves this clock, so a busy machine cannot pass for a slow one.
  device.clock.now = () => device.clock.skewMs;
  let kilobitsPerSecond = 32;
  const arrivedLimits = [];
  device.network = async (request, deliver) => {
    const reply = await deliver(request);
    const ms = (gzipSync(JSON.stringify(reply)).length * 8) / kilobitsPerSecond;
    device.clock.skewMs += Math.min(ms, 15_000);
    if (ms > 15_000) return { kind: 'timeout' };
    arrivedLimits.push(Number(/limit=(\d+)/.exec(request.path)?.[1]));
    return reply;
  };
  await device.start();
  device.engine.on('standing', ({ hasLeads }) => hasLeads && (kilobitsPerSecond = Infinity));

  for (let attempt = 0; attempt < 3; attempt++) await device.sync();

  await expectEqualToServer(device, await serverRows(server.as(accounts[0].token)));
  expect([arrivedLimits[0], arrivedLimits.at(-1)]).toEqual([313, 1813]);
});
