import fc from 'fast-check';
import { expect, test } from 'vitest';

import { startTestServer } from '../../testing/testServer';
import { ReportThread } from '../reportThread';
import { textWidth, wrapText } from '../writers/print/lettering';

import { readWithOpenpyxl } from './readers';
import { listFile, manyLeads, storeLeads } from './support';

test('wrapped lines fit their width and lose no character', () => {
  const piece = fc.oneof(fc.constantFrom(' ', '\n', 'WWWWWWWWWWWW', 'ção', '😀'), fc.string());
  const text = fc.array(piece).map(pieces => pieces.join(''));
  fc.assert(
    fc.property(text, fc.integer({ min: 20, max: 200 }), (whole, width) => {
      const lines = wrapText(whole, width, { size: 8 });
      expect(lines.join('').replace(/\s/g, '')).toBe(whole.replace(/\s/g, ''));
      for (const line of lines) expect(textWidth(line, { size: 8 })).toBeLessThan(width + 0.01);
    }),
    { seed: 7 }
  );
});

test('a PDF of endless text is refused, not cut short', async () => {
  const rows = Array.from({ length: 50 }, () => ['line\n'.repeat(2000)]);
  await expect(listFile('html', ['Notes'], rows)).rejects.toMatchObject({
    code: 'too_much_text_for_pdf',
  });
});

test.each([
  'Ligar somente depois das 18 horas, não atende no trabalho. ',
  'RESSONÂNCIA MAGNÉTICA COM CONTRASTE; MAMOGRAFIA QUANDO CHEGAR. ',
])('a sheet’s row is tall enough for many times “%s”', async sentence => {
  const notes = sentence.repeat(15);
  const [{ widths, heights }] = readWithOpenpyxl(await listFile('xlsx', ['Notes'], [[notes]]));
  const arial = { size: 10 };
  const lines = wrapText(notes, widths[0] * textWidth('0', arial), arial);
  expect(heights[1]).toBeGreaterThanOrEqual(lines.length * 13);
});

test('a sheet’s columns leave room for rows that come after the first batch', async () => {
  const later = ['Maria da Conceição', 'Tem claustrofobia: explicar como é o aparelho.'];
  const file = await listFile('xlsx', ['Name', 'Notes'], [['Ana', '']], [later]);
  const [{ widths }] = readWithOpenpyxl(file);
  later.forEach((text, index) => expect(widths[index]).toBeGreaterThan(text.length));
});

test('a job stops when it is cancelled or its thread ends, and the next one runs', async () => {
  const server = await startTestServer();
  const thread = new ReportThread(error => expect.unreachable(error.message));
  try {
    const clinic = await server.addClinic();
    await storeLeads(clinic.store, await manyLeads(clinic, 2500));
    const job = {
      task: 'list',
      format: 'xlsx',
      ticket: await clinic.store.workerTicket(),
      order: {
        report: 'leads',
        period: { from: '2026-03-01', to: '2026-03-31' },
        filters: {},
        language: 'en',
        memberId: clinic.admin.memberId,
        timeZone: 'UTC',
        now: '2026-04-01T00:00:00.000Z',
      },
    };
    const { signal } = new AbortController();

    const stopped = expect(thread.run(job, signal)).rejects.toThrow('The report thread stopped');
    await thread.close();
    await stopped;

    const cancel = new AbortController();
    const cancelled = thread.run(job, cancel.signal);
    cancel.abort();
    await expect(cancelled).rejects.toThrow('aborted');

    const { rows, file } = await thread.run(job, signal);
    await file.close();
    expect(rows).toBe(2500);
  } finally {
    await Promise.all([thread.close(), server.close()]);
  }
});
