import { HOUR_MS, shiftInstant } from '@clinic-crm/core/time';
import { expect, test } from 'vitest';

import { addLead, pullLeads } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';

onEachEngine('reminder routes', kit => {
  async function withReminder() {
    const { admin } = await kit.server.addClinic();
    const lead = await addLead(admin);
    const dueAt = shiftInstant(kit.server.services.now(), HOUR_MS);
    const { body } = await admin.post('/reminders', { leadId: lead.id, dueAt });
    return { admin, lead, reminder: body.reminder, path: `/reminders/${body.reminder.id}` };
  }

  test('add, complete and delete, with no change to the lead’s version', async () => {
    const { admin, lead, reminder, path } = await withReminder();
    expect((await admin.get(`/reminders?leadId=${lead.id}`)).body.reminders[0]).toEqual(reminder);

    expect((await admin.patch(path, { status: 'done' })).body.reminder.status).toBe('done');
    expect((await admin.get('/reminders')).body.reminders).toMatchObject([{ automatic: true }]);
    const remove = key => admin.delete(path, { 'idempotency-key': key });
    const answers = [await remove('a'), await remove('a'), await remove('b')];
    expect(answers.map(({ status }) => status)).toEqual([204, 204, 404]);
    expect(await pullLeads(admin)).toMatchObject({
      leads: [{ version: 1 }],
      removed: [{ id: reminder.id }],
    });
  });

  test('ring what fell due while the server was down, and not again after another restart', async () => {
    const { admin, reminder } = await withReminder();
    const before = await pullLeads(admin);
    await kit.server.restart(() => kit.server.clock.advance(2 * HOUR_MS));
    await kit.server.runJobs();
    const rung = await pullLeads(admin, before.cursor);
    expect(rung.reminders).toMatchObject([{ id: reminder.id, notifiedAt: expect.any(String) }]);

    await kit.server.restart();
    await kit.server.runJobs();
    expect((await pullLeads(admin, rung.cursor)).reminders).toEqual([]);
  });
});
