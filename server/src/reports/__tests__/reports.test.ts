import { expect, test } from 'vitest';

import { addLead } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';

import { readCsv } from './readers';
import { getReport, manyLeads, storeLeads } from './support';

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const APRIL = { from: '2026-04-01', to: '2026-04-30' };

const csvOf = async (client, query) =>
  readCsv((await getReport(client, { format: 'csv', ...query })).bytes);
const namesIn = async (client, query) =>
  (await csvOf(client, { report: 'leads', columns: 'name', ...query })).slice(1).flat();
const countOf = async (client, query) => (await getReport(client, query, '/reports/count')).body;

onEachEngine('reports', kit => {
  test('a lead’s row holds names, words and the clinic’s time', async () => {
    const { admin } = await kit.server.addClinic();
    kit.server.clock.set('2026-04-10T15:00:00Z');
    const examIds = [];
    for (const name of ['MRI, knee', 'X-ray']) {
      examIds.push((await admin.post('/exams', { name })).body.exam.id);
    }
    const fields = { phone: '11912345678', source: 'referral', examIds, notes: 'Mornings' };
    const { id } = await addLead(admin, { ...fields, at: '2026-04-01T01:30:00Z' });
    const moves = [
      { stage: 'scheduled', scheduledAt: '2026-04-03T13:00:00Z', at: '2026-04-02T12:00:00Z' },
      { stage: 'done', at: '2026-04-03T14:00:00Z' },
      { stage: 'lost', lossReason: 'Price', at: '2026-04-08T02:00:00Z' },
    ];
    for (const [index, move] of moves.entries()) {
      await admin.patch(`/leads/${id}`, { version: index + 1, ...move });
    }
    const call = { type: 'call', text: 'Rang', at: '2026-04-01T12:05:00Z' };
    await admin.post(`/leads/${id}/interactions`, call);

    const leads = await getReport(admin, { report: 'leads', format: 'csv', ...MARCH });
    expect(leads.headers.get('content-disposition')).toBe(
      'attachment; filename="leads_2026-03-01_2026-03-31.csv"'
    );
    expect(leads.body).toBe(
      '\ufeffName,Phone,Source,Exams,Owner,Stage,Days in stage,Appointment,Loss reason,Converted,Created,Last contact,Notes\r\n' +
        'Ana Teste,(11) 91234-5678,Referral,"MRI, knee; X-ray",Alice Admin,Lost,3,2026-04-03 10:00,Price,Yes,2026-03-31 22:30,2026-04-01 09:05,Mornings\r\n'
    );
    expect(await namesIn(admin, APRIL)).toEqual([]);

    const query = { report: 'interactions', format: 'csv', lang: 'pt-BR', ...APRIL };
    const who = 'Ana Teste;(11) 91234-5678';
    expect((await getReport(admin, query)).body.split('\r\n')).toEqual([
      '\ufeffData e hora;Lead;Telefone;Tipo;Membro;Texto',
      `01/04/2026 09:05;${who};Ligação;Alice Admin;Rang`,
      `02/04/2026 09:00;${who};Mudança de etapa;Alice Admin;"Novo → Agendado (3 abr 2026, 10:00)"`,
      `03/04/2026 11:00;${who};Mudança de etapa;Alice Admin;Agendado → Realizado`,
      `07/04/2026 23:00;${who};Mudança de etapa;Alice Admin;Realizado → Perdido (Price)`,
      '',
    ]);

    const json = await getReport(admin, { report: 'leads', columns: 'created,name' });
    expect(json.body).toEqual({
      rows: [{ name: 'Ana Teste', created: '2026-04-01T01:30:00.000Z' }],
    });
    kit.server.clock.reset();
  });

  test('a period runs from midnight to midnight on the clinic’s clock', async () => {
    const { admin } = await kit.server.addClinic();
    const times = {
      before: '2026-03-01T02:59:59.999Z',
      first: '2026-03-01T03:00:00.000Z',
      last: '2026-04-01T02:59:59.999Z',
      after: '2026-04-01T03:00:00.000Z',
    };
    for (const [name, at] of Object.entries(times)) {
      const { id } = await addLead(admin, { name, at });
      await admin.post(`/leads/${id}/interactions`, { type: 'note', text: name, at });
    }
    expect(await namesIn(admin, MARCH)).toEqual(['first', 'last']);
    expect(await namesIn(admin, { ...MARCH, report: 'interactions', columns: 'text' })).toEqual([
      'first',
      'last',
    ]);
    expect(await namesIn(admin, {})).toEqual(Object.keys(times));
    expect(await countOf(admin, { report: 'interactions' })).toMatchObject({
      rows: 4,
      from: '2026-02-28',
    });
  });

  test('filters and drill-downs choose the rows, and the count agrees', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const staff = await addMember();
    const old = await addLead(admin, { name: 'Old', source: 'google', at: '2026-01-05T12:00:00Z' });
    const mine = await addLead(staff, {
      name: 'Mine',
      source: 'google',
      at: '2026-03-05T12:00:00Z',
    });
    await addLead(admin, { name: 'Plain', at: '2026-03-06T12:00:00Z' });
    await admin.patch(`/leads/${old.id}`, {
      version: 1,
      stage: 'done',
      at: '2026-03-07T12:00:00Z',
    });
    await admin.post(`/leads/${mine.id}/interactions`, {
      type: 'call',
      at: '2026-03-08T12:00:00Z',
    });

    const history = { report: 'interactions', columns: 'lead' };
    for (const [query, names] of [
      [{ source: 'google' }, ['Mine']],
      [{ ownerId: admin.memberId }, ['Plain']],
      [{ imported: true }, []],
      [{ segment: 'doneInPeriod' }, ['Old']],
      [{ segment: 'created:source:other' }, ['Plain']],
      [{ ...history, source: 'google' }, ['Old', 'Mine']],
      [{ ...history, ownerId: staff.memberId }, ['Mine']],
    ]) {
      expect(await namesIn(admin, { ...MARCH, ...query })).toEqual(names);
      expect((await countOf(admin, { report: 'leads', ...MARCH, ...query })).rows).toBe(
        names.length
      );
    }
  });

  test('a list that ignores the period is not named or logged after one', async () => {
    const { admin } = await kit.server.addClinic();
    kit.server.clock.set('2026-04-10T15:00:00Z');
    await addLead(admin, { at: '2026-01-05T12:00:00Z' });
    const query = { report: 'leads', segment: 'stalled', ...MARCH };
    const covered = { rows: 1, from: '2026-01-05', to: '2026-04-10' };

    expect(await countOf(admin, query)).toEqual(covered);
    const { headers } = await getReport(admin, { ...query, format: 'csv' });
    expect(headers.get('content-disposition')).toContain('leads_2026-01-05_2026-04-10.csv');
    expect((await admin.get('/reports/log')).body.entries).toMatchObject([covered]);
    kit.server.clock.reset();
  });

  test('deleted and erased leads never appear, and a merged one’s history follows', async () => {
    const { admin } = await kit.server.addClinic();
    const leads = {};
    for (const name of ['Kept', 'Deleted', 'Erased', 'Merged']) {
      leads[name] = await addLead(admin, { name });
      await admin.post(`/leads/${leads[name].id}/interactions`, { type: 'note', text: name });
    }
    await admin.delete(`/leads/${leads.Deleted.id}`);
    await admin.post(`/leads/${leads.Erased.id}/erase`);
    await admin.post(`/leads/${leads.Kept.id}/merge`, { version: 1, fromLeadId: leads.Merged.id });

    expect(await namesIn(admin, {})).toEqual(['Kept']);
    expect(await namesIn(admin, { segment: 'created' })).toEqual(['Kept']);
    const history = await csvOf(admin, { report: 'interactions', columns: 'lead,text' });
    expect(history.slice(1).sort()).toEqual([
      ['Kept', 'Kept'],
      ['Kept', 'Merged'],
    ]);
    expect((await countOf(admin, { report: 'interactions' })).rows).toBe(2);
    expect((await getReport(admin, {})).body.created).toBe(1);
  });

  test('staff get their own summary and nothing else', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const staff = await addMember();
    await addLead(admin);
    await addLead(staff);

    for (const query of [
      { report: 'leads', ownerId: staff.memberId },
      { report: 'interactions', format: 'xlsx' },
      { report: 'summary', ownerId: admin.memberId },
    ]) {
      expect((await getReport(staff, query)).body.error.code).toBe('admin_only');
      expect((await countOf(staff, query)).error.code).toBe('admin_only');
    }
    expect((await getReport(staff, {})).body).toMatchObject({
      created: 1,
      byMember: [{ memberId: staff.memberId }],
    });
    expect((await getReport(admin, {})).body.created).toBe(2);
  });

  test.each([
    ['to', { from: '2026-03-02', to: '2026-03-01' }],
    ['format', { format: 'pdf' }],
    ['columns', { report: 'leads', columns: 'name,clinicId' }],
    ['columns', { report: 'leads', columns: '' }],
    ['columns', { report: 'summary', columns: 'name' }],
    ['segment', { report: 'interactions', segment: 'created' }],
    ['outsiders', { report: 'leads', outsiders: true }],
  ])('a bad %s is refused by name: %j', async (field, query) => {
    const { admin } = await kit.server.addClinic();
    const { status, body } = await getReport(admin, query);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [field]]);
  });

  test('5,001 leads give 5,001 distinct rows while others write, and no PDF', async () => {
    const clinic = await kit.server.addClinic();
    const { admin } = clinic;
    const leads = await manyLeads(clinic, 5001);
    await storeLeads(clinic.store, leads);

    // Each write renames the first and the last lead together, so a file from two moments shows.
    let isExporting = true;
    const writing = (async () => {
      for (let round = 0; isExporting; round++) {
        const ends = [leads[0], leads.at(-1)];
        await storeLeads(
          clinic.store,
          ends.map(({ lead }) => ({ lead: { ...lead, notes: `round ${round}` } }))
        );
        await addLead(admin);
      }
    })();
    const query = { report: 'leads', columns: 'name,notes', ...MARCH };
    // More than run at once, so that some wait their turn.
    const files = await Promise.all(Array.from({ length: 6 }, () => csvOf(admin, query)));
    isExporting = false;
    await writing;

    for (const [, ...rows] of files) {
      expect(rows).toHaveLength(5001);
      const notes = new Map(rows);
      expect(notes.size).toBe(5001);
      expect(notes.get('Patient 0')).toBe(notes.get('Patient 5000'));
    }
    const { status, body } = await getReport(admin, { ...query, format: 'html' });
    expect([status, body.error.code]).toEqual([413, 'too_many_for_pdf']);
    expect(body.error.message).toContain('XLSX');
  });

  test.each(['csv', 'xlsx', 'html', 'json'])(
    'a %s export that fails midway sends an error, and no file',
    async format => {
      const clinic = await kit.server.addClinic();
      const leads = await manyLeads(clinic, 1500);
      await storeLeads(clinic.store, leads);
      await clinic.store.write(tx =>
        tx
          .update('leadLines', { line: '["damaged' })
          .where('id', '=', leads.at(-1).lead.id)
          .execute()
      );

      const { status, body, headers } = await getReport(clinic.admin, { report: 'leads', format });
      expect([status, body.error.code]).toEqual([500, 'server_fault']);
      expect(headers.get('content-disposition')).toBeNull();
      expect((await clinic.admin.get('/reports/log')).body.entries).toEqual([]);
    }
  );

  test('each export is logged, newest first, a page at a time', async () => {
    const { admin, addMember, clinicId } = await kit.server.addClinic();
    const staff = await addMember();
    const lead = await addLead(admin, { at: '2026-03-05T12:00:00Z' });
    await getReport(admin, { report: 'leads', format: 'xlsx', ...MARCH });
    await getReport(staff, { format: 'html', ...APRIL });
    await kit.server.operator.get(`/operator/clinics/${clinicId}/leads/${lead.id}/personal-data`);
    for (let index = 0; index < 50; index++) await admin.get(`/leads/${lead.id}/personal-data`);

    const { entries, more } = (await admin.get('/reports/log')).body;
    expect([entries.length, more]).toEqual([50, true]);
    expect((await admin.get(`/reports/log?before=${entries.at(-1).number}`)).body).toMatchObject({
      more: false,
      entries: [
        { memberId: null, report: 'personal_data', rows: 1, from: null },
        { memberId: staff.memberId, report: 'summary', format: 'html', rows: 0, ...APRIL },
        { memberId: admin.memberId, report: 'leads', format: 'xlsx', rows: 1, ...MARCH },
      ],
    });
  });
});
