import { randomUUID } from 'node:crypto';

import {
  IMPORT_LIMITS,
  isMappingComplete,
  mappingFor,
  planImport,
  readLeadRows,
  type ImportJob,
  type ImportOptions,
  type ImportPreview,
  type ReadRow,
} from '@clinic-crm/core/imports';
import { importLead } from '@clinic-crm/core/leads';
import type { Instant, Language } from '@clinic-crm/core/model';
import { phoneTail } from '@clinic-crm/core/phones';
import { refuseField } from '@clinic-crm/core/problems';

import type { ClinicReader, ClinicStore } from '../db/clinicStore';
import { leadsWithTails, saveOutcomes } from '../leads/leadStore';

import type { LeadFile } from './files';
import { loadJob, resultOf } from './jobs';

const EXAMPLE_LENGTH = 60;

export interface ImportRequest {
  file: LeadFile;
  options: ImportOptions;
  memberId: string;
  at: Instant;
  language: Language;
}

export async function previewImport(
  store: ClinicStore,
  { file, options, memberId, at, language }: ImportRequest
): Promise<ImportPreview> {
  const { table, sheets, sheet } = file;
  const mapping = mappingFor(table, options.mapping);
  const readable = isMappingComplete(mapping) ? table : { ...table, rows: [] };
  const context = { ...(await store.directory()), memberId, at };
  const { rows, ...questions } = readLeadRows(readable, mapping, options, context);
  const plan = await planAgainst(store, rows);
  return {
    ...resultOf(plan.drafts.length, plan, language),
    ...questions,
    sheets,
    sheet,
    mapping,
    columns: table.headers.map((header, column) => {
      const example = table.rows.find(({ cells }) => cells[column])?.cells[column] ?? '';
      return { header, example: example.slice(0, EXAMPLE_LENGTH) };
    }),
    rows: rows.slice(0, IMPORT_LIMITS.previewRows).map(({ shown }) => shown),
  };
}

/** One write: the whole file goes in, or none of it. */
export async function commitImport(
  store: ClinicStore,
  { file: { table }, options, memberId, at, language }: ImportRequest
): Promise<ImportJob> {
  const mapping = mappingFor(table, options.mapping);
  if (!isMappingComplete(mapping)) throw refuseField('mapping', 'mapping_incomplete');
  const read = (lists: Awaited<ReturnType<ClinicReader['directory']>>) =>
    readLeadRows(table, mapping, options, { ...lists, memberId, at }).rows;
  // Reading is the slow part, so it is done before the clinic's other writes have to wait.
  const directoryBefore = await store.directory();
  const rowsBefore = read(directoryBefore);

  return store.writeOnce({
    run: async tx => {
      const directory = await tx.directory();
      const plan = await planAgainst(
        tx,
        directory === directoryBefore ? rowsBefore : read(directory)
      );
      const context = { ...directory, memberId, at };
      await saveOutcomes(
        tx,
        plan.drafts.map(draft => importLead({ ...draft, id: randomUUID() }, context))
      );
      const job = { id: randomUUID(), memberId, at, createdCount: plan.drafts.length };
      await tx.insert('importJobs', [
        { ...job, skipped: JSON.stringify(plan.skipped), failed: JSON.stringify(plan.failed) },
      ]);
      if (job.createdCount > 0) tx.announce('lead:created');
      return { receipt: { id: job.id }, answer: await loadJob(tx, job.id, language) };
    },
    replay: (reader, { id }: { id: string }) => loadJob(reader, id, language),
  });
}

async function planAgainst(reader: ClinicReader, rows: ReadRow[]) {
  const tails = rows.flatMap(({ draft }) => (draft ? [phoneTail(draft.phone)] : []));
  return planImport(rows, await leadsWithTails(reader, tails));
}
