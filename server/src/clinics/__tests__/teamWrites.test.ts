import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout as pause } from 'node:timers/promises';

import { HOUR_MS } from '@clinic-crm/core/time';
import { describe, expect, test } from 'vitest';

import { newEmail } from '../../accounts/__tests__/support';
import { onEachEngine } from '../../testing/onEachEngine';

/** Gets a request admitted with its body still to come. What it returns ends it, for its status. */
async function beginSlowly(server, { token, accountId }, [method, path, body]) {
  // A session notes its use at most once an hour, which is how to tell that it was admitted.
  server.clock.advance(2 * HOUR_MS);
  const used = server.db
    .selectFrom('sessions')
    .select('id')
    .where('accountId', '=', accountId)
    .where('lastUsedAt', '>=', server.services.now());
  const encoded = body instanceof FormData ? new Response(body) : Response.json(body);
  const headers = { authorization: `Bearer ${token}`, ...Object.fromEntries(encoded.headers) };
  const slow = request(server.url + path, { method, headers, agent: false });
  slow.flushHeaders();
  await expect.poll(() => used.execute()).toHaveLength(1);

  return async () => {
    const [answer] = await once(slow.end(await encoded.text()), 'response');
    return answer.resume().statusCode;
  };
}

const TEAM_CHANGES = {
  'a member’s standing': ({ leaver }) => [
    'PATCH',
    `/members/${leaver.memberId}`,
    { active: true, role: 'admin' },
  ],
  'an invite': () => ['POST', '/invites', { name: 'Rita', email: newEmail(), role: 'admin' }],
  'a reset link': ({ admin }) => ['POST', `/members/${admin.memberId}/password-reset`, {}],
};

onEachEngine('a request that is still arriving', kit => {
  const upload = new FormData();
  upload.set('file', new Blob(['Name,Phone\nAna,11912345678']));

  test.each([
    ['/leads/check-duplicate', { name: 'Ana', phone: '11912345678' }],
    ['/import', upload],
  ])('for %s is checked again once it has taken a second', async (path, body) => {
    const { admin, addMember } = await kit.server.addClinic();
    const leaver = await addMember({ role: 'admin' });
    const finish = await beginSlowly(kit.server, leaver, ['POST', path, body]);
    await admin.patch(`/members/${leaver.memberId}`, { active: false });
    await pause(1000);
    expect(await finish()).toBe(403);
  });

  describe.each(Object.entries(TEAM_CHANGES))('for %s', (_, callFor) => {
    async function begin() {
      const { admin, addMember } = await kit.server.addClinic();
      const leaver = await addMember({ role: 'admin' });
      const finish = await beginSlowly(kit.server, leaver, callFor({ admin, leaver }));
      return { admin, leaver, finish };
    }

    test.each([{ active: false }, { role: 'staff' }])(
      'is refused once its admin is set to %o',
      async changes => {
        const { admin, leaver, finish } = await begin();
        await admin.patch(`/members/${leaver.memberId}`, changes);
        expect(await finish()).toBe(403);
      }
    );

    test('is refused once its device is signed out', async () => {
      const { leaver, finish } = await begin();
      await leaver.post('/auth/logout', {});
      expect(await finish()).toBe(401);
    });
  });
});
