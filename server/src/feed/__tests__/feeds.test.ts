import { randomUUID } from 'node:crypto';

import { importLead } from '@clinic-crm/core/leads';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { saveOutcomes } from '../../leads/leadStore';
import { addLead, pullHistory, pullLeads } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';

/** Stores leads in one write, as an import does. Each has a reminder. */
const importLeads = ({ store, admin: { memberId } }, count) =>
  store.write(async tx => {
    const context = { ...(await tx.directory()), memberId, at: tx.now };
    const row = { name: 'Ana', phone: '+5511912345678', ownerId: memberId, createdAt: tx.now };
    const booked = { ...row, stage: 'scheduled', scheduledAt: '2099-01-01T00:00:00.000Z' };
    await saveOutcomes(
      tx,
      Array.from({ length: count }, () => importLead({ ...booked, id: randomUUID() }, context))
    );
  });

/** The least that a device does with the leads feed. */
function follower(client, limit) {
  const rows = new Map();
  let cursor = '';
  async function step() {
    const { body } = await client.get(`/leads?limit=${limit}&since=${cursor}`);
    for (const row of [...body.leads, ...body.reminders]) rows.set(row.id, row);
    for (const { id } of body.removed) rows.delete(id);
    cursor = body.cursor;
    return body;
  }
  async function finish() {
    while ((await step()).more);
    return new Map([...rows].filter(([, { leadId }]) => !leadId || rows.has(leadId)));
  }
  return { step, finish };
}

onEachEngine('the feeds', kit => {
  test('page through one large write, sending each row once and counting down', async () => {
    const clinic = await kit.server.addClinic();
    await importLeads(clinic, 25);
    const device = follower(clinic.admin, 4);
    const seen = [];
    for (let more = true; more;) {
      const page = await device.step();
      if (seen.length === 0) expect(page.members).toMatchObject([{ id: clinic.admin.memberId }]);
      seen.push(...page.leads, ...page.reminders);
      expect(page.remaining).toBe(50 - seen.length);
      more = page.more;
    }
    expect(new Set(seen.map(({ id }) => id)).size).toBe(50);
  });

  test('bring a device level with the server, however its pages and others’ writes interleave', async () => {
    const steps = fc.array(
      fc.tuple(
        fc.constantFrom('pull', 'pull', 'import', 'move', 'delete', 'merge', 'erase'),
        fc.nat()
      ),
      { minLength: 10, maxLength: 20 }
    );
    const property = fc.asyncProperty(steps, async plan => {
      const clinic = await kit.server.addClinic();
      const { admin } = clinic;
      const device = follower(admin, 2);
      for (const [action, n] of plan) {
        const { leads } = await pullLeads(admin);
        const [{ id, version } = {}, other] = [
          leads[n % leads.length],
          leads[(n + 1) % leads.length],
        ];
        if (action === 'import' || !id) await importLeads(clinic, 5);
        else if (action === 'pull') await device.step();
        else if (action === 'move') await admin.patch(`/leads/${id}`, { version, stage: 'done' });
        else if (action === 'delete') await admin.delete(`/leads/${id}`);
        else await admin.post(`/leads/${id}/${action}`, { version, fromLeadId: other.id });
      }
      expect(await device.finish()).toEqual(await follower(admin, 5000).finish());
    });
    await fc.assert(property, { seed: 1, numRuns: 10 });
  });

  test('answer a pull with nothing new in under 1 kB, and then only what changed', async () => {
    const { admin } = await kit.server.addClinic();
    const [lead] = [await addLead(admin), await addLead(admin)];
    const { cursor } = await pullLeads(admin);

    const idle = await admin.get(`/leads?since=${cursor}`);
    expect(idle.bytes.length).toBeLessThan(1000);
    expect(idle.body).toMatchObject({ leads: [], members: [], removed: [], more: false, cursor });
    await admin.post(`/leads/${lead.id}/interactions`, { type: 'call' });
    await admin.post('/exams', { name: 'MRI' });
    expect(await pullLeads(admin, cursor)).toMatchObject({
      leads: [{ id: lead.id, version: 1 }],
      exams: [{ name: 'MRI' }],
      members: [],
    });
  });

  test('send exactly the fields of a write’s answer, though they skip its allow-list', async () => {
    const { admin } = await kit.server.addClinic();
    await admin.patch('/me', { pushToken: 'private-push-token' });
    const { id } = await addLead(admin, { notes: '"quoted" \\ 😀 </script>' });
    const { body } = await admin.patch(`/leads/${id}`, {
      version: 1,
      stage: 'lost',
      lossReason: 'Price',
    });

    const page = await pullLeads(admin);
    expect(page.leads).toEqual([body.lead]);
    expect(page.members).toEqual((await admin.get('/members')).body.members);
    expect((await pullHistory(admin)).interactions).toEqual(body.interactions);
    expect(JSON.stringify(page)).not.toContain('private-push-token');
  });

  test('answer 410 to a cursor that this clinic’s history never gave', async () => {
    const [{ admin }, other] = [await kit.server.addClinic(), await kit.server.addClinic()];
    for (const since of [(await pullLeads(other.admin)).cursor, 'nonsense']) {
      expect((await admin.get(`/leads?since=${since}`)).status).toBe(410);
      expect((await admin.get(`/interactions?since=${since}`)).status).toBe(410);
    }
  });
});
