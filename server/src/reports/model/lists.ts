import { namesFor } from '@clinic-crm/core/dashboard';
import { describeMove, TERMS } from '@clinic-crm/core/labels';
import type { Interaction } from '@clinic-crm/core/model';
import { formatPhone } from '@clinic-crm/core/phones';
import {
  COLUMN_TITLES,
  EXAM_SEPARATOR,
  INTERACTION_COLUMNS,
  LEAD_COLUMNS,
  type InteractionColumn,
  type LeadColumn,
  type ListColumn,
} from '@clinic-crm/core/reports';
import { toInstant, zoneOf } from '@clinic-crm/core/time';

import type { ClinicDirectory } from '../../clinics/directory';
import type { ListedLead } from '../../leads/leadLines';
import type { Patient, Selection } from '../selection';

import { coverOf, type ReportOrder } from './cover';
import type { Cell, CellKind, ListReport } from './report';
import { FILE_WORDS } from './words';

type Fields<Key extends ListColumn, T> = Record<Key, [kind: CellKind, read: (item: T) => Cell]>;

export interface ListContext {
  order: ReportOrder;
  directory: ClinicDirectory;
  /** For programs, times stay ISO 8601 in UTC. */
  keepsInstants: boolean;
}

function timeReader({ order, keepsInstants }: ListContext): (ms: number | null) => Cell {
  const write = keepsInstants ? toInstant : zoneOf(order.timeZone).toWall;
  return ms => (ms === null ? null : write(ms));
}

function listOf<Key extends ListColumn, T>(
  selection: Selection<T>,
  allKeys: readonly Key[],
  fields: Fields<Key, T>,
  { order, directory }: ListContext
): ListReport {
  const keys = allKeys.filter(key => order.columns?.includes(key) ?? true);
  const readers = keys.map(key => fields[key][1]);
  async function* batches() {
    for await (const page of selection.pages()) {
      yield page.map(item => readers.map(read => read(item)));
    }
  }
  return {
    kind: 'list',
    cover: coverOf(order, directory, selection.count),
    columns: keys.map(key => ({
      key,
      title: COLUMN_TITLES[order.language][key],
      kind: fields[key][0],
    })),
    rowCount: selection.count,
    batches: batches(),
  };
}

export function leadsReport(selection: Selection<ListedLead>, context: ListContext): ListReport {
  const { language, timeZone, now } = context.order;
  const terms = TERMS[language];
  const { yes, no } = FILE_WORDS[language];
  const names = namesFor(context.directory, language);
  const { daysBetween } = zoneOf(timeZone);
  const nowMs = Date.parse(now);
  const time = timeReader(context);

  const fields: Fields<LeadColumn, ListedLead> = {
    name: ['text', lead => lead.name],
    phone: ['phone', lead => formatPhone(lead.phone)],
    source: ['text', lead => terms.source[lead.source]],
    exams: ['text', lead => lead.examIds.map(names.exam).join(EXAM_SEPARATOR)],
    owner: ['text', lead => names.member(lead.ownerId)],
    stage: ['text', lead => terms.stage[lead.stage]],
    daysInStage: ['count', lead => Math.max(0, daysBetween(lead.stageChangedMs, nowMs))],
    appointment: ['moment', lead => time(lead.scheduledMs)],
    lossReason: ['text', lead => lead.lossReason],
    converted: ['text', lead => (lead.isConverted ? yes : no)],
    created: ['moment', lead => time(lead.createdMs)],
    lastContact: ['moment', lead => time(lead.lastContactMs)],
    notes: ['prose', lead => lead.notes],
  };
  return listOf(selection, LEAD_COLUMNS, fields, context);
}

interface HistoryItem {
  interaction: Interaction;
  patient: Patient;
}

export function interactionsReport(
  selection: Selection<HistoryItem>,
  context: ListContext
): ListReport {
  const { language, timeZone } = context.order;
  const names = namesFor(context.directory, language);
  const time = timeReader(context);

  const fields: Fields<InteractionColumn, HistoryItem> = {
    at: ['moment', ({ interaction }) => time(Date.parse(interaction.at))],
    lead: ['text', ({ patient }) => patient.name],
    phone: ['phone', ({ patient }) => formatPhone(patient.phone)],
    type: ['text', ({ interaction }) => TERMS[language].interaction[interaction.type]],
    member: ['text', ({ interaction: { memberId } }) => memberId && names.member(memberId)],
    text: [
      'prose',
      ({ interaction: { move, text } }) => (move ? describeMove(move, timeZone, language) : text),
    ],
  };
  return listOf(selection, INTERACTION_COLUMNS, fields, context);
}
