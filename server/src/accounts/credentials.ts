import type { TokenAnswer } from '@clinic-crm/core/accounts';
import { Refusal } from '@clinic-crm/core/problems';
import { DEVICE_HEADER } from '@clinic-crm/core/sync';

import type { AccountsDb } from '../db/schema';
import { idHeader } from '../http/access';
import { objectShape, TEXT } from '../http/shapes';

import { findAccount, type Account } from './accountRows';
import type { Attempt } from './passwordChecks';
import { hashToken, openSession } from './sessions';

export type Credentials = Pick<Account, 'id' | 'passwordHash'>;

export const tokenShape = objectShape<TokenAnswer>({ token: TEXT });

/** Signs out an account's devices but one, and gives their sessions' ids so that sockets can be cut. */
export async function endSessions(db: AccountsDb, accountId: string, keptId = '') {
  const ended = await db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('id', '!=', keptId)
    .returning('id')
    .execute();
  return ended.map(({ id }) => id);
}

/** Ends the reset link made for an account, and those that it made for others. */
export async function dropResetLinks(db: AccountsDb, accountId: string): Promise<void> {
  await db
    .deleteFrom('tickets')
    .where('kind', '=', 'reset')
    .where('facts', 'like', `%"${accountId}"%`)
    .execute();
}

export async function setPassword(db: AccountsDb, { id, passwordHash }: Credentials) {
  await db.updateTable('accounts').set({ passwordHash }).where('id', '=', id).execute();
  await dropResetLinks(db, id);
}

export async function unlinkIdentities(db: AccountsDb, accountId: string): Promise<void> {
  await db.deleteFrom('identities').where('accountId', '=', accountId).execute();
}

/** Leaves this password as the only way into an account, which may have been in other hands. */
export async function resetAccess(db: AccountsDb, credentials: Credentials): Promise<void> {
  await setPassword(db, credentials);
  await endSessions(db, credentials.id);
  await unlinkIdentities(db, credentials.id);
}

/** Opens a session in place of the one that the account had on this device. */
export async function signInAs(
  { db, request, now }: Attempt,
  account: Credentials,
  deviceName: string | undefined
): Promise<TokenAnswer> {
  const deviceId = idHeader(request, DEVICE_HEADER);
  const sessions = db.deleteFrom('sessions').where('accountId', '=', account.id);
  if (deviceId) await sessions.where('deviceId', '=', deviceId).execute();
  const token = await openSession(db, account.id, now, { id: deviceId, name: deviceName });

  // A reset that landed while the old password was being checked has missed this session, and
  // any identity that was linked on the way here.
  if ((await findAccount(db, 'id', account.id))?.passwordHash !== account.passwordHash) {
    await sessions.where('tokenHash', '=', hashToken(token)).execute();
    await unlinkIdentities(db, account.id);
    throw new Refusal(401, 'wrong_credentials');
  }
  return { token };
}
