import { expect, test } from 'vitest';

import { chosenChanges, compareEdit } from '@/services/sync/review/comparison';
import type { Decision } from '@/services/sync/review/decisions';
import { repaired } from '@/services/sync/review/repairs';

import { addLead } from '../../server/src/testing/leadCalls';
import { onEachEngine } from '../../server/src/testing/onEachEngine';
import type { TestServer } from '../../server/src/testing/testServer';

import { serverRows } from './support/equality';
import { OFFLINE, ONLINE, type TestDevice } from './support/testDevice';
import { clinicWithDevice } from './support/world';

async function reconnect(device: TestDevice) {
  device.network = ONLINE;
  await device.sync();
}

async function decideFirst(device: TestDevice, decision: Decision) {
  await device.engine.resolve((await device.inReview())[0]!.key, decision);
  await device.sync();
}

/** Presses Apply on the first refused edit, with every choice left as the sheet suggests it. */
async function applySuggested(device: TestDevice) {
  const { entry, target } = (await device.reviewCase((await device.inReview())[0]!.key))!;
  const chosen = chosenChanges(compareEdit(entry.opened!, entry.command.changes, target!), {});
  const changes = repaired(chosen, device.engine.directory!, target);
  await decideFirst(device, { kind: 'applyEdit', target: target!, changes });
}

/** Enters the clinic's own lead again while offline, and works on it. */
async function enterTwice(server: TestServer) {
  const world = await clinicWithDevice(server);
  const { device, lead } = world;
  const { engine } = device;
  device.network = OFFLINE;
  const leadId = engine.newId();
  const fields = { name: 'Ana T', phone: lead.phone!, notes: 'First notes' };
  await engine.submit({ type: 'createLead', leadId, fields });
  await device.log(leadId, 'Rang');
  await device.edit(leadId, { stage: 'negotiating' });
  const reminder = { kind: 'follow_up', dueAt: engine.now() } as const;
  await engine.submit({
    type: 'addReminder',
    leadId,
    reminderId: engine.newId(),
    fields: reminder,
  });
  await reconnect(device);
  expect(await world.causes()).toEqual(['duplicate']);
  expect(engine.standing.pending).toBe(3);
  return { ...world, leadId };
}

/** The attendant deletes a lead of their own while offline. */
async function deleteOffline(server: TestServer) {
  const world = await clinicWithDevice(server);
  const { device, lead, staff } = world;
  await world.colleagueEdits({ ownerId: staff.memberId });
  await device.sync();
  device.network = OFFLINE;
  await device.engine.submit({ type: 'deleteLead', leadId: lead.id });
  return world;
}

