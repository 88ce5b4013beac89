import { beforeAll, expect, test } from 'vitest';

import { openSession } from '../accounts/sessions';
import { onEachEngine } from '../testing/onEachEngine';

import { furnishedClinic, nameOf, pathOf, routeCases } from './routeCases';

const CLINIC_DATA = ['member', 'admin'];

onEachEngine('every route', kit => {
  let clinic;
  beforeAll(async () => {
    clinic = await furnishedClinic(kit.server);
  });

  /** Calls the routes of these access levels on the clinic's rows, each time with a fresh session. */
  async function walk(levels, person, target = clinic) {
    const { db, services, routes } = kit.server;
    const cases = routeCases(target);
    const visits = [];
    for (const route of routes.filter(each => levels.includes(cases[nameOf(each)].access))) {
      const { body, query, foreign } = cases[nameOf(route)];
      const client = person
        ? kit.server.as(await openSession(db, person.accountId, services.now()))
        : kit.server.anonymous;
      const answer = await client.send(route.method, pathOf(route, target, query), body);
      visits.push({ name: nameOf(route), foreign, code: answer.body?.error?.code, ...answer });
    }
    expect(visits).not.toEqual([]);
    return visits;
  }
  const namesWithout = (code, visits) => visits.filter(v => v.code !== code).map(v => v.name);

  test('is listed with the access that it has, and is in the OpenAPI document', async () => {
    const listed = Object.entries(routeCases(clinic)).map(
      ([name, { access }]) => `${name} ${access}`
    );
    const served = kit.server.routes.map(route => `${nameOf(route)} ${route.access}`);
    expect(served.sort()).toEqual(listed.sort());

    const { paths } = (await kit.server.anonymous.get('/openapi.json')).body;
    for (const { method, url, summary } of kit.server.routes) {
      expect(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].summary).toBe(summary);
    }
  });

  test('but the public ones refuses a caller with no session', async () => {
    const visits = await walk(['session', ...CLINIC_DATA, 'operator'], null);
    expect(namesWithout('unauthenticated', visits)).toEqual([]);
    for (const { name, bytes } of await walk(['public'], null)) {
      expect(bytes.includes(clinic.secret), name).toBe(false);
    }
  });

  test('of the operator refuses a clinic’s admin', async () => {
    expect(namesWithout('unauthenticated', await walk(['operator'], clinic.admin))).toEqual([]);
  });

  test('for admins refuses staff, and no other does', async () => {
    expect(namesWithout('admin_only', await walk(['admin'], clinic.staff))).toEqual([]);
    const own = await furnishedClinic(kit.server);
    const visits = await walk(['session', 'member'], own.staff, own);
    expect(namesWithout('admin_only', visits)).toHaveLength(visits.length);
  });

  test('to a clinic’s data answers 402 while the subscription is inactive', async () => {
    const lapsed = await furnishedClinic(kit.server);
    await kit.server.operator.patch(`/operator/clinics/${lapsed.clinicId}`, {
      subscriptionStatus: 'inactive',
    });

    const blocked = await walk(CLINIC_DATA, lapsed.admin, lapsed);
    expect(blocked.filter(({ status }) => status !== 402).map(({ name }) => name)).toEqual([]);
    const open = await walk(['public', 'session'], lapsed.admin, lapsed);
    expect(open.filter(({ status }) => status === 402).map(({ name }) => name)).toEqual([]);
  });

  test('to a clinic’s data refuses a deactivated member', async () => {
    const leaver = await clinic.addMember({ role: 'admin' });
    await clinic.admin.patch(`/members/${leaver.memberId}`, {
      active: false,
      reassignTo: clinic.admin.memberId,
    });
    expect(namesWithout('no_membership', await walk(CLINIC_DATA, leaver))).toEqual([]);
  });

  test('shows and changes nothing for another clinic’s admin', async () => {
    const { admin: stranger } = await kit.server.addClinic();
    const before = await clinic.store.head();

    for (const { name, status, bytes, foreign } of await walk(CLINIC_DATA, stranger)) {
      const refusal = foreign ?? (name.includes(':') ? 404 : undefined);
      if (refusal) expect(status, name).toBe(refusal);
      else expect(status, name).toBeLessThan(300);
      expect(bytes.includes(clinic.secret) || bytes.includes(clinic.clinicId), name).toBe(false);
    }
    expect(await clinic.store.head()).toEqual(before);
    expect((await clinic.staff.get('/me')).status).toBe(200);
  });
});
