import type { Instant, Interaction, Lead } from '../model';
import { normalizedPhone } from '../phones';
import { earlierOf, laterOf } from '../time';

import type { RuleContext } from './outcome';

type Founding = Pick<
  Lead,
  'id' | 'clinicId' | 'name' | 'phone' | 'ownerId' | 'origin' | 'createdAt' | 'updatedBy'
> &
  Partial<Pick<Lead, 'source' | 'examIds' | 'notes'>>;

export const phoneColumns = (phone: string | null) => ({
  phone,
  phoneNormalized: phone === null ? null : normalizedPhone(phone),
});

export function newLead(founding: Founding): Lead {
  const { createdAt } = founding;
  return {
    id: founding.id,
    clinicId: founding.clinicId,
    name: founding.name,
    ...phoneColumns(founding.phone),
    source: founding.source ?? 'other',
    examIds: [...new Set(founding.examIds)],
    ownerId: founding.ownerId,
    stage: 'new',
    stageChangedAt: createdAt,
    scheduledAt: null,
    lossReason: null,
    notes: founding.notes ?? '',
    createdAt,
    updatedAt: createdAt,
    updatedBy: founding.updatedBy,
    version: 1,
    deleted: false,
    origin: founding.origin,
    trail: [{ stage: 'new', at: createdAt }],
    firstResponseAt: null,
    lastInboundAt: null,
    lastActionAt: null,
    lastContactAt: null,
    lastMoveAt: null,
    lastMoveId: null,
  };
}

/** Marks a change to the lead's own fields, the only kind that can conflict with another. */
export function nextVersion(
  lead: Lead,
  { at, memberId }: Pick<RuleContext, 'at' | 'memberId'>
): Lead {
  return {
    ...lead,
    version: lead.version + 1,
    updatedAt: laterOf(lead.updatedAt, at),
    updatedBy: memberId,
  };
}

/** Keeps the times that the dashboard needs on the lead, so that it never has to read history. */
export function noteActivity(lead: Lead, { id, type, at, move }: Interaction): Lead {
  if (type === 'inbound_message') {
    return {
      ...lead,
      lastInboundAt: laterOf(lead.lastInboundAt, at),
      lastContactAt: laterOf(lead.lastContactAt, at),
    };
  }
  const isContact = type !== 'note' && move === null;
  const isResponse = isContact || (move !== null && move.to !== 'lost');
  // An interaction can be dated before the lead was entered.
  const respondedAt: Instant = laterOf(lead.createdAt, at);
  return {
    ...lead,
    lastActionAt: laterOf(lead.lastActionAt, at),
    ...(isContact && { lastContactAt: laterOf(lead.lastContactAt, at) }),
    ...(isResponse && { firstResponseAt: earlierOf(lead.firstResponseAt, respondedAt) }),
    ...(move && { lastMoveAt: at, lastMoveId: id }),
  };
}
