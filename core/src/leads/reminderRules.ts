import type { Instant, Lead, Reminder, ReminderKind } from '../model';
import { DAY_MS, shiftInstant, zoneOf } from '../time';

import { commandRowId } from './ids';
import type { RuleContext } from './outcome';

export function newReminder(lead: Lead, id: string, kind: ReminderKind, dueAt: Instant): Reminder {
  return {
    id,
    clinicId: lead.clinicId,
    leadId: lead.id,
    memberId: lead.ownerId,
    kind,
    dueAt,
    status: 'open',
    notifiedAt: null,
    automatic: true,
  };
}

export const followUpFor = (lead: Lead, id: string): Reminder =>
  newReminder(lead, id, 'follow_up', shiftInstant(lead.createdAt, DAY_MS));

/** Due a day before the appointment; when that falls before today, due now. */
export function appointmentReminderFor(
  lead: Lead,
  id: string,
  scheduledAt: Instant,
  { at, clinic }: Pick<RuleContext, 'at' | 'clinic'>
): Reminder {
  const dayBefore = shiftInstant(scheduledAt, -DAY_MS);
  const isBeforeToday = zoneOf(clinic.timeZone).daysBetween(dayBefore, at) > 0;
  return newReminder(lead, id, 'appointment', isBeforeToday ? at : dayBefore);
}

/** The lead's reminders after a move: the old stage's automatic ones go, and the new stage's come. */
export function remindersAfterMove(
  lead: Lead,
  reminders: Reminder[],
  undo: boolean,
  context: RuleContext
): Reminder[] {
  const kept = reminders.filter(({ automatic, status }) => !automatic || status === 'done');
  // A finished lead stays with a deactivated owner, who would never see its next reminder.
  const hasOwner = context.members.some(member => member.id === lead.ownerId && member.active);
  const memberId = hasOwner ? lead.ownerId : context.memberId;
  const id = () => commandRowId(context, 'reminder');
  if (lead.stage === 'scheduled' && lead.scheduledAt !== null) {
    return [
      ...kept,
      { ...appointmentReminderFor(lead, id(), lead.scheduledAt, context), memberId },
    ];
  }
  const neverLeftNew = undo && lead.trail.length === 1 && lead.origin !== 'import';
  const followedUp = kept.some(({ automatic, kind }) => automatic && kind === 'follow_up');
  return neverLeftNew && !followedUp ? [...kept, { ...followUpFor(lead, id()), memberId }] : kept;
}

export function followOwner(reminders: Reminder[], ownerId: string): Reminder[] {
  return reminders.map(reminder =>
    reminder.status === 'open' && reminder.memberId !== ownerId
      ? { ...reminder, memberId: ownerId }
      : reminder
  );
}
