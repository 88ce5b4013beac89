import { memberChangesBody } from '@clinic-crm/core/accounts';
import { Refusal } from '@clinic-crm/core/problems';

import { linkShape } from '../accounts/links';
import { createResetLink } from '../accounts/passwordResets';
import { defineRoute, idParams, type RouteGroup } from '../http/route';
import { listOf, memberShape, objectShape } from '../http/shapes';

import { changeMember, memberRow } from './members';
import { writeTeam } from './teamWrites';

export const memberRoutes: RouteGroup = services => [
  defineRoute({
    method: 'GET',
    url: '/members',
    summary: 'List the team, deactivated members included',
    access: 'member',
    answer: objectShape({ members: listOf(memberShape) }),
    handle: async ({ store }) => ({ members: (await store.directory()).members }),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/members/:id',
    summary: "Change a member's role, deactivate or reactivate them, or hand their open leads over",
    access: 'admin',
    params: idParams,
    body: memberChangesBody,
    answer: objectShape({ member: memberShape }),
    handle: async ({ params, body, ...grant }) => {
      const member = await writeTeam(grant, tx =>
        changeMember(tx, params.id, body, grant.caller.memberId)
      );
      if (!member.active) services.sockets.cutMember(member.id);
      return { member };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/members/:id/password-reset',
    summary: "Make a single-use link that sets a member's password",
    access: 'admin',
    params: idParams,
    status: 201,
    answer: linkShape,
    handle: ({ params, ...grant }) =>
      writeTeam(grant, async tx => {
        const { accountId, active } = await memberRow(tx, params.id);
        if (accountId === null) throw new Refusal(409, 'account_gone');
        if (!active) throw new Refusal(409, 'member_deactivated');
        return createResetLink(tx.accounts, services, {
          accountId,
          issuedBy: grant.caller.accountId,
        });
      }),
  }),
];
