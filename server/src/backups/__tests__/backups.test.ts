import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { accept, invite, membershipOf, signIn } from '../../accounts/__tests__/support';
import { runCommand } from '../../cli/__tests__/support';
import { addBackupCommands } from '../../cli/backupCommands';
import { importFile } from '../../imports/__tests__/support';
import { ENGINES } from '../../testing/engines';
import { addLead, pullLeads } from '../../testing/leadCalls';
import { createDatabase } from '../../testing/postgres';
import { startTestServer } from '../../testing/testServer';

import { everyRow } from './support';

async function installation(engine) {
  const server = await startTestServer({ engine });
  const folder = mkdtempSync(join(tmpdir(), 'clinic-crm-backups-'));
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await server.close();
    rmSync(folder, { recursive: true });
  });
  Object.entries(server.env).forEach(([name, value]) => vi.stubEnv(name, value));
  const { admin, addMember } = await server.addClinic();
  const lead = await addLead(admin, { name: 'Zuleica Prado', notes: 'ação "\\ 🩺' });
  await admin.post(`/leads/${lead.id}/interactions`, { type: 'call', text: 'Zuleica called' });
  const file = join(folder, 'backup');
  return {
    server,
    admin,
    addMember,
    lead,
    folder,
    file,
    liveRows: () => everyRow(server.services.settings.database),
    fileRows: () => everyRow({ kind: 'file', path: file }),
  };
}

const run = (...words) => runCommand(addBackupCommands, words);

async function standingOf(server, person) {
  const { body } = await signIn(server, person);
  return body.token && membershipOf(server, body);
}

const MANY_LEADS = Array.from({ length: 2100 }, (_, n) => `Lead ${n},119${60_000_000 + n}`);
const importMany = admin => importFile(admin, ['name,phone', ...MANY_LEADS].join('\n'));

describe.each(ENGINES)('backups (%s)', engine => {
  test('a backup holds every row, and a restore brings back all but the sessions', async () => {
    const { server, admin, folder, file, liveRows, fileRows } = await installation(engine);
    await importMany(admin);
    await run('backup', file);
    const before = await liveRows();
    expect(before.leads).toHaveLength(2101);
    expect(await fileRows()).toEqual(before);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    expect(readdirSync(folder)).toEqual(['backup']);

    await addLead(admin);
    await server.restart(() => run('restore', file));
    expect(await liveRows()).toEqual({ ...before, sessions: [] });
    expect((await admin.get('/leads')).status).toBe(401);
    const { email, password } = admin;
    expect((await server.anonymous.post('/auth/login', { email, password })).status).toBe(200);
  });

  test('a backup taken among writes is one moment', async () => {
    const { admin, file, fileRows } = await installation(engine);
    let isDone = false;
    const writers = Array.from({ length: 4 }, async () => {
      while (!isDone) await addLead(admin);
    });
    await run('backup', file).finally(() => (isDone = true));
    await Promise.all(writers);
    const { clinicHeads, leads, writes } = await fileRows();
    const newest = rows => Math.max(...rows.map(({ seq }) => seq));
    expect([newest(leads), newest(writes)]).toEqual([newest(clinicHeads), newest(clinicHeads)]);
  });

  test('a restore erases again whoever was erased since, even with the ledger lost', async () => {
    const { server, admin, lead, file, liveRows } = await installation(engine);
    await run('backup', file);
    await admin.post(`/leads/${lead.id}/erase`);
    await server.restart(async () => {
      rmSync(join(server.dataDir, 'erased.log'));
      await run('restore', file);
      expect(JSON.stringify(await liveRows())).not.toContain('Zuleica');
      for (const name of readdirSync(server.dataDir)) {
        expect(readFileSync(join(server.dataDir, name)).includes('Zuleica')).toBe(false);
      }
    });
  });

  test('a restore gives no access back to those who have lost it since', async () => {
    const { server, admin, addMember, file, liveRows } = await installation(engine);
    const [gone, demoted] = [await addMember(), await addMember({ role: 'admin' })];
    const [deleted, untouched] = [await addMember({ name: 'Deodoro' }), await addMember()];
    const pending = await invite(admin);
    await run('backup', file);

    await admin.patch(`/members/${gone.memberId}`, { active: false });
    await admin.patch(`/members/${demoted.memberId}`, { role: 'staff' });
    await deleted.post('/auth/delete-account', { currentPassword: deleted.password });
    expect((await accept(server, pending)).status).toBe(200);
    await server.restart(() => run('restore', file));

    expect(await standingOf(server, gone)).toBeNull();
    expect(await standingOf(server, demoted)).toMatchObject({ active: true, role: 'staff' });
    expect(await standingOf(server, untouched)).toMatchObject({ active: true });
    expect(JSON.stringify(await liveRows())).not.toMatch(new RegExp(`Deodoro|${deleted.email}`));
    expect((await accept(server, pending)).body.token).toBeUndefined();
  });

  test('a restore locks the only admin of a backup, if they have left since', async () => {
    const { server, admin, addMember, file } = await installation(engine);
    await run('backup', file);
    const successor = await addMember({ role: 'admin' });
    await successor.patch(`/members/${admin.memberId}`, { active: false });
    await server.restart(async () => {
      expect(await run('restore', file)).toContain(`reset-password ${admin.email}`);
    });
    expect(await standingOf(server, admin)).toBeUndefined();

    const link = await server.operator.post('/operator/password-resets', { email: admin.email });
    const password = 'a password of the successor';
    await server.anonymous.post('/auth/reset-password', { code: link.body.code, password });
    expect(await standingOf(server, { ...admin, password })).toMatchObject({
      active: true,
      role: 'admin',
    });
  });

  test('a running server, a bad file or a taken name is refused, and nothing changes', async () => {
    const { server, admin, file, liveRows } = await installation(engine);
    await run('backup', file);
    await addLead(admin);
    const [before, whole] = [await liveRows(), readFileSync(file)];

    await expect(run('backup', file)).rejects.toThrow('already exists');
    await expect(run('restore', file)).rejects.toThrow('Stop every server');
    await server.restart(async () => {
      await expect(run('restore', `${file}-2`)).rejects.toThrow('There is no file');
      const holed = Buffer.from(whole).fill(7, whole.length / 2, whole.length / 2 + 8192);
      for (const bad of ['', 'name,phone', whole.subarray(0, whole.length / 2), holed]) {
        writeFileSync(file, bad);
        await expect(run('restore', file)).rejects.toThrow('is damaged, or is not a backup');
      }
    });
    expect(await liveRows()).toEqual(before);
  });
});

