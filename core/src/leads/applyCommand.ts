import type { Interaction, Lead, Member, Reminder } from '../model';
import { Refusal } from '../problems';
import type { LeadChanges } from '../schemas';

import type { CommandOf, LeadCommand } from './commands';
import { commandRowId } from './ids';
import { newLead, nextVersion, noteActivity, phoneColumns } from './leadRow';
import { outcomeOf, withReminders, type LeadRows, type Outcome, type RuleContext } from './outcome';
import { checkExams, checkMember } from './references';
import { followOwner, followUpFor, newReminder } from './reminderRules';
import { moveLead } from './stageMoves';

/**
 * Runs a member's command on the lead's current rows (undefined when there is no such lead), or
 * throws a `Refusal`. The server commits the outcome; the app shows it while the command is pending.
 * Checks that need other leads or other devices (duplicates, versions) are the caller's.
 */
export function applyCommand(
  rows: LeadRows | undefined,
  command: LeadCommand,
  context: RuleContext
): Outcome {
  if (command.type === 'createLead') {
    if (rows) throw new Refusal(409, 'id_taken');
    return createLead(command, context);
  }
  if (!rows || rows.lead.deleted) throw new Refusal(404, 'lead_not_found');

  switch (command.type) {
    case 'editLead':
      return editLead(rows, command.changes, context);
    case 'deleteLead':
      return deleteLead(rows, context);
    case 'logInteraction':
      return logInteraction(rows.lead, command, context);
    case 'addReminder':
      return addReminder(rows, command, context);
    case 'editReminder':
      return editReminder(rows, command);
    case 'deleteReminder':
      return outcomeOf(rows.lead, {
        removedReminderIds: [reminderIn(rows, command.reminderId).id],
      });
  }
}

export const mayDeleteLead = (
  lead: Pick<Lead, 'ownerId'>,
  member: Pick<Member, 'id' | 'role'>
): boolean => member.role === 'admin' || member.id === lead.ownerId;

function createLead({ leadId, fields }: CommandOf<'createLead'>, context: RuleContext): Outcome {
  const { clinic, memberId, at } = context;
  const ownerId = fields.ownerId ?? memberId;
  checkMember(context, 'ownerId', ownerId);
  checkExams(context, fields.examIds ?? []);
  const lead = newLead({
    ...fields,
    id: leadId,
    clinicId: clinic.id,
    ownerId,
    origin: 'form',
    createdAt: at,
    updatedBy: memberId,
  });
  return outcomeOf(lead, { reminders: [followUpFor(lead, commandRowId(context, 'reminder'))] });
}

function editLead(rows: LeadRows, changes: LeadChanges, context: RuleContext): Outcome {
  const edited = editFields(rows.lead, changes, context);
  const moved = moveLead({ ...rows, lead: edited }, changes, context);
  const { lead, reminders } = moved ?? { ...rows, lead: edited };
  if (lead === rows.lead) return outcomeOf(lead);

  return withReminders(
    outcomeOf(nextVersion(lead, context), { interactions: moved ? [moved.interaction] : [] }),
    rows.reminders,
    lead.ownerId === rows.lead.ownerId ? reminders : followOwner(reminders, lead.ownerId)
  );
}

function editFields(lead: Lead, changes: LeadChanges, context: RuleContext): Lead {
  const {
    name = lead.name,
    phone = lead.phone,
    source = lead.source,
    ownerId = lead.ownerId,
    notes = lead.notes,
  } = changes;
  const examIds = [...new Set(changes.examIds ?? lead.examIds)];
  if (ownerId !== lead.ownerId) checkMember(context, 'ownerId', ownerId);
  checkExams(context, examIds, lead.examIds);

  const isSame =
    name === lead.name &&
    phone === lead.phone &&
    source === lead.source &&
    ownerId === lead.ownerId &&
    notes === lead.notes &&
    examIds.join() === lead.examIds.join();
  return isSame ? lead : { ...lead, name, ...phoneColumns(phone), source, ownerId, notes, examIds };
}

function deleteLead({ lead, reminders }: LeadRows, context: RuleContext): Outcome {
  const member = context.members.find(({ id }) => id === context.memberId);
  if (!member || !mayDeleteLead(lead, member)) throw new Refusal(403, 'delete_not_allowed');
  return withReminders(outcomeOf(nextVersion({ ...lead, deleted: true }, context)), reminders, []);
}

function logInteraction(
  lead: Lead,
  { interactionId, fields }: CommandOf<'logInteraction'>,
  { memberId, at }: RuleContext
): Outcome {
  const interaction: Interaction = {
    id: interactionId,
    clinicId: lead.clinicId,
    leadId: lead.id,
    memberId,
    type: fields.type,
    text: fields.text,
    at,
    move: null,
  };
  return outcomeOf(noteActivity(lead, interaction), { interactions: [interaction] });
}

function addReminder(
  { lead, reminders }: LeadRows,
  { reminderId, fields }: CommandOf<'addReminder'>,
  context: RuleContext
): Outcome {
  if (reminders.some(({ id }) => id === reminderId)) throw new Refusal(409, 'id_taken');
  const memberId = fields.memberId ?? context.memberId;
  checkMember(context, 'memberId', memberId);
  const reminder = newReminder(lead, reminderId, fields.kind, fields.dueAt);
  return outcomeOf(lead, { reminders: [{ ...reminder, memberId, automatic: false }] });
}

function editReminder(rows: LeadRows, { reminderId, changes }: CommandOf<'editReminder'>): Outcome {
  const reminder = reminderIn(rows, reminderId);
  const { dueAt = reminder.dueAt, status = reminder.status } = changes;
  // A new time rings again.
  const notifiedAt = dueAt === reminder.dueAt ? reminder.notifiedAt : null;
  return outcomeOf(rows.lead, { reminders: [{ ...reminder, dueAt, status, notifiedAt }] });
}

function reminderIn({ reminders }: LeadRows, reminderId: string): Reminder {
  const reminder = reminders.find(({ id }) => id === reminderId);
  if (!reminder) throw new Refusal(404, 'reminder_not_found');
  return reminder;
}
