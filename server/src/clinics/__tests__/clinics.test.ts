import { LIMITS } from '@clinic-crm/core/model';
import { expect, test } from 'vitest';

import {
  membershipOf,
  newEmail,
  outcome,
  PASSWORD,
  signIn,
} from '../../accounts/__tests__/support';
import { onEachEngine } from '../../testing/onEachEngine';
import { createSetupLink } from '../setup';

const newClinic = (email = newEmail()) => ({
  name: 'Clínica Aurora',
  admin: { name: 'Marta Costa', email, password: PASSWORD },
});

onEachEngine('the first clinic', kit => {
  test('is made once, by the set-up link', async () => {
    const { db, services, anonymous } = kit.server;
    const setUp = code => anonymous.post('/auth/setup', { ...newClinic(), code });
    const links = [await createSetupLink(db, services), await createSetupLink(db, services)];

    expect(outcome(await setUp('guessed'))).toEqual([400, 'link_invalid']);
    const answers = await Promise.all(links.map(setUp));
    const [won, lost] = answers.sort((one, other) => one.status - other.status);

    expect(await membershipOf(kit.server, won.body)).toMatchObject({ role: 'admin' });
    expect(outcome(lost)).toEqual([400, 'link_invalid']);
    expect(await createSetupLink(db, services)).toBeUndefined();
  });
});

