import type { Lead } from '@clinic-crm/core/model';
import type { LeadChanges } from '@clinic-crm/core/schemas';

import type { ClinicDirectory } from '../../replica/copyState';

/** The member's picks for an owner or a loss reason that is no longer on offer. */
export interface Replacements {
  ownerId?: string;
  lossReason?: string;
}

/** What these values name that the clinic has since withdrawn. A lead may keep what it already has. */
export function withdrawnIn(values: LeadChanges, directory: ClinicDirectory, lead: Lead | null) {
  const { ownerId, lossReason, examIds = [] } = values;
  const { members, exams, clinic } = directory;
  const isExamOnOffer = (examId: string) =>
    exams.some(({ id, archived }) => id === examId && !archived);
  return {
    owner: ownerId !== undefined && !members.some(({ id, active }) => id === ownerId && active),
    lossReason: Boolean(lossReason) && !clinic.lossReasons.includes(lossReason ?? ''),
    examIds: examIds.filter(id => !isExamOnOffer(id) && !lead?.examIds.includes(id)),
  };
}

/** The same values without what was withdrawn. The owner falls to me unless another is picked. */
export function repaired<Values extends LeadChanges>(
  values: Values,
  directory: ClinicDirectory,
  lead: Lead | null,
  { ownerId = directory.me.id, lossReason }: Replacements = {}
): Values {
  const withdrawn = withdrawnIn(values, directory, lead);
  return {
    ...values,
    ...(withdrawn.owner && { ownerId }),
    ...(withdrawn.lossReason && lossReason !== undefined && { lossReason }),
    ...(values.examIds && {
      examIds: values.examIds.filter(id => !withdrawn.examIds.includes(id)),
    }),
  };
}
