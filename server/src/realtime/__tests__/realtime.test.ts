import { DAY_MS } from '@clinic-crm/core/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { addLead, pullLeads } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';
import { connectDevice } from '../../testing/socketClient';
import { startPeer } from '../../testing/testServer';

onEachEngine('sockets', kit => {
  // On PostgreSQL, devices listen on a second server while requests go to the first.
  let far;
  beforeAll(async () => {
    far = kit.engine === 'postgres' ? await startPeer(kit.server) : kit.server;
    await vi.waitUntil(isLinked, { timeout: 20_000 });
  });
  afterAll(() => far !== kit.server && far.close());

  async function isLinked() {
    if (far === kit.server) return true;
    const listeners = await far.db
      .selectFrom('pg_stat_activity')
      .select('pid')
      .where('datname', '=', new URL(far.env.DATABASE_URL).pathname.slice(1))
      .where('query', 'like', 'LISTEN%')
      .where('state', '=', 'idle')
      .execute();
    return listeners.length === 2;
  }
  const listen = member => connectDevice(far.url, member.token);

  test('carry ids only, after the commit, to the writer’s clinic alone', async () => {
    const [{ admin }, other] = [await kit.server.addClinic(), await kit.server.addClinic()];
    const [device, stranger] = [await listen(admin), await listen(other.admin)];
    const pulled = new Promise(resolve =>
      device.socket.once('lead:created', () => resolve(pullLeads(far.as(admin.token))))
    );
    const { id } = await addLead(admin);
    expect((await pulled).leads).toHaveLength(1);
    await admin.patch(`/leads/${id}`, { version: 1, stage: 'done' });
    await admin.post('/exams', { name: 'MRI' });
    await addLead(other.admin);

    await expect
      .poll(() => device.events)
      .toEqual(
        expect.arrayContaining([
          ['lead:created', { leadId: id }],
          ['lead:changed', { leadId: id }],
          ['interaction:added', { leadId: id }],
          ['clinic:changed', {}],
        ])
      );
    await expect.poll(() => stranger.heard('lead:created')).toHaveLength(1);
    expect(JSON.stringify(stranger.events)).not.toContain(id);
  });

  test('refuse a missing, odd or unknown token', async () => {
    for (const token of [undefined, { a: 1 }, 'unknown']) {
      await expect(connectDevice(far.url, token)).rejects.toThrow('unauthenticated');
    }
  });

  test('close at a sign-out, a deactivation and a lapse, and cannot come back', async () => {
    const { admin, addMember, clinicId } = await kit.server.addClinic();
    const [quitter, leaver] = [await addMember(), await addMember()];
    const devices = await Promise.all([quitter, leaver, admin].map(listen));
    const connected = () => devices.map(({ socket }) => socket.connected);

    await quitter.post('/auth/logout');
    await expect.poll(connected).toEqual([false, true, true]);
    await admin.patch(`/members/${leaver.memberId}`, { active: false, reassignTo: admin.memberId });
    await expect.poll(connected).toEqual([false, false, true]);
    await kit.server.operator.patch(`/operator/clinics/${clinicId}`, {
      subscriptionStatus: 'inactive',
    });
    await expect.poll(connected).toEqual([false, false, false]);

    await expect(listen(leaver)).rejects.toThrow('no_membership');
    await expect(listen(admin)).rejects.toThrow('subscription_inactive');
  });

  test('close when a review finds that their session is gone', async () => {
    const { admin } = await kit.server.addClinic();
    const { socket } = await listen(admin);
    await far.db.deleteFrom('sessions').where('accountId', '=', admin.accountId).execute();
    await far.runJobs();
    await expect.poll(() => socket.connected).toBe(false);
  });

  test('show who else has a lead open, within the clinic', async () => {
    const { admin, addMember } = await kit.server.addClinic();
    const staff = await addMember();
    const { id } = await addLead(admin);
    const near = await connectDevice(kit.server.url, admin.token);
    const [colleague, stranger] = [
      await listen(staff),
      await listen((await kit.server.addClinic()).admin),
    ];
    const viewers = device => device.heard('lead:viewers').at(-1)?.memberIds.toSorted();
    const both = [admin.memberId, staff.memberId].sort();

    colleague.socket.emit('lead:view', { not: 'an id' });
    for (const { socket } of [stranger, near, colleague]) socket.emit('lead:view', id);
    await expect.poll(() => [viewers(near), viewers(colleague)]).toEqual([both, both]);
    await expect.poll(() => viewers(stranger)).toHaveLength(1);
    colleague.socket.close();
    await expect.poll(() => viewers(near)).toEqual([admin.memberId]);
  });

  test('ring a due reminder once, however many servers look, and again when it is put off', async () => {
    const { admin } = await kit.server.addClinic();
    const { id: leadId } = await addLead(admin);
    const device = await listen(admin);
    const [{ id: reminderId }] = (await pullLeads(admin)).reminders;
    const aDayLater = () => {
      kit.server.clock.advance(DAY_MS + 1000);
      return Promise.all([kit.server.runJobs(), far.runJobs()]);
    };

    await aDayLater();
    const { reminders, cursor } = await pullLeads(admin);
    expect(reminders[0].notifiedAt).not.toBeNull();
    await aDayLater();
    expect((await pullLeads(admin, cursor)).reminders).toEqual([]);
    await admin.patch(`/reminders/${reminderId}`, { dueAt: kit.server.services.now() });
    await aDayLater();
    await expect
      .poll(() => device.heard('reminder:due'))
      .toEqual(Array(2).fill({ leadId, reminderId }));
  });

  test('and writes behave as on one server when two race', async () => {
    const { admin } = await kit.server.addClinic();
    const { id } = await addLead(admin);
    const both = [admin, far.as(admin.token)];
    const race = send => Promise.all([...both, ...both].map(send));

    const edits = await race((client, n) =>
      client.patch(`/leads/${id}`, { version: 1, notes: `${n}` })
    );
    expect(edits.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    const retries = await race(client =>
      client.post(`/leads/${id}/interactions`, { type: 'call' }, { 'idempotency-key': 'k' })
    );
    expect(new Set(retries.map(({ body }) => body.interaction.id)).size).toBe(1);
  });
});
