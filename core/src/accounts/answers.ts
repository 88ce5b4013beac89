import type { Instant, Lead, Membership, Role } from '../model';

export const SOCIAL_PROVIDERS = ['google', 'apple'] as const;
export type SocialProvider = (typeof SOCIAL_PROVIDERS)[number];

/** Every way of signing in ends with this. */
export interface TokenAnswer {
  token: string;
}

/** `GET /me`. A deactivated member has no membership. */
export interface MeAnswer {
  membership: Membership | null;
  account: { email: string; hasPassword: boolean };
}

/** An invite or password-reset link. The server keeps only its hash, so it is shown once. */
export interface SingleUseLink {
  code: string;
  url: string;
  expiresAt: Instant;
}

export interface PendingInvite {
  id: string;
  name: string;
  email: string;
  role: Role;
  expiresAt: Instant;
}

/** `GET /invites`. */
export interface InvitesAnswer {
  invites: PendingInvite[];
  /** Links name an address that opens only on the server's own machine. */
  linksAreLocal: boolean;
}

/** What the holder of an invite sees before accepting it. */
export interface InvitePreview {
  clinicName: string;
  email: string;
  role: Role;
  /** The email has an account from another clinic, so the invite needs that account's password. */
  hasAccount: boolean;
}

/** Enough to tell whose data a request is about. A deleted lead is held until its purge. */
export type HeldPerson = Pick<Lead, 'id' | 'name' | 'phone' | 'deleted' | 'createdAt'>;

export interface PeopleAnswer {
  people: HeldPerson[];
}
