import { createHash, generateKeyPairSync, randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@clinic-crm/core/time';
import { jwtVerify } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { afterAll, afterEach, expect, test } from 'vitest';

import { onEachEngine } from '../../testing/onEachEngine';
import { signInAs } from '../credentials';
import { configuredProviders } from '../social/providers';

import { invite, membershipOf, outcome, PASSWORD, signIn } from './support';

const provider = new OAuth2Server();
await provider.issuer.keys.generate('RS256');
await provider.start(0, '127.0.0.1');
provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
afterAll(() => provider.stop());
afterEach(() => void provider.service.removeAllListeners());

const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const env = {
  GOOGLE_ISSUER: provider.issuer.url,
  GOOGLE_CLIENT_ID: 'google-client',
  GOOGLE_CLIENT_SECRET: 'google-secret',
  APPLE_ISSUER: provider.issuer.url,
  APPLE_CLIENT_ID: 'apple-client',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};

async function follow(url, request = {}) {
  const answer = await fetch(url, { ...request, redirect: 'manual' });
  return new URL(answer.headers.get('location'));
}

test('only providers with keys are offered, and half a setting is an error', () => {
  expect([...configuredProviders({}).keys()]).toEqual([]);
  expect([...configuredProviders({ ...env, APPLE_CLIENT_ID: '' }).keys()]).toEqual(['google']);
  expect(() => configuredProviders({ GOOGLE_CLIENT_ID: 'id' })).toThrow('GOOGLE_CLIENT_SECRET');
  expect(() => configuredProviders({ ...env, APPLE_PRIVATE_KEY: 'x' })).toThrow('.p8');
  expect(() => configuredProviders({ ...env, GOOGLE_ISSUER: 'http://example.com' })).toThrow(
    'https'
  );
});

onEachEngine(
  'social sign-in',
  kit => {
    /** Plays the browser, from our start address to the one that reopens the app. */
    async function visit(claims, name = 'google') {
      const verifier = randomUUID();
      const challenge = createHash('sha256').update(verifier).digest('hex');
      provider.service.removeAllListeners('beforeTokenSigning');
      provider.service.on('beforeTokenSigning', token => Object.assign(token.payload, claims));

      const query = new URLSearchParams({ provider: name, challenge, client: 'phone' });
      const callback = await follow(await follow(`${kit.server.url}/auth/social/start?${query}`));
      const ours = kit.server.url + callback.pathname;
      const answer = () =>
        name === 'apple'
          ? follow(ours, { method: 'POST', body: callback.searchParams })
          : follow(ours + callback.search);
      const app = await answer();
      return { app, answer, code: app.searchParams.get('code'), verifier };
    }

    const finish = ({ code, verifier }, { email, password, inviteCode } = {}) =>
      kit.server.anonymous.post('/auth/social', { code, verifier, email, password, inviteCode });

    test('an identity joins an account by its password, never by its email', async () => {
      const { admin } = await kit.server.addClinic();
      const claims = { sub: randomUUID(), email: admin.email, email_verified: true };
      const first = await visit(claims);

      expect(first.app.href).toBe(`cliniccrm://social?code=${first.code}`);
      expect(outcome(await finish(first))).toEqual([409, 'identity_unlinked']);
      expect((await finish(first, { ...admin, password: 'not it' })).status).toBe(401);
      expect((await finish(first, admin)).status).toBe(200);

      const { body } = await finish(await visit(claims));
      expect((await membershipOf(kit.server, body)).memberId).toBe(admin.memberId);
      expect(outcome(await finish(await visit(claims, 'apple')))).toEqual([
        409,
        'identity_unlinked',
      ]);
    });

    test('an invite makes an account that has no password until it sets one', async () => {
      const { clinicId, admin } = await kit.server.addClinic();
      const link = await invite(admin);
      const claims = { sub: randomUUID() };
      const { body } = await finish(await visit(claims), { inviteCode: link.code });
      const joined = kit.server.as(body.token);

      expect((await joined.get('/me')).body).toMatchObject({
        membership: { clinicId },
        account: { email: link.email, hasPassword: false },
      });
      expect((await signIn(kit.server, { ...link, password: PASSWORD })).status).toBe(401);
      await joined.post('/auth/change-password', { password: PASSWORD });
      expect((await signIn(kit.server, { ...link, password: PASSWORD })).status).toBe(200);
      expect((await finish(await visit(claims))).status).toBe(200);
    });

    test('an invite does not join an identity to another clinic’s account', async () => {
      const home = await kit.server.addClinic();
      const other = await kit.server.addClinic();
      const left = await home.addMember({ role: 'staff' });
      await home.admin.patch(`/members/${left.memberId}`, { active: false });
      const inviteCode = (await invite(other.admin, left.email)).code;
      const visited = await visit({ sub: randomUUID() });

      expect(outcome(await finish(visited, { inviteCode }))).toEqual([409, 'identity_unlinked']);
      const asSomeoneElse = await finish(visited, { ...other.admin, inviteCode });
      expect(outcome(asSomeoneElse)).toEqual([409, 'invite_for_other']);
      const { body } = await finish(visited, { ...left, inviteCode });
      expect((await membershipOf(kit.server, body)).clinicId).toBe(other.clinicId);
    });

    test('the code works once, for ten minutes, and only with its verifier', async () => {
      const { admin } = await kit.server.addClinic();
      const claims = { sub: randomUUID() };
      const [used, late] = [await visit(claims), await visit(claims)];
      const refused = [400, 'social_failed'];

      expect(outcome(await finish({ ...used, verifier: 'another' }, admin))).toEqual(refused);
      expect((await finish(used, admin)).status).toBe(200);
      expect(outcome(await finish(used))).toEqual(refused);
      expect((await used.answer()).searchParams.has('code')).toBe(false);
      kit.server.clock.advance(10 * MINUTE_MS);
      expect(outcome(await finish(late))).toEqual(refused);
    });

    test.each([
      { aud: 'another' },
      { iss: 'https://example.com' },
      { nonce: 'another' },
      { exp: 1 },
    ])('an ID token with %o gives no code', async claims => {
      expect((await visit(claims)).app.href).toBe('cliniccrm://social');
    });

    test('an ID token that was changed after signing gives no code', async () => {
      provider.service.once('beforeResponse', ({ body }) => {
        const [header, payload, signature] = body.id_token.split('.');
        const changed = { ...JSON.parse(Buffer.from(payload, 'base64url')), sub: 'another' };
        const encoded = Buffer.from(JSON.stringify(changed)).toString('base64url');
        body.id_token = [header, encoded, signature].join('.');
      });
      expect((await visit({})).code).toBeNull();
    });

    test('a password reset unlinks identities', async () => {
      const { admin, addMember } = await kit.server.addClinic();
      const staff = await addMember({ role: 'staff' });
      const claims = { sub: randomUUID() };
      await finish(await visit(claims), staff);
      const { body } = await admin.post(`/members/${staff.memberId}/password-reset`, {});
      await kit.server.anonymous.post('/auth/reset-password', { ...body, password: PASSWORD });

      expect(outcome(await finish(await visit(claims)))).toEqual([409, 'identity_unlinked']);
    });

    test('changing a password unlinks identities, which whoever knew it may have linked', async () => {
      const { admin } = await kit.server.addClinic();
      const claims = { sub: randomUUID() };
      await finish(await visit(claims), admin);
      const change = { currentPassword: admin.password, password: PASSWORD };
      await admin.post('/auth/change-password', change);

      expect(outcome(await finish(await visit(claims)))).toEqual([409, 'identity_unlinked']);
    });

    test('a sign-in that a reset overtook leaves no identity linked', async () => {
      const { admin } = await kit.server.addClinic();
      const { db, services } = kit.server;
      const claims = { sub: randomUUID() };
      await finish(await visit(claims), admin);
      const attempt = { db, request: { headers: {} }, now: services.now() };
      const overtaken = { id: admin.accountId, passwordHash: 'from before the reset' };

      await expect(signInAs(attempt, overtaken)).rejects.toThrow('password is wrong');
      expect(outcome(await finish(await visit(claims)))).toEqual([409, 'identity_unlinked']);
    });

    test('Apple gets a signed client secret, and a revocation when the account is deleted', async () => {
      const staff = await (await kit.server.addClinic()).addMember({ role: 'staff' });
      let secret;
      let revoked = false;
      provider.service.once(
        'beforeResponse',
        (_, request) => (secret = request.body.client_secret)
      );
      provider.service.once('beforeRevoke', () => (revoked = true));

      await finish(await visit({ sub: randomUUID() }, 'apple'), staff);
      await staff.post('/auth/delete-account', { currentPassword: staff.password });

      const { payload, protectedHeader } = await jwtVerify(secret, appleKey.publicKey);
      expect(payload).toMatchObject({ iss: 'TEAM', sub: 'apple-client', aud: provider.issuer.url });
      expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY' });
      expect(revoked).toBe(true);
    });
  },
  { env }
);
