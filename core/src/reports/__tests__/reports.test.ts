import fc from 'fast-check';
import { expect, test } from 'vitest';

import { guardCsvText, sizeRefusal, unguardCsvText } from '..';

test('a guarded cell never starts a formula, and reads back as it was', () => {
  const text = fc.string({ unit: fc.constantFrom(...`'"=+-@＝\t\r\n,;(| a1`) });
  fc.assert(
    fc.property(text, typed => {
      expect(guardCsvText(typed)).not.toMatch(/^[=+\-@＝\t\r\n]/);
      expect(guardCsvText(typed)).not.toMatch(/[,;\t\r\n]"*[=＝]/);
      expect(unguardCsvText(guardCsvText(typed))).toBe(typed);
    }),
    { seed: 7, numRuns: 5000 }
  );
});

test.each([
  ['oi;+HYPERLINK(A1)', "oi;'+HYPERLINK(A1)"],
  ['oi\n@SUM(A1)', "oi\n'@SUM(A1)"],
  ['oi,"-1+cmd|A1', `oi,'"-1+cmd|A1`],
  ['Trazer:\n- pedido (original)\n- RG', 'Trazer:\n- pedido (original)\n- RG'],
  ['Filha:\n+55 11 91234-5678,@bia', 'Filha:\n+55 11 91234-5678,@bia'],
])('inside a cell, %j is written %j', (typed, written) => {
  expect(guardCsvText(typed)).toBe(written);
});

test.each([
  ['html', 5000, undefined],
  ['html', 5001, 'too_many_for_pdf'],
  ['xlsx', 1_048_575, undefined],
  ['xlsx', 1_048_576, 'too_many_for_spreadsheet'],
  ['csv', 1_048_576, 'too_many_for_spreadsheet'],
  ['json', 1_048_576, undefined],
])('%s with %i rows: %s', (format, rows, code) => {
  expect(sizeRefusal(format, rows)?.code).toBe(code);
});
