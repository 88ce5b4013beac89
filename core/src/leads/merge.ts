import { LIMITS, type Lead } from '../model';
import { formatPhone } from '../phones';
import { Refusal, refuseField } from '../problems';
import { foldText } from '../text';
import { earlierOf, laterOf } from '../time';

import { nextVersion, phoneColumns } from './leadRow';
import { outcomeOf, type LeadRows, type Outcome, type RuleContext } from './outcome';

/**
 * Folds `absorbed` into `kept`, which keeps its own stage, trail and creation time. The caller
 * removes the absorbed lead and hands its history to the kept one.
 */
export function mergeLeads(kept: LeadRows, absorbed: LeadRows, context: RuleContext): Outcome {
  const { lead } = kept;
  const other = absorbed.lead;
  if (lead.id === other.id) throw refuseField('fromLeadId', 'merge_with_itself');

  const notes = mergedNotes(lead, other);
  const examIds = [...new Set([...lead.examIds, ...other.examIds])];
  if (notes.length > LIMITS.notes || examIds.length > LIMITS.examsPerLead)
    throw new Refusal(400, 'merge_too_large');

  // A response from before this lead existed answered the other request, not this one.
  const otherResponse =
    other.firstResponseAt !== null && other.firstResponseAt >= lead.createdAt
      ? other.firstResponseAt
      : null;
  const merged: Lead = {
    ...lead,
    ...phoneColumns(lead.phone ?? other.phone),
    notes,
    examIds,
    firstResponseAt: earlierOf(lead.firstResponseAt, otherResponse),
    lastInboundAt: laterOf(lead.lastInboundAt, other.lastInboundAt),
    lastActionAt: laterOf(lead.lastActionAt, other.lastActionAt),
    lastContactAt: laterOf(lead.lastContactAt, other.lastContactAt),
  };
  const reminders = absorbed.reminders.map(reminder => ({
    ...reminder,
    leadId: lead.id,
    // They belong to a stage that the kept lead may not be in, so its moves must not remove them.
    automatic: false,
  }));
  return outcomeOf(nextVersion(merged, context), { reminders });
}

/** Both notes, and who the other lead was when its name or phone would be lost. */
function mergedNotes(lead: Lead, other: Lead): string {
  const losesPhone = lead.phone !== null && other.phone !== null && lead.phone !== other.phone;
  const losesName = foldText(lead.name) !== foldText(other.name);
  const identity = losesName || losesPhone ? [other.name, formatPhone(other.phone)] : [];
  const person = identity.filter(Boolean).join(': ');
  return [...new Set([lead.notes, other.notes, person])].filter(Boolean).join('\n\n');
}
