import { readFileSync } from 'node:fs';

import { zoneOf } from '@clinic-crm/core/time';
import { expect, test } from 'vitest';

import { onEachEngine } from '../../testing/onEachEngine';

import { importFile, storedLeads, workbookOf } from './support';

const sample = name => readFileSync(new URL(`samples/${name}`, import.meta.url));
const CAUSES = {
  'the phone lost its digits to scientific notation': /scientific notation/,
  'no such date': /no such date/,
  'no phone': /phone is missing/,
};
const rowsOf = count =>
  'Name,Phone\n' +
  Array.from(
    { length: count },
    (_, index) => `Lead ${index},1191234${String(index).padStart(4, '0')}`
  ).join('\n');

onEachEngine('POST /import', kit => {
  test.each(Object.entries(JSON.parse(sample('expected.json').toString())))(
    '%s gives its leads',
    async (name, { leads, errors, ...counts }) => {
      kit.server.clock.set('2027-01-06T15:00:00.000Z');
      const { admin, store } = await kit.server.addClinic();
      const { body } = await importFile(admin, sample(name));

      expect(body).toMatchObject({
        ...counts,
        errors: errors.map(({ cause, ...place }) => ({
          ...place,
          message: expect.stringMatching(CAUSES[cause]),
        })),
      });
      const stored = await storedLeads(store);
      expect(stored).toHaveLength(leads.length);
      for (const { createdDay, notesInclude = '', ...fields } of leads) {
        const lead = stored.find(({ phone }) => phone === fields.phone);
        expect(lead).toMatchObject({
          ...fields,
          notes: fields.notes ?? expect.stringContaining(notesInclude),
        });
        expect(zoneOf('America/Sao_Paulo').dayOf(lead.createdAt)).toBe(createdDay ?? '2027-01-06');
      }
    }
  );

  test('skips existing leads and earlier rows, and keeps the result', async () => {
    const { admin, store } = await kit.server.addClinic();
    await importFile(admin, 'Name,Phone\nAna,+55 11 91234-5678');
    const { body } = await importFile(
      admin,
      'Name,Phone\nBia,21998760001\n\nOutra,11912345678\nANA,21912345678\nBia Reis,(21) 9876-0001\nCaio,\n'
    );

    expect(body).toMatchObject({
      createdCount: 1,
      skippedCount: 3,
      skipped: [
        { row: 2, line: 4 },
        { row: 3, line: 5 },
        { row: 4, line: 6, repeatsLine: 2 },
      ],
      errors: [{ row: 5, line: 7, message: 'The phone is missing.' }],
    });
    expect(await store.select('reminders').selectAll().execute()).toEqual([]);
    expect((await admin.get('/imports')).body.imports).toContainEqual(body);
    const inPortuguese = await admin.get('/imports', { 'accept-language': 'pt-BR' });
    expect(inPortuguese.bytes.toString()).toContain('Falta o telefone.');
  });

  test('a preview stores nothing, and says what the file leaves open', async () => {
    const { admin, store } = await kit.server.addClinic();
    const csv = rowsOf(12).replace('Phone', 'Phone,Origem').replace('0000\n', '0000,Feira\n');
    const { body } = await importFile(admin, csv, { preview: true });

    expect(body).toMatchObject({
      createdCount: 12,
      mapping: { name: [0], phone: [1], source: [2] },
      lacksStage: true,
      lacksDay: true,
    });
    expect(body.rows).toHaveLength(10);
    expect(body.rows[0]).toMatchObject({ name: 'Lead 0', unmatched: ['Origem: Feira'] });
    expect(await storedLeads(store)).toEqual([]);
  });

  test('takes a mapping, a stage and a day, and refuses wrong ones by name', async () => {
    const { admin, store } = await kit.server.addClinic();
    const csv = 'Quem,Como\nAna,11912345678';
    const codeWith = async options => (await importFile(admin, csv, options)).body.error.code;
    const mapping = { name: 'quem', phone: [1] };

    expect((await importFile(admin, csv, { preview: true })).body).toMatchObject({
      rows: [],
      errors: [],
    });
    expect(await codeWith({})).toBe('mapping_incomplete');
    expect(await codeWith({ mapping: { name: 0, phone: 7 } })).toBe('mapping_unknown_column');
    expect(await codeWith({ mapping, defaultDay: '2999-01-01' })).toBe('day_in_future');
    for (const bad of ['{', '[1]', 'null', '{"name":[null]}', '{"name":{}}', '{"name":-1}']) {
      expect(await codeWith({ mapping: bad })).toBe('invalid_input');
    }

    await importFile(admin, csv, { mapping, defaultStage: 'done', defaultDay: '2024-03-01' });
    expect(await storedLeads(store)).toMatchObject([
      {
        name: 'Ana',
        stage: 'done',
        origin: 'import',
        ownerId: admin.memberId,
        createdAt: '2024-03-01T03:00:00.000Z',
      },
    ]);
  });

  test('finds the sheet of leads, and reads another on request', async () => {
    const { admin, store } = await kit.server.addClinic();
    const book = await workbookOf({
      Capa: [['Clínica', 2026]],
      Março: [
        ['Nome', 'Celular', 'Data'],
        ['Ana', 5511912345678, new Date('2026-03-05T22:30Z')],
      ],
      Abril: [
        ['Nome', 'Celular'],
        ['Bia', 5511910000000],
      ],
    });
    const { body } = await importFile(admin, book, { preview: true });
    expect(body).toMatchObject({ sheet: 'Março', sheets: ['Capa', 'Março', 'Abril'] });

    await importFile(admin, book);
    expect(await storedLeads(store)).toMatchObject([
      { phone: '+5511912345678', createdAt: '2026-03-06T01:30:00.000Z' },
    ]);
    const april = await importFile(admin, book, { sheet: 'Abril' });
    expect(april.body.errors[0].message).toMatch(/scientific notation/);
  });

  test('a retry doubles nothing, with or without its key, even at the same moment', async () => {
    const { admin, store } = await kit.server.addClinic();
    const send = key => importFile(admin, rowsOf(30), {}, key && { 'idempotency-key': key });
    const [first, again] = await Promise.all([send('once'), send('once')]);

    expect(first.body.createdCount).toBe(30);
    expect(again.body).toEqual(first.body);
    expect((await send()).body).toMatchObject({ createdCount: 0, skippedCount: 30 });
    expect(await storedLeads(store)).toHaveLength(30);
  });

  test('a failure at the last step leaves no lead behind', async () => {
    const { admin, store } = await kit.server.addClinic();
    const rename = (from, to) => kit.server.db.schema.alterTable(from).renameTo(to).execute();
    await rename('importJobs', 'importJobsAway');
    const { status } = await importFile(admin, rowsOf(30));
    await rename('importJobsAway', 'importJobs');

    expect(status).toBe(500);
    expect(await storedLeads(store)).toEqual([]);
  });

  test('takes 5,000 rows, and refuses one more or a file over 5 MB', async () => {
    const { admin } = await kit.server.addClinic();
    expect(await importFile(admin, rowsOf(5001))).toMatchObject({
      status: 413,
      body: { error: { code: 'file_too_many_rows' } },
    });
    expect(await importFile(admin, 'x'.repeat(5 * 1024 * 1024 + 1))).toMatchObject({
      status: 413,
      body: { error: { code: 'file_too_large' } },
    });
    expect((await importFile(admin, rowsOf(5000))).body.createdCount).toBe(5000);
  });

  test('refuses a request with no file, or a broken form', async () => {
    const { admin } = await kit.server.addClinic();
    expect((await admin.post('/import', new FormData())).body.error.code).toBe('file_missing');
    expect((await admin.post('/import')).body.error.code).toBe('file_missing');
    const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nName';
    const broken = await admin.post('/import', cutShort, {
      'content-type': 'multipart/form-data; boundary=x',
    });
    expect(broken.status).toBe(400);
  });
});
