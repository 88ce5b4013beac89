import { expect, test } from 'vitest';

import { addLead } from '../../server/src/testing/leadCalls';
import { onEachEngine } from '../../server/src/testing/onEachEngine';

import { OFFLINE, ONLINE, type Network } from './support/testDevice';
import { clinicWithDevice, inPagesOf, LOSES_WRITE_REPLIES } from './support/world';

const failingWrites =
  (status: number): Network =>
  async (request, deliver) =>
    request.method === 'POST' ? { kind: 'refused', status } : deliver(request);

onEachEngine('replaying the outbox', kit => {
  test('a lost reply gives one interaction and no false conflict', async () => {
    const { device, lead, onServer, causes, expectInStep } = await clinicWithDevice(kit.server);
    for (const save of [
      () => device.log(lead.id, 'Rang'),
      () => device.edit(lead.id, { notes: 'A' }),
    ]) {
      device.network = LOSES_WRITE_REPLIES;
      await save();
      await device.sync();
      expect(device.engine.standing).toMatchObject({ pending: 1, setback: 'timeout' });
      device.network = ONLINE;
      await device.sync();
    }
    expect(await onServer()).toMatchObject({
      interactions: [{ text: 'Rang' }],
      leads: [{ notes: 'A', version: 2 }],
    });
    expect(await causes()).toEqual([]);
    await expectInStep();
  });

  test('three offline edits all apply, to a pulled lead and to an unsent one', async () => {
    const { device, lead, onServer, expectInStep } = await clinicWithDevice(kit.server);
    device.network = OFFLINE;
    const newId = device.engine.newId();
    const fields = { name: 'Bruno', phone: '+5521998765432' };
    await device.engine.submit({ type: 'createLead', leadId: newId, fields });
    for (const id of [lead.id, newId]) {
      await device.edit(id, { notes: 'First' });
      await device.edit(id, { stage: 'negotiating' });
      await device.edit(id, { source: 'google' });
    }
    const edited = { notes: 'First', stage: 'negotiating', source: 'google' };
    expect(await device.leads()).toMatchObject(Array(2).fill({ ...edited, pending: true }));

    device.network = ONLINE;
    await device.sync();
    expect((await onServer()).leads).toMatchObject(Array(2).fill({ ...edited, version: 4 }));
    await expectInStep();
  });

  test("no offline edit overwrites a colleague's in between", async () => {
    const world = await clinicWithDevice(kit.server);
    const { device, lead } = world;
    device.network = OFFLINE;
    for (const notes of ['One', 'Two', 'Three']) await device.edit(lead.id, { notes });
    await device.engine.idle();
    device.network = async (request, deliver) => {
      device.network = ONLINE;
      const reply = await deliver(request);
      await world.colleagueEdits({ notes: 'Theirs' });
      return reply;
    };
    await device.sync();

    expect(await world.leadOnServer()).toMatchObject({ notes: 'Theirs', version: 3 });
    expect(await device.inReview()).toMatchObject(
      ['Two', 'Three'].map(notes => ({
        command: { changes: { notes } },
        cause: { code: 'version_conflict', changedBy: world.admin.memberId },
      }))
    );
    await world.expectInStep();
  });

  test.each([
    ['nothing', 1],
    ['an edit', 2],
  ])('a form opened with %s pending conflicts, though the copy has caught up', async (_, count) => {
    const { device, lead, colleagueEdits, causes, leadOnServer } = await clinicWithDevice(
      kit.server
    );
    device.network = async (request, deliver) =>
      request.method === 'GET' ? deliver(request) : { kind: 'refused', status: 503 };
    if (count === 2) await device.edit(lead.id, { source: 'google' });
    const opened = (await device.lead(lead.id))!;
    await colleagueEdits({ notes: 'Theirs' });
    await device.sync();
    expect(await device.lead(lead.id)).toMatchObject({ notes: 'Theirs' });

    await device.engine.edit(opened, { notes: 'Mine' });
    device.network = ONLINE;
    await device.sync();
    expect(await causes()).toEqual(Array(count).fill('version_conflict'));
    expect(await leadOnServer()).toMatchObject({ notes: 'Theirs' });
  });

  test("a colleague's interaction under an open form causes no conflict", async () => {
    const { device, lead, admin, causes, leadOnServer } = await clinicWithDevice(kit.server);
    const opened = (await device.lead(lead.id))!;
    await admin.post(`/leads/${lead.id}/interactions`, { type: 'call' });
    await device.sync();
    await device.engine.edit(opened, { notes: 'Mine' });
    await device.sync();
    expect([await causes(), (await leadOnServer()).notes]).toEqual([[], 'Mine']);
  });

  test('a run of moves shows once at every moment, however the pages fall', async () => {
    const { device, lead, admin, expectInStep } = await clinicWithDevice(kit.server);
    device.network = OFFLINE;
    for (const stage of ['negotiating', 'done', 'aftercare']) await device.edit(lead.id, { stage });
    await admin.post('/leads', { name: 'Bruno', phone: '21998765432' });
    const shown: unknown[] = [];
    device.network = async (request, deliver) => {
      shown.push([(await device.lead(lead.id))?.trail.length, (await device.history()).length]);
      return inPagesOf(1)(request, deliver);
    };
    await device.sync();
    expect(shown.length).toBeGreaterThan(5);
    expect(shown).toEqual(shown.map(() => [4, 3]));
    await expectInStep();
  });

  test("a pending reminder never replaces the server's own, which a merge has moved", async () => {
    const { device, lead, admin, expectInStep } = await clinicWithDevice(kit.server);
    const kept = await addLead(admin);
    // Sorts first in its write, so that it comes a page before the removal of its old lead.
    const reminderId = '00000000-0000-4000-a000-000000000000';
    const fields = { kind: 'follow_up', dueAt: device.engine.now() } as const;
    device.network = LOSES_WRITE_REPLIES;
    await device.engine.submit({ type: 'addReminder', leadId: lead.id, reminderId, fields });
    await device.engine.idle();
    await admin.post(`/leads/${kept.id}/merge`, { version: 1, fromLeadId: lead.id });
    device.network = inPagesOf(1);
    await device.sync();
    await expectInStep();
  });

  test.each([429, 503])('a %i keeps the command, and retries ever more slowly', async status => {
    const { device, lead, onServer } = await clinicWithDevice(kit.server);
    device.network = failingWrites(status);
    await device.log(lead.id, 'Rang');
    const delays = [];
    for (let round = 0; round < 7; round++) {
      await device.engine.idle();
      delays.push(...device.clock.delays);
      device.clock.fire();
    }
    expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
    device.network = ONLINE;
    await device.sync();
    expect((await onServer()).interactions).toHaveLength(1);
  });

  test('a command that keeps getting 500 goes to review, and the next one through', async () => {
    const { device, lead, causes, leadOnServer, onServer } = await clinicWithDevice(kit.server);
    device.network = async (request, deliver) => {
      const reply = await deliver(request);
      return request.method === 'POST' ? { kind: 'refused', status: 500 } : reply;
    };
    await device.log(lead.id, 'Rang');
    await device.edit(lead.id, { notes: 'Next' });
    for (let round = 0; round < 5; round++) await device.sync();
    expect([await causes(), (await leadOnServer()).notes]).toEqual([['server_failed'], 'Next']);

    device.network = ONLINE;
    await device.engine.resolve((await device.inReview())[0]!.key, { kind: 'resend' });
    await device.sync();
    expect([await causes(), (await onServer()).interactions.length]).toEqual([[], 1]);
  });

  test('an undo never takes back an earlier move in place of a refused one', async () => {
    const { device, lead, admin, leadOnServer } = await clinicWithDevice(kit.server);
    await device.edit(lead.id, { stage: 'negotiating' });
    await device.sync();
    device.network = OFFLINE;
    await device.edit(lead.id, { stage: 'lost', lossReason: 'Price' });
    await device.edit(lead.id, { undoMove: true });
    await admin.patch('/clinic', { lossReasons: ['Other'] });
    device.network = ONLINE;
    await device.sync();
    expect((await leadOnServer()).stage).toBe('negotiating');
  });

  test('nor does an Undo that is tapped after its move was refused', async () => {
    const { device, lead, admin, leadOnServer } = await clinicWithDevice(kit.server);
    await device.edit(lead.id, { stage: 'negotiating' });
    await device.sync();
    await admin.patch('/clinic', { lossReasons: ['Other'] });
    const moved = await device.edit(lead.id, { stage: 'lost', lossReason: 'Price' });
    await device.sync();
    await expect(device.engine.edit(moved!, { undoMove: true })).rejects.toMatchObject({
      fields: { undoMove: { code: 'nothing_to_undo' } },
    });
    await device.sync();
    expect((await leadOnServer()).stage).toBe('negotiating');
  });

  test("an edit never passes while a stale one hides a colleague's change from it", async () => {
    const { device, lead, colleagueEdits, leadOnServer } = await clinicWithDevice(kit.server);
    const formLeftOpen = (await device.lead(lead.id))!;
    await colleagueEdits({ notes: 'Theirs' });
    await device.sync();
    device.network = OFFLINE;
    await device.edit(lead.id, { stage: 'negotiating' });
    await device.engine.edit(formLeftOpen, { notes: 'Mine' });
    await device.edit(lead.id, { notes: 'Mine, and more' });
    device.network = ONLINE;
    await device.sync();
    expect(await leadOnServer()).toMatchObject({ stage: 'negotiating', notes: 'Theirs' });
  });
});
