import { sql } from 'kysely';

import { defineRoute, type RouteGroup } from './route';
import { objectShape, TEXT } from './shapes';

export const serviceRoutes: RouteGroup = () => [
  defineRoute({
    method: 'GET',
    url: '/health',
    summary: 'Whether the server and its database are ready',
    access: 'public',
    answer: objectShape({ status: TEXT }),
    async handle({ db }) {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/openapi.json',
    summary: 'This document',
    access: 'public',
    produces: ['application/json'],
    handle: ({ request }) => request.server.swagger(),
  }),
];
