import type { Interaction, Lead, Reminder, StageMove } from '@clinic-crm/core/model';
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
type InteractionColumns = Stored<Interaction, { move: string | null; pendingKey: string | null }>;
type ReminderColumns = Stored<Reminder, { automatic: number; pending: number }>;

// prettier-ignore
export const LEAD_FIELDS: (keyof VisibleLead)[] = [
  'id', 'clinicId', 'name', 'phone', 'phoneNormalized', 'source', 'examIds', 'ownerId', 'stage',
  'stageChangedAt', 'scheduledAt', 'lossReason', 'notes', 'createdAt', 'updatedAt', 'updatedBy',
  'version', 'origin', 'trail', 'firstResponseAt', 'lastInboundAt', 'lastActionAt',
  'lastContactAt', 'lastMoveAt', 'lastMoveId', 'anchor', 'pending',
];

/** SQL for these fields as one cell of JSON, which leaves SQLite several times faster than many cells. */
export function leadAsJson(fields: readonly (keyof VisibleLead)[]): string {
  const isList = (field: string) => field === 'examIds' || field === 'trail';
  const pairs = fields.map(field => `'${field}', ${isList(field) ? `json(${field})` : field}`);
  return `json_object(${pairs.join(', ')})`;
}

const SELECT_LEADS = `SELECT ${leadAsJson(LEAD_FIELDS)} AS json FROM leads`;

/** `clause` is the SQL that follows "FROM leads". */
export async function selectLeads(
  db: SqlReader,
  clause: string,
  params?: SqlValue[]
): Promise<VisibleLead[]> {
  const rows = await db.all<{ json: string }>(`${SELECT_LEADS} ${clause}`, params);
  return rows.map(({ json }) => {
    const lead = JSON.parse(json) as Stored<VisibleLead, { pending: number }>;
    return { ...lead, deleted: false, pending: lead.pending === 1 };
  });
}

export async function selectInteractions(
  db: SqlReader,
  clause: string,
  params?: SqlValue[]
): Promise<VisibleInteraction[]> {
  const rows = await db.all<InteractionColumns>(
    `SELECT id, clinicId, leadId, memberId, type, text, at, move, pendingKey FROM interactions ${clause}`,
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
