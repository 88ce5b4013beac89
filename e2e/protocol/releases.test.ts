import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { describe, expect, onTestFinished, test } from 'vitest';

import { openSession } from '../../server/src/accounts/sessions';
import { withSqliteFile } from '../../server/src/backups/databases';
import { startTestServer } from '../../server/src/testing/testServer';

import { expectEqualToServer, serverRows } from './support/equality';
import { OFFLINE, ONLINE, TestDevice } from './support/testDevice';

const RELEASES = [{ version: '0.1.0', madeAt: '2027-01-06T09:26:05.000Z' }];

const SERVER_FILE = 'clinic-crm.sqlite';

/** Columns and indexes, in an order that does not depend on which migration added them. */
const schemaOf = path =>
  withSqliteFile(path, file =>
    file
      .prepare(
        `select t.name, c.name, c.type, c."notnull", c.pk
           from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table'
         union select tbl_name, name, sql, 0, 0 from sqlite_schema where type = 'index'
         order by 1, 2`
      )
      .raw()
      .all()
  );

const rowsOf = path =>
  withSqliteFile(path, file => {
    const tables = file.prepare("select name from sqlite_schema where type = 'table'").pluck();
    const rowsIn = table => file.prepare(`select * from "${table}"`).all();
    return Object.fromEntries(tables.all().map(table => [table, rowsIn(table)]));
  });

async function openRelease({ version, madeAt }) {
  const folder = mkdtempSync(join(tmpdir(), 'clinic-crm-release-'));
  const unpack = (name, path) => {
    const packed = new URL(`releases/${version}/${name}.sqlite.gz`, import.meta.url);
    writeFileSync(path, gunzipSync(readFileSync(packed)));
    return path;
  };
  const server = await startTestServer({ engine: 'sqlite' });
  const serverFile = join(server.dataDir, SERVER_FILE);
  const newSchema = schemaOf(serverFile);
  server.clock.set(madeAt);
  let releasedRows;
  await server.restart(() => (releasedRows = rowsOf(unpack('server', serverFile))));

  const devices = [];
  async function startDevice(file, login) {
    const device = new TestDevice(server, login, { file });
    devices.push(device);
    device.clock.skewMs = Date.parse(madeAt) - Date.now();
    device.network = OFFLINE;
    await device.start();
    return device;
  }
  async function signIn() {
    const { id, accountId } = releasedRows.members.find(({ role }) => role === 'staff');
    return { memberId: id, token: await openSession(server.db, accountId, server.services.now()) };
  }
  onTestFinished(async () => {
    devices.forEach(device => device.close());
    await server.close();
    rmSync(folder, { recursive: true });
  });
  const deviceFile = unpack('device', join(folder, 'device'));
  return { server, serverFile, newSchema, releasedRows, folder, deviceFile, startDevice, signIn };
}

describe.each(RELEASES)('the databases of release $version', release => {
  test("the server's keeps every row, and ends with the schema of a new one", async () => {
    const { serverFile, newSchema, releasedRows } = await openRelease(release);
    const { kysely_migration: migrations, ...data } = releasedRows;
    expect(migrations.length).toBeGreaterThan(0);
    expect(rowsOf(serverFile)).toMatchObject(data);
    expect(schemaOf(serverFile), 'a change to the tables needs a migration').toEqual(newSchema);
  });

  test("the device's sends its outbox, and ends with the schema of a new one", async () => {
    const { server, folder, deviceFile, startDevice, signIn } = await openRelease(release);
    const login = await signIn();
    const device = await startDevice(deviceFile, login);
    expect(await device.unsettled()).toHaveLength(2);
    expect(await device.leads()).toHaveLength(3);

    device.network = ONLINE;
    await device.sync();
    const onServer = await serverRows(server.as(login.token));
    expect(onServer.leads.map(({ name }) => name)).toContain('Ana Editada');
    expect(onServer.interactions.map(({ text }) => text)).toContain('Escrito sem rede');
    expect(device.outboxSize()).toBe(0);
    await expectEqualToServer(device, onServer);

    const newFile = join(folder, 'new-device');
    const newDevice = await startDevice(newFile, login);
    newDevice.network = ONLINE;
    await newDevice.sync();
    expect(schemaOf(deviceFile), 'a change to the tables needs a migration').toEqual(
      schemaOf(newFile)
    );
  });
});
