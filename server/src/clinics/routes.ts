import { clinicChangesBody, firstClinicBody, lossReasonEditBody } from '@clinic-crm/core/accounts';

import { signInAs, tokenShape } from '../accounts/credentials';
import { defineRoute, type RouteGroup } from '../http/route';
import { clinicShape, objectShape } from '../http/shapes';

import { examRoutes } from './examRoutes';
import { editLossReasons } from './lossReasons';
import { memberRoutes } from './memberRoutes';
import { operatorRoutes } from './operatorRoutes';
import { openFirstClinic } from './setup';

const clinicAnswer = objectShape({ clinic: clinicShape });

export const clinicRoutes: RouteGroup = services => [
  defineRoute({
    method: 'POST',
    url: '/auth/setup',
    summary: "Create the server's first clinic with the set-up link, and sign in",
    access: 'public',
    body: firstClinicBody,
    status: 201,
    answer: tokenShape,
    handle: async ({ db, storeOf, request, body, language }) => {
      const now = services.now();
      const { accountId, passwordHash } = await openFirstClinic(
        { db, storeOf },
        body,
        language,
        now
      );
      return signInAs({ db, request, now }, { id: accountId, passwordHash }, body.deviceName);
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/clinic',
    summary: 'My clinic',
    access: 'member',
    answer: clinicAnswer,
    handle: ({ store }) => store.directory(),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/clinic',
    summary: "Change the clinic's name, time zone or loss reasons",
    access: 'admin',
    body: clinicChangesBody,
    answer: clinicAnswer,
    handle: ({ store, body }) =>
      store.write(async tx => {
        const { name, timeZone, lossReasons } = { ...(await tx.directory()).clinic, ...body };
        await tx
          .update('clinics', { name, timeZone, lossReasons: JSON.stringify(lossReasons) })
          .execute();
        return tx.directory();
      }),
  }),
  defineRoute({
    method: 'PATCH',
    url: '/clinic/loss-reasons',
    summary: 'Add (name), remove (replaces) or rename (both) one loss reason',
    access: 'admin',
    body: lossReasonEditBody,
    answer: clinicAnswer,
    handle: ({ store, body }) =>
      store.writeOnce({
        run: async tx => {
          await editLossReasons(tx, body);
          return { receipt: null, answer: await tx.directory() };
        },
        replay: reader => reader.directory(),
      }),
  }),
  ...[memberRoutes, examRoutes, operatorRoutes].flatMap(group => group(services)),
];
