import type { Membership } from '@clinic-crm/core/model';

import type { Credential } from './storedSession';

export type SessionStatus = 'starting' | 'signedOut' | 'noMembership' | 'blocked' | 'ready';

/** What screens may know of the session: never its token. */
export interface SessionState {
  status: SessionStatus;
  serverUrl: string;
  membership: Membership | null;
}

export function statusOf(credential: Credential | null): SessionStatus {
  if (!credential) return 'signedOut';
  if (!credential.membership) return 'noMembership';
  return credential.membership.subscriptionStatus === 'active' ? 'ready' : 'blocked';
}

/** The credential after the server refused a call with this code; the same one if that says nothing. */
export function afterRefusal(credential: Credential, code: string | undefined): Credential | null {
  const { token, membership } = credential;
  if (code === 'unauthenticated') return null;
  if (code === 'no_membership') return { token, membership: null };
  if (code === 'subscription_inactive' && membership) {
    return { token, membership: { ...membership, subscriptionStatus: 'inactive' } };
  }
  return credential;
}
