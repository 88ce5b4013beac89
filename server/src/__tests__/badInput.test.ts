import { expect, test } from 'vitest';

import { onEachEngine } from '../testing/onEachEngine';

import { furnishedClinic, nameOf, pathOf, routeCases } from './routeCases';

const BROKEN_BODIES = {
  'cut short': '{"name": "Ana',
  'not UTF-8': Buffer.from([0x7b, 0xff, 0xfe, 0x7d]),
  'deeply nested': `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`,
  'too many values': JSON.stringify({ examIds: Array(50_000).fill(1) }),
  'a prototype': '{"__proto__": {"role": "admin"}}',
  oversized: JSON.stringify({ notes: 'x'.repeat(300_000) }),
};
const ODD_BODIES = ['null', '[]', '7', '"text"', '{"constructor": 1, "toString": 1}'];
const ODD_TEXTS = [
  '',
  'a\u0000b',
  'x'.repeat(3000),
  '1e30',
  '9999-12-31T23:59:59-23:00',
  '0000-01-01T00:00:00Z',
];
const ODD_VALUES = [
  ...ODD_TEXTS,
  '\ud800',
  null,
  -1,
  1e30,
  true,
  [null],
  [[]],
  { toString: 1, valueOf: 1 },
];

function withField(body, field, value) {
  if (!(body instanceof FormData)) return { ...body, [field]: value };
  const form = new FormData();
  form.set(field, typeof value === 'string' ? value : JSON.stringify(value));
  for (const [name, entry] of body) if (name !== field) form.set(name, entry);
  return form;
}

onEachEngine('bad input', kit => {
  /** Gives `visit` each route, with a caller whom it admits and a clinic of its own to spoil. */
  async function eachRoute(isChosen, visit) {
    const routes = kit.server.routes.filter(isChosen);
    expect(routes).not.toEqual([]);
    for (const route of routes) {
      const clinic = await furnishedClinic(kit.server);
      const client = route.access === 'operator' ? kit.server.operator : clinic.admin;
      const valid = routeCases(clinic)[nameOf(route)];
      const statusOf = async (body, query = valid.query, target = clinic) =>
        (await client.send(route.method, pathOf(route, target, query), body)).status;
      await visit({ route, name: nameOf(route), valid, statusOf });
    }
  }

  test('in a malformed, oversized or deeply nested body gets a 4xx from every route', () =>
    eachRoute(
      ({ method }) => method !== 'GET',
      async ({ name, statusOf }) => {
        for (const [kind, body] of Object.entries(BROKEN_BODIES)) {
          expect.soft(String(await statusOf(body)), `${name}: ${kind}`).toMatch(/^4/);
        }
        for (const body of ODD_BODIES) {
          expect.soft(await statusOf(body), `${name}: ${body}`).toBeLessThan(500);
        }
      }
    ));

  test('in any field, query or id never gets a 500', () =>
    eachRoute(
      ({ body, query, params }) => body ?? query ?? params,
      async ({ route, name, valid, statusOf }) => {
        const survives = async (what, ...request) =>
          expect
            .soft(await statusOf(...request), `${name}: ${JSON.stringify(what).slice(0, 80)}`)
            .toBeLessThan(500);

        for (const field of Object.keys(route.body?.fields ?? {})) {
          for (const value of ODD_VALUES)
            await survives({ [field]: value }, withField(valid.body, field, value));
        }
        for (const field of [...Object.keys(route.query?.fields ?? {}), 'constructor']) {
          for (const text of ODD_TEXTS)
            await survives({ [field]: text }, valid.body, { ...valid.query, [field]: text });
        }
        for (const id of route.params ? ['%00', '%E0%A4%A', 'x'.repeat(500)] : []) {
          await survives({ id }, valid.body, valid.query, {
            ids: new Proxy({}, { get: () => id }),
          });
        }
      }
    ));
});
