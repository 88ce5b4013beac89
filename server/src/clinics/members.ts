import { isActiveAdmin, isLastAdmin, type MemberChanges } from '@clinic-crm/core/accounts';
import type { Member } from '@clinic-crm/core/model';
import { Refusal, refuseField } from '@clinic-crm/core/problems';

import { dropResetLinks } from '../accounts/credentials';
import type { ClinicReader, ClinicWrite } from '../db/clinicStore';
import { toFlag } from '../db/columns';
import { reassignOpenLeads } from '../leads/reassign';

import { toMember } from './directory';

export const memberRow = (reader: ClinicReader, id: string) =>
  reader
    .select('members')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal(404, 'not_found'));

/** `by` is the member who makes the change. */
export async function changeMember(
  tx: ClinicWrite,
  id: string,
  { reassignTo, ...changes }: MemberChanges,
  by: string
): Promise<Member> {
  const row = await memberRow(tx, id);
  const { members } = await tx.directory();
  const before = toMember(row);
  const member = { ...before, ...changes };
  if (isLastAdmin(members, id) && !isActiveAdmin(member)) throw new Refusal(409, 'last_admin');
  if (member.active && row.accountId === null) throw new Refusal(409, 'account_gone');

  if (reassignTo !== undefined) {
    if (reassignTo === id || !members.some(other => other.id === reassignTo && other.active)) {
      throw refuseField('reassignTo', 'member_unavailable');
    }
    await reassignOpenLeads(tx, { from: id, to: reassignTo, by });
  }
  const pushToken = member.active ? row.pushToken : null;
  await tx
    .update('members', { role: member.role, active: toFlag(member.active), pushToken })
    .where('id', '=', id)
    .execute();

  // Invites would otherwise let a former admin back in, or replace an active member's password.
  if (!isActiveAdmin(member)) await tx.delete('invites').where('invitedBy', '=', id).execute();
  if (member.active) await tx.delete('invites').where('email', '=', member.email).execute();
  const lostStanding = !member.active || (isActiveAdmin(before) && !isActiveAdmin(member));
  if (lostStanding && row.accountId !== null) await dropResetLinks(tx.accounts, row.accountId);
  return member;
}
