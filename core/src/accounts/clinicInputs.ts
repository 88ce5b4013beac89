import { array, object, type InferType } from 'yup';

import { LIMITS, ROLES, SUBSCRIPTION_STATUSES } from '../model';
import { choiceField, flagField, idField, nameField, problem } from '../schemas';
import { foldText } from '../text';
import { isTimeZone } from '../time';

import { codeField, deviceFields, emailField, newPasswordField } from './accountInputs';

const timeZoneField = () =>
  nameField(64).test(
    'zone',
    problem('time_zone_unknown'),
    name => typeof name !== 'string' || isTimeZone(name)
  );

export const hasRepeats = (texts: unknown[]): boolean =>
  new Set(texts.map(text => (typeof text === 'string' ? foldText(text) : text))).size <
  texts.length;

const lossReasonField = () => nameField(LIMITS.lossReason).required();

export const lossReasonSchema = object({ name: lossReasonField() });

/** `name` alone adds a reason, `replaces` alone removes one, and both rename it. */
export const lossReasonEditBody = object({
  name: nameField(LIMITS.lossReason),
  replaces: nameField(LIMITS.lossReason),
});

export const newClinicBody = object({
  name: nameField().required(),
  timeZone: timeZoneField(),
  admin: object({
    name: nameField().required(),
    email: emailField().required(),
    password: newPasswordField().required(),
  }).required(),
});

export const firstClinicBody = newClinicBody.shape({
  code: codeField().required(),
  ...deviceFields,
});

export const subscriptionBody = object({
  subscriptionStatus: choiceField(SUBSCRIPTION_STATUSES).required(),
});

export const clinicChangesBody = object({
  name: nameField(),
  timeZone: timeZoneField(),
  lossReasons: array(lossReasonField())
    .min(1, problem('loss_reasons_empty'))
    .max(LIMITS.lossReasons, problem('too_many', { max: LIMITS.lossReasons }))
    .test('distinct', problem('loss_reason_repeated'), list => !list || !hasRepeats(list)),
});

export const inviteBody = object({
  name: nameField().required(),
  email: emailField().required(),
  role: choiceField(ROLES).required(),
});

export const accountEmailBody = inviteBody.pick(['email']);

export const memberChangesBody = object({
  active: flagField(),
  role: choiceField(ROLES),
  /** Who takes the open leads and reminders of a member being deactivated. */
  reassignTo: idField(),
});

/** Words of a name, digits of a phone, or both. */
export const personSearchBody = object({ text: nameField(LIMITS.name).required() });

export const newExamBody = object({ name: nameField(LIMITS.examName).required() });

export const examChangesBody = object({ name: nameField(LIMITS.examName), archived: flagField() });

export type NewClinicInput = InferType<typeof newClinicBody>;
export type FirstClinicInput = InferType<typeof firstClinicBody>;
export type ClinicChanges = Partial<InferType<typeof clinicChangesBody>>;
export type LossReasonEdit = Partial<InferType<typeof lossReasonEditBody>>;
export type InviteInput = InferType<typeof inviteBody>;
export type MemberChanges = Partial<InferType<typeof memberChangesBody>>;
export type ExamChanges = Partial<InferType<typeof examChangesBody>>;
