import type {
  InteractionFields,
  LeadChanges,
  LeadFields,
  ReminderChanges,
  ReminderFields,
} from '../schemas';

/** What a member can do to one lead, online or not. Fields have already passed their schema. */
export type LeadCommand = { leadId: string } & (
  | { type: 'createLead'; fields: LeadFields; allowDuplicate?: boolean }
  | { type: 'editLead'; changes: LeadChanges; allowDuplicate?: boolean }
  | { type: 'deleteLead' }
  | { type: 'logInteraction'; interactionId: string; fields: InteractionFields }
  | { type: 'addReminder'; reminderId: string; fields: ReminderFields }
  | { type: 'editReminder'; reminderId: string; changes: ReminderChanges }
  | { type: 'deleteReminder'; reminderId: string }
);

export type CommandOf<T extends LeadCommand['type']> = Extract<LeadCommand, { type: T }>;
