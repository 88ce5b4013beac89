import { countField, stringField } from '@clinic-crm/core/schemas';
import {
  MAX_PAGE_ROWS,
  UNSENT_HEADER,
  type InteractionsPage,
  type LeadsPage,
  type Removal,
} from '@clinic-crm/core/sync';
import { object } from 'yup';

import { noteSync } from '../accounts/sessions';
import { defineRoute, type RouteGroup } from '../http/route';
import {
  clinicShape,
  examShape,
  FLAG,
  interactionShape,
  leadShape,
  listOf,
  memberShape,
  NUMBER,
  objectShape,
  reminderShape,
  TEXT,
} from '../http/shapes';

import { INTERACTIONS_FEED, LEADS_FEED, pull } from './feeds';

const JSON_TYPE = 'application/json; charset=utf-8';

const feedQuery = object({
  since: stringField(),
  limit: countField().min(1).max(MAX_PAGE_ROWS).default(MAX_PAGE_ROWS),
});

const pageFields = {
  removed: listOf(objectShape<Removal>({ type: TEXT, id: TEXT, reason: TEXT, into: TEXT })),
  cursor: TEXT,
  more: FLAG,
  remaining: NUMBER,
  anchor: TEXT,
  serverTime: TEXT,
};

export const feedRoutes: RouteGroup = ({ now, log }) => [
  defineRoute({
    method: 'GET',
    url: '/leads',
    summary: 'Pull the leads, reminders, exams and members that changed since a cursor',
    access: 'member',
    query: feedQuery,
    answer: objectShape<LeadsPage>({
      leads: listOf(leadShape),
      reminders: listOf(reminderShape),
      exams: listOf(examShape),
      members: listOf(memberShape),
      clinic: clinicShape,
      ...pageFields,
    }),
    async handle({ store, session, query, request, reply }) {
      const page = await pull(store, LEADS_FEED, query, now());
      const unsent = /^\d{1,9}$/.exec(String(request.headers[UNSENT_HEADER]))?.[0];
      // Reading has to go on when nothing can be written, as on a full disk.
      await noteSync(store.accounts, session, Number(unsent ?? 0), now()).catch((err: unknown) =>
        log.warn({ err }, "a device's last sync was not recorded")
      );
      reply.type(JSON_TYPE);
      return page;
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/interactions',
    summary: 'Pull the history that changed since a cursor',
    access: 'member',
    query: feedQuery,
    answer: objectShape<InteractionsPage>({
      interactions: listOf(interactionShape),
      ...pageFields,
    }),
    handle({ store, query, reply }) {
      reply.type(JSON_TYPE);
      return pull(store, INTERACTIONS_FEED, query, now());
    },
  }),
];
