import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { listFile } from '../../reports/__tests__/support';
import { addLead } from '../../testing/leadCalls';
import { startTestServer } from '../../testing/testServer';
import { readLeadFile } from '../files';

import { importFile, storedLeads } from './support';

const server = await startTestServer();
afterAll(() => server.close());

const LEADS = [
  [
    { name: 'João "Jota" Silva, Jr.', source: 'referral', notes: 'manhã; tarde\n10–12h 😀' },
    { stage: 'negotiating' },
  ],
  [
    { name: '=Ana', phone: '+351 912 345 678', source: 'google', notes: "'=1+1" },
    { stage: 'lost', lossReason: 'Price' },
  ],
  [
    { name: 'Rui', phone: '(11) 3333-4444', source: 'other', notes: '- ligar _x0041_' },
    { stage: 'scheduled', scheduledAt: '2026-05-20T13:00:00.000Z' },
  ],
  [{ name: 'Bia', source: 'whatsapp', notes: 'N/A' }, { stage: 'aftercare' }],
];
const kept = ({
  name,
  phone,
  source,
  stage,
  createdAt,
  notes,
  scheduledAt,
  lossReason,
  examIds,
}) => ({
  name,
  phone,
  source,
  stage,
  createdAt,
  notes,
  scheduledAt,
  lossReason,
  exams: examIds.length,
});

async function clinicWithExams() {
  const clinic = await server.addClinic();
  const examIds = [];
  for (const name of ['MRI, knee', 'X-ray'])
    examIds.push((await clinic.admin.post('/exams', { name })).body.exam.id);
  return { ...clinic, examIds };
}

test.each(
  ['csv', 'xlsx'].flatMap(format => [
    [format, 'en'],
    [format, 'pt-BR'],
  ])
)('our leads export imports again as %s in %s', async (format, lang) => {
  const [from, to] = [await clinicWithExams(), await clinicWithExams()];
  for (const [fields, move] of LEADS) {
    const { id, version } = await addLead(from.admin, {
      ...fields,
      examIds: from.examIds,
      at: '2026-04-04T01:30:00Z',
    });
    expect((await from.admin.patch(`/leads/${id}`, { version, ...move })).status).toBe(200);
  }
  const { bytes } = await from.admin.get(
    `/reports?report=leads&format=${format}&lang=${lang}&from=2026-04-01&to=2026-04-30`
  );

  expect((await importFile(to.admin, bytes)).body).toMatchObject({ createdCount: 4, errors: [] });
  expect((await storedLeads(to.store)).map(kept)).toEqual(
    (await storedLeads(from.store)).map(kept)
  );
});

test.each(['csv', 'xlsx'])('the %s reader gives back what our writer wrote', format => {
  const piece = fc.oneof(
    fc.constantFrom('"', "'", '=', '+', ',', ';', '\t', '\n', '_x000D_', '&amp;', '<', '\u0007'),
    fc.string({ unit: 'grapheme', maxLength: 4 })
  );
  const cell = fc.array(piece, { maxLength: 6 }).map(pieces => pieces.join(''));
  return fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(cell, cell), { minLength: 1 }), async cells => {
      const rows = cells.map(([name, notes]) => [name, '(11) 91234-5678', notes]);
      const { table } = await readLeadFile(
        await listFile(format, ['Name', 'Phone', 'Notes'], rows)
      );
      const filled = row => [0, 1, 2].map(column => row[column]?.trim() ?? '');
      expect(table.rows.map(row => filled(row.cells))).toEqual(rows.map(filled));
    }),
    { seed: 7, numRuns: 50 }
  );
});
