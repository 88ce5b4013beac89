import { commandRowId, type LeadCommand } from '@clinic-crm/core/leads';
import type { Instant } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import {
  leadChangesSchema,
  leadFieldsSchema,
  parseInput,
  type LeadChanges,
} from '@clinic-crm/core/schemas';

import type { ClinicDirectory } from '../../replica/copyState';
import type { OutboxEntry } from '../../replica/outbox';
import { runEntry } from '../../replica/overlay';
import { rebuildLeads, type ReplicaWrite } from '../../replica/replica';
import { findLead, type VisibleLead } from '../../replica/visibleRows';
import { SERVER_FAILED } from '../exchange';
import { onlyRemoves, queueCommand } from '../queueing';

import { repaired, type Replacements } from './repairs';

/** The cause of an edit that was typed for a duplicate, and now awaits the lead that already existed. */
export const TYPED_FOR_DUPLICATE = 'typed_for_duplicate';

export const NOTES_RETYPED = 'notes_retyped';

export const LEFT_UNSAVED = 'left_unsaved';

export type Decision =
  | { kind: 'discard' }
  /** `target` is the lead as the review sheet showed it. */
  | { kind: 'applyEdit'; target: VisibleLead; changes: LeadChanges }
  | { kind: 'deleteAnyway'; target: VisibleLead }
  /** Sends it again: to `leadId`, if its own lead was merged into that one. */
  | { kind: 'resend'; leadId?: string; allowDuplicate?: boolean; replacements?: Replacements }
  | { kind: 'useExisting'; leadId: string }
  /** For a lead that was deleted. */
  | { kind: 'recreate' };

interface Deciding {
  write: ReplicaWrite;
  entry: OutboxEntry;
  directory: ClinicDirectory;
  newId: () => string;
  now: Instant;
}

/** Carries out the member's choice on a command in review. */
export async function decide(deciding: Deciding, decision: Decision): Promise<void> {
  const otherLeadId = await carryOut(deciding, decision);
  const leadIds = new Set([deciding.entry.command.leadId, ...(otherLeadId ? [otherLeadId] : [])]);
  await rebuildLeads(deciding.write, [...leadIds]);
}

/** Returns the id of the lead that received the work, if any did. */
function carryOut(deciding: Deciding, decision: Decision): Promise<string | null> {
  switch (decision.kind) {
    case 'discard':
      return discard(deciding);
    case 'applyEdit':
      return applyEdit(deciding, decision.target, decision.changes);
    case 'deleteAnyway':
      return deleteAnyway(deciding, decision.target);
    case 'resend':
      return resend(deciding, decision);
    case 'useExisting':
      return handToExisting(deciding, decision.leadId);
    case 'recreate':
      return recreate(deciding);
  }
}

async function discard({ write: { outbox }, entry }: Deciding): Promise<null> {
  const dependents = entry.command.type === 'createLead' ? await outbox.queuedAfter(entry) : [];
  for (const each of [entry, ...dependents]) await outbox.remove(each);
  return null;
}

async function applyEdit(
  { write, entry, newId, now }: Deciding,
  target: VisibleLead,
  chosen: LeadChanges
): Promise<string> {
  const changes = parseInput(leadChangesSchema, chosen);
  await write.outbox.remove(entry);
  if (Object.keys(changes).length > 0) {
    const allowDuplicate = entry.command.type === 'editLead' && entry.command.allowDuplicate;
    const command = { type: 'editLead', leadId: target.id, changes, allowDuplicate } as const;
    await queueCommand(write, { key: newId(), command, opened: target, at: now });
  }
  return target.id;
}

async function deleteAnyway({ write, entry, newId, now }: Deciding, target: VisibleLead) {
  await write.outbox.remove(entry);
  await queueCommand(write, { key: newId(), command: entry.command, opened: target, at: now });
  return null;
}

async function resend(
  deciding: Deciding,
  { leadId, allowDuplicate, replacements }: Extract<Decision, { kind: 'resend' }>
): Promise<string> {
  const { write, entry, directory, newId } = deciding;
  if (entry.cause?.code === SERVER_FAILED) {
    // It may have been applied after all, which only the same request with the same key can tell.
    await write.outbox.update({ ...entry, state: 'queued', cause: undefined });
    return entry.command.leadId;
  }
  // A key keeps its refusal for ever.
  const key = newId();
  let command: LeadCommand = { ...entry.command, leadId: leadId ?? entry.command.leadId };
  if (command.type === 'createLead') {
    const fields = repaired(command.fields, directory, null, replacements);
    command = { ...command, fields: parseInput(leadFieldsSchema, fields) };
    await followNewKey(deciding, key);
  }
  if (allowDuplicate && (command.type === 'createLead' || command.type === 'editLead')) {
    command = { ...command, allowDuplicate };
  }
  await holdRetypedNotes(write, entry);
  command = withOwnReminder(command, entry, newId());
  await write.outbox.update({ ...entry, key, command, state: 'queued', cause: undefined });
  return command.leadId;
}

