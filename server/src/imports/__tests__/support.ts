import ExcelJS from 'exceljs';

import type { ClinicReader } from '../../db/clinicStore';
import { toLead } from '../../leads/leadStore';
import type { apiClient } from '../../testing/apiClient';

export function importFile(
  client: Pick<ReturnType<typeof apiClient>, 'post'>,
  content: string | Uint8Array,
  options: Record<string, unknown> = {},
  headers: Record<string, string> = {}
) {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(content)]), 'leads');
  for (const [name, value] of Object.entries(options)) {
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return client.post('/import', form, headers);
}

/** In the order of their phones. */
export async function storedLeads(store: ClinicReader) {
  const leads = (await store.select('leads').select('doc').execute()).map(toLead);
  return leads.sort((one, other) => (one.phone ?? '').localeCompare(other.phone ?? ''));
}

/** A workbook from a writer that is not ours. */
export async function workbookOf(sheets: Record<string, unknown[][]>, { date1904 = false } = {}) {
  const book = new ExcelJS.Workbook();
  book.properties.date1904 = date1904;
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  return Buffer.from(await book.xlsx.writeBuffer());
}
