import type { Interaction, Lead, Reminder, StageMove, TrailStep } from '@clinic-crm/core/model';
import type { Removal } from '@clinic-crm/core/sync';

import type { SqlReader, SqlValue } from './sql';

/** Its `version` and `anchor` are those that an edit made from these values must send. */
export type VisibleLead = Lead & { anchor: string | null; pending: boolean };
export type VisibleInteraction = Interaction & { pending: boolean };
export type VisibleReminder = Reminder & { pending: boolean };

interface LeadRemoval {
  reason: Removal['reason'];
  into: string | null;
}

type Stored<Row, Encoded> = Omit<Row, keyof Encoded> & Encoded;
type LeadColumns = Stored<
  Omit<VisibleLead, 'deleted'>,
  {
    examIds: string;
    trail: string;
    pending: number;
    searchName: string;
    phoneTail: string | null;
    waiting: number;
  }
>;
type InteractionColumns = Stored<Interaction, { move: string | null; pendingKey: string | null }>;
type ReminderColumns = Stored<Reminder, { automatic: number; pending: number }>;

/** `clause` is the SQL that follows "FROM leads". */
export async function selectLeads(
  db: SqlReader,
  clause: string,
  params?: SqlValue[]
): Promise<VisibleLead[]> {
  const rows = await db.all<LeadColumns>(`SELECT leads.* FROM leads ${clause}`, params);
  return rows.map(({ searchName, phoneTail, waiting, ...row }) => ({
    ...row,
    examIds: JSON.parse(row.examIds) as string[],
    trail: JSON.parse(row.trail) as TrailStep[],
    deleted: false,
    pending: row.pending === 1,
  }));
}

export async function selectInteractions(
  db: SqlReader,
  clause: string,
  params?: SqlValue[]
): Promise<VisibleInteraction[]> {
  const rows = await db.all<InteractionColumns>(
    `SELECT interactions.* FROM interactions ${clause}`,
    params
  );
  return rows.map(({ pendingKey, ...row }) => ({
    ...row,
    move: row.move === null ? null : (JSON.parse(row.move) as StageMove),
    pending: pendingKey !== null,
  }));
}

export async function selectReminders(
  db: SqlReader,
  clause: string,
  params?: SqlValue[]
): Promise<VisibleReminder[]> {
  const rows = await db.all<ReminderColumns>(`SELECT reminders.* FROM reminders ${clause}`, params);
  return rows.map(row => ({ ...row, automatic: row.automatic === 1, pending: row.pending === 1 }));
}

export async function findLead(db: SqlReader, leadId: string): Promise<VisibleLead | null> {
  const [lead] = await selectLeads(db, 'WHERE id = ?', [leadId]);
  return lead ?? null;
}

export async function findRemoval(db: SqlReader, leadId: string): Promise<LeadRemoval | null> {
  const [removal] = await db.all<LeadRemoval>(
    'SELECT reason, mergedInto AS "into" FROM removedLeads WHERE id = ?',
    [leadId]
  );
  return removal ?? null;
}
