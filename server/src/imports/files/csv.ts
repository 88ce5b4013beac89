import {
  bestHeader,
  HEADING_ROWS,
  MAX_IMPORT_BYTES,
  type SheetRow,
} from '@clinic-crm/core/imports';
import { Refusal } from '@clinic-crm/core/problems';
import { unguardCsvText } from '@clinic-crm/core/reports';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { SheetRows } from './sheetRows';

/** The whole file counts, since its first accent may be on its last row. */
const DETECTION = {
  includeEncodings: ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'],
  maxBytes: MAX_IMPORT_BYTES,
};
const SEPARATORS = [',', ';', '\t', '|'];
/** Empty lines do not count as rows, but millions of them would take seconds. */
const MAX_LINES = 200_000;
const HEADING_CHARACTERS = 20_000;

export function readCsv(bytes: Buffer): SheetRow[] {
  const text = iconv.decode(bytes, chardet.detect(bytes, DETECTION).encoding ?? 'UTF-8');
  const sheet = new SheetRows();
  let line = 0;
  // Splitting at LF reads files that mix line ends; the CR of a CRLF is trimmed from the last cell.
  const lines = text.replace(/\r(?!\n)/g, '\n');
  Papa.parse<string[]>(lines, {
    delimiter: separatorOf(lines.slice(0, HEADING_CHARACTERS)),
    newline: '\n',
    transform: cell => unguardCsvText(cell.replace(/\r$/, '')),
    step: ({ data, errors }, parser) => {
      if (++line > MAX_LINES) throw new Refusal(413, 'file_too_many_rows');
      // An open quote swallows the rows after it, which would then be lost without a word.
      if (errors.length > 0) throw new Refusal(400, 'file_stray_quote', { details: { line } });
      sheet.add(line, data);
      if (sheet.isFull) parser.abort();
    },
  });
  return sheet.rows;
}

/** The separator that brings out a header of leads; a title above it misleads a count of cells alone. */
function separatorOf(heading: string): string | undefined {
  const tried = SEPARATORS.map(delimiter => {
    const { data } = Papa.parse<string[]>(heading, {
      delimiter,
      newline: '\n',
      skipEmptyLines: 'greedy',
    });
    const rows = data.slice(0, HEADING_ROWS).map((cells, line) => ({ line, cells }));
    return { delimiter, fields: bestHeader(rows).fields, cells: data.flat().length };
  });
  return tried.sort((one, other) => other.fields - one.fields || other.cells - one.cells)[0]
    ?.delimiter;
}
