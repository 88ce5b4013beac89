import { Refusal } from '@clinic-crm/core/problems';
import { readDelivery, whatsAppLinkSchema, type WhatsAppLink } from '@clinic-crm/core/whatsapp';
import type { FastifyRequest } from 'fastify';

import { defineRoute, idParams, type RouteGroup } from '../http/route';
import { isSameSecret } from '../http/secrets';
import { objectShape, orNull, TEXT } from '../http/shapes';

import { findLink, removeLink, saveLink, webhookPathOf, type StoredLink } from './links';
import { storeMessages } from './receive';
import { SIGNATURE_HEADER, signatureOf } from './signature';

const MAX_DELIVERY_BYTES = 3 * 1024 * 1024;

const linkShape = objectShape<WhatsAppLink>({
  number: TEXT,
  webhookPath: TEXT,
  webhookUrl: TEXT,
  verifyToken: TEXT,
  lastMessageAt: orNull(TEXT),
});

/** Checks Meta's signature over the bytes as they came, and only then parses them. */
function signedBody({ body, headers }: FastifyRequest, link: StoredLink): unknown {
  const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
  if (!isSameSecret(headers[SIGNATURE_HEADER], signatureOf(bytes, link.appSecret))) {
    throw new Refusal(403, 'whatsapp_bad_signature');
  }
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw new Refusal(400, 'invalid_json');
  }
}

/** Read by hand, since yup takes the dots in these names for paths. */
function challengeOf({ query }: FastifyRequest, link: StoredLink | undefined): string {
  const hub = (name: string) => (query as Record<string, unknown>)[`hub.${name}`];
  const challenge = hub('challenge');
  const isValid =
    link && hub('mode') === 'subscribe' && isSameSecret(hub('verify_token'), link.verifyToken);
  if (!isValid || typeof challenge !== 'string') throw new Refusal(403, 'whatsapp_bad_handshake');
  return challenge;
}

export const whatsappRoutes: RouteGroup = ({ now, publicUrl }) => {
  const shown = ({ clinicId, number, verifyToken, lastMessageAt }: StoredLink): WhatsAppLink => {
    const webhookPath = webhookPathOf(clinicId);
    return {
      number,
      verifyToken,
      lastMessageAt,
      webhookPath,
      webhookUrl: publicUrl() + webhookPath,
    };
  };

  return [
    defineRoute({
      method: 'GET',
      url: '/clinic/whatsapp',
      summary: 'Show the WhatsApp link and when its last message came',
      access: 'admin',
      answer: objectShape({ link: orNull(linkShape) }),
      handle: async ({ store }) => {
        const link = await findLink(store);
        return { link: link ? shown(link) : null };
      },
    }),
    defineRoute({
      method: 'PUT',
      url: '/clinic/whatsapp',
      summary: "Link the clinic's WhatsApp number",
      access: 'admin',
      body: whatsAppLinkSchema,
      answer: linkShape,
      handle: async ({ store, body, language }) =>
        shown(await store.write(tx => saveLink(tx, body, language))),
    }),
    defineRoute({
      method: 'DELETE',
      url: '/clinic/whatsapp',
      summary: "Unlink the clinic's WhatsApp number",
      access: 'admin',
      status: 204,
      handle: ({ store }) => store.write(removeLink),
    }),
    defineRoute({
      method: 'GET',
      url: webhookPathOf(':id'),
      summary: "Answer Meta's handshake (hub.mode, hub.verify_token, hub.challenge)",
      access: 'public',
      params: idParams,
      produces: ['text/plain'],
      handle: async ({ params, request, storeOf }) =>
        challengeOf(request, await findLink(storeOf(params.id))),
    }),
    defineRoute({
      method: 'POST',
      url: webhookPathOf(':id'),
      summary: "Receive a delivery that Meta signed with the clinic's app secret",
      access: 'public',
      params: idParams,
      bodyKind: 'raw',
      bodyLimit: MAX_DELIVERY_BYTES,
      answer: objectShape({}),
      handle: async ({ params, request, storeOf }) => {
        const store = storeOf(params.id);
        const link = await findLink(store);
        if (!link) throw new Refusal(403, 'whatsapp_bad_signature');
        const receiver = { line: link.number, language: link.language, now: now() };
        const messages = readDelivery(signedBody(request, link), receiver);
        if (messages.length > 0) await store.write(tx => storeMessages(tx, link, messages));
        return {};
      },
    }),
  ];
};
