import { object, type InferType } from 'yup';

import { LIMITS } from '../model';
import { choiceField, nameField, problem, stringField, textField } from '../schemas';

import { SOCIAL_PROVIDERS } from './answers';
import { codeIn } from './links';

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const;

export const emailField = () =>
  textField(LIMITS.email)
    .transform((value: unknown) => (typeof value === 'string' ? value.toLowerCase() : value))
    .email(problem('email_invalid'));

/** Exactly as typed: spaces count. */
const passwordField = () =>
  stringField().max(PASSWORD_LENGTH.max, problem('too_long', { max: PASSWORD_LENGTH.max }));

export const newPasswordField = () =>
  passwordField().min(
    PASSWORD_LENGTH.min,
    problem('password_too_short', { min: PASSWORD_LENGTH.min })
  );

/** A single-use code, or the whole link that carries it. */
export const codeField = () =>
  textField(2000).transform((value: unknown) =>
    typeof value === 'string' ? codeIn(value) : value
  );

/** What the list of signed-in devices calls the new session. */
export const deviceFields = { deviceName: nameField(100) };

export const signInBody = object({
  email: emailField().required(),
  password: passwordField().required(),
  ...deviceFields,
});

export const linkCodeBody = object({ code: codeField().required() });

/** Accepts an invite, or uses a password-reset link. */
export const redeemLinkBody = linkCodeBody.shape({
  password: newPasswordField().required(),
  ...deviceFields,
});

export const profileBody = object({ name: nameField(), pushToken: textField(4096).nullable() });

/** An account made through a social provider has no password to confirm with. */
export const confirmPasswordBody = object({ currentPassword: passwordField() });

export const changePasswordBody = confirmPasswordBody.shape({
  password: newPasswordField().required(),
});

export const socialStartQuery = object({
  provider: choiceField(SOCIAL_PROVIDERS).required(),
  /** The SHA-256 of the app's verifier, in hex. */
  challenge: stringField()
    .required()
    .matches(/^[0-9a-f]{64}$/),
  /** Where the browser goes afterwards: to the web build, or back into the phone app. */
  client: choiceField(['web', 'phone']).required(),
});

/** A new identity must come with its account's email and password, or with an invite. */
export const socialSignInBody = linkCodeBody.shape({
  verifier: textField(200).required(),
  email: emailField(),
  password: passwordField(),
  inviteCode: codeField(),
  ...deviceFields,
});

export type SignInInput = InferType<typeof signInBody>;
export type RedeemLinkInput = InferType<typeof redeemLinkBody>;
export type ProfileInput = InferType<typeof profileBody>;
export type ChangePasswordInput = InferType<typeof changePasswordBody>;
export type SocialStartInput = InferType<typeof socialStartQuery>;
export type SocialSignInInput = InferType<typeof socialSignInBody>;