onEachEngine('clinics', kit => {
  test('the operator makes an active clinic, with loss reasons in the request’s language', async () => {
    const input = newClinic();
    const { status, body } = await kit.server.operator.post('/operator/clinics', input, {
      'accept-language': 'pt-BR',
    });

    expect(status).toBe(201);
    expect(body.clinic).toMatchObject({
      subscriptionStatus: 'active',
      timeZone: 'America/Sao_Paulo',
      lossReasons: expect.arrayContaining(['Preço']),
    });
    expect((await kit.server.operator.get('/operator/clinics')).body.clinics).toContainEqual(
      body.clinic
    );
    const signedIn = await signIn(kit.server, input.admin);
    expect((await membershipOf(kit.server, signedIn.body)).clinicId).toBe(body.clinic.id);
  });

  test('one email founds one clinic, even twice at once', async () => {
    const input = newClinic();
    const found = () => kit.server.operator.post('/operator/clinics', input);
    const answers = await Promise.all([found(), found()]);
    expect(answers.map(outcome).sort()).toEqual([
      [201, undefined],
      [409, 'email_taken'],
    ]);
  });

  test('an inactive subscription blocks data, but not signing in', async () => {
    const { clinicId, admin } = await kit.server.addClinic();
    const turn = subscriptionStatus =>
      kit.server.operator.patch(`/operator/clinics/${clinicId}`, { subscriptionStatus });

    await turn('inactive');
    const { body } = await signIn(kit.server, admin);
    expect((await membershipOf(kit.server, body)).subscriptionStatus).toBe('inactive');
    expect((await admin.get('/leads')).status).toBe(402);
    await turn('active');
    expect((await admin.get('/leads')).status).toBe(200);
  });

  test('an admin changes the name, zone and loss reasons, but not the subscription', async () => {
    const { admin } = await kit.server.addClinic();
    const changes = { name: 'Imagem Norte', timeZone: 'America/Manaus', lossReasons: ['Far'] };
    await admin.patch('/clinic', { ...changes, subscriptionStatus: 'inactive' });

    expect((await admin.get('/leads')).body.clinic).toMatchObject({
      ...changes,
      subscriptionStatus: 'active',
    });
  });

  test.each([
    { timeZone: 'Mars/Olympus' },
    { lossReasons: [] },
    { lossReasons: ['Preço', 'preco'] },
  ])('refuses %o beside its field', async changes => {
    const { admin } = await kit.server.addClinic();
    const { body } = await admin.patch('/clinic', changes);
    expect(Object.keys(body.error.fields)).toEqual(Object.keys(changes));
  });

  test('two admins who edit the loss reasons at once keep each other’s change', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const other = await addMember({ role: 'admin' });
    await admin.patch('/clinic', { lossReasons: ['Price', 'Far', 'Other'] });
    const edit = (client, change, headers) => client.patch('/clinic/loss-reasons', change, headers);
    await Promise.all([
      edit(admin, { replaces: 'Price', name: 'Cost' }),
      edit(other, { name: 'Slow' }, { 'idempotency-key': 'once' }),
      edit(other, { replaces: 'Far' }),
    ]);

    expect((await edit(other, { name: 'Slow' }, { 'idempotency-key': 'once' })).status).toBe(200);
    expect(outcome(await edit(other, { replaces: 'Price', name: 'Dear' }))).toEqual([
      409,
      'loss_reason_gone',
    ]);
    expect((await edit(other, { name: 'COST' })).body.error.fields).toEqual({
      name: 'This reason is already on the list.',
    });
    expect((await admin.get('/clinic')).body.clinic.lossReasons).toEqual(['Cost', 'Other', 'Slow']);
  });

  test('an edit leaves the loss reasons neither empty nor past their limit', async () => {
    const { admin } = await kit.server.addClinic();
    async function refusalOf(lossReasons, change) {
      await admin.patch('/clinic', { lossReasons });
      return outcome(await admin.patch('/clinic/loss-reasons', change));
    }
    const full = Array.from({ length: LIMITS.lossReasons }, (_, index) => `Reason ${index}`);

    expect(await refusalOf(['Far'], { replaces: 'Far' })).toEqual([409, 'loss_reasons_empty']);
    expect(await refusalOf(full, { name: 'More' })).toEqual([400, 'too_many']);
    expect(await refusalOf(['Far'], {})).toEqual([400, 'required']);
  });

  test('exam names are unique in a clinic, whatever the case or accents', async () => {
    const { admin } = await kit.server.addClinic();
    const other = (await kit.server.addClinic()).admin;
    const add = (client, name) => client.post('/exams', { name });
    const rename = ({ body }, name) => admin.patch(`/exams/${body.exam.id}`, { name });
    const [mri, scan] = [await add(admin, 'Ressonância'), await add(admin, 'Tomografia')];

    expect(outcome(await add(admin, ' RESSONANCIA '))).toEqual([409, 'exam_name_taken']);
    expect(outcome(await rename(scan, 'ressonância'))).toEqual([409, 'exam_name_taken']);
    expect((await rename(mri, 'RESSONÂNCIA')).body.exam.name).toBe('RESSONÂNCIA');
    expect((await add(other, 'Ressonância')).status).toBe(201);
  });

  test('a deleted exam is archived, and stays on its leads', async () => {
    const { admin } = await kit.server.addClinic();
    const { exam } = (await admin.post('/exams', { name: 'X-ray' })).body;
    await admin.post('/leads', { name: 'Ana Teste', phone: '11912345678', examIds: [exam.id] });
    await admin.delete(`/exams/${exam.id}`);

    const { exams, leads } = (await admin.get('/leads')).body;
    expect(exams).toEqual([{ ...exam, archived: true }]);
    expect(leads[0].examIds).toEqual([exam.id]);
  });

  test('adding an exam again with the same key adds nothing', async () => {
    const { admin } = await kit.server.addClinic();
    const add = () => admin.post('/exams', { name: 'X-ray' }, { 'idempotency-key': 'once' });
    const first = await add();
    expect(await add()).toMatchObject({ status: 201, body: first.body });
  });

  test('deactivating a member moves their open leads and reminders, and ends their access', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const [leaver, heir] = [await addMember({ role: 'staff' }), await addMember({ role: 'staff' })];
    await leaver.post('/leads', { name: 'Open', phone: '11912345678' });
    const { lead } = (await leaver.post('/leads', { name: 'Closed', phone: '21998765432' })).body;
    await leaver.patch(`/leads/${lead.id}`, { version: lead.version, stage: 'done' });
    const change = changes => admin.patch(`/members/${leaver.memberId}`, changes);

    expect((await change({ active: false, reassignTo: leaver.memberId })).status).toBe(400);
    await change({ active: false, reassignTo: heir.memberId });

    const { leads, reminders } = (await admin.get('/leads')).body;
    expect(Object.fromEntries(leads.map(({ name, ownerId }) => [name, ownerId]))).toEqual({
      Open: heir.memberId,
      Closed: leaver.memberId,
    });
    expect(reminders.map(({ memberId }) => memberId)).toEqual([heir.memberId]);
    expect(outcome(await leaver.get('/leads'))).toEqual([403, 'no_membership']);
    expect(await membershipOf(kit.server, leaver)).toBeNull();
    await change({ active: true });
    expect((await leaver.get('/leads')).status).toBe(200);
  });

  test('a clinic keeps an active admin, even when two step down at once', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const change = (member, changes) => member.patch(`/members/${member.memberId}`, changes);
    expect(outcome(await change(admin, { role: 'staff' }))).toEqual([409, 'last_admin']);
    expect(outcome(await change(admin, { active: false }))).toEqual([409, 'last_admin']);

    const second = await addMember({ role: 'admin' });
    const answers = await Promise.all([admin, second].map(each => change(each, { role: 'staff' })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
