import {
  derivedId,
  leadForMessage,
  leadFromWhatsApp,
  recordMessage,
  type Directory,
  type Outcome,
} from '../leads';
import { phoneColumns } from '../leads/leadRow';
import { LIMITS, type Instant, type Lead } from '../model';
import { formatPhone } from '../phones';
import { splitText } from '../text';
import { shiftInstant } from '../time';

import type { ChatIdentity, DeliveredMessage } from './delivery';

/** The keys under which a sender is remembered apart from a lead's own phone, the surest first. */
export const senderKeys = ({ phone, userId }: ChatIdentity): string[] => [
  ...(userId === undefined ? [] : [`user:${userId}`]),
  ...(phone === undefined ? [] : [phone]),
];

/** The id of the lead that this message founds, if it founds one. */
export const leadIdFor = (clinicId: string, messageKey: string): string =>
  derivedId(clinicId, messageKey, 'lead');

/** Files messages, oldest first, under their leads, and gathers what must be stored. */
export class Conversations {
  readonly outcomes: Outcome[] = [];
  readonly createdIds = new Set<string>();
  /** Sender keys that are new, or that lead somewhere else now. */
  readonly learned = new Map<string, string>();
  private readonly leads = new Map<string, Lead>();
  private readonly idsByPhone = new Map<string, Set<string>>();

  /**
   * @param leads The live leads that the senders' keys or phones lead to, and those that share their phones.
   * @param senders The lead id of each remembered sender key.
   */
  constructor(
    private readonly directory: Directory,
    leads: readonly Lead[],
    private readonly senders: ReadonlyMap<string, string>
  ) {
    for (const lead of leads) this.hold(lead);
  }

  file(message: DeliveredMessage): void {
    const { patient, becomes, direction } = message;
    const known = this.leadOf(patient) ?? (becomes && this.leadOf(becomes));
    // Only the patient's own words make a lead.
    if (!known && (direction === 'echo' || becomes)) return;
    const found = known ?? this.found(message);

    const changesNumber = becomes?.phone !== undefined && found.phone === patient.phone;
    const phone =
      (changesNumber ? becomes.phone : found.phone) ?? (becomes ?? patient).phone ?? null;
    const outcome = recordMessage(
      { ...found, ...phoneColumns(phone) },
      { ...message, at: afterLastContact(found, message.at) }
    );
    this.outcomes.push(outcome);
    this.hold(outcome.lead);
    for (const key of senderKeys(becomes ?? patient)) {
      if (key !== phone && this.leadIdOf(key) !== found.id) this.learned.set(key, found.id);
    }
  }

  private leadOf({ phone, userId }: ChatIdentity): Lead | undefined {
    const remembered = (identity: ChatIdentity) => {
      const [key = ''] = senderKeys(identity);
      const lead = this.leads.get(this.leadIdOf(key) ?? '');
      // A returning patient has a newer lead with the same phone.
      return lead && (this.leadWithPhone(lead.phone) ?? lead);
    };
    return remembered({ userId }) ?? this.leadWithPhone(phone ?? null) ?? remembered({ phone });
  }

  private leadWithPhone(phone: string | null): Lead | undefined {
    const ids = phone === null ? [] : [...(this.idsByPhone.get(phone) ?? [])];
    return leadForMessage(
      ids.flatMap(id => this.leads.get(id) ?? []).filter(lead => lead.phone === phone)
    );
  }

  private leadIdOf(key: string): string | undefined {
    return this.learned.get(key) ?? this.senders.get(key);
  }

  private found({ key, patient, profileName, at }: DeliveredMessage): Lead {
    const phone = patient.phone ?? null;
    const [name] = splitText(profileName.replace(/\s+/g, ' '), LIMITS.name);
    const outcome = leadFromWhatsApp(
      {
        id: leadIdFor(this.directory.clinic.id, key),
        name: name ?? (formatPhone(phone) || 'WhatsApp'),
        phone,
        createdAt: at,
      },
      this.directory
    );
    this.outcomes.push(outcome);
    this.createdIds.add(outcome.lead.id);
    return outcome.lead;
  }

  private hold(lead: Lead): void {
    this.leads.set(lead.id, lead);
    if (lead.phone === null) return;
    this.idsByPhone.set(
      lead.phone,
      (this.idsByPhone.get(lead.phone) ?? new Set<string>()).add(lead.id)
    );
  }
}

/** WhatsApp's times are whole seconds, so messages within one keep the order in which they came. */
function afterLastContact({ lastContactAt }: Lead, at: Instant): Instant {
  const isSameSecond = lastContactAt !== null && lastContactAt.slice(0, 19) === at.slice(0, 19);
  return isSameSecond && lastContactAt >= at ? shiftInstant(lastContactAt, 1) : at;
}
