import { factsOf } from '@clinic-crm/core/dashboard';

import { ADMIN, aLead, CLINIC } from '@/__tests__/support/rows';
import { seededEngine } from '@/services/sync/__tests__/support/seededEngine';

import { LeadFactsCache } from '../leadFacts';
import { selectLeads } from '../visibleRows';

async function cacheOver(leads) {
  const engine = await seededEngine({
    clinic: CLINIC,
    members: [ADMIN],
    memberId: ADMIN.id,
    leads,
  });
  const cache = new LeadFactsCache();
  engine.on('change', ({ leadIds }) => cache.noteChange(leadIds));
  const byId = facts => Object.fromEntries(facts.map(lead => [lead.id, lead]));
  return {
    engine,
    cache,
    cached: async () => byId(await engine.read(db => cache.read(db))),
    stored: async () => byId((await engine.read(db => selectLeads(db, ''))).map(factsOf)),
  };
}

test('it reads past a page, and afterwards only the leads that changed', async () => {
  const leads = Array.from({ length: 5001 }, () => aLead());
  const [moved, deleted, untouched] = leads;
  const { engine, cached, stored } = await cacheOver(leads);
  const before = await cached();
  expect(Object.keys(before)).toHaveLength(5001);

  await engine.edit({ ...moved, anchor: 'seeded' }, { stage: 'lost', lossReason: 'Price' });
  await engine.submit({ type: 'deleteLead', leadId: deleted.id });
  const after = await cached();

  expect(after).toEqual(await stored());
  expect(after[moved.id].lossReason).toBe('Price');
  expect(after[deleted.id]).toBeUndefined();
  expect(after[untouched.id]).toBe(before[untouched.id]);
});

test('a read that fails loses no change', async () => {
  const lead = aLead();
  const { engine, cache, cached } = await cacheOver([lead]);
  await cached();
  await engine.edit({ ...lead, anchor: 'seeded' }, { stage: 'done' });

  const broken = { all: () => Promise.reject(new Error('disk I/O error')) };
  await expect(cache.read(broken)).rejects.toThrow('disk I/O error');
  expect((await cached())[lead.id].stage).toBe('done');
});
