import type {
  Clinic,
  Exam,
  Instant,
  Interaction,
  Lead,
  Member,
  Reminder,
} from '@clinic-crm/core/model';

import type { ClinicReader } from '../db/clinicStore';
import {
  interactionShape,
  leadShape,
  listOf,
  mapOf,
  objectShape,
  orNull,
  reminderShape,
  TEXT,
} from '../http/shapes';
import { PATIENT_TABLES } from '../leads/deletion';
import { remindersOf, toInteraction } from '../leads/leadStore';
import { mergedInto } from '../leads/merge';
import { leadTables } from '../leads/tables';

import { heldLead } from './people';

interface PersonalData {
  exportedAt: Instant;
  clinic: Pick<Clinic, 'id' | 'name'>;
  lead: Lead;
  interactions: Interaction[];
  reminders: Reminder[];
  /** The names behind the ids in the rows above. */
  exams: Pick<Exam, 'id' | 'name'>[];
  members: Pick<Member, 'id' | 'name'>[];
  mergedLeadIds: string[];
  /** Rows that other subjects hold on this person, such as WhatsApp ids, by table. */
  otherRecords: Record<string, object[]>;
}

const named = objectShape({ id: TEXT, name: TEXT });

export const personalDataShape = objectShape<PersonalData>({
  exportedAt: TEXT,
  clinic: named,
  lead: leadShape,
  interactions: listOf(interactionShape),
  reminders: listOf(reminderShape),
  exams: listOf(named),
  members: listOf(named),
  mergedLeadIds: listOf(TEXT),
  otherRecords: mapOf(listOf(mapOf(orNull(TEXT)))),
});

async function otherRecords(reader: ClinicReader, leadId: string) {
  const records: PersonalData['otherRecords'] = {};
  for (const table of PATIENT_TABLES.filter(name => !(name in leadTables))) {
    records[table] = await reader.select(table).selectAll().where('leadId', '=', leadId).execute();
  }
  return records;
}

/** Everything held on one person. */
export async function personalDataOf(
  reader: ClinicReader,
  leadId: string,
  exportedAt: Instant
): Promise<PersonalData> {
  const lead = await heldLead(reader, leadId);
  const { clinic, members, exams } = await reader.directory();
  const history = await reader
    .select('interactions')
    .selectAll()
    .where('leadId', '=', leadId)
    .execute();
  const reminders = await remindersOf(reader, [leadId]);
  const memberIds = new Set([
    lead.ownerId,
    lead.updatedBy,
    ...[...history, ...reminders].map(row => row.memberId),
  ]);
  return {
    exportedAt,
    clinic,
    lead,
    interactions: history
      .map(toInteraction)
      .sort((one, other) => Date.parse(one.at) - Date.parse(other.at)),
    reminders,
    exams: exams.filter(({ id }) => lead.examIds.includes(id)),
    members: members.filter(({ id }) => memberIds.has(id)),
    mergedLeadIds: await mergedInto(reader, leadId),
    otherRecords: await otherRecords(reader, leadId),
  };
}
