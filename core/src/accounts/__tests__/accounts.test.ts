import fc from 'fast-check';
import { expect, test } from 'vitest';

import { codeIn, isActiveAdmin, isLastAdmin, signInBody } from '..';
import { ROLES } from '../../model';
import { parseInput } from '../../schemas';

test('a member is the last admin exactly when losing them leaves none', () => {
  const standing = fc.record({ role: fc.constantFrom(...ROLES), active: fc.boolean() });
  fc.assert(
    fc.property(fc.array(standing, { maxLength: 5 }), standings => {
      const members = standings.map((each, index) => ({ ...each, id: String(index) }));
      for (const member of members) {
        const othersHaveOne = members.some(other => other !== member && isActiveAdmin(other));
        expect(isLastAdmin(members, member.id)).toBe(isActiveAdmin(member) && !othersHaveOne);
      }
    }),
    { seed: 1 }
  );
});

test.each([
  'a-B_9',
  'https://crm.example.com/app/invite?code=a-B_9',
  'Join us\nhttps://crm.example.com/app/invite?from=mail&code=a-B_9.',
])('finds the code in %j', text => {
  expect(codeIn(text)).toBe('a-B_9');
});

test('an email is tidied, and a password is left as typed', () => {
  expect(parseInput(signInBody, { email: ' Ana@Example.COM ', password: ' Pass ' })).toEqual({
    email: 'ana@example.com',
    password: ' Pass ',
  });
});
