import { DAY_MS, toInstant } from '@clinic-crm/core/time';
import { expect, test } from 'vitest';

import { importFile, storedLeads } from '../../imports/__tests__/support';
import { lineRow } from '../../leads/leadLines';
import { addLead, moveLead } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';
import { linkWhatsApp } from '../../whatsapp/__tests__/support';
import { textDelivery } from '../../whatsapp/testDelivery';

import { readCsv } from './readers';
import { getReport } from './support';

const byId = rows =>
  Object.fromEntries(rows.map(({ id, createdAt, line }) => [id, { createdAt, line }]));

onEachEngine('the leads that an export lists', kit => {
  test('follow every kind of write', async () => {
    const clinic = await kit.server.addClinic();
    const { admin, store } = clinic;
    const { deliver } = await linkWhatsApp(kit.server, clinic);
    const staff = await clinic.addMember();
    const [kept, moved, merged, deleted, erased] = await Promise.all(
      ['Kept', 'Moved', 'Merged', 'Deleted', 'Erased'].map(name => addLead(staff, { name }))
    );
    const message = from => deliver(textDelivery([{ from, text: 'Oi', name: 'Bia' }]));
    const writes = {
      edit: () => admin.patch(`/leads/${kept.id}`, { version: 1, name: 'Renamed' }),
      move: () => moveLead(admin, moved, 'done'),
      undo: () => admin.patch(`/leads/${moved.id}`, { version: 2, undoMove: true }),
      call: () => admin.post(`/leads/${moved.id}/interactions`, { type: 'call' }),
      'known sender': () => message(kept.phone.slice(1)),
      'new sender': () => message('5521912345678'),
      import: () => importFile(admin, 'name,phone,stage\nCaio,31912345678,Done'),
      merge: () => admin.post(`/leads/${kept.id}/merge`, { version: 2, fromLeadId: merged.id }),
      delete: () => admin.delete(`/leads/${deleted.id}`),
      erase: () => admin.post(`/leads/${erased.id}/erase`),
      reassign: () =>
        admin.patch(`/members/${staff.memberId}`, { active: false, reassignTo: admin.memberId }),
    };
    const lines = async () => byId(await store.select('leadLines').selectAll().execute());

    for (const [name, write] of Object.entries(writes)) {
      const before = await lines();
      await write();
      const live = (await storedLeads(store)).filter(lead => !lead.deleted);
      expect(await lines(), name).not.toEqual(before);
      expect(await lines(), name).toEqual(byId(live.map(lineRow)));
    }
  });

  test('take the clinic’s names and zone as they are now', async () => {
    const { admin } = await kit.server.addClinic();
    const { exam } = (await admin.post('/exams', { name: 'MRI' })).body;
    await addLead(admin, { examIds: [exam.id], at: '2026-04-01T03:30:00Z' });
    await admin.patch(`/exams/${exam.id}`, { name: 'Ressonância' });
    await admin.patch('/me', { name: 'Alice Prado' });
    await admin.patch('/clinic', { timeZone: 'America/Manaus' });

    const query = { report: 'leads', format: 'csv', columns: 'exams,owner,created' };
    const march = await getReport(admin, { ...query, from: '2026-03-01', to: '2026-03-31' });
    expect(readCsv(march.bytes).slice(1)).toEqual([
      ['Ressonância', 'Alice Prado', '2026-03-31 23:30'],
    ]);
  });

  test('include, for all time, what a device with a fast clock wrote', async () => {
    const { admin } = await kit.server.addClinic();
    const at = toInstant(Date.now() + 3 * DAY_MS);
    const { id } = await addLead(admin, { at });
    await admin.post(`/leads/${id}/interactions`, { type: 'call', at });

    for (const report of ['leads', 'interactions']) {
      expect((await getReport(admin, { report })).body.rows, report).toHaveLength(1);
    }
  });
});
