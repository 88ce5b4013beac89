import {
  LIMITS,
  type Instant,
  type Interaction,
  type Lead,
  type Stage,
  type TrailStep,
} from '../model';
import { splitText } from '../text';
import { laterOf, shiftInstant } from '../time';

import { derivedId } from './ids';
import { newLead, noteActivity } from './leadRow';
import { outcomeOf, type Directory, type Outcome, type RuleContext } from './outcome';
import { appointmentReminderFor, followUpFor } from './reminderRules';
import { stageColumns } from './stageMoves';
import { isOpenStage } from './standing';

export type ImportedLead = Pick<
  Lead,
  'id' | 'name' | 'source' | 'examIds' | 'ownerId' | 'notes' | 'createdAt'
> & {
  phone: string;
  stage: Stage;
  scheduledAt?: Instant;
  /** Counts only when the stage is Lost. */
  lossReason?: string;
};

/** A row of an existing base: it starts in its stage, with no history and no follow-up. */
export function importLead(row: ImportedLead, context: Omit<RuleContext, 'key'>): Outcome {
  const { stage, scheduledAt, lossReason, createdAt } = row;
  const step: TrailStep = {
    stage,
    at: createdAt,
    ...(scheduledAt && { scheduledAt }),
    ...(stage === 'lost' && lossReason && { lossReason }),
  };
  const founded = newLead({
    ...row,
    clinicId: context.clinic.id,
    origin: 'import',
    updatedBy: context.memberId,
  });
  const lead = {
    ...founded,
    ...stageColumns([step]),
    stage,
    updatedAt: laterOf(createdAt, context.at),
  };
  const isUpcoming = stage === 'scheduled' && scheduledAt !== undefined && scheduledAt > context.at;
  return outcomeOf(lead, {
    reminders: isUpcoming
      ? [appointmentReminderFor(lead, derivedId(lead.id, 'reminder'), scheduledAt, context)]
      : [],
  });
}

/** The lead for a first WhatsApp message, owned by the longest-standing active admin. */
export function leadFromWhatsApp(
  sender: Pick<Lead, 'id' | 'name' | 'phone' | 'createdAt'>,
  { clinic, members }: Directory
): Outcome {
  const [owner] = members
    .filter(({ role, active }) => role === 'admin' && active)
    .sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));
  if (!owner) throw new Error('A clinic always has an active admin.');
  const lead = newLead({
    ...sender,
    clinicId: clinic.id,
    ownerId: owner.id,
    source: 'whatsapp',
    origin: 'whatsapp',
    updatedBy: null,
  });
  return outcomeOf(lead, { reminders: [followUpFor(lead, derivedId(lead.id, 'reminder'))] });
}

export interface WhatsAppMessage {
  /** Unique within the clinic; the interactions' ids derive from it. */
  key: string;
  text: string;
  at: Instant;
  /** An `echo` is the clinic's own reply, sent from the WhatsApp Business app. */
  direction: 'inbound' | 'echo';
}

/** Adds a message to the lead's history, split when long. It never changes the lead's `version`. */
export function recordMessage(lead: Lead, { key, text, at, direction }: WhatsAppMessage): Outcome {
  const interactions = splitText(text, LIMITS.interactionText).map((piece, index): Interaction => ({
    id: derivedId(lead.clinicId, key, String(index)),
    clinicId: lead.clinicId,
    leadId: lead.id,
    memberId: direction === 'echo' ? lead.ownerId : null,
    type: direction === 'echo' ? 'whatsapp' : 'inbound_message',
    text: piece,
    // History is ordered by time, so the pieces stand a millisecond apart.
    at: shiftInstant(at, index),
    move: null,
  }));
  return outcomeOf(interactions.reduce(noteActivity, lead), { interactions });
}

/** Of the leads that share a phone: the most recently active open one, else the newest. */
export function leadForMessage<T extends Lead>(leads: readonly T[]): T | undefined {
  const open = leads.filter(({ stage }) => isOpenStage(stage));
  const rank = (lead: Lead) =>
    Date.parse(
      open.length > 0
        ? laterOf(lead.lastInboundAt, laterOf(lead.lastActionAt, lead.createdAt))
        : lead.createdAt
    );
  return [...(open.length > 0 ? open : leads)].sort((one, other) => rank(other) - rank(one))[0];
}
