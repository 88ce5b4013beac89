import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@clinic-crm/core/time';
import { expect, test } from 'vitest';

import { onEachEngine } from '../../testing/onEachEngine';

import { membershipOf, newEmail, outcome, PASSWORD, signIn } from './support';

const from = address => ({ 'x-forwarded-for': address });

onEachEngine(
  'signing in',
  kit => {
    test('gives a token for the membership, whatever the case of the email', async () => {
      const { clinicId, admin } = await kit.server.addClinic();
      const { body } = await signIn(kit.server, {
        ...admin,
        email: ` ${admin.email.toUpperCase()}`,
      });

      expect(await membershipOf(kit.server, body)).toEqual({
        clinicId,
        memberId: admin.memberId,
        role: 'admin',
        active: true,
        subscriptionStatus: 'active',
      });
      const sessions = await kit.server.db.selectFrom('sessions').selectAll().execute();
      expect(JSON.stringify(sessions)).not.toContain(body.token);
    });

    test('answers a wrong password and an unknown email alike', async () => {
      const { admin } = await kit.server.addClinic();
      const wrong = await signIn(kit.server, { ...admin, password: 'not it' });
      const unknown = await signIn(kit.server, { email: newEmail(), password: 'not it' });

      expect(outcome(wrong)).toEqual([401, 'wrong_credentials']);
      expect(unknown.body).toEqual(wrong.body);
    });

    test('stops an address after ten wrong passwords for an account, for 15 minutes', async () => {
      const { admin } = await kit.server.addClinic();
      const guesser = from('192.0.2.1');
      const guesses = await Promise.all(
        Array.from({ length: 14 }, () =>
          signIn(kit.server, { ...admin, password: 'x' }, {}, guesser)
        )
      );

      expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
      expect(outcome(await signIn(kit.server, admin, {}, guesser))).toEqual([
        429,
        'too_many_sign_ins',
      ]);
      expect((await signIn(kit.server, admin, {}, from('192.0.2.2'))).status).toBe(200);
      kit.server.clock.advance(15 * MINUTE_MS);
      expect((await signIn(kit.server, admin, {}, guesser)).status).toBe(200);
    });

    test('stops guesses at one account that are spread over addresses', async () => {
      const { admin } = await kit.server.addClinic();
      await Promise.all(
        Array.from({ length: 30 }, (_, n) =>
          signIn(kit.server, { ...admin, password: 'x' }, {}, from(`198.51.100.${n}`))
        )
      );
      expect((await signIn(kit.server, admin, {}, from('192.0.2.3'))).status).toBe(429);
    });

    test('stops one address that tries many accounts', async () => {
      const { admin } = await kit.server.addClinic();
      const guesser = from('192.0.2.4');
      await Promise.all(
        Array.from({ length: 50 }, () =>
          signIn(kit.server, { email: newEmail(), password: 'x' }, {}, guesser)
        )
      );
      expect((await signIn(kit.server, admin, {}, guesser)).status).toBe(429);
    });

    test('signing out ends that session only', async () => {
      const { admin } = await kit.server.addClinic();
      const other = kit.server.as((await signIn(kit.server, admin)).body.token);

      expect((await other.post('/auth/logout', {})).status).toBe(204);
      expect((await other.get('/me')).status).toBe(401);
      expect((await admin.get('/me')).status).toBe(200);
    });

    test('changing the password needs the current one, and signs other devices out', async () => {
      const { admin } = await kit.server.addClinic();
      const other = kit.server.as((await signIn(kit.server, admin)).body.token);
      const change = currentPassword =>
        admin.post('/auth/change-password', { currentPassword, password: PASSWORD });

      expect(outcome(await change('not it'))).toEqual([400, 'wrong_password']);
      expect(outcome(await change(undefined))).toEqual([400, 'wrong_password']);
      expect((await change(admin.password)).status).toBe(204);
      expect((await other.get('/me')).status).toBe(401);
      expect((await admin.get('/me')).status).toBe(200);
      expect((await signIn(kit.server, admin)).status).toBe(401);
      expect((await signIn(kit.server, { ...admin, password: PASSWORD })).status).toBe(200);
    });

    test('PATCH /me changes the name, and neither the role nor what answers show', async () => {
      const staff = await (await kit.server.addClinic()).addMember({ role: 'staff' });
      const saved = await staff.patch('/me', { name: 'Nova', role: 'admin', pushToken: 'ring-7' });
      const feed = await staff.get('/leads');

      expect(saved.body.membership.role).toBe('staff');
      expect(feed.body.members).toContainEqual(expect.objectContaining({ name: 'Nova' }));
      expect(JSON.stringify([saved.body, feed.body])).not.toContain('ring-7');
      expect((await staff.patch('/me', { pushToken: null })).status).toBe(200);
    });

    test('deleting an account removes the person and hands their open leads to an admin', async () => {
      const { admin, addMember } = await kit.server.addClinic();
      const staff = await addMember({ role: 'staff', name: 'Zuleica Quiroga' });
      await staff.post('/leads', { name: 'Ana Teste', phone: '11912345678' });
      const remove = currentPassword => staff.post('/auth/delete-account', { currentPassword });

      expect(outcome(await remove('not it'))).toEqual([400, 'wrong_password']);
      expect((await remove(staff.password)).status).toBe(204);

      const feed = await admin.get('/leads');
      expect(feed.body.leads[0].ownerId).toBe(admin.memberId);
      expect(JSON.stringify(feed.body)).not.toMatch(new RegExp(`Zuleica|${staff.email}`));
      expect((await staff.get('/me')).status).toBe(401);
      expect((await signIn(kit.server, staff)).status).toBe(401);
      const revived = await admin.patch(`/members/${staff.memberId}`, { active: true });
      expect(outcome(revived)).toEqual([409, 'account_gone']);
    });

    test('the last admin cannot delete their account', async () => {
      const { admin } = await kit.server.addClinic();
      const answer = await admin.post('/auth/delete-account', { currentPassword: admin.password });
      expect(outcome(answer)).toEqual([409, 'last_admin']);
    });

    test('staff see and sign out their own devices, an admin the clinic’s', async () => {
      const { admin, addMember } = await kit.server.addClinic();
      const stranger = (await kit.server.addClinic()).admin;
      const staff = await addMember({ role: 'staff' });
      const { body } = await signIn(kit.server, staff, { deviceName: 'Pixel 9' });
      const phone = kit.server.as(body.token);
      await phone.get('/leads', { 'device-unsent': '3' });
      const devicesOf = async client => (await client.get('/devices')).body.devices;

      const own = await devicesOf(phone);
      const pixel = own.find(({ current }) => current);
      const admins = (await devicesOf(admin)).find(({ current }) => current);
      expect(own.map(({ memberId }) => memberId)).toEqual([staff.memberId, staff.memberId]);
      expect(pixel).toMatchObject({ name: 'Pixel 9', unsent: 3, lastSyncAt: expect.any(String) });
      expect(await devicesOf(admin)).toHaveLength(3);

      expect((await staff.delete(`/devices/${admins.id}`)).status).toBe(404);
      expect((await stranger.delete(`/devices/${pixel.id}`)).status).toBe(404);
      expect((await admin.delete(`/devices/${pixel.id}`)).status).toBe(204);
      expect((await phone.get('/leads')).status).toBe(401);
      expect((await staff.get('/leads')).status).toBe(200);
    });

    test('a device that signs in again is listed once', async () => {
      const { admin } = await kit.server.addClinic();
      const device = { 'device-id': randomUUID() };
      await signIn(kit.server, admin, { deviceName: 'iPhone' }, device);
      await signIn(kit.server, admin, { deviceName: 'iPhone' }, device);

      const { devices } = (await admin.get('/devices')).body;
      expect(devices.filter(({ name }) => name === 'iPhone')).toHaveLength(1);
    });
  },
  { env: { TRUST_PROXY: '127.0.0.1' } }
);
