import { accountEmailBody, newClinicBody, subscriptionBody } from '@clinic-crm/core/accounts';
import { Refusal } from '@clinic-crm/core/problems';

import { findAccount } from '../accounts/accountRows';
import { linkShape } from '../accounts/links';
import { createResetLink } from '../accounts/passwordResets';
import { defineRoute, idParams, type RouteGroup } from '../http/route';
import { clinicShape, listOf, objectShape } from '../http/shapes';

import { toClinic } from './directory';
import { openClinic } from './founding';

const clinicAnswer = objectShape({ clinic: clinicShape });

export const operatorRoutes: RouteGroup = services => [
  defineRoute({
    method: 'POST',
    url: '/operator/clinics',
    summary: 'Create an active clinic and its admin',
    access: 'operator',
    body: newClinicBody,
    status: 201,
    answer: clinicAnswer,
    handle: async ({ storeOf, body, language }) => {
      const { clinicId } = await openClinic(storeOf, body, language);
      return storeOf(clinicId).directory();
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/operator/clinics',
    summary: 'List every clinic',
    access: 'operator',
    answer: objectShape({ clinics: listOf(clinicShape) }),
    handle: async ({ db }) => {
      const rows = await db.selectFrom('clinics').selectAll().orderBy('createdAt').execute();
      return { clinics: rows.map(toClinic) };
    },
  }),
  defineRoute({
    method: 'PATCH',
    url: '/operator/clinics/:id',
    summary: "Switch a clinic's subscription",
    access: 'operator',
    params: idParams,
    body: subscriptionBody,
    answer: clinicAnswer,
    handle: async ({ storeOf, params, body }) => {
      const directory = await storeOf(params.id).write(async tx => {
        await tx.update('clinics', body).execute();
        return tx.directory();
      });
      if (body.subscriptionStatus === 'inactive') services.sockets.cutClinic(params.id);
      return directory;
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/operator/password-resets',
    summary: "Make a single-use link that sets an account's password",
    access: 'operator',
    body: accountEmailBody,
    status: 201,
    answer: linkShape,
    handle: async ({ db, body }) => {
      const account = await findAccount(db, 'email', body.email);
      if (!account) throw new Refusal(404, 'no_such_account');
      return createResetLink(db, services, { accountId: account.id, issuedBy: null });
    },
  }),
];
