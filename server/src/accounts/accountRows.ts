import { Refusal } from '@clinic-crm/core/problems';

import type { Db } from '../db/schema';

/** An account with its one member, active or not. It has none for a moment while it changes clinics. */
export interface Account {
  id: string;
  email: string;
  passwordHash: string | null;
  clinicId: string | null;
  memberId: string | null;
}

export const findAccount = (
  db: Db,
  by: 'id' | 'email',
  value: string
): Promise<Account | undefined> =>
  db
    .selectFrom('accounts as a')
    .leftJoin('members as m', 'm.accountId', 'a.id')
    .select(['a.id', 'a.email', 'a.passwordHash', 'm.clinicId', 'm.id as memberId'])
    .where(`a.${by}`, '=', value)
    .executeTakeFirst();

export async function signedInAccount(db: Db, accountId: string): Promise<Account> {
  const account = await findAccount(db, 'id', accountId);
  if (!account) throw new Refusal(401, 'unauthenticated');
  return account;
}
