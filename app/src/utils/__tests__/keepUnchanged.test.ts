import fc from 'fast-check';

import { keepUnchanged } from '../keepUnchanged';

const copyOf = value => JSON.parse(JSON.stringify(value));

test('rows keep their identity when another is added above them', () => {
  const old = { leads: [{ id: 'a', examIds: ['x'] }] };
  const next = keepUnchanged(old, { leads: [{ id: 'b' }, ...copyOf(old.leads)] });
  expect(next.leads[1]).toBe(old.leads[0]);
});

test('the result always equals the new value, and is the old one if nothing changed', () => {
  const json = fc.jsonValue().map(copyOf);
  fc.assert(
    fc.property(json, json, (old, next) => {
      expect(keepUnchanged(old, next)).toEqual(next);
      expect(keepUnchanged(old, copyOf(old))).toBe(old);
    }),
    { seed: 5 }
  );
});
