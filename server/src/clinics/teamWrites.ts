import { isActiveAdmin } from '@clinic-crm/core/accounts';
import { Refusal } from '@clinic-crm/core/problems';

import type { ClinicWrite } from '../db/clinicStore';
import type { MemberGrant } from '../http/route';

/**
 * A write that gives someone access. A request is admitted before its body arrives, so the caller
 * is checked again under the clinic's lock: a removed admin could otherwise let themselves back in.
 */
export function writeTeam<Answer>(
  { store, caller }: MemberGrant,
  work: (tx: ClinicWrite) => Promise<Answer>
): Promise<Answer> {
  return store.write(async tx => {
    await tx.accounts
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .executeTakeFirstOrThrow(() => new Refusal(401, 'unauthenticated'));
    const { members } = await tx.directory();
    if (!members.some(member => member.id === caller.memberId && isActiveAdmin(member))) {
      throw new Refusal(403, 'admin_only');
    }
    return work(tx);
  });
}
