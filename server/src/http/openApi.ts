import { DEVICE_HEADER, KEY_HEADER } from '@clinic-crm/core/sync';
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';

import manifest from '../../package.json' with { type: 'json' };

import { errorShape } from './errors';
import type { Access, BodyKind, Route } from './route';
import { objectShape, TEXT } from './shapes';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
}

const AUDIENCES: Record<Access, string> = {
  public: 'Needs no session.',
  operator: "Needs the operator's token.",
  session: 'Needs a session, with or without a membership.',
  member: 'For members of a clinic with an active subscription.',
  admin: 'For admins of a clinic with an active subscription.',
};

const MEDIA_TYPES: Record<BodyKind, string> = {
  json: 'application/json',
  raw: 'application/json',
  form: 'application/x-www-form-urlencoded',
  multipart: 'multipart/form-data',
};

const WRITE_HEADERS = objectShape({ [KEY_HEADER]: TEXT, [DEVICE_HEADER]: TEXT });

function successOf({ answer, produces = [], summary }: Route) {
  const content = Object.fromEntries(produces.map(type => [type, { schema: TEXT }]));
  if (answer) content[MEDIA_TYPES.json] = { schema: answer };
  const isEmpty = Object.keys(content).length === 0;
  return { description: summary, ...(isEmpty ? { type: 'null' } : { content }) };
}

function describeRoute(route: Route): FastifySchema {
  const { access, params, query, body, bodyKind = 'json', status = 200 } = route;
  const isMembersWrite = route.method !== 'GET' && (access === 'member' || access === 'admin');
  return {
    summary: route.summary,
    description: AUDIENCES[access],
    tags: route.url.split('/').slice(1, 2),
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(isMembersWrite && { headers: WRITE_HEADERS }),
    ...(params && { params: convertSchema(params) }),
    ...(query && { querystring: convertSchema(query) }),
    ...(body && { body: convertSchema(body), consumes: [MEDIA_TYPES[bodyKind]] }),
    response: { [status]: successOf(route), default: { $ref: 'Error#' } },
  };
}

/** Documents every route that is mounted after it. */
export async function documentRoutes(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Clinic CRM', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => $id as string },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.route ? describeRoute(config.route) : { hide: true },
    }),
  });
  app.addSchema({ $id: 'Error', description: 'A refusal or a fault', ...errorShape });
}
