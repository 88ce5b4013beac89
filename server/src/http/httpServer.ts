import { Refusal } from '@clinic-crm/core/problems';
import { MINUTE_MS } from '@clinic-crm/core/time';
import compress from '@fastify/compress';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Services, Unscoped } from '../services';
import type { Settings } from '../settings';

import { BODY_LIMIT } from './bodies';
import { sendError } from './errors';
import { addGuards } from './guards';
import { mountRoutes } from './mount';
import { documentRoutes } from './openApi';
import type { Route } from './route';
import { serveWebApp } from './webApp';

export function createHttpServer(settings: Settings, log: FastifyBaseLogger): FastifyInstance {
  const app = fastify({
    loggerInstance: log,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_LIMIT,
    requestTimeout: 2 * MINUTE_MS,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new Refusal(404, 'not_found'), request, reply)
  );
  // The route's pattern, never the address: a path or query can hold a code or a patient's data.
  app.addHook('onResponse', ({ method, routeOptions, id }, { statusCode, elapsedTime }, done) => {
    const ms = Math.round(elapsedTime * 10) / 10;
    log.info({ reqId: id, method, route: routeOptions.url, status: statusCode, ms }, 'request');
    done();
  });
  return app;
}

export async function serveRoutes(
  app: FastifyInstance,
  routes: Route[],
  services: Services,
  unscoped: Unscoped
): Promise<void> {
  await addGuards(app, services.settings);
  // The quickest level: a first sync compresses megabytes, and small answers are left alone.
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 8192,
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });
  await documentRoutes(app);
  await mountRoutes(app, routes, services, unscoped);
  await serveWebApp(app, services.settings.webDir);
}
