import { Refusal } from '@clinic-crm/core/problems';
import { MINUTE_MS } from '@clinic-crm/core/time';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

import type { Settings } from '../settings';

/** The web app keeps its session token in the browser, so it runs no script but our own files. */
const CONTENT_POLICY = {
  defaultSrc: ["'self'"],
  // SQLite runs as WebAssembly.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // React Native for Web and the print layout write their styles inline.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:', 'blob:'],
  connectSrc: ["'self'", 'blob:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
};

/** Built once: Fastify's plugin for it would parse the policy again for each request. */
const setSecurityHeaders = helmet({
  contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
  // Social sign-in on the web returns through a pop-up.
  crossOriginOpenerPolicy: false,
  frameguard: { action: 'deny' },
  strictTransportSecurity: { includeSubDomains: false },
});

export async function addGuards(app: FastifyInstance, settings: Settings): Promise<void> {
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done())
  );
  if (settings.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: settings.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['content-disposition', 'retry-after'],
      maxAge: 86_400,
    });
  }
  await app.register(rateLimit, {
    max: settings.rateLimit,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_, { ttl }) =>
      new Refusal(429, 'too_many_requests', { details: { seconds: Math.ceil(ttl / 1000) } }),
  });
}
