import { personSearchBody } from '@clinic-crm/core/accounts';
import { idField } from '@clinic-crm/core/schemas';

import type { ClinicStore } from '../db/clinicStore';
import { defineRoute, idParams, type RouteGroup } from '../http/route';
import { objectShape } from '../http/shapes';
import { logExport } from '../reports/exportLog';

import { erasePatient } from './erasure';
import { findPeople, heldLead, peopleShape, personShape } from './people';
import { personalDataOf, personalDataShape } from './personalData';

const clinicLeadParams = idParams.shape({ leadId: idField().required() });

/** `memberId` is null for the operator. */
function exportPersonalData(store: ClinicStore, leadId: string, memberId: string | null) {
  return store.write(async tx => {
    const data = await personalDataOf(tx, leadId, tx.now);
    await logExport(tx, { memberId, report: 'personal_data', format: 'json', rows: 1 });
    return data;
  });
}

/** A patient's rights outlast the clinic's subscription, so the operator has each route too. */
export const privacyRoutes: RouteGroup = services => [
  defineRoute({
    method: 'POST',
    url: '/leads/find-hidden',
    summary: 'Find people whom the feeds do not show: deleted leads, and numbers merged away',
    access: 'admin',
    body: personSearchBody,
    answer: peopleShape,
    handle: ({ store, body }) => findPeople(store, body.text, 'hidden'),
  }),
  defineRoute({
    method: 'GET',
    url: '/leads/:id/person',
    summary: 'Name the person behind a lead, deleted or not',
    access: 'admin',
    params: idParams,
    answer: objectShape({ person: personShape }),
    handle: async ({ store, params }) => ({ person: await heldLead(store, params.id) }),
  }),
  defineRoute({
    method: 'GET',
    url: '/leads/:id/personal-data',
    summary: 'Export everything held on one person',
    access: 'admin',
    params: idParams,
    answer: personalDataShape,
    handle: ({ store, params, caller }) => exportPersonalData(store, params.id, caller.memberId),
  }),
  defineRoute({
    method: 'POST',
    url: '/leads/:id/erase',
    summary: 'Erase one person at once, from the server and from every device',
    access: 'admin',
    params: idParams,
    status: 204,
    handle: ({ store, params }) => erasePatient(store, params.id, services),
  }),
  defineRoute({
    method: 'POST',
    url: '/operator/clinics/:id/leads/find',
    summary: "Find a person's leads in a clinic by name or phone, deleted ones included",
    access: 'operator',
    params: idParams,
    body: personSearchBody,
    answer: peopleShape,
    handle: async ({ storeOf, params, body }) => {
      const store = storeOf(params.id);
      // A mistyped clinic is a 404, since an empty list would say that nothing is held.
      await store.head();
      return findPeople(store, body.text, 'all');
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/operator/clinics/:id/leads/:leadId/personal-data',
    summary: 'Export everything that a clinic holds on one person',
    access: 'operator',
    params: clinicLeadParams,
    answer: personalDataShape,
    handle: ({ storeOf, params }) => exportPersonalData(storeOf(params.id), params.leadId, null),
  }),
  defineRoute({
    method: 'POST',
    url: '/operator/clinics/:id/leads/:leadId/erase',
    summary: "Erase one person on a clinic's behalf",
    access: 'operator',
    params: clinicLeadParams,
    status: 204,
    handle: ({ storeOf, params }) => erasePatient(storeOf(params.id), params.leadId, services),
  }),
];
