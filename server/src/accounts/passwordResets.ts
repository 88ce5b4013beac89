import { isActiveAdmin } from '@clinic-crm/core/accounts';
import type { Instant } from '@clinic-crm/core/model';

import type { ClinicReader } from '../db/clinicStore';
import type { AccountsDb } from '../db/schema';
import type { Services, Unscoped } from '../services';

import { findAccount, type Account } from './accountRows';
import { resetAccess } from './credentials';
import { deadLink, linkTo } from './links';
import { hashPassword } from './passwords';
import { ticketsIn, type Ticket } from './tickets';

/** An account has one reset link at a time. */
export async function createResetLink(db: AccountsDb, services: Services, reset: Ticket<'reset'>) {
  const ticket = await ticketsIn(db, services.now()).issue('reset', reset, reset.accountId);
  return linkTo(services.publicUrl(), 'reset', ticket);
}

/** An admin's link holds only while they are still the admin of an active member. */
async function mayReset(clinic: ClinicReader, adminId: string, { memberId }: Account) {
  const { members } = await clinic.directory();
  return (
    members.some(member => member.id === adminId && isActiveAdmin(member)) &&
    members.some(({ id, active }) => id === memberId && active)
  );
}

export async function redeemReset(
  { db, storeOf }: Unscoped,
  { code, password }: { code: string; password: string },
  now: Instant
): Promise<Account> {
  const reset = await ticketsIn(db, now).read('reset', code);
  const account = reset && (await findAccount(db, 'id', reset.accountId));
  if (!reset || !account) throw deadLink();
  const { issuedBy } = reset;
  const holds =
    issuedBy === null ||
    (account.clinicId !== null && (await mayReset(storeOf(account.clinicId), issuedBy, account)));
  if (!holds) throw deadLink();

  const changed = { ...account, passwordHash: await hashPassword(password) };
  await db.transaction().execute(async transaction => {
    if (!(await ticketsIn(transaction, now).take('reset', code))) throw deadLink();
    await resetAccess(transaction, changed);
  });
  return changed;
}
