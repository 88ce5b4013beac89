import type { Clinic, Exam, Instant, Interaction, Lead, Member, Reminder } from '../model';

/** A lead with all of its reminders, open and done. */
export interface LeadRows {
  lead: Lead;
  reminders: Reminder[];
}

/** What a rule wrote. Rows that it left alone are not listed; an untouched `lead` is the same object. */
export interface Outcome {
  lead: Lead;
  /** New history entries. */
  interactions: Interaction[];
  /** New and changed reminders. */
  reminders: Reminder[];
  removedReminderIds: string[];
}

/** The clinic's small tables, which rules check references against. */
export interface Directory {
  clinic: Pick<Clinic, 'id' | 'timeZone' | 'lossReasons'>;
  members: readonly Pick<Member, 'id' | 'role' | 'active' | 'createdAt'>[];
  exams: readonly Pick<Exam, 'id' | 'archived'>[];
}

export interface RuleContext extends Directory {
  /** The acting member. */
  memberId: string;
  /** The command's idempotency key; the ids of the rows that it makes derive from it. */
  key: string;
  /** When the member did it. The caller keeps it from being later than now. */
  at: Instant;
}

export const outcomeOf = (lead: Lead, written: Partial<Outcome> = {}): Outcome => ({
  lead,
  interactions: [],
  reminders: [],
  removedReminderIds: [],
  ...written,
});

/** The outcome of a rule that worked out the lead's whole list of reminders. */
export function withReminders(outcome: Outcome, before: Reminder[], after: Reminder[]): Outcome {
  const keptIds = new Set(after.map(({ id }) => id));
  return {
    ...outcome,
    reminders: after.filter(reminder => !before.includes(reminder)),
    removedReminderIds: before.map(({ id }) => id).filter(id => !keptIds.has(id)),
  };
}

/** The lead's rows once an outcome is stored. */
export function rowsAfter(before: LeadRows | undefined, outcome: Outcome): LeadRows {
  const replaced = new Set([
    ...outcome.removedReminderIds,
    ...outcome.reminders.map(({ id }) => id),
  ]);
  const kept = before?.reminders.filter(({ id }) => !replaced.has(id)) ?? [];
  return { lead: outcome.lead, reminders: [...kept, ...outcome.reminders] };
}
