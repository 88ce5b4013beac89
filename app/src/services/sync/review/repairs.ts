import type { Lead } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import { leadChangesSchema, parseInput, type LeadChanges } from '@clinic-crm/core/schemas';

import type { ClinicDirectory } from '../../replica/copyState';

const TEXT_FIELDS = ['name', 'phone', 'notes'] as const;

/** What the member gives in place of a withdrawn owner or loss reason, or of a faulty text. */
export type Replacements = Partial<
  Record<'ownerId' | 'lossReason' | (typeof TEXT_FIELDS)[number], string>
>;

/** The texts that cannot be saved as they are, such as two notes that are too long together. */
export function faultyTextsIn(values: LeadChanges) {
  try {
    parseInput(leadChangesSchema, values);
    return [];
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return TEXT_FIELDS.flatMap(field => {
      const problem = error.fields?.[field];
      return problem ? [{ field, problem }] : [];
    });
  }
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

/** The same values, corrected and without what was withdrawn. By default the owner falls to me. */
export function repaired<Values extends LeadChanges>(
  values: Values,
  directory: ClinicDirectory,
  lead: Lead | null,
  { ownerId = directory.me.id, lossReason, ...texts }: Replacements = {}
): Values {
  const withdrawn = withdrawnIn(values, directory, lead);
  return {
    ...values,
    ...Object.fromEntries(
      faultyTextsIn(values).map(({ field }) => [field, texts[field] ?? values[field]])
    ),
    ...(withdrawn.owner && { ownerId }),
    ...(withdrawn.lossReason && lossReason !== undefined && { lossReason }),
    ...(values.examIds && {
      examIds: values.examIds.filter(id => !withdrawn.examIds.includes(id)),
    }),
  };
}
