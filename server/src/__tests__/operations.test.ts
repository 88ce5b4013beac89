import { mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../settings';
import { startServer } from '../startServer';
import { ENGINES } from '../testing/engines';
import { addLead, pullLeads } from '../testing/leadCalls';
import { freePort, startPostgres } from '../testing/postgres';
import { connectDevice } from '../testing/socketClient';
import { startPeer, startTestServer } from '../testing/testServer';

async function serverOn(engine, env?) {
  const server = await startTestServer({ engine, env });
  onTestFinished(server.close);
  return server;
}

describe('settings', () => {
  function dataDir() {
    const folder = mkdtempSync(join(tmpdir(), 'clinic-crm-settings-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return join(folder, 'data');
  }

  test.each([
    ['PORT', '80a'],
    ['PORT', '70000'],
    ['PUBLIC_URL', 'crm.example.com'],
    ['PUBLIC_URL', 'https://example.com/crm'],
    ['DATABASE_URL', 'mysql://user:password@localhost/crm'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '10.0.0'],
    ['TRUST_PROXY', '10.0.0.0/99'],
    ['CORS_ORIGINS', '*'],
    ['RATE_LIMIT', '0'],
    ['LOG_LEVEL', 'loud'],
    ['OPERATOR_TOKEN', 'abc'],
    ['OPERATOR_TOKEN', 'senha da clínica'],
    ['WEB_DIR', 'no-such-folder'],
  ])('name %s when it is %s', (name, value) => {
    expect(() => readSettings({ DATA_DIR: dataDir(), [name]: value })).toThrow(`${name} must be`);
  });

  test('name what keeps the server from starting', async () => {
    const start = env =>
      startServer(readSettings({ DATA_DIR: dataDir(), PORT: '0', LOG_LEVEL: 'silent', ...env }));
    const closed = `127.0.0.1:${await freePort()}`;
    await expect(start({ HOST: '192.0.2.1' })).rejects.toThrow('HOST');
    await expect(start({ DATABASE_URL: `postgres://${closed}/crm` })).rejects.toThrow(
      /DATABASE_URL.*ECONNREFUSED/
    );
    await expect(start({ DATABASE_URL: `postgres://crm:a#b@${closed}/crm` })).rejects.toThrow(
      'DATABASE_URL'
    );

    const { dataDir: ruined } = readSettings({ DATA_DIR: dataDir() });
    writeFileSync(join(ruined, 'clinic-crm.sqlite'), 'ruined'.repeat(1000));
    await expect(start({ DATA_DIR: ruined })).rejects.toThrow(/clinic-crm.sqlite.*not a database/);
  });

  test('take proxies by name, address or range', async () => {
    const server = await serverOn('memory', { TRUST_PROXY: 'loopback, 10.0.0.0/8 ::1 fd00::/64' });
    expect(server.services.settings.trustedProxies).toHaveLength(4);
  });

  test('keep a generated token, and all else in the data folder, for its owner alone', async () => {
    const server = await serverOn('sqlite', { DATA_DIR: dataDir() });
    const { admin } = await server.addClinic();
    await admin.post(`/leads/${(await addLead(admin)).id}/erase`);

    expect(readSettings(server.env).operatorToken).toBe(server.services.settings.operatorToken);
    for (const name of ['.', ...readdirSync(server.dataDir)]) {
      expect(statSync(join(server.dataDir, name)).mode & 0o077, name).toBe(0);
    }
  });
});

describe.each(ENGINES)('on %s', engine => {
  test('a stop lets a write under way finish', async () => {
    const server = await serverOn(engine);
    const { admin, store } = await server.addClinic();
    const arrived = new Promise(resolve => server.app.server.once('request', resolve));
    let release;
    const slowWrite = store.write(() => new Promise(resolve => (release = resolve)));
    await expect.poll(() => release).toBeDefined();
    const saving = addLead(admin);
    await arrived;

    const restarted = server.restart();
    release();
    const [lead] = await Promise.all([saving, slowWrite, restarted]);
    expect((await pullLeads(admin)).leads).toEqual([lead]);
  });

  test('a database from a newer release is refused in plain words', async () => {
    const server = await serverOn(engine);
    await sql`insert into kysely_migration values ('999-future', '2099-01-01')`.execute(server.db);
    await expect(server.restart()).rejects.toThrow('newer release');
  });
});

test('a full SQLite file gives a 507, keeps serving, and takes the same key once there is room', async () => {
  const server = await serverOn('sqlite');
  const { admin } = await server.addClinic();
  const kept = await addLead(admin);
  const body = { name: 'Bia', phone: '11933334444', notes: 'x'.repeat(20_000) };
  const save = () => admin.post('/leads', body, { 'idempotency-key': 'k' });

  await sql`pragma max_page_count = 1`.execute(server.db);
  expect(await save()).toMatchObject({ status: 507, body: { error: { code: 'disk_full' } } });
  expect((await pullLeads(admin)).leads).toEqual([kept]);
  await sql`pragma max_page_count = 1000000`.execute(server.db);
  expect((await save()).status).toBe(201);
});

for (const engine of ENGINES.filter(each => each === 'postgres')) {
  test('a database that cannot hold every character is refused at the start', async () => {
    const { db, env } = await serverOn(engine);
    const url = new URL(`${env.DATABASE_URL}_latin`);
    const name = sql.id(url.pathname.slice(1));
    await sql`create database ${name} encoding 'WIN1252' template template0`.execute(db);
    await expect(serverOn(engine, { DATABASE_URL: url.href })).rejects.toThrow('UTF8');
  });

  test('two servers answer 503 while PostgreSQL is down, and recover unaided', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.stop);
    const server = await serverOn(engine, { DATABASE_URL: postgres.url });
    const peer = await startPeer(server);
    onTestFinished(peer.close);
    const { admin } = await server.addClinic();
    const lead = await addLead(admin);
    const device = await connectDevice(peer.url, admin.token);

    await postgres.restart(async () => {
      expect((await admin.get('/health')).status).toBe(503);
      expect((await admin.delete(`/leads/${lead.id}`)).body.error.code).toBe(
        'database_unavailable'
      );
    });

    await expect.poll(async () => (await pullLeads(admin)).leads).toEqual([lead]);
    await expect
      .poll(
        async () => {
          await admin.post(`/leads/${lead.id}/interactions`, { type: 'note' });
          return device.heard('interaction:added');
        },
        { interval: 200 }
      )
      .toContainEqual({ leadId: lead.id });
  });
}
