import { randomUUID } from 'node:crypto';

import {
  checkDuplicateBody,
  createLeadBody,
  deleteLeadQuery,
  editLeadBody,
  logInteractionBody,
  mergeLeadBody,
} from '@clinic-crm/core/schemas';

import { defineRoute, idParams, type RouteGroup } from '../http/route';
import {
  interactionShape,
  leadShape,
  listOf,
  objectShape,
  orNull,
  reminderShape,
} from '../http/shapes';

import { readReceipt, ruleContext, submitCommand, withReceipt, type Written } from './commands';
import { explainConflict } from './conflicts';
import { findDuplicates } from './leadStore';
import { mergeInto } from './merge';

const writtenShape = objectShape<Written>({
  lead: orNull(leadShape),
  interactions: listOf(interactionShape),
  reminders: listOf(reminderShape),
});

export const leadRoutes: RouteGroup = () => [
  defineRoute({
    method: 'POST',
    url: '/leads',
    summary: 'Add a lead',
    access: 'member',
    body: createLeadBody,
    status: 201,
    answer: writtenShape,
    handle({ body: { id: leadId = randomUUID(), at, allowDuplicate, ...fields }, ...grant }) {
      return submitCommand(grant, {
        command: { type: 'createLead', leadId, fields, allowDuplicate },
        at,
      }).catch(explainConflict(grant.store, leadId, fields));
    },
  }),
  defineRoute({
    method: 'PATCH',
    url: '/leads/:id',
    summary: 'Edit a lead, move it, or undo its last move',
    access: 'member',
    params: idParams,
    body: editLeadBody,
    answer: writtenShape,
    handle({ params, body: { version, anchor, at, allowDuplicate, ...changes }, ...grant }) {
      return submitCommand(grant, {
        command: { type: 'editLead', leadId: params.id, changes, allowDuplicate },
        basis: { version, anchor },
        at,
      }).catch(explainConflict(grant.store, params.id, changes));
    },
  }),
  defineRoute({
    method: 'DELETE',
    url: '/leads/:id',
    summary: 'Delete a lead, as an admin or its owner; it is purged 30 days later',
    access: 'member',
    params: idParams,
    query: deleteLeadQuery,
    status: 204,
    async handle({ params, query: { version, anchor }, ...grant }) {
      await submitCommand(grant, {
        command: { type: 'deleteLead', leadId: params.id },
        basis: version === undefined ? undefined : { version, anchor },
      }).catch(explainConflict(grant.store, params.id));
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/leads/check-duplicate',
    summary: 'Find the leads that may be the same patient',
    access: 'member',
    body: checkDuplicateBody,
    answer: objectShape({ matches: listOf(leadShape) }),
    handle: async ({ store, body }) => ({ matches: await findDuplicates(store, body) }),
  }),
  defineRoute({
    method: 'POST',
    url: '/leads/:id/interactions',
    summary: 'Log an interaction',
    access: 'member',
    params: idParams,
    body: logInteractionBody,
    status: 201,
    answer: objectShape({ interaction: orNull(interactionShape), lead: orNull(leadShape) }),
    async handle({ params, body: { id: interactionId = randomUUID(), at, ...fields }, ...grant }) {
      const { lead, interactions } = await submitCommand(grant, {
        command: { type: 'logInteraction', leadId: params.id, interactionId, fields },
        at,
      });
      return { interaction: interactions[0] ?? null, lead };
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/leads/:id/merge',
    summary: 'Merge another lead into this one',
    access: 'admin',
    params: idParams,
    body: mergeLeadBody,
    answer: objectShape({ lead: orNull(leadShape) }),
    handle({ params: { id: leadId }, body, ...grant }) {
      return grant.store
        .writeOnce({
          run: async tx =>
            withReceipt(await mergeInto(tx, { ...body, leadId }, await ruleContext(tx, grant))),
          replay: readReceipt,
        })
        .catch(explainConflict(grant.store, leadId));
    },
  }),
];
