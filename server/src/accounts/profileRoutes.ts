import {
  changePasswordBody,
  confirmPasswordBody,
  profileBody,
  type MeAnswer,
  type ProfileInput,
} from '@clinic-crm/core/accounts';
import type { Membership } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';

import { memberRow } from '../clinics/members';
import type { ClinicWrite } from '../db/clinicStore';
import type { AccountsDb } from '../db/schema';
import { defineRoute, type Route } from '../http/route';
import { FLAG, objectShape, orNull, TEXT } from '../http/shapes';
import type { Services } from '../services';

import { deleteAccount } from './accountDeletion';
import { signedInAccount } from './accountRows';
import { endSessions, setPassword, unlinkIdentities } from './credentials';
import { confirmPassword } from './passwordChecks';
import { hashPassword } from './passwords';
import type { Session } from './sessions';
import type { Providers } from './social/providers';

const meShape = objectShape<MeAnswer>({
  membership: orNull(
    objectShape<Membership>({
      clinicId: TEXT,
      memberId: TEXT,
      role: TEXT,
      active: FLAG,
      subscriptionStatus: TEXT,
    })
  ),
  account: objectShape<MeAnswer['account']>({ email: TEXT, hasPassword: FLAG }),
});

async function describeMe(db: AccountsDb, { accountId, membership }: Session): Promise<MeAnswer> {
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow(() => new Refusal(401, 'unauthenticated'));
  return { membership, account: { email: account.email, hasPassword: !!account.passwordHash } };
}

/** Devices send their push token at every start, which should not wake the whole clinic. */
async function saveProfile(tx: ClinicWrite, memberId: string, input: ProfileInput): Promise<void> {
  const row = await memberRow(tx, memberId);
  const { name = row.name, pushToken = row.pushToken } = input;
  if (name === row.name && pushToken === row.pushToken) return;
  await tx.update('members', { name, pushToken }).where('id', '=', memberId).execute();
}

export const profileRoutes = (services: Services, providers: Providers): Route[] => [
  defineRoute({
    method: 'GET',
    url: '/me',
    summary: 'The signed-in account and its membership',
    access: 'session',
    answer: meShape,
    handle: ({ db, session }) => describeMe(db, session),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/me',
    summary: 'Change my name or push token',
    access: 'member',
    body: profileBody,
    answer: meShape,
    handle: async ({ store, caller, session, body }) => {
      await store.write(tx => saveProfile(tx, caller.memberId, body));
      return describeMe(store.accounts, session);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/change-password',
    summary: 'Change my password, and sign my other devices out',
    access: 'session',
    body: changePasswordBody,
    status: 204,
    handle: async ({ db, request, session, body }) => {
      const account = await signedInAccount(db, session.accountId);
      await confirmPassword({ db, request, now: services.now() }, account, body.currentPassword);
      const passwordHash = await hashPassword(body.password);
      const ended = await db.transaction().execute(async transaction => {
        await setPassword(transaction, { id: account.id, passwordHash });
        // Whoever knew the old password could have linked an identity of their own.
        if (account.passwordHash !== null) await unlinkIdentities(transaction, account.id);
        return endSessions(transaction, account.id, session.id);
      });
      for (const id of ended) services.sockets.cutSession(id);
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/auth/delete-account',
    summary: 'Delete my account',
    access: 'session',
    body: confirmPasswordBody,
    status: 204,
    handle: async ({ db, storeOf, request, session, body, language }) => {
      const account = await signedInAccount(db, session.accountId);
      await confirmPassword({ db, request, now: services.now() }, account, body.currentPassword);
      const identities = await deleteAccount({ db, storeOf }, account, language);
      if (account.memberId) services.sockets.cutMember(account.memberId);
      for (const { provider, refreshToken } of identities) {
        if (refreshToken === null) continue;
        await providers
          .get(provider)
          ?.revoke(refreshToken)
          .catch(() => services.log.warn({ provider }, 'The provider did not revoke a token'));
      }
    },
  }),
];
