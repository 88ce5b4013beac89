import type { LeadCommand } from '@clinic-crm/core/leads';
import { Refusal, refuseField } from '@clinic-crm/core/problems';
import type { ErrorAnswer } from '@clinic-crm/core/sync';

import { OF_LEADS } from '../replica/leadNumbers';
import type { NewEntry, OutboxEntry, ReviewCause } from '../replica/outbox';
import { readStoredRows, runEntry } from '../replica/overlay';
import { rebuildLeads, type ReplicaWrite } from '../replica/replica';
import type { SqlReader } from '../replica/sql';
import { findRemoval, selectInteractions, type VisibleLead } from '../replica/visibleRows';

import { asksForMove } from './changedFields';

/** Its whole aim is met when its target has gone, so that refusal needs no review. */
export const onlyRemoves = (command: LeadCommand) =>
  command.type === 'deleteLead' ||
  command.type === 'deleteReminder' ||
  (command.type === 'editReminder' && command.changes.status === 'done');

/**
 * Puts a command in the outbox and shows it, or throws the rule's refusal while the form is still
 * open. What was typed for a lead that has just been deleted or merged goes to review.
 */
export async function queueCommand(
  write: ReplicaWrite,
  draft: Omit<NewEntry, 'state'>
): Promise<NewEntry['state']> {
  const { tx, outbox, state } = write;
  const { command } = draft;
  const [stored] = await readStoredRows(tx, [command.leadId]);
  const rows = stored?.lead ? { lead: stored.lead, reminders: stored.reminders } : undefined;
  const entry: NewEntry = { ...draft, opened: draft.opened ?? rows?.lead ?? null, state: 'queued' };

  if (rows ?? command.type === 'createLead') {
    if (rows) await checkUndo(tx, entry, rows.lead);
    if (state.directory) runEntry(rows, entry, state.directory);
  } else {
    const removal = await findRemoval(tx, command.leadId);
    if (removal && (removal.reason === 'erased' || onlyRemoves(command))) {
      throw new Refusal(404, 'lead_not_found');
    }
    if (removal) Object.assign(entry, { state: 'review', cause: { code: 'lead_not_found' } });
  }
  await outbox.add(entry);
  await rebuildLeads(write, [command.leadId]);
  return entry.state;
}

/** The toast's Undo outlives a move that was refused, and must not take back the move before it. */
async function checkUndo(db: SqlReader, { command, opened }: NewEntry, lead: VisibleLead) {
  const isUndo = command.type === 'editLead' && command.changes.undoMove;
  if (!isUndo || !opened?.pending || opened.lastMoveId === lead.lastMoveId) return;
  const [move] = await selectInteractions(db, `WHERE ${OF_LEADS} AND id = ?`, [
    JSON.stringify([lead.id]),
    opened.lastMoveId,
  ]);
  if (!move) throw refuseField('undoMove', 'nothing_to_undo');
}

export function causeOf({ error, lead, matches }: ErrorAnswer): ReviewCause {
  return {
    code: error.code,
    message: error.message,
    fields: error.fields && Object.keys(error.fields),
    changedBy: lead?.updatedBy,
    changedAt: lead?.updatedAt,
    matchIds: matches?.map(({ id }) => id),
  };
}

/** Takes a refused command off the screens and keeps it for the member. Says whether it was kept. */
export async function setAside(
  write: ReplicaWrite,
  entry: OutboxEntry,
  cause: ReviewCause
): Promise<boolean> {
  const { command } = entry;
  const isMoot = cause.code.endsWith('_not_found') && onlyRemoves(command);
  await write.outbox.update(
    isMoot ? { ...entry, state: 'sent' } : { ...entry, state: 'review', cause }
  );
  if (command.type === 'editLead' && asksForMove(command.changes)) await holdUndo(write, entry);
  await rebuildLeads(write, [command.leadId]);
  return !isMoot;
}

/** An undo of a move that never happened would take back the move before it. */
async function holdUndo({ outbox }: ReplicaWrite, refusedMove: OutboxEntry): Promise<void> {
  for (const later of await outbox.queuedAfter(refusedMove)) {
    if (later.command.type === 'editLead' && later.command.changes.undoMove) {
      await outbox.update({ ...later, state: 'review', cause: { code: 'nothing_to_undo' } });
    }
  }
}
