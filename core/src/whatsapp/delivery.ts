import type { WhatsAppMessage } from '../leads';
import type { Instant, Language } from '../model';
import { digitsOf } from '../phones';
import { toInstant } from '../time';

import { phoneOfWhatsAppId } from './link';
import { listAt, textAt, valueAt } from './looseJson';
import { describeMessage } from './wording';

const MAX_USER_ID = 200;

/** The patient's side of a chat. Meta may withhold the phone, and then only its user id tells who it is. */
export interface ChatIdentity {
  phone?: string;
  userId?: string;
}

export interface DeliveredMessage extends WhatsAppMessage {
  patient: ChatIdentity;
  profileName: string;
  /** On a notice that the patient has changed number: who they are from now on. */
  becomes?: ChatIdentity;
}

interface Receiver {
  /** The clinic's linked number. One Meta app can carry other lines too. */
  line: string;
  language: Language;
  now: Instant;
}

/** The messages in a webhook's body, oldest first. Statuses and all other events give none. */
export function readDelivery(body: unknown, receiver: Receiver): DeliveredMessage[] {
  return listAt(body, 'entry')
    .flatMap(entry => listAt(entry, 'changes'))
    .flatMap(change => readChange(change, receiver))
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at));
}

function readChange(change: unknown, receiver: Receiver): DeliveredMessage[] {
  const field = textAt(change, 'field');
  const value = valueAt(change, 'value');
  if (field !== 'messages' && field !== 'smb_message_echoes') return [];
  const line = digitsOf(textAt(value, 'metadata', 'display_phone_number'));
  const isOurs = [digitsOf(receiver.line), ''].includes(line);
  if (!isOurs && phoneOfWhatsAppId(line) !== receiver.line) return [];

  const direction = field === 'messages' ? 'inbound' : 'echo';
  const messages = listAt(value, direction === 'inbound' ? 'messages' : 'message_echoes');
  const contactOf = contactFinder(listAt(value, 'contacts'), messages.length);
  const side = direction === 'inbound' ? 'from' : 'to';
  return messages.flatMap(message => {
    const number = textAt(message, side);
    const userId = textAt(message, `${side}_user_id`);
    const delivered = readMessage(message, { number, userId }, contactOf(number, userId), receiver);
    return delivered ? [{ ...delivered, direction }] : [];
  });
}

/** Pairs by id. `from` may differ from `wa_id`, so a lone contact belongs to a lone message. */
function contactFinder(contacts: unknown[], messageCount: number) {
  const byNumber = new Map(contacts.map(contact => [digitsOf(textAt(contact, 'wa_id')), contact]));
  const byUserId = new Map(contacts.map(contact => [textAt(contact, 'user_id'), contact]));
  byNumber.delete('');
  byUserId.delete('');
  const lone = contacts.length === 1 && messageCount === 1 ? contacts[0] : undefined;
  return (number: string, userId: string) =>
    byUserId.get(userId) ?? byNumber.get(digitsOf(number)) ?? lone;
}

function readMessage(
  message: unknown,
  { number, userId }: { number: string; userId: string },
  contact: unknown,
  { language, now }: Receiver
): Omit<DeliveredMessage, 'direction'> | undefined {
  const key = textAt(message, 'id');
  const system = textAt(message, 'type') === 'system' ? valueAt(message, 'system') : undefined;
  const patient = identityOf(
    [number, textAt(contact, 'wa_id'), sharedOwnNumber(message)],
    textAt(system, 'previous_user_id') || userId || textAt(contact, 'user_id')
  );
  const isOtherNotice = system !== undefined && !textAt(system, 'type').startsWith('user_changed');
  if (key === '' || isOtherNotice || !(patient.phone ?? patient.userId)) return undefined;

  const sentAt = Number(textAt(message, 'timestamp')) * 1000;
  return {
    key,
    patient,
    profileName: textAt(contact, 'profile', 'name') || textAt(contact, 'profile', 'username'),
    text: describeMessage(message, language),
    at: sentAt > 0 && sentAt < Date.parse(now) ? toInstant(sentAt) : now,
    becomes:
      system === undefined
        ? undefined
        : identityOf([textAt(system, 'wa_id')], textAt(system, 'user_id')),
  };
}

function identityOf(numbers: string[], userId: string): ChatIdentity {
  let phone;
  for (const number of numbers) phone ??= phoneOfWhatsAppId(number);
  return { phone, userId: userId !== '' && userId.length <= MAX_USER_ID ? userId : undefined };
}

/** A contact card is someone else's, unless it answers the clinic's request for the sender's number. */
function sharedOwnNumber(message: unknown): string {
  const [card] = listAt(message, 'contacts');
  if (![message, card].some(part => textAt(part, 'origin') === 'contact_request')) return '';
  const [entry] = listAt(card, 'phones');
  return textAt(entry, 'wa_id') || digitsOf(textAt(entry, 'phone'));
}
