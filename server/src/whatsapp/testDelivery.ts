import { randomUUID } from 'node:crypto';

import { SIGNATURE_HEADER, signatureOf } from './signature';

/** One change in Meta's envelope. Without a line it counts as the linked number's. */
export const deliveryOf = (value: object, field = 'messages') => ({
  object: 'whatsapp_business_account',
  entry: [{ id: '0', changes: [{ field, value: { messaging_product: 'whatsapp', ...value } }] }],
});

export interface TestMessage {
  /** A WhatsApp id: the digits of a number with its country code. */
  from: string;
  text: string;
  name?: string;
}

/** Text messages sent just now, each with an id of its own. */
export const textDelivery = (messages: TestMessage[]) =>
  deliveryOf({
    contacts: messages.map(({ from, name }) => ({ wa_id: from, profile: { name } })),
    messages: messages.map(({ from, text }) => ({
      id: `wamid.${randomUUID()}`,
      from,
      timestamp: String(Math.floor(Date.now() / 1000)),
      type: 'text',
      text: { body: text },
    })),
  });

/** Posts a body as Meta does. */
export function postSigned(url: string, appSecret: string, delivery: unknown): Promise<Response> {
  const body = JSON.stringify(delivery);
  return fetch(url, {
    method: 'POST',
    body,
    redirect: 'manual',
    headers: {
      'content-type': 'application/json',
      [SIGNATURE_HEADER]: signatureOf(body, appSecret),
    },
  });
}
