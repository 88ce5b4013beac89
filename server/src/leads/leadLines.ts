import { isConvertedStage } from '@clinic-crm/core/leads';
import type { Instant, Lead } from '@clinic-crm/core/model';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { ClinicReader } from '../db/clinicStore';
import type { NewRow } from '../db/clinicWrite';
import type { Tables } from '../db/schema';

const msOf = (at: Instant | null) => (at === null ? null : Date.parse(at));

/** The stored form: a change here needs a migration that rewrites every line. */
const valuesOf = (lead: Lead) =>
  [
    lead.id,
    lead.name,
    lead.phone,
    lead.source,
    lead.examIds,
    lead.ownerId,
    lead.origin,
    lead.stage,
    Date.parse(lead.stageChangedAt),
    msOf(lead.scheduledAt),
    lead.lossReason,
    lead.trail.some(step => isConvertedStage(step.stage)),
    Date.parse(lead.createdAt),
    msOf(lead.lastContactAt),
    lead.notes,
  ] as const;

export const lineRow = (lead: Lead): NewRow<'leadLines'> => ({
  id: lead.id,
  createdAt: lead.createdAt,
  line: JSON.stringify(valuesOf(lead)),
});

type Line = ReturnType<typeof valuesOf>;

const toListedLead = (line: Line) => ({
  id: line[0],
  name: line[1],
  phone: line[2],
  source: line[3],
  examIds: line[4],
  ownerId: line[5],
  origin: line[6],
  stage: line[7],
  stageChangedMs: line[8],
  scheduledMs: line[9],
  lossReason: line[10],
  isConverted: line[11],
  createdMs: line[12],
  lastContactMs: line[13],
  notes: line[14],
});

export type ListedLead = ReturnType<typeof toListedLead>;

/** Oldest first. The lines come as one text, since a row each would take twice as long. */
export async function readLines(
  reader: ClinicReader,
  chosen: SelectQueryBuilder<Tables, 'leadLines', object>
): Promise<ListedLead[]> {
  const { lines } = await reader
    .selectFrom(chosen.select('line'))
    .select(sql<string | null>`string_agg(line, ',')`.as('lines'))
    .executeTakeFirstOrThrow();
  return (JSON.parse(`[${lines ?? ''}]`) as Line[])
    .map(toListedLead)
    .sort((one, other) => one.createdMs - other.createdMs || (one.id < other.id ? -1 : 1));
}
