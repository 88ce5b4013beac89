import type { Instant, Reminder } from '@clinic-crm/core/model';
import type { DueRange } from '@clinic-crm/core/reminders';

import type { SqlReader } from './sql';

export interface ListedReminder extends Pick<Reminder, 'id' | 'leadId' | 'kind' | 'dueAt'> {
  leadName: string;
  /** The appointment that the lead is waiting for, if any. */
  scheduledAt: Instant | null;
  pending: 0 | 1;
}

export function listOpenReminders(
  db: SqlReader,
  memberId: string,
  { start, end }: DueRange,
  { limit, latestFirst }: { limit: number; latestFirst: boolean }
): Promise<ListedReminder[]> {
  return db.all<ListedReminder>(
    `SELECT r.id, r.leadId, r.kind, r.dueAt, r.pending, l.name AS leadName,
       CASE l.stage WHEN 'scheduled' THEN l.scheduledAt END AS scheduledAt
     FROM reminders r JOIN leads l ON l.id = r.leadId
     WHERE r.status = 'open' AND r.memberId = ? AND r.dueAt >= ? AND r.dueAt < ?
     ORDER BY r.dueAt ${latestFirst ? 'DESC' : 'ASC'} LIMIT ?`,
    [memberId, start, end, limit]
  );
}

export async function countOpenReminders(
  db: SqlReader,
  memberId: string,
  { start, end }: DueRange
): Promise<number> {
  const [row] = await db.all<{ count: number }>(
    `SELECT count(*) AS count FROM reminders
     WHERE status = 'open' AND memberId = ? AND dueAt >= ? AND dueAt < ?`,
    [memberId, start, end]
  );
  return row?.count ?? 0;
}
