import { bestHeader, tableOf, type LeadTable, type SheetRow } from '@clinic-crm/core/imports';
import { Refusal, refuseField } from '@clinic-crm/core/problems';

import { readCsv } from './csv';
import { openWorkbook, type WorkbookSheet } from './workbook';

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls files, and of .xlsx files that have a password. */
const OLE_SIGNATURE = 'd0cf11e0';
const SHEETS_SEARCHED = 20;

export interface LeadFile {
  table: LeadTable;
  sheets: string[];
  sheet?: string;
}

/** Goes by the file's first bytes, since names and media types often lie. */
export async function readLeadFile(bytes: Buffer, sheetName?: string): Promise<LeadFile> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === OLE_SIGNATURE) throw new Refusal(400, 'file_old_workbook');
  if (signature !== ZIP_SIGNATURE) return { table: tableOf(readCsv(bytes), 'csv'), sheets: [] };

  const sheets = await openWorkbook(bytes);
  const candidates = sheets.filter(({ name }) => sheetName === undefined || name === sheetName);
  if (candidates.length === 0) throw refuseField('sheet', 'sheet_unknown');
  const { sheet, rows } = await firstWithLeads(candidates.slice(0, SHEETS_SEARCHED));
  return { table: tableOf(rows, 'xlsx'), sheets: sheets.map(({ name }) => name), sheet };
}

/** The first sheet with a header of leads, or else the first that is not empty. */
async function firstWithLeads(
  sheets: WorkbookSheet[]
): Promise<{ sheet?: string; rows: SheetRow[] }> {
  let firstFilled;
  for (const { name, read } of sheets) {
    const found = { sheet: name, rows: await read() };
    if (bestHeader(found.rows).fields > 1) return found;
    if (found.rows.length > 0) firstFilled ??= found;
  }
  return firstFilled ?? { rows: [] };
}
