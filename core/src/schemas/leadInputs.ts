import { array, object, type InferType } from 'yup';

import { LIMITS, LOGGED_TYPES, REMINDER_KINDS, REMINDER_STATUSES, SOURCES, STAGES } from '../model';

import {
  choiceField,
  countField,
  flagField,
  idField,
  instantField,
  nameField,
  phoneField,
  problem,
  textField,
} from './fields';

/** A lead's own fields, as the form and the API take them. */
export const leadFieldsSchema = object({
  name: nameField().required(),
  phone: phoneField().required(),
  source: choiceField(SOURCES),
  examIds: array(idField().required()).max(
    LIMITS.examsPerLead,
    problem('too_many', { max: LIMITS.examsPerLead })
  ),
  ownerId: idField(),
  notes: textField(LIMITS.notes),
});

export const leadChangesSchema = leadFieldsSchema.partial().shape({
  stage: choiceField(STAGES),
  lossReason: nameField(LIMITS.lossReason).nullable(),
  scheduledAt: instantField().nullable(),
  undoMove: flagField(),
});

export const interactionFieldsSchema = object({
  type: choiceField(LOGGED_TYPES).required(),
  text: textField(LIMITS.interactionText).default(''),
});

export const reminderFieldsSchema = object({
  kind: choiceField(REMINDER_KINDS).default('follow_up'),
  dueAt: instantField().required(),
  memberId: idField(),
});

export const reminderChangesSchema = object({
  dueAt: instantField(),
  status: choiceField(REMINDER_STATUSES),
});

export type LeadFields = InferType<typeof leadFieldsSchema>;
export type LeadChanges = Partial<InferType<typeof leadChangesSchema>>;
export type InteractionFields = InferType<typeof interactionFieldsSchema>;
export type ReminderFields = InferType<typeof reminderFieldsSchema>;
export type ReminderChanges = InferType<typeof reminderChangesSchema>;

const newRow = { id: idField(), at: instantField() };
const readVersion = { version: countField().required(), anchor: textField(100) };

export const createLeadBody = leadFieldsSchema.shape({ ...newRow, allowDuplicate: flagField() });
export const editLeadBody = leadChangesSchema.shape({
  ...readVersion,
  at: instantField(),
  allowDuplicate: flagField(),
});
export const deleteLeadQuery = object(readVersion).partial();
export const checkDuplicateBody = object({
  name: textField(LIMITS.name).default(''),
  phone: phoneField().required(),
});
export const logInteractionBody = interactionFieldsSchema.shape(newRow);
export const mergeLeadBody = object({ ...readVersion, fromLeadId: idField().required() });
export const addReminderBody = reminderFieldsSchema.shape({
  id: idField(),
  leadId: idField().required(),
});
