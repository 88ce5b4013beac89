import type { Instant } from '@clinic-crm/core/model';

import type { AccountsDb, Db } from '../db/schema';
import type { Services } from '../services';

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

export async function redeemReset(
  db: Db,
  { code, password }: { code: string; password: string },
  now: Instant
): Promise<Account> {
  const reset = await ticketsIn(db, now).read('reset', code);
  const account = reset && (await findAccount(db, 'id', reset.accountId));
  if (!account) throw deadLink();

  const changed = { ...account, passwordHash: await hashPassword(password) };
  await db.transaction().execute(async transaction => {
    if (!(await ticketsIn(transaction, now).take('reset', code))) throw deadLink();
    await resetAccess(transaction, changed);
  });
  return changed;
}
