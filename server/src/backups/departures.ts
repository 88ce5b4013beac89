import { isLastAdmin } from '@clinic-crm/core/accounts';

import { deleteAccount } from '../accounts/accountDeletion';
import { findAccount } from '../accounts/accountRows';
import { resetAccess } from '../accounts/credentials';
import { changeMember } from '../clinics/members';
import type { Db, Row } from '../db/schema';
import type { Unscoped } from '../services';

export type MemberRow = Row<'members'>;

export const everyMember = (db: Db): Promise<MemberRow[]> =>
  db.selectFrom('members').selectAll().execute();

const hasDeletedAccount = ({ email }: MemberRow) => email === '';

/** Only losses count: a right that was granted since may be what the restore is meant to undo. */
function lossesOf(earlier: MemberRow, later: MemberRow) {
  return {
    ...(earlier.active > later.active && { active: false }),
    ...(earlier.role === 'admin' && later.role !== 'admin' && { role: later.role }),
  };
}

/**
 * Takes from a backup's members the access that they had lost by `latest`. A clinic's last admin
 * has to stay, and so loses the password instead. Returns the emails of those.
 */
export async function repeatDepartures(backup: Unscoped, latest: MemberRow[]): Promise<string[]> {
  const latestById = new Map(latest.map(member => [member.id, member]));
  const lockedAdmins: string[] = [];
  for (const earlier of await everyMember(backup.db)) {
    const { id, clinicId, accountId } = earlier;
    const later = latestById.get(id);
    const account = accountId && (await findAccount(backup.db, 'id', accountId));
    if (!later || !account) continue;
    const losses = lossesOf(earlier, later);
    if (Object.keys(losses).length === 0 && !hasDeletedAccount(later)) continue;

    const store = backup.storeOf(clinicId);
    if (isLastAdmin((await store.directory()).members, id)) {
      await resetAccess(store.accounts, { id: account.id, passwordHash: null });
      lockedAdmins.push(account.email);
    } else if (hasDeletedAccount(later)) {
      await deleteAccount(backup, account, 'en');
      // What stands for their name is in the language that they left in.
      const { name } = later;
      await store.write(tx => tx.update('members', { name }).where('id', '=', id).execute());
    } else {
      await store.write(tx => changeMember(tx, id, losses, id));
    }
  }
  return lockedAdmins;
}
