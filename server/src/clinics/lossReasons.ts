import { hasRepeats, type LossReasonEdit } from '@clinic-crm/core/accounts';
import { LIMITS } from '@clinic-crm/core/model';
import { Refusal, refuseField } from '@clinic-crm/core/problems';

import type { ClinicWrite } from '../db/clinicStore';

function edited(reasons: string[], { name, replaces }: LossReasonEdit): string[] {
  if (replaces === undefined) {
    if (name === undefined) throw refuseField('name', 'required');
    return [...reasons, name];
  }
  if (name === undefined) return reasons.filter(reason => reason !== replaces);
  if (!reasons.includes(replaces)) throw new Refusal(409, 'loss_reason_gone');
  return reasons.map(reason => (reason === replaces ? name : reason));
}

/** Edits the list as it stands now, so that another admin's change to it is kept. */
export async function editLossReasons(tx: ClinicWrite, edit: LossReasonEdit): Promise<void> {
  const reasons = edited((await tx.directory()).clinic.lossReasons, edit);
  const max = LIMITS.lossReasons;
  if (reasons.length === 0) throw new Refusal(409, 'loss_reasons_empty');
  if (reasons.length > max) throw refuseField('name', 'too_many', { max });
  if (hasRepeats(reasons)) throw refuseField('name', 'loss_reason_repeated');
  await tx.update('clinics', { lossReasons: JSON.stringify(reasons) }).execute();
}
