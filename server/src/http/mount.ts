import { parseInput } from '@clinic-crm/core/schemas';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Services, Unscoped } from '../services';

import { admit } from './access';
import { acceptBodies } from './bodies';
import { requestLanguage } from './errors';
import type { Access, Grants, Route } from './route';

/** A body may take minutes to arrive, in which its sender can lose their access. */
const GRANT_LIFETIME_MS = 1000;

function parsedInputs({ params, query, body, bodyKind = 'json' }: Route, request: FastifyRequest) {
  const isParsed = bodyKind === 'json' || bodyKind === 'form';
  const inputs: Record<string, unknown> = {};
  if (params) inputs.params = parseInput(params, request.params);
  if (query) inputs.query = parseInput(query, request.query);
  if (body && isParsed) inputs.body = parseInput(body, request.body ?? {});
  return inputs;
}

function mountRoute(scope: FastifyInstance, route: Route, services: Services, unscoped: Unscoped) {
  const { method, url, bodyLimit, answer, readParts, status = 200 } = route;
  scope.route({
    method,
    url,
    bodyLimit,
    config: { route },
    // A file keeps its length, by which the app shows progress.
    ...(route.produces && { compress: false }),
    schema: answer && { response: { [status]: answer } },
    // After the rate limit, and before any of the body is read.
    preParsing: async request => {
      request.setDecorator('grant', await admit(request, route.access, services, unscoped));
    },
    ...(readParts && {
      preValidation: async request => {
        request.body = await readParts(request);
      },
    }),
    handler: async (request, reply) => {
      const grant =
        reply.elapsedTime < GRANT_LIFETIME_MS
          ? request.getDecorator<Grants[Access]>('grant')
          : await admit(request, route.access, services, unscoped);
      reply.code(status).header('cache-control', 'no-store');
      const exchange = { language: requestLanguage(request), request, reply };
      return await route.handle(Object.assign(exchange, grant, parsedInputs(route, request)));
    },
  });
}

export async function mountRoutes(
  app: FastifyInstance,
  routes: Route[],
  services: Services,
  unscoped: Unscoped
): Promise<void> {
  app.decorateRequest('grant');
  const kindOf = (route: Route) => route.bodyKind ?? 'json';
  for (const kind of new Set(routes.map(kindOf))) {
    await app.register(async scope => {
      await acceptBodies(scope, kind);
      for (const route of routes) {
        if (kindOf(route) === kind) mountRoute(scope, route, services, unscoped);
      }
    });
  }
}
