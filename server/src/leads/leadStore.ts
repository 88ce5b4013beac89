import type { LeadRows, Outcome } from '@clinic-crm/core/leads';
import type { Interaction, Lead, Reminder, StageMove } from '@clinic-crm/core/model';
import { isDuplicate, phoneTail } from '@clinic-crm/core/phones';

import { inChunks } from '../db/chunks';
import type { ClinicReader, ClinicWrite } from '../db/clinicStore';
import type { NewRow } from '../db/clinicWrite';
import { toFlag } from '../db/columns';
import { precompiled } from '../db/precompiled';
import type { Row } from '../db/schema';

import { lineRow } from './leadLines';

export const toLead = ({ doc }: Pick<Row<'leads'>, 'doc'>): Lead => JSON.parse(doc) as Lead;

export function toInteraction(row: Omit<Row<'interactions'>, 'seq'>): Interaction {
  const { id, clinicId, leadId, memberId, type, text, at } = row;
  const move = row.move === null ? null : (JSON.parse(row.move) as StageMove);
  return { id, clinicId, leadId, memberId, type, text, at, move };
}

export function toReminder(row: Omit<Row<'reminders'>, 'seq'>): Reminder {
  const { id, clinicId, leadId, memberId, kind, dueAt, status, notifiedAt } = row;
  const automatic = row.automatic === 1;
  return { id, clinicId, leadId, memberId, kind, dueAt, status, notifiedAt, automatic };
}

/** What a command knows of its one lead. */
interface CommandTrace {
  before?: Lead;
  editRun?: string | null;
}

function leadRow(lead: Lead, { before, editRun }: CommandTrace): NewRow<'leads'> {
  const { id, ownerId, stage, phone, deleted } = lead;
  const row: NewRow<'leads'> = {
    id,
    deleted: toFlag(deleted),
    ownerId,
    stage,
    doc: JSON.stringify(lead),
  };
  if (editRun !== undefined) row.editRun = editRun;
  // SQLite rewrites the index of any column that is set, even to the value that it had.
  if (phone !== before?.phone || deleted !== before.deleted) {
    row.phoneTail = phone === null || deleted ? null : phoneTail(phone);
  }
  return row;
}

const interactionRow = (interaction: Interaction): NewRow<'interactions'> => ({
  ...interaction,
  move: interaction.move && JSON.stringify(interaction.move),
});

const reminderRow = (reminder: Reminder): NewRow<'reminders'> => ({
  ...reminder,
  automatic: toFlag(reminder.automatic),
});

/** The leads with these ids that the server still holds, soft-deleted ones included. */
export async function leadsWithIds(reader: ClinicReader, ids: readonly string[]): Promise<Lead[]> {
  const rows = await inChunks(ids, chunk =>
    reader.select('leads').select('doc').where('id', 'in', chunk).execute()
  );
  return rows.map(toLead);
}

/** Undefined for a lead that is deleted, merged or erased. */
export async function findLead(reader: ClinicReader, id: string): Promise<Lead | undefined> {
  const [lead] = await leadsWithIds(reader, [id]);
  return lead?.deleted ? undefined : lead;
}

export async function interactionsWithIds(
  reader: ClinicReader,
  ids: readonly string[]
): Promise<Interaction[]> {
  const rows = await inChunks(ids, chunk =>
    reader.select('interactions').selectAll().where('id', 'in', chunk).execute()
  );
  return rows.map(toInteraction);
}

export async function remindersOf(
  reader: ClinicReader,
  leadIds: readonly string[]
): Promise<Reminder[]> {
  const rows = await inChunks(leadIds, chunk =>
    reader.select('reminders').selectAll().where('leadId', 'in', chunk).execute()
  );
  return rows.map(toReminder);
}

const leadWithReminders = precompiled((db, clinicId: string, id: string) =>
  db
    .selectFrom('leads as l')
    .leftJoin('reminders as r', join =>
      join.onRef('r.clinicId', '=', 'l.clinicId').onRef('r.leadId', '=', 'l.id')
    )
    .select(['l.doc', 'l.editRun'])
    .select(['r.id', 'r.clinicId', 'r.leadId', 'r.memberId', 'r.kind', 'r.dueAt', 'r.status'])
    .select(['r.notifiedAt', 'r.automatic'])
    .where('l.clinicId', '=', clinicId)
    .where('l.id', '=', id)
);

