import type { ImportJob, ImportPlan, ImportResult } from '@clinic-crm/core/imports';
import type { Language } from '@clinic-crm/core/model';
import { describeProblem } from '@clinic-crm/core/problems';

import type { ClinicReader } from '../db/clinicStore';
import type { Row } from '../db/schema';

const LISTED_JOBS = 10;

export function resultOf(
  createdCount: number,
  { skipped, failed }: Omit<ImportPlan, 'drafts'>,
  language: Language
): ImportResult {
  const errors = failed.map(({ row, line, ...problem }) => ({
    row,
    line,
    message: describeProblem(problem, language),
  }));
  return { createdCount, skippedCount: skipped.length, skipped, errors };
}

function toJob(row: Row<'importJobs'>, language: Language): ImportJob {
  const { id, clinicId, memberId, at } = row;
  const skipped = JSON.parse(row.skipped) as ImportPlan['skipped'];
  const failed = JSON.parse(row.failed) as ImportPlan['failed'];
  return {
    id,
    clinicId,
    memberId,
    at,
    ...resultOf(row.createdCount, { skipped, failed }, language),
  };
}

export async function loadJob(reader: ClinicReader, id: string, language: Language) {
  const query = reader.select('importJobs').selectAll().where('id', '=', id);
  return toJob(await query.executeTakeFirstOrThrow(), language);
}

export async function latestJobs(reader: ClinicReader, language: Language): Promise<ImportJob[]> {
  const query = reader.select('importJobs').selectAll().orderBy('at', 'desc').limit(LISTED_JOBS);
  return (await query.execute()).map(row => toJob(row, language));
}
