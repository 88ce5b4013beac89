import {
  inviteBody,
  linkCodeBody,
  redeemLinkBody,
  type InvitePreview,
  type InvitesAnswer,
  type PendingInvite,
} from '@clinic-crm/core/accounts';
import { Refusal, refuseField } from '@clinic-crm/core/problems';

import { writeTeam } from '../clinics/teamWrites';
import { defineRoute, idParams, type RouteGroup } from '../http/route';
import { FLAG, listOf, objectShape, TEXT } from '../http/shapes';

import type { Account } from './accountRows';
import { signInAs, tokenShape } from './credentials';
import { acceptInvite, createInvite, dropInvite, findInvite, pendingInvites } from './invites';
import { isLocalAddress, linkShape, linkTo } from './links';
import { accountByPassword, type Attempt } from './passwordChecks';
import { hashPassword } from './passwords';

const inviteShape = objectShape<PendingInvite>({
  id: TEXT,
  name: TEXT,
  email: TEXT,
  role: TEXT,
  expiresAt: TEXT,
});

/** The password is a new one, unless the invited email has another clinic's account. */
async function claimWith(attempt: Attempt, outsider: Account | undefined, password: string) {
  if (!outsider) return { passwordHash: await hashPassword(password) };
  const proven = await accountByPassword(attempt, { email: outsider.email, password });
  if (!proven) throw refuseField('password', 'account_password_needed');
  return { proven };
}

export const inviteRoutes: RouteGroup = ({ now, publicUrl }) => [
  defineRoute({
    method: 'POST',
    url: '/invites',
    summary: 'Make a single-use invite link, in place of any earlier one for that email',
    access: 'admin',
    body: inviteBody,
    status: 201,
    answer: linkShape,
    handle: async ({ body, ...grant }) =>
      linkTo(
        publicUrl(),
        'invite',
        await writeTeam(grant, tx => createInvite(tx, body, grant.caller.memberId))
      ),
  }),
  defineRoute({
    method: 'GET',
    url: '/invites',
    summary: 'List the invites that can still be accepted',
    access: 'admin',
    answer: objectShape<InvitesAnswer>({ invites: listOf(inviteShape), linksAreLocal: FLAG }),
    handle: async ({ store }): Promise<InvitesAnswer> => ({
      invites: await pendingInvites(store, now()),
      linksAreLocal: isLocalAddress(publicUrl()),
    }),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/invites/:id',
    summary: 'Cancel an invite',
    access: 'admin',
    params: idParams,
    status: 204,
    handle: ({ store, params }) =>
      store.write(async tx => {
        if (!(await dropInvite(tx, params.id))) throw new Refusal(404, 'not_found');
      }),
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/invite',
    summary: 'Read an invite without using it',
    access: 'public',
    body: linkCodeBody,
    answer: objectShape<InvitePreview>({
      clinicName: TEXT,
      email: TEXT,
      role: TEXT,
      hasAccount: FLAG,
    }),
    handle: async ({ db, storeOf, body }): Promise<InvitePreview> => {
      const { invite, outsider } = await findInvite(db, body.code, now());
      const { clinic } = await storeOf(invite.clinicId).directory();
      return { ...invite, clinicName: clinic.name, hasAccount: outsider !== undefined };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/accept-invite',
    summary: 'Join a clinic with an invite, and sign in',
    access: 'public',
    body: redeemLinkBody,
    answer: tokenShape,
    handle: async ({ db, storeOf, request, body }) => {
      const attempt = { db, request, now: now() };
      const { invite, outsider } = await findInvite(db, body.code, attempt.now);
      const claim = await claimWith(attempt, outsider, body.password);
      return signInAs(attempt, await acceptInvite(storeOf, invite, claim), body.deviceName);
    },
  }),
];
