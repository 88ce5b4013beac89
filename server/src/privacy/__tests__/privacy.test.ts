import { copyFileSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { derivedId, importLead } from '@clinic-crm/core/leads';
import { DAY_MS } from '@clinic-crm/core/time';
import { expect, onTestFinished, test } from 'vitest';

import { TABLES } from '../../db/schema';
import { saveOutcomes } from '../../leads/leadStore';
import { addLead, pullHistory, pullLeads } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';
import { createDatabase } from '../../testing/postgres';
import { startTestServer } from '../../testing/testServer';

/** Every table, every log line, and every byte of the data folder. */
async function everythingKept({ db, logs, dataDir }) {
  const kept = [...logs];
  for (const table of Object.keys(TABLES)) {
    kept.push(JSON.stringify(await db.selectFrom(table).selectAll().execute()));
  }
  for (const name of readdirSync(dataDir)) kept.push(readFileSync(join(dataDir, name), 'latin1'));
  return kept.join('\n');
}

/** Copies the database, and returns the way to put that copy back. */
async function backUp(server) {
  const { env, engine, dataDir } = server;
  const [file, copy] = [join(dataDir, 'clinic-crm.sqlite'), join(dataDir, 'copy')];
  let copyUrl;
  await server.restart(async () => {
    if (engine === 'sqlite') copyFileSync(file, copy);
    else copyUrl = await createDatabase(env.DATABASE_URL, { copy: true });
  });
  return () =>
    server.restart(() => {
      if (engine === 'postgres') return (env.DATABASE_URL = copyUrl);
      copyFileSync(copy, file);
      rmSync(copy);
    });
}

onEachEngine('privacy', kit => {
  test('exports all that is held on a person, deleted or not, and nothing on another', async () => {
    const { admin } = await kit.server.addClinic();
    const { exam } = (await admin.post('/exams', { name: 'MRI' })).body;
    const lead = await addLead(admin, { examIds: [exam.id] });
    await addLead(admin, { name: 'Somebody Else' });
    await admin.post(`/leads/${lead.id}/interactions`, { type: 'call', text: 'asked the price' });

    const { body, bytes } = await admin.get(`/leads/${lead.id}/personal-data`);
    expect(body).toMatchObject({
      lead: { phone: lead.phone },
      interactions: [{ text: 'asked the price' }],
      reminders: [{ kind: 'follow_up' }],
      exams: [{ name: 'MRI' }],
      members: [{ name: admin.name }],
    });
    expect(bytes.includes('Somebody Else')).toBe(false);
    await admin.delete(`/leads/${lead.id}`);
    expect((await admin.get(`/leads/${lead.id}/personal-data`)).body.interactions).toHaveLength(1);
  });

  test('leaves no trace of an erased person, or of a lead merged into them', async () => {
    const { admin } = await kit.server.addClinic();
    const lead = await addLead(admin, { name: 'Zuleica Prado', phone: '11971717171' });
    const twin = await addLead(admin, {
      name: 'Zuleica P.',
      phone: '11972727272',
      notes: 'Zuleica '.repeat(2000),
    });
    await admin.post(
      '/leads',
      { name: lead.name, phone: lead.phone },
      { 'idempotency-key': 'refused' }
    );
    for (let count = 0; count < 30; count++) {
      await addLead(admin);
      await admin.post(`/leads/${twin.id}/interactions`, { type: 'note', text: 'Zuleica called' });
    }
    await admin.post(`/leads/${lead.id}/merge`, { version: 1, fromLeadId: twin.id });
    await admin.get(`/leads/${lead.id}/personal-data`);
    expect(await everythingKept(kit.server)).toContain('Zuleica');

    expect((await admin.post(`/leads/${twin.id}/erase`)).status).toBe(404);
    expect((await admin.post(`/leads/${lead.id}/erase`)).status).toBe(204);
    expect((await everythingKept(kit.server)).match(/Zuleica|71717171|72727272/)).toBeNull();
    const erased = [lead.id, twin.id].sort().map(id => ({ type: 'lead', id, reason: 'erased' }));
    expect((await pullLeads(admin)).removed).toEqual(erased);
    expect(await pullHistory(admin)).toMatchObject({ interactions: [], removed: erased });
  });

  test('brings nobody back with an older database, not even from a device’s outbox', async () => {
    const { admin } = await kit.server.addClinic();
    const [kept, early] = [await addLead(admin), await addLead(admin, { name: 'Quiteria' })];
    const restore = await backUp(kit.server);
    const late = await addLead(admin, { name: 'Quiteria' });
    for (const { id } of [early, late]) await admin.post(`/leads/${id}/erase`);
    const { cursor } = await pullLeads(admin);
    await restore();

    expect((await admin.get(`/leads?since=${cursor}`)).status).toBe(410);
    expect(await pullLeads(admin)).toMatchObject({
      leads: [kept],
      removed: Array(2).fill({ reason: 'erased' }),
    });
    expect((await admin.post('/leads', late)).status).toBe(404);
    expect((await everythingKept(kit.server)).includes('Quiteria')).toBe(false);
  });

  test('lets the operator find, export and erase for a clinic that has lapsed', async () => {
    const { admin, clinicId, store } = await kit.server.addClinic();
    const { operator } = kit.server;
    const { id, phone } = await addLead(admin, { name: 'Inês Araújo' });
    await addLead(admin, { name: 'Somebody Else' });
    const gone = await addLead(admin, { name: 'Inês Prado' });
    await admin.delete(`/leads/${gone.id}`);
    const clinic = `/operator/clinics/${clinicId}`;
    await operator.patch(clinic, { subscriptionStatus: 'inactive' });

    const find = async text => (await operator.post(`${clinic}/leads/find`, { text })).body.people;

    expect(await find(phone)).toMatchObject([{ id, deleted: false }]);
    expect(await find(gone.phone)).toMatchObject([{ id: gone.id, deleted: true }]);
    expect(await find('ines')).toHaveLength(2);
    expect((await operator.get(`${clinic}/leads/${id}/personal-data`)).body.lead.phone).toBe(phone);
    expect((await operator.post(`${clinic}/leads/${id}/erase`)).status).toBe(204);
    expect(await store.select('leads').select('id').where('id', '=', id).execute()).toEqual([]);
  });

  test('does not tell the operator that a mistyped clinic holds nobody', async () => {
    const path = `/operator/clinics/${derivedId('mistyped')}/leads/find`;
    expect((await kit.server.operator.post(path, { text: 'ines' })).status).toBe(404);
  });

  test('finds a deleted lead for an admin, and erases it at once', async () => {
    const { admin } = await kit.server.addClinic();
    const { id } = await addLead(admin, { name: 'Úrsula D’Ávila', phone: '11973737373' });
    await addLead(admin, { name: 'Úrsula Present' });
    await admin.delete(`/leads/${id}`);
    const find = async text => (await admin.post('/leads/find-hidden', { text })).body.people;

    for (const text of ['ursula', "d'avila URS", '(11) 7373-7373', '7373', 'ursula 97373']) {
      expect(await find(text), text).toMatchObject([{ id, deleted: true }]);
    }
    for (const text of ['ursula present', '7474', '-']) expect(await find(text), text).toEqual([]);
    expect((await admin.get(`/leads/${id}/person`)).body.person.phone).toBe('+5511973737373');

    await admin.post(`/leads/${id}/erase`);
    expect(await find('ursula')).toEqual([]);
    expect((await admin.get(`/leads/${id}/person`)).status).toBe(404);
    expect(await everythingKept(kit.server)).not.toContain('73737373');
  });

  test('finds the lead that took over a merged one’s number', async () => {
    const { admin } = await kit.server.addClinic();
    const [kept, absorbed] = [await addLead(admin), await addLead(admin)];
    await admin.post(`/leads/${kept.id}/merge`, { version: 1, fromLeadId: absorbed.id });

    const { body } = await admin.post('/leads/find-hidden', { text: absorbed.phone });
    expect(body.people).toMatchObject([{ id: kept.id, deleted: false }]);
  });

  test('purges a deleted lead after 30 days, and still reports it as deleted', async () => {
    const { admin, store } = await kit.server.addClinic();
    const { id } = await addLead(admin, { name: 'Xisto' });
    await admin.post(`/leads/${id}/interactions`, { type: 'note', text: 'Xisto' });
    await admin.delete(`/leads/${id}`);
    async function isKeptAfter(days) {
      kit.server.clock.advance(days * DAY_MS);
      await kit.server.runJobs();
      return (await everythingKept(kit.server)).includes('Xisto');
    }

    expect(await isKeptAfter(29)).toBe(true);
    expect(await isKeptAfter(1)).toBe(false);
    const removals = store.select('removals').select('reason').where('id', '=', id);
    expect(await removals.execute()).toEqual([{ reason: 'deleted' }]);
  });
});

test('erasure also removes the copies that SQLite left behind as rows grew and shrank', async () => {
  const server = await startTestServer({ engine: 'sqlite' });
  onTestFinished(server.close);
  const { admin, store } = await server.addClinic();
  const { memberId } = admin;
  const idOf = number => derivedId(String(number));
  await store.write(async tx => {
    const context = { ...(await tx.directory()), memberId, at: tx.now };
    const common = { phone: '+5511912345678', ownerId: memberId, stage: 'new', createdAt: tx.now };
    const outcomes = Array.from({ length: 4000 }, (_, step) => {
      const number = (step * 7919) % 1009;
      const notes = 'n'.repeat((step * step) % 700);
      return importLead(
        { ...common, id: idOf(number), name: `Patient ${number}.`, notes },
        context
      );
    });
    for (const outcome of outcomes) await saveOutcomes(tx, [outcome]);
  });
  await server.services.scrub();
  const namesInFile = () =>
    readFileSync(join(server.dataDir, 'clinic-crm.sqlite'), 'latin1').match(
      /(?<=Patient )\d+(?=\.)/g
    );

  // Each name is stored twice: in the lead, and in its line for exports.
  const copied = namesInFile().find((number, _, all) => all.filter(n => n === number).length > 2);
  expect(copied).toBeDefined();
  expect((await admin.post(`/leads/${idOf(copied)}/erase`)).status).toBe(204);
  expect(namesInFile()).toHaveLength(2 * 1008);
});
