import type { FileHandle } from 'node:fs/promises';

import type { Summary } from '@clinic-crm/core/dashboard';
import { sizeRefusal, type ReportFormat } from '@clinic-crm/core/reports';

import type { ClinicDirectory } from '../clinics/directory';
import type { ClinicReader } from '../db/clinicStore';
import { readWithTicket, type ReadTicket } from '../db/workerReads';

import type { ReportOrder } from './model/cover';
import { interactionsReport, leadsReport } from './model/lists';
import type { ListReport, ReportWriter } from './model/report';
import { summaryReport } from './model/summaryReport';
import { openScratchFile } from './scratchFile';
import { selectInteractions, selectLeads } from './selection';
import { writeCsv } from './writers/csv';
import { writeJson } from './writers/json';
import { writePrintLayout } from './writers/print/layout';
import { writeXlsx } from './writers/xlsx/workbook';

export type FileFormat = Exclude<ReportFormat, 'json'>;

export type ReportJob = { order: ReportOrder } & (
  | { task: 'count'; ticket: ReadTicket }
  | { task: 'list'; ticket: ReadTicket; format: ReportFormat }
  | { task: 'summary'; summary: Summary; directory: ClinicDirectory; format: FileFormat }
);

export interface JobResult {
  rows: number;
  /** Whole, and for the receiver to close. A count has none. */
  file?: FileHandle;
}

const WRITERS: Record<FileFormat, ReportWriter> = {
  csv: writeCsv,
  xlsx: writeXlsx,
  html: writePrintLayout,
};

/** Nothing is sent until the file is whole, so a failure midway reaches the client as an error. */
async function spool(pieces: AsyncIterable<string | Uint8Array>): Promise<FileHandle> {
  const file = await openScratchFile();
  try {
    // One piece goes to disk while the next is made.
    let written = Promise.resolve();
    for await (const piece of pieces) {
      await written;
      written = file.appendFile(piece);
      written.catch(() => undefined);
    }
    await written;
    return file;
  } catch (error) {
    await file.close();
    throw error;
  }
}

async function listReport(
  reader: ClinicReader,
  order: ReportOrder,
  keepsInstants: boolean,
  signal: AbortSignal
): Promise<ListReport> {
  const context = { order, directory: await reader.directory(), keepsInstants };
  const search = { ...order, reader, signal };
  return order.report === 'interactions'
    ? interactionsReport(await selectInteractions(search), context)
    : leadsReport(await selectLeads(search, order.segment), context);
}

/** A list is counted and read in one snapshot. */
export async function runJob(job: ReportJob, signal: AbortSignal): Promise<JobResult> {
  if (job.task === 'summary') {
    const report = summaryReport(job.summary, job.order, job.directory);
    return { rows: job.summary.created, file: await spool(WRITERS[job.format](report)) };
  }
  return readWithTicket(job.ticket, async reader => {
    const isJson = job.task === 'list' && job.format === 'json';
    const report = await listReport(reader, job.order, isJson, signal);
    const rows = report.rowCount;
    if (job.task === 'count') return { rows };

    const refusal = sizeRefusal(job.format, rows);
    if (refusal) throw refusal;
    const pieces = job.format === 'json' ? writeJson(report) : WRITERS[job.format](report);
    return { rows, file: await spool(pieces) };
  });
}