onEachEngine('work in review', kit => {
  test('a conflict survives a restart, and Apply keeps both notes', async () => {
    const { device, lead, colleagueEdits, leadOnServer } = await clinicWithDevice(kit.server);
    await colleagueEdits({ notes: 'Theirs', name: 'Ana Maria' });
    await device.edit(lead.id, { notes: 'Mine', source: 'google' });
    await device.sync();
    await device.start();
    await applySuggested(device);
    expect(await leadOnServer()).toMatchObject({
      name: 'Ana Maria',
      notes: 'Theirs\n\nMine',
      source: 'google',
    });
  });

  test('Apply conflicts again when the lead changed under the open sheet', async () => {
    const { device, lead, colleagueEdits, causes } = await clinicWithDevice(kit.server);
    await colleagueEdits({ notes: 'Theirs' });
    await device.edit(lead.id, { notes: 'Mine' });
    await device.sync();
    const target = (await device.lead(lead.id))!;
    await colleagueEdits({ notes: 'Theirs again' });
    await device.sync();
    await decideFirst(device, { kind: 'applyEdit', target, changes: { notes: 'Mine' } });
    expect(await causes()).toEqual(['version_conflict']);
  });

  test('"Save anyway" sends a duplicate and all that waited for it', async () => {
    const { device, leadId, expectInStep } = await enterTwice(kit.server);
    await decideFirst(device, { kind: 'resend', allowDuplicate: true });
    expect(await device.lead(leadId)).toMatchObject({ stage: 'negotiating', notes: 'First notes' });
    expect(await device.unsettled()).toEqual([]);
    await expectInStep();
  });

  test('notes retyped while an edit waits as a duplicate join its own', async () => {
    const { device, lead, admin } = await clinicWithDevice(kit.server);
    const other = await addLead(admin);
    await device.edit(lead.id, { phone: other.phone, notes: 'First' });
    await device.sync();
    await device.edit(lead.id, { notes: 'Second' });
    await decideFirst(device, { kind: 'resend', allowDuplicate: true });
    await applySuggested(device);
    const { leads } = await serverRows(admin);
    expect(leads.find(({ id }) => id === lead.id).notes).toBe('First\n\nSecond');
  });

  test('"Open existing" hands over history and reminders, and asks about the edits', async () => {
    const { device, lead, onServer, causes, leadOnServer } = await enterTwice(kit.server);
    await decideFirst(device, { kind: 'useExisting', leadId: lead.id });
    expect(await onServer()).toMatchObject({
      leads: [{ id: lead.id, version: 1 }],
      interactions: [{ leadId: lead.id, text: 'Rang' }],
      reminders: [{ leadId: lead.id }, { leadId: lead.id }],
    });
    expect(await causes()).toEqual(['typed_for_duplicate', 'typed_for_duplicate']);
    await applySuggested(device);
    expect(await leadOnServer()).toMatchObject({ name: 'Ana Teste', notes: 'First notes' });
  });

  test('the list of devices counts work in review, and what waits for it, as unsent', async () => {
    const { staff } = await enterTwice(kit.server);
    expect((await staff.get('/devices')).body.devices).toMatchObject([{ unsent: 4 }]);
  });

  test('discarding a duplicate drops what waited for it', async () => {
    const { device, expectInStep } = await enterTwice(kit.server);
    await decideFirst(device, { kind: 'discard' });
    expect(device.outboxSize()).toBe(0);
    await expectInStep();
  });

  test('work on a lead that was merged meanwhile can go to the one that absorbed it', async () => {
    const { device, lead, admin, onServer } = await clinicWithDevice(kit.server);
    const kept = await addLead(admin, { notes: 'Kept notes' });
    device.network = OFFLINE;
    await device.edit(lead.id, { notes: 'Mine' });
    await device.log(lead.id, 'Rang');
    await admin.post(`/leads/${kept.id}/merge`, { version: 1, fromLeadId: lead.id });
    await reconnect(device);
    await applySuggested(device);
    await decideFirst(device, { kind: 'resend', leadId: kept.id });
    expect(await onServer()).toMatchObject({
      leads: [{ id: kept.id, notes: expect.stringMatching(/^Kept notes[^]*Mine$/) }],
      interactions: [{ leadId: kept.id, text: 'Rang' }],
    });
  });

  test('a form saved after its lead was deleted goes to review, and can become a new lead', async () => {
    const { device, lead, admin, onServer, causes } = await clinicWithDevice(kit.server);
    const opened = (await device.lead(lead.id))!;
    await admin.delete(`/leads/${lead.id}`);
    await device.sync();
    await device.engine.edit(opened, { notes: 'Mine' });
    expect(await causes()).toEqual(['lead_not_found']);
    await decideFirst(device, { kind: 'recreate' });
    expect((await onServer()).leads).toMatchObject([{ phone: lead.phone, notes: 'Mine' }]);
  });

  test('a lead that is saved as new gets both of two notes that were typed apart', async () => {
    const { device, lead, admin, colleagueEdits, onServer } = await clinicWithDevice(kit.server);
    await colleagueEdits({ source: 'google' });
    await device.edit(lead.id, { notes: 'First' });
    await device.sync();
    await admin.delete(`/leads/${lead.id}`);
    await device.edit(lead.id, { notes: 'Second' });
    await device.sync();
    await decideFirst(device, { kind: 'recreate' });
    expect((await onServer()).leads).toMatchObject([{ notes: 'First' }]);
    await applySuggested(device);
    expect((await onServer()).leads).toMatchObject([{ notes: 'First\n\nSecond' }]);
  });

  test('an archived exam and a deactivated owner cost none of the other fields', async () => {
    const { device, lead, admin, staff, clinic, onServer, causes } = await clinicWithDevice(
      kit.server
    );
    const { exam } = (await admin.post('/exams', { name: 'MRI' })).body;
    const leaver = await clinic.addMember();
    await device.sync();
    device.network = OFFLINE;
    const values = { notes: 'Mine', examIds: [exam.id], ownerId: leaver.memberId };
    await device.edit(lead.id, values);
    const fields = { name: 'Bruno', phone: '+5521998765432', ...values };
    await device.engine.submit({ type: 'createLead', leadId: device.engine.newId(), fields });
    await admin.patch(`/exams/${exam.id}`, { archived: true });
    await admin.patch(`/members/${leaver.memberId}`, { active: false, reassignTo: admin.memberId });
    await reconnect(device);
    expect(await causes()).toEqual(['member_unavailable', 'member_unavailable']);

    await applySuggested(device);
    await decideFirst(device, { kind: 'resend' });
    const saved = { notes: 'Mine', examIds: [], ownerId: staff.memberId };
    expect((await onServer()).leads).toMatchObject([saved, saved]);
  });

  test('a snooze of a reminder that has gone can become a new reminder', async () => {
    const { device, lead, colleagueEdits, onServer } = await clinicWithDevice(kit.server);
    const [followUp] = await device.reminders();
    await colleagueEdits({ stage: 'done' });
    const changes = { dueAt: '2099-01-01T12:00:00.000Z' };
    await device.engine.submit({
      type: 'editReminder',
      leadId: lead.id,
      reminderId: followUp!.id,
      changes,
    });
    await device.sync();
    await decideFirst(device, { kind: 'resend' });
    expect((await onServer()).reminders).toMatchObject([changes]);
  });

  test('a note saved after its lead was deleted goes to review, and can become a new lead', async () => {
    const { device, lead, admin, onServer } = await clinicWithDevice(kit.server);
    const opened = (await device.lead(lead.id))!;
    await admin.delete(`/leads/${lead.id}`);
    await device.sync();
    await device.log(lead.id, 'Rang', { opened });
    await decideFirst(device, { kind: 'recreate' });
    expect(await onServer()).toMatchObject({
      leads: [{ phone: lead.phone }],
      interactions: [{ text: 'Rang' }],
    });
  });

  test("a late delete asks before it takes a colleague's change with it", async () => {
    const { device, lead, colleagueEdits, causes, onServer } = await deleteOffline(kit.server);
    await colleagueEdits({ stage: 'done' });
    await reconnect(device);
    expect(await causes()).toEqual(['version_conflict']);
    const target = (await device.lead(lead.id))!;
    expect(target.stage).toBe('done');

    await decideFirst(device, { kind: 'deleteAnyway', target });
    expect([await causes(), (await onServer()).leads]).toEqual([[], []]);
  });

  test('a refused delete does not follow the patient to their new lead', async () => {
    const { device, lead, admin, colleagueEdits, onServer } = await deleteOffline(kit.server);
    await colleagueEdits({ stage: 'done' });
    await reconnect(device);
    await admin.delete(`/leads/${lead.id}`);
    await device.log(lead.id, 'Rang');
    await device.sync();
    await device.engine.resolve((await device.inReview())[1]!.key, { kind: 'recreate' });
    await device.sync();
    expect((await onServer()).interactions).toMatchObject([{ text: 'Rang' }]);
    expect(await device.unsettled()).toEqual([]);
  });

  test("notes saved three times offline join a colleague's with each word once", async () => {
    const { device, lead, colleagueEdits, leadOnServer } = await clinicWithDevice(kit.server);
    device.network = OFFLINE;
    const drafts = ['Rang', 'Rang twice', 'Rang twice\nNo answer'];
    for (const notes of drafts) await device.edit(lead.id, { notes });
    await colleagueEdits({ notes: 'Theirs' });
    await reconnect(device);
    while ((await device.inReview()).length > 0) await applySuggested(device);
    expect((await leadOnServer()).notes).toBe('Theirs\n\nRang twice\n\nNo answer');
  });
});