/** A lead that the server still holds, soft-deleted or not, in the one query that a write can afford. */
export async function loadStoredLead(
  reader: ClinicReader,
  id: string
): Promise<(LeadRows & Pick<Row<'leads'>, 'editRun'>) | undefined> {
  const rows = await reader.run(leadWithReminders, id);
  const [first] = rows;
  const joined = rows.filter(
    (row): row is typeof row & Omit<Row<'reminders'>, 'seq'> => row.id !== null
  );
  return (
    first && { lead: toLead(first), reminders: joined.map(toReminder), editRun: first.editRun }
  );
}

export async function loadLeadRows(
  reader: ClinicReader,
  id: string
): Promise<LeadRows | undefined> {
  const stored = await loadStoredLead(reader, id);
  return stored?.lead.deleted ? undefined : stored;
}

/** Which of these ids were a lead's that is now deleted, merged or erased. None may be used again. */
export async function removedLeadIds(
  reader: ClinicReader,
  ids: readonly string[]
): Promise<Set<string>> {
  const rows = await inChunks(ids, chunk =>
    reader
      .select('removals')
      .select('id')
      .where('type', '=', 'lead')
      .where('id', 'in', chunk)
      .execute()
  );
  return new Set(rows.map(({ id }) => id));
}

export async function leadsWithTails(
  reader: ClinicReader,
  tails: readonly string[]
): Promise<Lead[]> {
  const rows = await inChunks([...new Set(tails)], chunk =>
    reader.select('leads').select('doc').where('phoneTail', 'in', chunk).execute()
  );
  return rows.map(toLead);
}

const leadsWithTail = precompiled((db, clinicId: string, tail: string) =>
  db
    .selectFrom('leads')
    .select('doc')
    .where(eb => eb.and({ clinicId, phoneTail: tail }))
);

/** Newest first. */
export async function findDuplicates(
  reader: ClinicReader,
  person: Pick<Lead, 'name' | 'phone'>
): Promise<Lead[]> {
  if (person.phone === null) return [];
  const candidates = await reader.run(leadsWithTail, phoneTail(person.phone));
  return candidates
    .map(toLead)
    .filter(lead => isDuplicate(lead, person))
    .sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt));
}

const lastOfEach = <T extends { id: string }>(rows: T[]): T[] => [
  ...new Map(rows.map(row => [row.id, row])).values(),
];

/**
 * Stores any number of outcomes in a few statements. Where a row comes twice, the last one wins.
 * A `trace` goes with a single outcome. Without one, a lead's run of edits is left as it is.
 */
export async function saveOutcomes(
  tx: ClinicWrite,
  outcomes: readonly Outcome[],
  trace: CommandTrace = {}
): Promise<void> {
  const leads = lastOfEach(outcomes.map(({ lead }) => lead));
  const deletedIds = leads.filter(lead => lead.deleted).map(({ id }) => id);
  await inChunks(deletedIds, ids => tx.delete('leadLines').where('id', 'in', ids).execute());
  const removedIds = new Set(outcomes.flatMap(outcome => outcome.removedReminderIds));
  const reminders = lastOfEach(outcomes.flatMap(outcome => outcome.reminders));
  await inChunks([...removedIds], ids => tx.delete('reminders').where('id', 'in', ids).execute());
  await tx.upsertMany({
    leads: leads.map(lead => leadRow(lead, trace)),
    leadLines: leads.filter(lead => !lead.deleted).map(lineRow),
    interactions: lastOfEach(outcomes.flatMap(outcome => outcome.interactions)).map(interactionRow),
    reminders: reminders.filter(({ id }) => !removedIds.has(id)).map(reminderRow),
    removals: [...removedIds].map(id => ({ type: 'reminder', id, reason: 'deleted', into: null })),
  });
}

export function announceOutcome(
  tx: ClinicWrite,
  { lead, interactions }: Outcome,
  event: 'lead:created' | 'lead:changed'
): void {
  tx.announce(event, { leadId: lead.id });
  if (interactions.length > 0) tx.announce('interaction:added', { leadId: lead.id });
}
