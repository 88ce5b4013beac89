import type { HeldPerson, PeopleAnswer } from '@clinic-crm/core/accounts';
import type { Lead } from '@clinic-crm/core/model';
import { digitsOf, readPhone } from '@clinic-crm/core/phones';
import { Refusal } from '@clinic-crm/core/problems';
import { foldText } from '@clinic-crm/core/text';

import type { ClinicReader } from '../db/clinicStore';
import { FLAG, listOf, objectShape, orNull, TEXT } from '../http/shapes';
import { leadsWithIds, toLead } from '../leads/leadStore';

const MOST_FOUND = 50;

export const personShape = objectShape<HeldPerson>({
  id: TEXT,
  name: TEXT,
  phone: orNull(TEXT),
  deleted: FLAG,
  createdAt: TEXT,
});

export const peopleShape = objectShape<PeopleAnswer>({ people: listOf(personShape) });

/** A deleted lead is still held until its purge. */
export async function heldLead(reader: ClinicReader, leadId: string): Promise<Lead> {
  const [lead] = await leadsWithIds(reader, [leadId]);
  if (!lead) throw new Refusal(404, 'lead_not_found');
  return lead;
}

const wordsOf = (text: string): string[] => foldText(text).match(/\p{L}+/gu) ?? [];

/** Every word is somewhere in the name, and the digits are the phone or a part of it. */
function matcherFor(text: string): (lead: Lead) => boolean {
  const words = wordsOf(text);
  const digits = digitsOf(text);
  if (words.length === 0 && digits === '') return () => false;
  const whole = readPhone(text).phone;
  return ({ name, phone }) =>
    (phone === whole || (phone ?? '').includes(digits)) &&
    words.every(word => foldText(name).includes(word));
}

/** A merge keeps the absorbed lead's number as another way to the kept one. */
async function leadsOnceAt(reader: ClinicReader, phone: string | undefined): Promise<Lead[]> {
  if (phone === undefined) return [];
  const senders = await reader
    .select('whatsappSenders')
    .select('leadId')
    .where('sender', '=', phone)
    .execute();
  const leads = await leadsWithIds(
    reader,
    senders.map(({ leadId }) => leadId)
  );
  return leads.filter(lead => lead.phone !== phone);
}

/** `hidden` leaves out the leads that a device finds in its own copy. */
export async function findPeople(
  reader: ClinicReader,
  text: string,
  scope: 'all' | 'hidden'
): Promise<PeopleAnswer> {
  const rows = await reader
    .select('leads')
    .select('doc')
    .$if(scope === 'hidden', query =>
      query.where('id', 'in', reader.select('deletions').select('id'))
    )
    .execute();
  const matches = rows.map(toLead).filter(matcherFor(text));
  matches.sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt));
  const former = await leadsOnceAt(reader, readPhone(text).phone);
  return { people: [...former, ...matches].slice(0, MOST_FOUND) };
}
