import { redeemLinkBody, signInBody } from '@clinic-crm/core/accounts';

import { defineRoute, type RouteGroup } from '../http/route';

import { signInAs, tokenShape } from './credentials';
import { requireCredentials } from './passwordChecks';
import { redeemReset } from './passwordResets';

export const signInRoutes: RouteGroup = ({ now, sockets }) => [
  defineRoute({
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in with email and password',
    access: 'public',
    body: signInBody,
    answer: tokenShape,
    handle: async ({ db, request, body }) => {
      const attempt = { db, request, now: now() };
      return signInAs(attempt, await requireCredentials(attempt, body), body.deviceName);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/logout',
    summary: 'End this session',
    access: 'session',
    status: 204,
    handle: async ({ db, session }) => {
      await db.deleteFrom('sessions').where('id', '=', session.id).execute();
      sockets.cutSession(session.id);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/reset-password',
    summary: 'Set a new password with a reset link, and sign in',
    access: 'public',
    body: redeemLinkBody,
    answer: tokenShape,
    handle: async ({ db, request, body }) => {
      const account = await redeemReset(db, body, now());
      if (account.memberId) sockets.cutMember(account.memberId);
      return signInAs({ db, request, now: now() }, account, body.deviceName);
    },
  }),
];
