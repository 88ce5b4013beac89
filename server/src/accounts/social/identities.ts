import type { SocialSignInInput } from '@clinic-crm/core/accounts';
import { Refusal } from '@clinic-crm/core/problems';

import type { StoreOf } from '../../db/clinicStore';
import type { Db } from '../../db/schema';
import { findAccount, type Account } from '../accountRows';
import type { Credentials } from '../credentials';
import { acceptInvite, findInvite } from '../invites';
import { requireCredentials, type Attempt } from '../passwordChecks';
import { hashToken } from '../sessions';
import { ticketsIn, type Ticket } from '../tickets';

const failed = () => new Refusal(400, 'social_failed');
const unlinked = () => new Refusal(409, 'identity_unlinked');

async function linkedAccount(db: Db, { provider, subject }: Ticket<'identity'>) {
  const link = await db
    .selectFrom('identities')
    .select('accountId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
  return link && findAccount(db, 'id', link.accountId);
}

/** `proven` is the account that the identity, or a password sent with it, has opened. */
async function joinByInvite(
  { db, now }: Attempt,
  storeOf: StoreOf,
  inviteCode: string,
  proven: Account | undefined
): Promise<Credentials> {
  const { invite, outsider } = await findInvite(db, inviteCode, now);
  if (proven && proven.email !== invite.email) throw new Refusal(409, 'invite_for_other');
  if (outsider && !proven) throw unlinked();
  return acceptInvite(storeOf, invite, proven ? { proven } : { passwordHash: null });
}

/**
 * The account for a one-time code. A new identity joins one through its password or an invite,
 * never through its email. Until then the code stays usable, so that the app can ask for those.
 */
export async function redeemIdentity(
  attempt: Attempt,
  storeOf: StoreOf,
  { code, verifier, email, password, inviteCode }: SocialSignInInput
): Promise<Credentials> {
  const { db, now } = attempt;
  const identity = await ticketsIn(db, now).read('identity', code);
  if (identity?.challenge !== hashToken(verifier)) throw failed();

  const proven =
    email && password
      ? await requireCredentials(attempt, { email, password })
      : await linkedAccount(db, identity);
  const account = inviteCode ? await joinByInvite(attempt, storeOf, inviteCode, proven) : proven;
  if (!account) throw unlinked();
  if (!(await ticketsIn(db, now).take('identity', code))) throw failed();

  const { provider, subject, refreshToken } = identity;
  const link = { accountId: account.id, refreshToken };
  await db
    .insertInto('identities')
    .values({ provider, subject, ...link })
    .onConflict(conflict => conflict.columns(['provider', 'subject']).doUpdateSet(link))
    .execute();
  return account;
}
