import type { Clinic, Instant, Lead } from '../model';
import { isDuplicate, phoneTail } from '../phones';
import { refuseField, type Problem } from '../problems';
import { zoneOf } from '../time';

import type {
  ColumnMapping,
  ImportOptions,
  ImportPreview,
  PreviewRow,
  RowPlace,
  SkippedRow,
} from './contract';
import { dateOrderOf } from './dateCells';
import { RowReader, type LeadDraft, type RowSettings } from './rowReader';
import type { LeadTable } from './table';
import { vocabularyOf, type ClinicLists } from './vocabulary';

export interface ImportContext extends ClinicLists {
  clinic: Pick<Clinic, 'lossReasons' | 'timeZone'>;
  memberId: string;
  at: Instant;
}

/** A row of the file: its lead, or why it has none. */
export interface ReadRow extends RowPlace {
  draft?: LeadDraft;
  problem?: Problem;
  shown: PreviewRow;
}

export interface ImportPlan {
  drafts: LeadDraft[];
  skipped: SkippedRow[];
  failed: (RowPlace & Problem)[];
}

export function readLeadRows(
  { headers, rows }: LeadTable,
  mapping: ColumnMapping,
  options: ImportOptions,
  context: ImportContext
): { rows: ReadRow[] } & Pick<ImportPreview, 'dateOrder' | 'lacksStage' | 'lacksDay'> {
  const zone = zoneOf(context.clinic.timeZone);
  const today = zone.dayOf(context.at);
  const { defaultDay = today, defaultStage = 'new' } = options;
  if (defaultDay > today) throw refuseField('defaultDay', 'day_in_future');

  const dateColumns = [...(mapping.createdAt ?? []), ...(mapping.scheduledAt ?? [])];
  const seenOrder = dateOrderOf(
    rows.flatMap(({ cells }) => dateColumns.map(column => cells[column] ?? ''))
  );
  const dateOrder = seenOrder && (options.dateOrder ?? seenOrder);
  const settings: RowSettings = {
    headers,
    mapping,
    zone,
    vocabulary: vocabularyOf(context),
    dateOrder: dateOrder ?? 'dayFirst',
    now: context.at,
    defaults: {
      ownerId: context.memberId,
      stage: defaultStage,
      createdAt: defaultDay === today ? context.at : zone.startOf(defaultDay),
    },
  };
  const readers = rows.map(({ line, cells }) => ({ line, reader: new RowReader(cells, settings) }));
  const read = readers.map(({ line, reader }, index) => readRow(reader, { row: index + 1, line }));
  const good = readers.filter(({ reader }) => !reader.problem);
  return {
    rows: read,
    dateOrder,
    lacksStage: good.some(({ reader }) => reader.lacksStage),
    lacksDay: good.some(({ reader }) => reader.lacksDay),
  };
}

function readRow(reader: RowReader, { row, line }: RowPlace): ReadRow {
  const draft = reader.read();
  const shown: PreviewRow = {
    row,
    line,
    name: draft?.name ?? reader.text('name'),
    phone: draft?.phone ?? reader.text('phone'),
    stage: draft?.stage,
    createdAt: draft?.createdAt,
    unmatched: draft ? reader.unmatched : [],
  };
  return { row, line, draft, problem: reader.problem, shown };
}

type KnownPerson = Pick<Lead, 'name' | 'phone'> & { line?: number };

/** Gives every row one fate. `existing` holds at least the leads that share a phone's tail with a row. */
export function planImport(
  rows: readonly ReadRow[],
  existing: readonly Pick<Lead, 'name' | 'phone'>[]
): ImportPlan {
  const byTail = new Map<string, KnownPerson[]>();
  const sameTail = (phone: string) => {
    const people = byTail.get(phoneTail(phone)) ?? [];
    byTail.set(phoneTail(phone), people);
    return people;
  };
  for (const { name, phone } of existing) if (phone !== null) sameTail(phone).push({ name, phone });

  const plan: ImportPlan = { drafts: [], skipped: [], failed: [] };
  for (const { row, line, draft, problem } of rows) {
    if (problem) plan.failed.push({ row, line, ...problem });
    if (!draft) continue;
    const people = sameTail(draft.phone);
    const twin = people.find(person => isDuplicate(person, draft));
    if (twin) {
      plan.skipped.push({ row, line, repeatsLine: twin.line });
    } else {
      plan.drafts.push(draft);
      people.push({ name: draft.name, phone: draft.phone, line });
    }
  }
  return plan;
}
