import { Refusal } from '../problems';

import { IMPORT_LIMITS } from './contract';
import { countHeaders } from './headers';
import { looksLikePhone } from './phoneCells';

/** A row that is not empty. Cells are trimmed text; a workbook's dates are `YYYY-MM-DD HH:mm:ss`. */
export interface SheetRow {
  line: number;
  cells: string[];
}

export interface LeadTable {
  /** A column with no header goes by its letter. */
  headers: string[];
  rows: SheetRow[];
}

/** How many rows may stand above the data: titles, remarks and the header. */
export const HEADING_ROWS = 30;

/** A reader may stop here: a sheet this long is past the limit wherever its header is. */
export const MAX_SHEET_ROWS = IMPORT_LIMITS.rows + HEADING_ROWS + 1;

/** How many fields the best candidate for a header names, and where it is. */
export function bestHeader(rows: readonly SheetRow[]): { index: number; fields: number } {
  const counts = rows
    .slice(0, HEADING_ROWS)
    .map(({ cells }) => (cells.some(looksLikePhone) ? 0 : countHeaders(cells)));
  const fields = Math.max(0, ...counts);
  return { index: counts.indexOf(fields), fields };
}

/**
 * Splits a sheet into its header and its data. In a CSV file, cells past the header's end mean that
 * the row was split wrongly, so they make no columns.
 */
export function tableOf(sheet: readonly SheetRow[], format: 'csv' | 'xlsx'): LeadTable {
  const { header, firstRow } = findHeading(sheet);
  const rows = sheet.slice(firstRow);
  if (rows.length === 0) throw new Refusal(400, 'file_empty');
  if (rows.length > IMPORT_LIMITS.rows) throw new Refusal(413, 'file_too_many_rows');

  const widthRows = header && format === 'csv' ? [header] : sheet;
  const length = Math.max(...widthRows.map(({ cells }) => cells.length));
  const headers = Array.from(
    { length },
    (_, column) => header?.cells[column]?.slice(0, 100) || columnLetters(column)
  );
  return { headers, rows };
}

function findHeading(sheet: readonly SheetRow[]): { header?: SheetRow; firstRow: number } {
  const best = bestHeader(sheet);
  const top = sheet.slice(0, HEADING_ROWS);
  const firstWide = top.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  // One known word proves little: "WhatsApp" is a source as well as a header.
  const index = best.fields > 1 ? best.index : Math.max(0, firstWide);
  const header = sheet[index];
  return header?.cells.some(looksLikePhone) ? { firstRow: index } : { header, firstRow: index + 1 };
}

const columnLetters = (column: number): string =>
  (column >= 26 ? columnLetters(Math.floor(column / 26) - 1) : '') +
  String.fromCharCode(65 + (column % 26));
