import { socialSignInBody, socialStartQuery } from '@clinic-crm/core/accounts';

import { defineRoute, type Route } from '../../http/route';
import { listOf, objectShape, TEXT } from '../../http/shapes';
import type { Services } from '../../services';
import { signInAs, tokenShape } from '../credentials';

import { browserFlow, CALLBACK_PATH, providerAnswerSchema } from './browserFlow';
import { redeemIdentity } from './identities';
import type { Providers } from './providers';

const SEE_OTHER = 303;

export function socialRoutes(services: Services, providers: Providers): Route[] {
  const { start, finish } = browserFlow(services, providers);
  return [
    defineRoute({
      method: 'GET',
      url: '/auth/providers',
      summary: 'List the social providers that this server has keys for',
      access: 'public',
      answer: objectShape({ providers: listOf(TEXT) }),
      handle: () => ({ providers: [...providers.keys()] }),
    }),
    defineRoute({
      method: 'GET',
      url: '/auth/social/start',
      summary: 'Send the browser to a provider',
      access: 'public',
      query: socialStartQuery,
      status: SEE_OTHER,
      handle: async ({ db, query, reply }) => reply.redirect(await start(db, query)),
    }),
    defineRoute({
      method: 'GET',
      url: CALLBACK_PATH,
      summary: "Take a provider's answer, and send the browser to the app with a one-time code",
      access: 'public',
      query: providerAnswerSchema,
      status: SEE_OTHER,
      handle: async ({ db, query, reply }) => reply.redirect(await finish(db, query)),
    }),
    defineRoute({
      method: 'POST',
      url: CALLBACK_PATH,
      summary: "Take a provider's answer as a form, which is how Apple sends it",
      access: 'public',
      body: providerAnswerSchema,
      bodyKind: 'form',
      status: SEE_OTHER,
      handle: async ({ db, body, reply }) => reply.redirect(await finish(db, body)),
    }),
    defineRoute({
      method: 'POST',
      url: '/auth/social',
      summary: 'Trade the one-time code and its verifier for a session',
      access: 'public',
      body: socialSignInBody,
      answer: tokenShape,
      handle: async ({ db, storeOf, request, body }) => {
        const attempt = { db, request, now: services.now() };
        return signInAs(attempt, await redeemIdentity(attempt, storeOf, body), body.deviceName);
      },
    }),
  ];
}
