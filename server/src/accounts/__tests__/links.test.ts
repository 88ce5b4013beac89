import { DAY_MS } from '@clinic-crm/core/time';
import { expect, test } from 'vitest';

import { onEachEngine } from '../../testing/onEachEngine';

import { accept, invite, membershipOf, outcome, PASSWORD, signIn } from './support';

const DEAD_LINK = [400, 'link_invalid'];

onEachEngine('invites and reset links', kit => {
  const resetLink = (admin, member) => admin.post(`/members/${member.memberId}/password-reset`, {});
  const reset = ({ code }) =>
    kit.server.anonymous.post('/auth/reset-password', { code, password: PASSWORD });
  const deactivate = (admin, member) =>
    admin.patch(`/members/${member.memberId}`, { active: false });

  test('an invite makes one member, even when it is accepted twice at once', async () => {
    const { clinicId, admin } = await kit.server.addClinic();
    const link = await invite(admin);
    const preview = await kit.server.anonymous.post('/auth/invite', { code: link.url });
    expect(link.url).toMatch(new RegExp(`/app/invite\\?code=${link.code}$`));
    expect(preview.body).toMatchObject({ email: link.email, role: 'staff', hasAccount: false });

    const answers = await Promise.all([accept(kit.server, link), accept(kit.server, link)]);
    const [won, lost] = answers.sort((one, other) => one.status - other.status);

    expect(await membershipOf(kit.server, won.body)).toMatchObject({ clinicId, role: 'staff' });
    expect(outcome(lost)).toEqual(DEAD_LINK);
    expect((await signIn(kit.server, { ...link, password: PASSWORD })).status).toBe(200);
    expect((await admin.get('/invites')).body).toEqual({ invites: [], linksAreLocal: true });
  });

  test('an invite ends when it expires, is cancelled or is replaced', async () => {
    const { admin } = await kit.server.addClinic();
    const cancelled = await invite(admin);
    const [{ id }] = (await admin.get('/invites')).body.invites;
    await admin.delete(`/invites/${id}`);
    const replaced = await invite(admin);
    const expired = await invite(admin, replaced.email);

    expect(outcome(await accept(kit.server, cancelled))).toEqual(DEAD_LINK);
    expect(outcome(await accept(kit.server, replaced))).toEqual(DEAD_LINK);
    kit.server.clock.advance(7 * DAY_MS);
    expect(outcome(await accept(kit.server, expired))).toEqual(DEAD_LINK);
    expect((await admin.get('/invites')).body.invites).toEqual([]);
  });

  test('the links that an admin made end when they stop being one', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const leaver = await addMember({ role: 'admin' });
    const invited = await invite(leaver, undefined, 'admin');
    const { body: link } = await resetLink(leaver, admin);
    await admin.patch(`/members/${leaver.memberId}`, { role: 'staff' });

    expect(outcome(await accept(kit.server, invited))).toEqual(DEAD_LINK);
    expect(outcome(await reset(link))).toEqual(DEAD_LINK);
  });

  test('deleting an account also takes its name from the clinics that it left', async () => {
    const first = await kit.server.addClinic();
    const mover = await first.addMember({ role: 'staff', name: 'Zuleica Quiroga' });
    await deactivate(first.admin, mover);
    const link = await invite((await kit.server.addClinic()).admin, mover.email);
    const { body } = await accept(kit.server, link, mover.password);
    await kit.server
      .as(body.token)
      .post('/auth/delete-account', { currentPassword: mover.password });

    expect((await first.admin.get('/members')).body.members).toContainEqual(
      expect.objectContaining({ id: mover.memberId, name: 'Former member', email: '' })
    );
  });

  test('an invite that nobody accepted does not keep its name and email', async () => {
    const { admin, store } = await kit.server.addClinic();
    await invite(admin);
    kit.server.clock.advance(DAY_MS);
    const { email } = await invite(admin);
    kit.server.clock.advance(6 * DAY_MS);
    await kit.server.runJobs();

    expect(await store.select('invites').select('email').execute()).toEqual([{ email }]);
  });

  test('someone already on the team cannot be invited', async () => {
    const { admin } = await kit.server.addClinic();
    const { body } = await admin.post('/invites', {
      name: 'Me',
      email: admin.email,
      role: 'staff',
    });
    expect(body.error.fields).toEqual({ email: 'This person is already on the team.' });
  });

  test('a short password leaves the invite usable', async () => {
    const link = await invite((await kit.server.addClinic()).admin);
    expect((await accept(kit.server, link, 'short')).body.error.fields).toHaveProperty('password');
    expect((await accept(kit.server, link)).status).toBe(200);
  });

  test('an invite cannot take an account that is active in another clinic', async () => {
    const home = await kit.server.addClinic();
    const link = await invite((await kit.server.addClinic()).admin, home.admin.email);

    expect(outcome(await accept(kit.server, link))).toEqual([400, 'account_password_needed']);
    expect(outcome(await accept(kit.server, link, home.admin.password))).toEqual([
      409,
      'account_elsewhere',
    ]);
    const { body } = await signIn(kit.server, home.admin);
    expect((await membershipOf(kit.server, body)).clinicId).toBe(home.clinicId);
  });

  test('someone who left joins another clinic with their password, beyond the first one’s reach', async () => {
    const first = await kit.server.addClinic();
    const second = await kit.server.addClinic();
    const mover = await first.addMember({ role: 'staff' });
    const { body: oldReset } = await resetLink(first.admin, mover);
    await deactivate(first.admin, mover);
    const oldInvite = await invite(first.admin, mover.email);
    const link = await invite(second.admin, mover.email);

    expect(outcome(await accept(kit.server, link))).toEqual([400, 'account_password_needed']);
    const { body } = await accept(kit.server, link, mover.password);

    expect((await membershipOf(kit.server, body)).clinicId).toBe(second.clinicId);
    expect((await mover.get('/leads')).status).toBe(401);
    expect(outcome(await reset(oldReset))).toEqual(DEAD_LINK);
    expect(outcome(await accept(kit.server, oldInvite))).toEqual([400, 'account_password_needed']);
    expect((await resetLink(first.admin, mover)).status).toBe(409);
    expect((await first.admin.patch(`/members/${mover.memberId}`, { active: true })).status).toBe(
      409
    );
  });

  test('a deactivated member who is invited again returns as the same member', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const staff = await addMember({ role: 'staff' });
    await deactivate(admin, staff);

    const { body } = await accept(kit.server, await invite(admin, staff.email, 'admin'));
    expect(await membershipOf(kit.server, body)).toMatchObject({
      memberId: staff.memberId,
      role: 'admin',
    });
  });

  test('a reset link sets the password once, and signs every device out', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const staff = await addMember({ role: 'staff' });
    const { body: replaced } = await resetLink(admin, staff);
    const { body: link } = await resetLink(admin, staff);

    expect(outcome(await reset(replaced))).toEqual(DEAD_LINK);
    const { body } = await reset(link);
    expect((await membershipOf(kit.server, body)).memberId).toBe(staff.memberId);
    expect((await staff.get('/me')).status).toBe(401);
    expect((await signIn(kit.server, staff)).status).toBe(401);
    expect(outcome(await reset(link))).toEqual(DEAD_LINK);
  });

  test('a reset link does not come back when its member is reactivated', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const staff = await addMember({ role: 'staff' });
    const { body: link } = await resetLink(admin, staff);
    await deactivate(admin, staff);
    await admin.patch(`/members/${staff.memberId}`, { active: true });
    expect(outcome(await reset(link))).toEqual(DEAD_LINK);
  });

  test('a reset link does not come back when its maker is an admin again', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const maker = await addMember({ role: 'admin' });
    const { body: link } = await resetLink(maker, admin);
    await deactivate(admin, maker);
    await accept(kit.server, await invite(admin, maker.email, 'admin'));
    expect(outcome(await reset(link))).toEqual(DEAD_LINK);
  });

  test('a reset link ends with its maker’s password, which may have been in other hands', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const [first, second] = [
      await addMember({ role: 'admin' }),
      await addMember({ role: 'admin' }),
    ];
    const { body: unrelated } = await resetLink(admin, await addMember());

    const { body: beforeReset } = await resetLink(first, admin);
    await reset((await resetLink(admin, first)).body);
    expect(outcome(await reset(beforeReset))).toEqual(DEAD_LINK);

    const { body: beforeChange } = await resetLink(second, admin);
    await second.post('/auth/change-password', {
      currentPassword: second.password,
      password: PASSWORD,
    });
    expect(outcome(await reset(beforeChange))).toEqual(DEAD_LINK);
    expect((await reset(unrelated)).status).toBe(200);
  });

  test('a reset link expires after a day', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const { body: link } = await resetLink(admin, await addMember({ role: 'staff' }));
    kit.server.clock.advance(DAY_MS);
    expect(outcome(await reset(link))).toEqual(DEAD_LINK);
  });

  test('the operator resets an admin’s password, also while the subscription is inactive', async () => {
    const { clinicId, admin } = await kit.server.addClinic();
    const { operator } = kit.server;
    await operator.patch(`/operator/clinics/${clinicId}`, { subscriptionStatus: 'inactive' });
    await reset((await operator.post('/operator/password-resets', { email: admin.email })).body);

    expect((await signIn(kit.server, { ...admin, password: PASSWORD })).status).toBe(200);
  });
});
