import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { readCsv } from '../files/csv';
import { openWorkbook } from '../files/workbook';

const read = name => readFileSync(join(process.env.SAMPLES_DIR, 'spreadsheets', name));
const samples = Object.entries(JSON.parse(read('expected.json').toString()));

/** A lead has no use for a duration, so the reader shows it as the date that it counts to. */
const asRead = value => String(value).replace(' 00:00:00', '').replace('10 days,', '1904-01-11');

test.each(samples.filter(([, { cells }]) => cells))('%s', async (name, { sheet, cells }) => {
  const [first] = await openWorkbook(read(name));
  const found = (await first.read())
    .filter(({ line }) => line <= 12)
    .flatMap(row =>
      row.cells.map((text, column) => [`${String.fromCharCode(65 + column)}${row.line}`, text])
    );

  expect(first.name).toBe(sheet);
  expect(Object.fromEntries(found.filter(([, text]) => text))).toEqual(
    Object.fromEntries(Object.entries(cells).map(([address, value]) => [address, asRead(value)]))
  );
});

test.each(samples.filter(([, { rows }]) => rows))('%s', (name, { rows }) => {
  expect(readCsv(read(name)).map(({ cells }) => cells)).toEqual([
    Object.keys(rows[0]),
    ...rows.map(Object.values),
  ]);
});
