import type { ExportEntry, ExportLogPage } from '@clinic-crm/core/reports';
import type { Period } from '@clinic-crm/core/time';

import type { ClinicReader, ClinicWrite } from '../db/clinicStore';

const PAGE_SIZE = 50;

type Export = Pick<ExportEntry, 'memberId' | 'report' | 'format' | 'rows'> & Partial<Period>;

export function logExport(tx: ClinicWrite, entry: Export): Promise<void> {
  return tx.insert('exports', [{ ...entry, number: tx.seq, at: tx.now }]);
}

/** Newest first. */
export async function readExportLog(reader: ClinicReader, before?: number): Promise<ExportLogPage> {
  const all = reader.select('exports').selectAll().orderBy('number', 'desc');
  const older = before === undefined ? all : all.where('number', '<', before);
  const entries = await older.limit(PAGE_SIZE + 1).execute();
  return { entries: entries.slice(0, PAGE_SIZE), more: entries.length > PAGE_SIZE };
}
