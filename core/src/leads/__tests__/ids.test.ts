import fc from 'fast-check';
import { validate, version } from 'uuid';
import { expect, test } from 'vitest';

import { commandRowId, timeOrderedId } from '..';

const time = fc.integer({ min: 0, max: 2 ** 48 - 2 });
const randomId = fc.uuid({ version: 4 });

test('ids made later sort later, and so do the rows of their commands', () => {
  const property = fc.property(time, randomId, randomId, (ms, one, other) => {
    const keys = [timeOrderedId(ms, one), timeOrderedId(ms + 1, other)];
    const rows = keys.map(key => commandRowId({ memberId: one, key }, 'move'));
    for (const [earlier, later] of [keys, rows]) {
      expect([validate(earlier), version(earlier), earlier < later]).toEqual([true, 7, true]);
    }
  });
  fc.assert(property, { seed: 7 });
});

test('rows made in one millisecond differ by member, key and kind', () => {
  const property = fc.property(time, fc.uniqueArray(randomId, { minLength: 2 }), (ms, ids) => {
    const keys = new Set(ids.map(id => timeOrderedId(ms, id)));
    const rows = [...keys].flatMap(key =>
      ids.flatMap(memberId => ['move', 'reminder'].map(row => commandRowId({ memberId, key }, row)))
    );
    expect(new Set(rows).size).toBe(keys.size * ids.length * 2);
  });
  fc.assert(property, { seed: 7 });
});

test('any other key gives a plain derived id, which a stored outbox may already name', () => {
  expect(commandRowId({ memberId: 'ana', key: 'base-2024' }, 'reminder')).toBe(
    '7b4d9fc1-d423-5b02-b2bc-361b15e850f4'
  );
});
