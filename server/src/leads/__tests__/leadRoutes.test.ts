import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@clinic-crm/core/time';
import { describe, expect, test } from 'vitest';

import { addLead, pullHistory, pullLeads } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';
import { reassignOpenLeads } from '../reassign';

const phone = { 'device-id': 'phone' };
const key = value => ({ 'idempotency-key': value });
const edit = (member, lead, changes, headers?) =>
  member.patch(`/leads/${lead.id}`, { version: lead.version, ...changes }, headers);

onEachEngine('lead routes', kit => {
  test('add a lead to the session’s clinic, with its follow-up, and ignore fields not theirs to set', async () => {
    const { admin, clinicId } = await kit.server.addClinic();
    const { status, body } = await admin.post('/leads', {
      name: ' Ana  Teste ',
      phone: '(11) 91234-5678',
      clinicId: randomUUID(),
      stage: 'done',
      version: 9,
    });

    expect(status).toBe(201);
    expect(body.lead).toMatchObject({ name: 'Ana Teste', phone: '+5511912345678', clinicId });
    expect(body.lead).toMatchObject({ stage: 'new', version: 1, ownerId: admin.memberId });
    expect(Date.parse(body.reminders[0].dueAt) - Date.parse(body.lead.createdAt)).toBe(DAY_MS);
    expect(await pullLeads(admin)).toMatchObject({ leads: [body.lead], reminders: body.reminders });
  });

  test('name each bad field in the request’s language', async () => {
    const { admin } = await kit.server.addClinic();
    const { status, body } = await admin.post(
      '/leads',
      { phone: '91234-5678' },
      { 'accept-language': 'pt-BR,pt;q=0.9' }
    );
    expect(status).toBe(400);
    expect(body.error.fields).toEqual({
      name: 'Este campo é obrigatório.',
      phone: 'Falta o DDD. Digite como (11) 91234-5678.',
    });
  });

  test('write a move’s history and swap its reminder, never dated later than now', async () => {
    const { admin } = await kit.server.addClinic();
    const lead = await addLead(admin);
    const before = await pullLeads(admin);
    const move = {
      stage: 'scheduled',
      scheduledAt: '2099-03-02T13:00:00Z',
      at: '2099-01-01T00:00:00Z',
    };
    const { body } = await edit(admin, lead, move);

    expect(body.lead.stageChangedAt <= kit.server.services.now()).toBe(true);
    expect(body.reminders).toMatchObject([
      { kind: 'appointment', dueAt: '2099-03-01T13:00:00.000Z' },
    ]);
    expect((await pullHistory(admin)).interactions).toEqual(body.interactions);
    expect((await pullLeads(admin, before.cursor)).removed).toEqual([
      { type: 'reminder', id: before.reminders[0].id, reason: 'deleted' },
    ]);
    expect((await edit(admin, body.lead, { undoMove: true })).body.lead.stage).toBe('new');
  });

  test('let only an admin or the owner delete, and then hide the lead and its history', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const staff = await addMember();
    const lead = await addLead(admin);
    await admin.post(`/leads/${lead.id}/interactions`, { type: 'call' });

    expect((await staff.delete(`/leads/${lead.id}`)).status).toBe(403);
    expect((await admin.delete(`/leads/${lead.id}`)).status).toBe(204);
    const removed = [{ type: 'lead', id: lead.id, reason: 'deleted' }];
    expect(await pullHistory(admin)).toMatchObject({ interactions: [], removed });
    expect(await pullLeads(admin)).toMatchObject({ leads: [], reminders: [] });
    expect((await edit(admin, lead, { notes: 'late' })).status).toBe(404);
    expect((await addLead(admin, { phone: lead.phone })).id).not.toBe(lead.id);
  });

  test('never let a chosen id replace another row', async () => {
    const { admin } = await kit.server.addClinic();
    const [one, other] = [await addLead(admin), await addLead(admin)];
    const [id, dueAt] = [randomUUID(), '2099-01-01T00:00:00Z'];
    await admin.post(`/leads/${one.id}/interactions`, { id, type: 'note', text: 'first' });
    await admin.post('/reminders', { id, leadId: one.id, dueAt });

    const answers = [
      await admin.post('/leads', { id: one.id, name: 'Bia', phone: '11933334444' }),
      await admin.post(`/leads/${other.id}/interactions`, { id, type: 'note', text: 'second' }),
      await admin.post('/reminders', { id, leadId: other.id, dueAt }),
    ];
    expect(answers.map(({ body }) => body.error.code)).toEqual([
      'id_taken',
      'id_taken',
      'id_taken',
    ]);
  });

  describe('duplicates', () => {
    test('follow a lead through a move, a change of phone and a deletion', async () => {
      const { admin } = await kit.server.addClinic();
      const phones = ['+5511912340001', '+5511912340002'];
      const lead = await addLead(admin, { phone: phones[0] });
      const check = number => admin.post('/leads/check-duplicate', { phone: number });
      const counts = async () =>
        (await Promise.all(phones.map(check))).map(({ body }) => body.matches.length);

      const moved = (await edit(admin, lead, { stage: 'negotiating' })).body.lead;
      expect(await counts()).toEqual([1, 0]);
      await edit(admin, moved, { phone: phones[1] });
      expect(await counts()).toEqual([0, 1]);
      await admin.delete(`/leads/${lead.id}`);
      expect(await counts()).toEqual([0, 0]);
    });

    test('let one of several simultaneous saves through, and show it to the others', async () => {
      const { admin } = await kit.server.addClinic();
      const save = phone => admin.post('/leads', { name: 'Ana', phone });
      const answers = await Promise.all(
        ['+55 11 91234-5678', '11912345678', '011912345678'].map(save)
      );

      const [saved, ...refused] = answers.sort((one, other) => one.status - other.status);
      expect(refused.map(({ body }) => body)).toMatchObject(
        Array(2).fill({ error: { code: 'duplicate' }, matches: [saved.body.lead] })
      );
      const check = await admin.post('/leads/check-duplicate', {
        name: 'ÁNA',
        phone: '21912345678',
      });
      expect(check.body.matches).toEqual([saved.body.lead]);
    });

    test('refuse an edit into another’s phone, but not a rename of one saved anyway', async () => {
      const { admin } = await kit.server.addClinic();
      const [mother, stranger] = [await addLead(admin), await addLead(admin)];
      const child = await addLead(admin, { phone: mother.phone, allowDuplicate: true });

      expect((await edit(admin, stranger, { phone: mother.phone })).body.matches).toHaveLength(2);
      expect((await edit(admin, child, { name: 'Bia' })).status).toBe(200);
    });
  });

  describe('versions', () => {
    test('refuse a stale edit, with the current lead; an interaction stales nothing', async () => {
      const { admin, addMember } = await kit.server.addClinic();
      const staff = await addMember();
      const lead = await addLead(admin);
      await staff.post(`/leads/${lead.id}/interactions`, { type: 'call' });

      expect((await edit(admin, lead, { notes: 'first' })).status).toBe(200);
      expect(await edit(admin, lead, { notes: 'no device, so strict' })).toMatchObject({
        status: 409,
        body: {
          error: { message: 'Updated by another member' },
          lead: { notes: 'first', version: 2 },
        },
      });
    });

    test('accept a device’s own run of edits until anyone else writes, even on that device', async () => {
      const { admin, addMember } = await kit.server.addClinic();
      const staff = await addMember();
      const unsent = { ...(await addLead(admin, {}, phone)), version: 0 };
      for (const notes of ['a', 'b', 'c']) {
        expect((await edit(admin, unsent, { notes }, phone)).status).toBe(200);
      }

      expect((await edit(staff, unsent, { notes: 'x' }, phone)).status).toBe(409);
      expect((await edit(staff, unsent, { version: 4, notes: 'x' }, phone)).status).toBe(200);
      expect((await edit(admin, unsent, { version: 4, notes: 'd' }, phone)).status).toBe(409);
      expect((await edit(staff, unsent, { version: 3, notes: 'y' }, phone)).status).toBe(409);
    });

    test('end a run at a reassignment, which also moves open reminders', async () => {
      const { admin, addMember, store } = await kit.server.addClinic();
      const staff = await addMember();
      const lead = await addLead(staff, {}, phone);
      const [from, to] = [staff.memberId, admin.memberId];
      await store.write(tx => reassignOpenLeads(tx, { from, to, by: to }));

      expect((await edit(staff, lead, { notes: 'x' }, phone)).body.lead.ownerId).toBe(to);
      expect((await admin.get('/reminders')).body.reminders).toMatchObject([{ leadId: lead.id }]);
    });

    test('refuse an edit read under an anchor that this database never had', async () => {
      const { admin } = await kit.server.addClinic();
      const lead = await addLead(admin);
      const { anchor } = await pullLeads(admin);
      await addLead(admin);

      expect((await edit(admin, lead, { notes: 'x', anchor: `${anchor}x` })).status).toBe(409);
      expect((await edit(admin, lead, { notes: 'x', anchor })).status).toBe(200);
    });
  });

  describe('idempotency keys', () => {
    test('apply a retried write once, across a restart, and even once its lead is gone', async () => {
      const { admin } = await kit.server.addClinic();
      const lead = await addLead(admin);
      const move = () => edit(admin, lead, { stage: 'done' }, key('move'));
      const first = await move();
      await kit.server.restart();

      expect(await move()).toMatchObject({ status: 200, body: first.body });
      expect((await pullHistory(admin)).interactions).toHaveLength(1);
      await admin.post(`/leads/${lead.id}/erase`);
      expect(await move()).toMatchObject({ status: 200, body: { lead: null } });
    });

    test('repeat a refusal even when its cause has gone', async () => {
      const { admin } = await kit.server.addClinic();
      const lead = await addLead(admin);
      const add = name => admin.post('/leads', { name: 'Bia', phone: lead.phone }, key(name));

      expect((await add('first')).status).toBe(409);
      await admin.delete(`/leads/${lead.id}`);
      expect((await add('first')).body.error.code).toBe('duplicate');
      expect((await add('second')).status).toBe(201);
    });

    test('belong to one member and one request', async () => {
      const { admin, addMember } = await kit.server.addClinic();
      const mine = await addLead(admin, {}, key('k'));
      expect((await addLead(await addMember(), {}, key('k'))).id).not.toBe(mine.id);
      expect((await admin.delete(`/leads/${mine.id}`, key('k'))).body.error.code).toBe(
        'key_reused'
      );
    });
  });

  test('merge histories, reminders and notes, and point every absorbed id at the survivor', async () => {
    const { admin } = await kit.server.addClinic();
    const [first, second] = [await addLead(admin), await addLead(admin, { notes: 'fasting' })];
    const last = await addLead(admin, {}, phone);
    await admin.post(`/leads/${first.id}/interactions`, { type: 'call', text: 'hello' });
    const [leads, history] = [await pullLeads(admin), await pullHistory(admin)];
    const merge = (into, from, version = 1) =>
      admin.post(`/leads/${into.id}/merge`, { version, fromLeadId: from.id }, phone);

    expect((await merge(second, second)).status).toBe(400);
    expect((await merge(second, first, 7)).body.error.code).toBe('version_conflict');
    await merge(second, first);
    expect((await merge(last, second)).body.lead.notes).toContain('fasting');

    const page = await pullLeads(admin, leads.cursor);
    expect(page.reminders.map(({ leadId }) => leadId)).toEqual([last.id, last.id]);
    expect(page.removed).toMatchObject(Array(2).fill({ reason: 'merged', into: last.id }));
    expect((await pullHistory(admin, history.cursor)).interactions).toMatchObject([
      { leadId: last.id, text: 'hello' },
    ]);
    expect((await edit(admin, last, { notes: 'queued before the merge' }, phone)).status).toBe(409);
  });
});
