import { copyFileSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS } from '@clinic-crm/core/time';

import { openSession } from '../../server/src/accounts/sessions';
import { addLead } from '../../server/src/testing/leadCalls';
import { onEachEngine } from '../../server/src/testing/onEachEngine';
import { createDatabase } from '../../server/src/testing/postgres';
import type { TestServer } from '../../server/src/testing/testServer';

import { expectEqualToServer } from './support/equality';
import { OFFLINE, ONLINE, TestDevice } from './support/testDevice';
import { clinicWithDevice, holdingReply, inPagesOf } from './support/world';

/** Copies the database as it is. Returns what puts that copy back, with its sessions. */
async function takeSnapshot(server: TestServer): Promise<() => Promise<void>> {
  if (server.engine === 'postgres') {
    let url = '';
    await server.restart(async () => {
      url = await createDatabase(server.env.DATABASE_URL!, { copy: true });
    });
    return () => server.restart(() => (server.env.DATABASE_URL = url));
  }
  const file = join(server.dataDir, 'clinic-crm.sqlite');
  await server.restart(() => copyFileSync(file, `${file}.old`));
  return () =>
    server.restart(() => {
      rmSync(`${file}-wal`, { force: true });
      copyFileSync(`${file}.old`, file);
    });
}

onEachEngine('recovering', kit => {
  test('killed between any two steps of a save, a replay or a pull, nothing is lost or doubled', async () => {
    const { device, lead, admin, onServer, expectInStep } = await clinicWithDevice(kit.server);
    let steps = 0;
    for (let survived = false; !survived; steps++) {
      await admin.post(`/leads/${lead.id}/interactions`, { type: 'call' });
      const text = `Note ${steps}`;
      device.stepsToLive = steps;
      const saidSaved = await device.log(lead.id, text).then(
        () => true,
        () => false
      );
      await device.engine.idle();
      survived = !device.isDead;

      await device.start();
      await device.sync();
      const copies = (await onServer()).interactions.filter(each => each.text === text);
      expect(copies, `killed after ${steps} steps`).toHaveLength(Number(saidSaved));
      expect(device.outboxSize()).toBe(0);
      await expectInStep();
    }
    expect(steps).toBeGreaterThan(30);
  });

  test('a first sync brings leads before history, and resumes where it stopped', async () => {
    const { admin, staff, lead, onServer } = await clinicWithDevice(kit.server);
    await admin.post(`/leads/${lead.id}/interactions`, { type: 'call' });
    for (let count = 0; count < 5; count++) await addLead(admin);
    const device = new TestDevice(kit.server, staff);
    const paths: string[] = [];
    device.network = (request, deliver) =>
      (paths.push(request.path) === 2 ? OFFLINE : inPagesOf(2))(request, deliver);
    await device.start();
    await device.sync();
    expect(device.engine.standing).toMatchObject({ hasLeads: false, progress: { total: 12 } });

    await device.start();
    await device.sync();
    const [first, lost, resumed] = paths.map(path => /since=(.+)/.exec(path)?.[1]);
    expect([first, lost, resumed]).toEqual([undefined, expect.any(String), lost]);
    expect(paths.findIndex(path => path.startsWith('/interactions'))).toBe(paths.length - 1);
    await expectEqualToServer(device, await onServer());
  });

  test.each([0, DAY_MS, -DAY_MS])(
    'a device that slept through everything ends equal to the server, its clock %i ms off',
    async skewMs => {
      const { device, lead, admin, ...world } = await clinicWithDevice(kit.server);
      const [deleted, erased, absorbed] = [
        await addLead(admin),
        await addLead(admin),
        await addLead(admin),
      ];
      await admin.post(`/leads/${absorbed.id}/interactions`, { type: 'call' });
      device.clock.skewMs = skewMs;
      await device.sync();
      device.network = OFFLINE;
      await device.start();
      await device.log(lead.id, 'While asleep');

      await world.colleagueEdits({ stage: 'done' });
      await admin.delete(`/leads/${deleted.id}`);
      await admin.post(`/leads/${erased.id}/erase`);
      await admin.post(`/leads/${lead.id}/merge`, { version: 2, fromLeadId: absorbed.id });
      await admin.post('/exams', { name: 'MRI' });
      device.network = inPagesOf(1);
      await device.sync();

      await world.expectInStep();
      expect(await device.leads()).toMatchObject([{ id: lead.id, stage: 'done' }]);
      const logged = (await device.history()).find(({ text }) => text === 'While asleep')!;
      expect(Math.abs(Date.parse(logged.at) - Date.now())).toBeLessThan(10 * MINUTE_MS);
    }
  );

  test.each([
    ['reply', 'POST'],
    ['conflict', 'PATCH'],
    ['history page', 'GET'],
  ])('a %s that arrives after an erasure does not bring the patient back', async (_, method) => {
    const { admin, staff, lead, colleagueEdits } = await clinicWithDevice(kit.server);
    const file = join(kit.server.dataDir, `${lead.id}.db`);
    const device = await TestDevice.synced(kit.server, staff, { file });
    const opened = (await device.lead(lead.id))!;
    await colleagueEdits({ notes: 'Secret one' });
    await admin.post(`/leads/${lead.id}/interactions`, { type: 'note', text: 'Secret two' });
    const late = holdingReply(each => each.method === method && !each.path.startsWith('/leads?'));
    device.network = late.network;
    if (method === 'POST') await device.log(lead.id, 'Secret three');
    else await device.engine.edit(opened, { notes: 'Secret three' });
    await late.held;
    expect(readFileSync(file, 'latin1')).toContain('Secret');

    await admin.post(`/leads/${lead.id}/erase`);
    device.engine.wake();
    late.release();
    await device.engine.idle();
    await expect(device.engine.edit(opened, { notes: 'Secret four' })).rejects.toMatchObject({
      code: 'lead_not_found',
    });
    expect([await device.leads(), await device.history(), device.outboxSize()]).toEqual([
      [],
      [],
      0,
    ]);
    for (const path of [file, `${file}-journal`]) {
      expect(readFileSync(path, 'latin1')).not.toMatch(/Secret|Ana Teste|ana teste/);
    }
  });

  test('after a restore, a device reloads, keeps its outbox, and nobody erased returns', async () => {
    const { device, lead, admin, ...world } = await clinicWithDevice(kit.server);
    const erased = await addLead(admin, { name: 'Zuleica' });
    const restore = await takeSnapshot(kit.server);
    await admin.post(`/leads/${erased.id}/erase`);
    await addLead(admin, { name: 'After the backup' });
    await world.colleagueEdits({ notes: 'After the backup' });
    await device.sync();
    device.network = OFFLINE;
    await device.log(lead.id, 'Still to send');
    await device.edit(lead.id, { notes: 'Read from a lost version' });

    await restore();
    // The same version number now stands for other values.
    await world.colleagueEdits({ notes: 'After the restore' });
    device.network = ONLINE;
    await device.sync();

    await world.expectInStep();
    expect(await device.leads()).toMatchObject([{ id: lead.id, notes: 'After the restore' }]);
    expect(await device.history()).toMatchObject([{ text: 'Still to send' }]);
    expect(await world.causes()).toEqual(['version_conflict']);
  });

  test('with no hint at all, the 30 s poll brings every change', async () => {
    const { device, colleagueEdits, expectInStep } = await clinicWithDevice(kit.server);
    await colleagueEdits({ stage: 'done' });
    expect(device.clock.delays).toEqual([30_000]);
    device.clock.fire();
    await device.engine.idle();
    await expectInStep();
    expect(device.clock.delays).toEqual([30_000]);
  });

  test('when a session ends, its commands wait for the same member, unseen by the next', async () => {
    const { device, lead, staff, clinic, onServer } = await clinicWithDevice(kit.server);
    device.network = OFFLINE;
    await device.log(lead.id, 'Typed before it ended');
    await staff.post('/auth/logout');
    device.network = ONLINE;
    await device.sync();
    expect(device.losses).toEqual(['unauthenticated']);
    await device.wipe();

    for (const next of [clinic.admin, (await kit.server.addClinic()).admin]) {
      device.login = next;
      await device.start();
      expect(await device.leads()).toEqual([]);
      await device.sync();
      expect([await device.history(), await device.unsettled()]).toEqual([[], []]);
    }
    expect((await onServer()).interactions).toEqual([]);

    const token = await openSession(kit.server.db, staff.accountId, kit.server.services.now());
    device.login = { ...staff, token };
    await device.start();
    await device.sync();
    expect((await onServer()).interactions).toMatchObject([{ memberId: staff.memberId }]);
  });

  test('under a lapsed subscription the outbox waits', async () => {
    const { device, lead, clinic, onServer } = await clinicWithDevice(kit.server);
    const setStatus = (subscriptionStatus: string) =>
      kit.server.operator.patch(`/operator/clinics/${clinic.clinicId}`, { subscriptionStatus });
    await setStatus('inactive');
    await device.log(lead.id, 'Rang');
    await device.engine.idle();
    expect(device.losses).toEqual(['subscription_inactive']);

    await setStatus('active');
    await device.start();
    await device.sync();
    expect((await onServer()).interactions).toHaveLength(1);
  });

  test('the end of a membership leaves nothing on the device', async () => {
    const { device, lead, admin, staff } = await clinicWithDevice(kit.server);
    await admin.patch(`/members/${staff.memberId}`, { active: false, reassignTo: admin.memberId });
    await device.log(lead.id, 'Secret');
    await device.engine.idle();
    expect(device.losses).toEqual(['no_membership']);
    await device.wipe({ hasLeft: true });
    expect(device.bytes().toString('latin1')).not.toMatch(/Secret|Ana Teste/);
  });

  test('a copy that has been out of touch for 30 days is wiped, and its outbox kept', async () => {
    const { device, lead } = await clinicWithDevice(kit.server);
    device.network = OFFLINE;
    await device.log(lead.id, 'Rang');
    device.clock.skewMs = 29 * DAY_MS;
    await device.start();
    expect(await device.leads()).toHaveLength(1);
    device.clock.skewMs = 31 * DAY_MS;
    await device.start();
    expect([await device.leads(), device.engine.standing.pending]).toEqual([[], 1]);
  });
});
