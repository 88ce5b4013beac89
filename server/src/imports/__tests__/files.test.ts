import { Refusal } from '@clinic-crm/core/problems';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import JSZip from 'jszip';
import { describe, expect, test } from 'vitest';

import { readLeadFile } from '../files';
import { openWorkbook } from '../files/workbook';

import { workbookOf } from './support';

const HEADERS = ['Nome', 'Telefone', 'Observações'];
const ROWS = [
  ['João Gonçalves', '(11) 91234-0001', 'manhã, tarde; noite'],
  ['Silva, Conceição', '(11) 91234-0002', 'disse "talvez"\ndepois'],
];
const csvOf = (separator, lineEnd = '\r\n') =>
  [HEADERS, ...ROWS]
    .map(row =>
      row
        .map(cell => (/[,;"\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell))
        .join(separator)
    )
    .join(lineEnd);

const firstSheet = async bytes => (await openWorkbook(bytes))[0].read();
const refusalOf = bytes => readLeadFile(Buffer.from(bytes)).catch(error => error.code);

async function withPart(path, change) {
  const zip = await JSZip.loadAsync(await workbookOf({ Leads: [HEADERS, ...ROWS] }));
  zip.file(path, change(await zip.file(path).async('string')));
  return zip.generateAsync({
    type: 'nodebuffer',
    compression: 'DEFLATE',
    compressionOptions: { level: 1 },
  });
}
const withRows = rows =>
  withPart(
    'xl/worksheets/sheet1.xml',
    () => `<x:worksheet xmlns:x="x"><x:sheetData>${rows}</x:sheetData></x:worksheet>`
  );

describe('CSV', () => {
  test.each([
    ['commas', csvOf(',')],
    ['semicolons', csvOf(';')],
    ['tabs', csvOf('\t')],
    ['LF', csvOf(',', '\n')],
    ['CR', csvOf(',', '\r')],
    ['a BOM', `\ufeff${csvOf(';')}`],
    ['Windows-1252', iconv.encode(csvOf(';'), 'windows-1252')],
    ['UTF-16', iconv.encode(`\ufeff${csvOf('\t')}`, 'utf-16le')],
    ['a title', `Contatos, março, abril, maio\n\nClínica;(11) 3333-4444\n${csvOf(';')}`],
    ['a sep= line', `sep=;\n${csvOf(';')}`],
    ['empty and ruled rows', `${csvOf(';', '\n;;\n---;---;---\n')}\n \n`],
  ])('reads a file with %s', async (_, content) => {
    const { table } = await readLeadFile(Buffer.from(content));
    expect([table.headers, ...table.rows.map(({ cells }) => cells)]).toEqual([HEADERS, ...ROWS]);
  });

  test('reads accents that first appear deep in a large file', async () => {
    const plain = `Name,Phone,Notes\n${`Ana,11912340001,${'x'.repeat(200)}\n`.repeat(4000)}`;
    for (const encoding of ['utf-8', 'windows-1252']) {
      const { table } = await readLeadFile(
        iconv.encode(`${plain}João Conceição,11912340002`, encoding)
      );
      expect(table.rows.at(-1).cells[0]).toBe('João Conceição');
    }
  });

  test('names the line of an open quote rather than lose the rows after it', async () => {
    const reading = readLeadFile(Buffer.from('Name,Phone\n"Ana,11912340001\nBia,11912340002'));
    await expect(reading).rejects.toMatchObject({ code: 'file_stray_quote', details: { line: 2 } });
  });

  test('refuses an empty file, a lone header, an .xls and too many columns', async () => {
    expect(await refusalOf('')).toBe('file_empty');
    expect(await refusalOf('Name,Phone\n')).toBe('file_empty');
    expect(await refusalOf(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).toBe('file_old_workbook');
    expect(await refusalOf('a,'.repeat(300))).toBe('file_too_many_columns');
  });
});

describe('workbooks', () => {
  const seconds = fc.integer({ min: 0, max: 2_000_000_000 }).map(count => new Date(count * 1000));
  const cell = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }).map(text => `a${text}z`),
    fc.integer({ min: -1e10, max: 1e10 }),
    seconds,
    fc.constant(null)
  );
  const asText = value =>
    value instanceof Date
      ? value.toISOString().slice(0, 19).replace('T', ' ').replace(' 00:00:00', '')
      : String(value ?? '');

  test('gives back the text, numbers and dates that another writer wrote', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.array(cell), { minLength: 1 }),
        fc.boolean(),
        async (cells, date1904) => {
          const rows = cells.map(row => [...row, 'end']);
          const read = await firstSheet(await workbookOf({ Leads: rows }, { date1904 }));
          expect(read).toEqual(
            rows.map((row, index) => ({ line: index + 1, cells: row.map(asText) }))
          );
        }
      ),
      { seed: 7, numRuns: 40 }
    ));

  test('reads prefixed tags, inline runs, escapes, formulas and cells with no address', async () => {
    const book = await withRows(
      '<x:row r="3"><x:c t="inlineStr"><x:is><x:r><x:t>An</x:t></x:r><x:r><x:t>a_x000D_B</x:t></x:r>' +
        '<x:rPh><x:t>hint</x:t></x:rPh></x:is></x:c><x:c><x:v>5.511912345678E12</x:v></x:c>' +
        '<x:c r="D3" t="str"><x:f>A1</x:f><x:v>_x005F_x0041_</x:v></x:c>' +
        '<x:c t="d"><x:v>2026-03-05T10:00:00Z</x:v></x:c></x:row>'
    );
    expect(await firstSheet(book)).toEqual([
      { line: 3, cells: ['Ana\rB', '5511912345678', '', '_x0041_', '2026-03-05 10:00:00'] },
    ]);
  });

  test('refuses what unpacks or repeats to an absurd size', async () => {
    expect(await refusalOf(await withRows(' '.repeat(30_000_000)))).toBe('file_unpacks_too_large');
    expect(
      await refusalOf(await withRows('<x:row><x:c><x:v>1</x:v></x:c></x:row>'.repeat(20_000)))
    ).toBe('file_too_many_rows');
    expect(await refusalOf(await withRows('<x:row><x:c r="XFD1"><x:v>1</x:v></x:c></x:row>'))).toBe(
      'file_too_many_columns'
    );
  });

  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 6 });
  const damaged = (bytes, changes) => {
    const copy = Buffer.from(bytes);
    for (const [position, byte] of changes) copy[position % copy.length] = byte;
    return copy;
  };
  const readsOrRefuses = bytes =>
    readLeadFile(bytes).then(
      ({ table }) => {
        expect(table.rows.length).toBeGreaterThan(0);
      },
      error => {
        expect(error).toBeInstanceOf(Refusal);
      }
    );

  test('a damaged or cut file is read or refused, never a crash', async () => {
    const files = [await workbookOf({ Leads: [HEADERS, ...ROWS] }), Buffer.from(csvOf(';'))];
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), damage, fc.nat(), async (bytes, changes, end) => {
        await readsOrRefuses(damaged(bytes, changes));
        await readsOrRefuses(bytes.subarray(0, end % bytes.length));
      }),
      { seed: 7, numRuns: 300 }
    );
  });

  test('so is a sound zip with damaged XML', () => {
    const parts = [
      'worksheets/sheet1.xml',
      'sharedStrings.xml',
      'styles.xml',
      'workbook.xml',
      '_rels/workbook.xml.rels',
    ];
    return fc.assert(
      fc.asyncProperty(fc.constantFrom(...parts), damage, async (part, changes) =>
        readsOrRefuses(await withPart(`xl/${part}`, xml => damaged(xml, changes)))
      ),
      { seed: 7, numRuns: 60 }
    );
  });

  test('a changed digit inside the zip is noticed', async () => {
    const zip = await JSZip.loadAsync(await workbookOf({ Leads: [HEADERS, ...ROWS] }));
    const stored = await zip.generateAsync({ type: 'nodebuffer', compression: 'STORE' });
    stored.write('9', stored.indexOf('91234-0001') + 9);
    expect(await refusalOf(stored)).toBe('file_unreadable');
  });
});
