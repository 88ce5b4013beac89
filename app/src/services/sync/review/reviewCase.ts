import type { OutboxEntry, OutboxReader } from '../../replica/outbox';
import { IN_LIST, type SqlReader } from '../../replica/sql';
import { findLead, findRemoval, selectLeads, type VisibleLead } from '../../replica/visibleRows';

/** A refused command, with all that the member needs to decide on it. */
export interface ReviewCase {
  entry: OutboxEntry;
  /** Where it can still be applied: its own lead, or the one that this was merged into. */
  target: VisibleLead | null;
  /** The leads that it would duplicate. */
  matches: VisibleLead[];
  /** For a new lead, all that was added to it since. It is saved or discarded with the lead. */
  waiting: OutboxEntry[];
}

export async function readReviewCase(
  db: SqlReader,
  outbox: OutboxReader,
  key: string
): Promise<ReviewCase | null> {
  const entry = await outbox.find(key);
  if (entry?.state !== 'review') return null;
  const matchIds = JSON.stringify(entry.cause?.matchIds ?? []);
  return {
    entry,
    target: await findSuccessor(db, entry.command.leadId),
    matches: await selectLeads(db, `WHERE id ${IN_LIST} ORDER BY createdAt DESC`, [matchIds]),
    waiting: entry.command.type === 'createLead' ? await outbox.queuedAfter(entry) : [],
  };
}

async function findSuccessor(db: SqlReader, leadId: string): Promise<VisibleLead | null> {
  const into = (await findRemoval(db, leadId))?.into;
  return into ? findSuccessor(db, into) : findLead(db, leadId);
}