const notesIn = ({ command }: OutboxEntry) =>
  command.type === 'editLead' ? command.changes.notes : undefined;

/** Notes typed while these were off the screen would replace them, so they go to review. */
async function holdRetypedNotes({ outbox }: ReplicaWrite, entry: OutboxEntry) {
  let latest = notesIn(entry);
  if (latest === undefined) return;
  for (const later of await outbox.queuedAfter(entry)) {
    const typed = notesIn(later);
    if (typed === undefined) continue;
    if (later.opened?.notes === latest) latest = typed;
    else await outbox.update({ ...later, state: 'review', cause: { code: NOTES_RETYPED } });
  }
}

/** A reminder that has gone, or whose member has, comes back as one of mine. */
function withOwnReminder(command: LeadCommand, { cause }: OutboxEntry, id: string): LeadCommand {
  const { leadId } = command;
  if (command.type === 'addReminder' && cause?.code === 'member_unavailable') {
    return { ...command, fields: { ...command.fields, memberId: undefined } };
  }
  if (command.type === 'editReminder' && command.changes.dueAt) {
    const fields = { kind: 'follow_up', dueAt: command.changes.dueAt } as const;
    return { type: 'addReminder', leadId, reminderId: id, fields };
  }
  return command;
}

/** A new lead's follow-up takes its id from the key, so commands on that reminder must follow. */
async function followNewKey({ write, entry, directory }: Deciding, key: string): Promise<void> {
  const followUpId = (ofKey: string) =>
    commandRowId({ memberId: directory.me.id, key: ofKey }, 'reminder');
  for (const later of await write.outbox.queuedAfter(entry)) {
    if ('reminderId' in later.command && later.command.reminderId === followUpId(entry.key)) {
      const command = { ...later.command, reminderId: followUpId(key) };
      await write.outbox.update({ ...later, command });
    }
  }
}

/** History and reminders go to the existing lead. Fields and moves would overwrite it, so they ask. */
async function handToExisting(deciding: Deciding, leadId: string): Promise<string> {
  const { write, entry, directory, newId } = deciding;
  const { command } = entry;
  if (command.type !== 'createLead' || !(await findLead(write.tx, leadId))) {
    throw new Refusal(404, 'lead_not_found');
  }
  const cause = { code: TYPED_FOR_DUPLICATE };
  const ownReminderIds = new Set<string>();
  for (const later of await write.outbox.queuedAfter(entry)) {
    const moved = { ...later, command: { ...later.command, leadId } };
    if (moved.command.type === 'addReminder') ownReminderIds.add(moved.command.reminderId);
    const concernsOnlyTheDuplicate =
      moved.command.type === 'deleteLead' ||
      ('reminderId' in moved.command && !ownReminderIds.has(moved.command.reminderId));
    if (concernsOnlyTheDuplicate) await write.outbox.remove(later);
    else if (moved.command.type === 'editLead') {
      await write.outbox.update({ ...moved, state: 'review', cause });
    } else await write.outbox.update(moved);
  }

  const { name, phone, notes, examIds } = command.fields;
  if (!notes && !examIds?.length) {
    await write.outbox.remove(entry);
    return leadId;
  }
  const changes = { name, phone, ...(notes && { notes }), ...(examIds?.length && { examIds }) };
  const draft = runEntry(
    undefined,
    { ...entry, command: { ...command, fields: { name, phone } } },
    directory
  );
  await write.outbox.update({
    ...entry,
    key: newId(),
    command: { type: 'editLead', leadId, changes },
    opened: { ...draft.lead, anchor: null, pending: true },
    cause,
  });
  return leadId;
}

/** Enters the patient again as they were last seen, and queues all the work that was refused for them. */
async function recreate({ write, entry, directory, newId, now }: Deciding): Promise<string> {
  const { opened } = entry;
  if (!opened?.phone) throw new Refusal(404, 'lead_not_found');
  const { name, phone, source, examIds, ownerId, notes } = opened;
  const fields = repaired({ name, phone, source, examIds, ownerId, notes }, directory, null);
  const leadId = newId();
  const command = { type: 'createLead', leadId, fields } as const;
  await queueCommand(write, { key: newId(), command, opened: null, at: now });

  const newLead = await findLead(write.tx, leadId);
  for (const each of await write.outbox.unsettled()) {
    if (each.command.leadId !== entry.command.leadId || each.state !== 'review') continue;
    await write.outbox.remove(each);
    if (onlyRemoves(each.command)) continue;
    await write.outbox.add({
      key: newId(),
      state: 'queued',
      command: withOwnReminder({ ...each.command, leadId }, each, newId()),
      opened: newLead && { ...newLead, notes: each.opened?.notes ?? notes },
      at: each.command.type === 'logInteraction' ? each.at : now,
    });
  }
  const firstNotes = (await write.outbox.showing([leadId])).find(
    each => notesIn(each) !== undefined
  );
  if (firstNotes) await holdRetypedNotes(write, firstNotes);
  return leadId;
}
