import { randomUUID } from 'node:crypto';

import { importLead } from '@clinic-crm/core/leads';
import { expect, test } from 'vitest';

import { saveOutcomes } from '../../leads/leadStore';
import { addLead } from '../../testing/leadCalls';
import { onEachEngine } from '../../testing/onEachEngine';
import { createSummaries } from '../summary';
import { catchUp } from '../summaryFacts';

const at = '2026-04-01T01:30:00.000Z';
const march = {
  period: { from: '2026-03-01', to: '2026-03-31' },
  filters: {},
  now: '2026-04-10T12:00:00.000Z',
};

onEachEngine('summaries', kit => {
  test('kept facts follow moves, deletions, merges, erasures and reassignments', async () => {
    const { admin, addMember, store } = await kit.server.addClinic();
    const staff = await addMember();
    const { summaryOf, leadIdsIn } = createSummaries();
    const leads = [];
    for (let count = 0; count < 5; count++) leads.push(await addLead(staff, { at }));
    const [done, deleted, erased, absorbed, kept] = leads;

    const writes = [
      [() => admin.patch(`/leads/${done.id}`, { version: 1, stage: 'done' }), 5],
      [() => admin.delete(`/leads/${deleted.id}`), 4],
      [() => admin.post(`/leads/${erased.id}/erase`), 3],
      [() => admin.post(`/leads/${kept.id}/merge`, { version: 1, fromLeadId: absorbed.id }), 2],
      [
        () =>
          admin.patch(`/members/${staff.memberId}`, { active: false, reassignTo: admin.memberId }),
        2,
      ],
    ];
    expect(await summaryOf(store, march)).toMatchObject({ created: 5, converted: 0 });
    for (const [write, created] of writes) {
      expect((await write()).status).toBeLessThan(300);
      const summary = await summaryOf(store, march);
      expect(summary).toMatchObject({ created, converted: 1 });
      expect(summary).toEqual(await createSummaries().summaryOf(store, march));
    }
    expect(await leadIdsIn(store, `created:member:${admin.memberId}`, march)).toEqual([kept.id]);
    expect(await leadIdsIn(store, `created:member:${staff.memberId}`, march)).toEqual([done.id]);
  });

  test('each clinic has its own figures, in its own zone', async () => {
    const [one, other] = [await kit.server.addClinic(), await kit.server.addClinic()];
    const { summaryOf } = createSummaries();
    await addLead(one.admin, { at });
    expect((await summaryOf(one.store, march)).created).toBe(1);
    expect((await summaryOf(other.store, march)).created).toBe(0);

    await one.admin.patch('/clinic', { timeZone: 'Europe/Lisbon' });
    expect((await summaryOf(one.store, march)).created).toBe(0);
  });

  test('one write larger than a page is counted whole by requests that overlap', async () => {
    const { admin, store } = await kit.server.addClinic();
    const { summaryOf } = createSummaries();
    const model = await addLead(admin, { at });
    await summaryOf(store, march);
    await store.write(async tx => {
      const context = { ...(await tx.directory()), memberId: admin.memberId, at };
      const rows = Array.from({ length: 2000 }, () => ({ ...model, id: randomUUID() }));
      await saveOutcomes(
        tx,
        rows.map(row => importLead(row, context))
      );
    });

    const summaries = await Promise.all([1, 2, 3].map(() => summaryOf(store, march)));
    expect(summaries.map(({ created }) => created)).toEqual([2001, 2001, 2001]);
  });

  test('facts from a history that a restore replaced are thrown away', async () => {
    const { admin, store } = await kit.server.addClinic();
    const { id } = await addLead(admin, { at });
    const { head, leads } = await store.snapshot(reader => catchUp(reader));
    const beforeRestore = {
      head: { ...head, anchor: `${head.seq}.replaced` },
      leads: new Map([['lost in the restore', leads.get(id)]]),
    };

    const facts = await store.snapshot(reader => catchUp(reader, beforeRestore));
    expect([...facts.leads.keys()]).toEqual([id]);
  });
});