test('a restore replaces a ruined SQLite file, which a backup refuses to copy', async () => {
  const { server, folder, file, liveRows, fileRows } = await installation('sqlite');
  await run('backup', file);
  await server.restart(async () => {
    writeFileSync(join(server.dataDir, 'clinic-crm.sqlite'), 'ruined'.repeat(1000));
    await expect(run('backup', `${file}-2`)).rejects.toThrow('not a database');
    expect(readdirSync(folder)).toEqual(['backup']);
    await run('restore', file);
  });
  expect(await liveRows()).toEqual({ ...(await fileRows()), sessions: [] });
});

test("a restore from a killed server's own file takes its journal too", async () => {
  const { server, admin, folder, liveRows } = await installation('sqlite');
  await server.runJobs();
  await addLead(admin);
  const before = await liveRows();
  cpSync(server.dataDir, folder, { recursive: true });
  await server.restart(() => run('restore', join(folder, 'clinic-crm.sqlite')));
  expect(await liveRows()).toEqual({ ...before, sessions: [] });
});

test.runIf(ENGINES.includes('postgres'))(
  'a copy puts every row into an empty PostgreSQL, and devices carry on',
  async () => {
    const { server, admin, liveRows } = await installation('sqlite');
    await importMany(admin);
    const url = await createDatabase(process.env.TEST_POSTGRES_URL);
    const [page, before] = [await pullLeads(admin), await liveRows()];

    await expect(run('copy', url)).rejects.toThrow('Stop every server');
    await server.restart(async () => {
      await run('copy', url);
      await expect(run('copy', url)).rejects.toThrow('already holds data');
      server.env.DATABASE_URL = url;
    });
    expect(await everyRow({ kind: 'postgres', url })).toEqual(before);
    expect((await admin.get(`/leads?since=${page.cursor}`)).status).toBe(200);
    await addLead(admin);
  }
);
