import { randomUUID } from 'node:crypto';

import { type InviteInput } from '@clinic-crm/core/accounts';
import type { Instant } from '@clinic-crm/core/model';
import { Refusal, refuseField } from '@clinic-crm/core/problems';
import { DAY_MS, shiftInstant } from '@clinic-crm/core/time';

import { createAccount } from '../clinics/founding';
import type { ClinicReader, ClinicWrite, StoreOf } from '../db/clinicStore';
import { codeOf } from '../db/faults';
import type { Db, Row } from '../db/schema';

import { findAccount, type Account } from './accountRows';
import { resetAccess, type Credentials } from './credentials';
import { deadLink } from './links';
import { hashToken, newToken } from './sessions';

const LIFETIME_MS = 7 * DAY_MS;

type Invite = Row<'invites'>;

export async function createInvite(tx: ClinicWrite, input: InviteInput, invitedBy: string) {
  const { members } = await tx.directory();
  if (members.some(({ email, active }) => active && email === input.email)) {
    throw refuseField('email', 'already_member');
  }
  await tx.delete('invites').where('email', '=', input.email).execute();
  const code = newToken();
  const expiresAt = shiftInstant(tx.now, LIFETIME_MS);
  await tx.insert('invites', [
    { ...input, id: randomUUID(), codeHash: hashToken(code), invitedBy, expiresAt },
  ]);
  return { code, expiresAt };
}

export const pendingInvites = (reader: ClinicReader, now: Instant) =>
  reader.select('invites').selectAll().where('expiresAt', '>', now).orderBy('expiresAt').execute();

export async function deleteExpiredInvites(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('invites').where('expiresAt', '<=', now).execute();
}

/** False when there was none. */
export async function dropInvite(tx: ClinicWrite, id: string): Promise<boolean> {
  const result = await tx.delete('invites').where('id', '=', id).executeTakeFirstOrThrow();
  return result.numDeletedRows > 0n;
}

interface FoundInvite {
  invite: Invite;
  /** The email's account, if it is another clinic's: only its own password can bring it here. */
  outsider: Account | undefined;
}

export async function findInvite(db: Db, code: string, now: Instant): Promise<FoundInvite> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('codeHash', '=', hashToken(code))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!invite) throw deadLink();
  const account = await findAccount(db, 'email', invite.email);
  return { invite, outsider: account?.clinicId === invite.clinicId ? undefined : account };
}

/** How the person will sign in: with an account that they proved is theirs, or afresh. */
type Claim = { proven: Account } | { passwordHash: string | null };

/** Frees an account from a clinic that has deactivated it, and only from such a one. */
async function release(storeOf: StoreOf, { id, clinicId }: Account): Promise<void> {
  if (clinicId === null) return;
  await storeOf(clinicId).write(async tx => {
    const { numUpdatedRows } = await tx
      .update('members', { accountId: null, pushToken: null })
      .where('accountId', '=', id)
      .where('active', '=', 0)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new Refusal(409, 'account_elsewhere');
  });
}

/** Someone who was on the team before comes back as the same member, with their history. */
async function admit(tx: ClinicWrite, { name, email, role }: Invite, claim: Claim) {
  const former = await tx
    .select('members')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const { passwordHash } = 'proven' in claim ? claim.proven : claim;
  const accountId = 'proven' in claim ? claim.proven.id : former?.accountId;
  const credentials = {
    id: accountId ?? (await createAccount(tx, email, passwordHash)),
    passwordHash,
  };
  await resetAccess(tx.accounts, credentials);

  const { id = randomUUID(), createdAt = tx.now } = former ?? {};
  await tx.upsert('members', [
    { id, accountId: credentials.id, name, email, role, active: 1, createdAt },
  ]);
  return credentials;
}

export async function acceptInvite(
  storeOf: StoreOf,
  invite: Invite,
  claim: Claim
): Promise<Credentials> {
  if ('proven' in claim) await release(storeOf, claim.proven);
  return storeOf(invite.clinicId).write(async tx => {
    if (!(await dropInvite(tx, invite.id))) throw deadLink();
    return admit(tx, invite, claim).catch((error: unknown) => {
      // Another clinic's invite was accepted for this account at the same moment.
      throw isUniqueViolation(error) ? new Refusal(409, 'account_elsewhere') : error;
    });
  });
}

const isUniqueViolation = (error: unknown) =>
  error instanceof Error && ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(codeOf(error));
