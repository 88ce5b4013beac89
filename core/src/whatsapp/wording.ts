import type { Language } from '../model';

import { listAt, textAt, valueAt } from './looseJson';

const ENGLISH = {
  image: 'Photo',
  video: 'Video',
  document: 'Document',
  audio: 'Audio',
  voice: 'Voice message',
  sticker: 'Sticker',
  location: 'Location',
  contacts: 'Contact',
  reaction: 'Reaction',
  reactionRemoved: 'Reaction removed',
  order: 'Order',
  form: 'Form',
  callsAllowed: 'Allowed calls',
  callsRefused: 'Refused calls',
  edit: 'Edited message',
  revoke: 'Deleted a message',
  welcome: 'Opened the chat',
  numberChanged: 'Changed number',
  unsupported: 'Message that only WhatsApp can show',
  ad: 'From the ad',
};
type Words = typeof ENGLISH;

const WORDS: Record<Language, Words> = {
  en: ENGLISH,
  'pt-BR': {
    image: 'Foto',
    video: 'Vídeo',
    document: 'Documento',
    audio: 'Áudio',
    voice: 'Mensagem de voz',
    sticker: 'Figurinha',
    location: 'Localização',
    contacts: 'Contato',
    reaction: 'Reação',
    reactionRemoved: 'Reação removida',
    order: 'Pedido',
    form: 'Formulário',
    callsAllowed: 'Permitiu ligações',
    callsRefused: 'Recusou ligações',
    edit: 'Mensagem editada',
    revoke: 'Apagou uma mensagem',
    welcome: 'Abriu a conversa',
    numberChanged: 'Mudou de número',
    unsupported: 'Mensagem que só o WhatsApp mostra',
    ad: 'Veio do anúncio',
  },
};

const joined = (parts: string[], joint: string) => parts.filter(Boolean).join(joint);
const labelled = (label: string, ...details: string[]) =>
  joined([`[${label}]`, joined(details, ' · ')], ' ');

/** A message of any type as text for the lead's history, with the headline of the ad that led to it. */
export function describeMessage(message: unknown, language: Language): string {
  const words = WORDS[language];
  const isEdit = textAt(message, 'type') === 'edit';
  const content =
    contentOf(isEdit ? valueAt(message, 'edit', 'message') : message, words) ||
    labelled(words.unsupported);
  const headline = textAt(message, 'referral', 'headline');
  return joined(
    [isEdit ? labelled(words.edit, content) : content, headline && labelled(words.ad, headline)],
    '\n'
  );
}

function contentOf(message: unknown, words: Words): string {
  const type = textAt(message, 'type');
  const body = valueAt(message, type);
  const text = (key: string) => textAt(body, key);
  switch (type) {
    case 'text':
      return text('body');
    case 'button':
      return text('text') || text('payload');
    case 'image':
    case 'video':
    case 'document':
    case 'sticker':
      return labelled(words[type], text('filename'), text('caption'));
    case 'audio':
      return labelled(valueAt(body, 'voice') === true ? words.voice : words.audio);
    case 'location': {
      const position = joined([text('latitude'), text('longitude')], ', ');
      return labelled(words.location, text('name'), text('address'), position);
    }
    case 'contacts':
      return labelled(words.contacts, joined(listAt(body).map(describeCard), ' · '));
    case 'reaction':
      return text('emoji')
        ? labelled(words.reaction, text('emoji'))
        : labelled(words.reactionRemoved);
    case 'order': {
      const items = listAt(body, 'product_items').map(
        item => `${textAt(item, 'quantity')} × ${textAt(item, 'product_retailer_id')}`
      );
      return labelled(words.order, text('text'), joined(items, ', '));
    }
    case 'interactive':
      return describeReply(body, words);
    case 'revoke':
      return labelled(words.revoke);
    case 'request_welcome':
      return labelled(words.welcome);
    case 'system':
      return labelled(words.numberChanged, text('body'));
    default:
      return '';
  }
}

function describeCard(card: unknown): string {
  const phones = listAt(card, 'phones').map(entry => textAt(entry, 'phone'));
  return joined([textAt(card, 'name', 'formatted_name'), joined(phones, ', ')], ' ');
}

function describeReply(interactive: unknown, words: Words): string {
  const type = textAt(interactive, 'type');
  const reply = valueAt(interactive, type);
  if (type === 'nfm_reply')
    return labelled(words.form, formAnswers(textAt(reply, 'response_json')));
  if (type === 'call_permission_reply') {
    return labelled(
      textAt(reply, 'response') === 'accept' ? words.callsAllowed : words.callsRefused
    );
  }
  return joined([textAt(reply, 'title'), textAt(reply, 'description')], ' · ');
}

function formAnswers(json: string): string {
  try {
    const answers: unknown = JSON.parse(json);
    if (typeof answers !== 'object' || answers === null) return json;
    const lines = Object.entries(answers)
      .filter(([question]) => question !== 'flow_token')
      .map(
        ([question, answer]) => `${textAt(question)}: ${textAt(answer) || JSON.stringify(answer)}`
      );
    return lines.join('\n');
  } catch {
    return json;
  }
}
