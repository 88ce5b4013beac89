import type { Instant, Membership } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import { DEVICE_HEADER, KEY_HEADER } from '@clinic-crm/core/sync';
import type { FastifyRequest } from 'fastify';

import { findSession, type Session } from '../accounts/sessions';
import type { Db } from '../db/schema';
import type { Services, Unscoped } from '../services';

import type { Access, Grants, MemberGrant } from './route';
import { isSameSecret } from './secrets';

const MAX_HEADER_LENGTH = 200;

const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** An optional header that is stored or compared, such as an id. */
export function idHeader(request: FastifyRequest, name: string): string | undefined {
  const value = request.headers[name];
  if (value === undefined) return undefined;
  if (typeof value === 'string' && value.length <= MAX_HEADER_LENGTH && /^[ -~]+$/.test(value)) {
    return value;
  }
  throw new Refusal(400, 'invalid_header', { details: { name, max: MAX_HEADER_LENGTH } });
}

export async function requireSession(db: Db, token: unknown, now: Instant): Promise<Session> {
  const session = typeof token === 'string' ? await findSession(db, token, now) : undefined;
  if (!session) throw new Refusal(401, 'unauthenticated');
  return session;
}

/** The membership that opens a clinic's data, to requests and sockets alike. */
export function requireMembership({ membership }: Session): Membership {
  if (!membership?.active) throw new Refusal(403, 'no_membership');
  if (membership.subscriptionStatus !== 'active') throw new Refusal(402, 'subscription_inactive');
  return membership;
}

function requireOperator(token: string | undefined, operatorToken: string): void {
  if (!isSameSecret(token, operatorToken)) throw new Refusal(401, 'unauthenticated');
}

function memberGrant(request: FastifyRequest, session: Session, unscoped: Unscoped): MemberGrant {
  const { clinicId, memberId, role } = requireMembership(session);
  const key = idHeader(request, KEY_HEADER);
  const deviceId = idHeader(request, DEVICE_HEADER);
  const action = `${request.method} ${request.url.replace(/\?.*/, '')}`;
  return {
    store: unscoped.storeOf(clinicId, { memberId, key, action }),
    caller: {
      sessionId: session.id,
      accountId: session.accountId,
      clinicId,
      memberId,
      role,
      deviceId,
    },
    session,
    key,
  };
}

/** Checks who is asking, and returns what their handler may use. */
export async function admit(
  request: FastifyRequest,
  access: Access,
  { settings, now }: Services,
  unscoped: Unscoped
): Promise<Grants[Access]> {
  if (access === 'operator') requireOperator(bearerToken(request), settings.operatorToken);
  if (access === 'operator' || access === 'public') return unscoped;

  const session = await requireSession(unscoped.db, bearerToken(request), now());
  if (access === 'session') return { ...unscoped, session };

  const grant = memberGrant(request, session, unscoped);
  if (access === 'admin' && grant.caller.role !== 'admin') throw new Refusal(403, 'admin_only');
  return grant;
}
