import { FACT_FIELDS, factsOf, type FactSource, type LeadFacts } from '@clinic-crm/core/dashboard';

import { IN_LIST, type SqlReader, type SqlValue } from './sql';
import { leadAsJson } from './visibleRows';

const PAGE_SIZE = 5000;

async function readFacts(db: SqlReader, clause: string, params: SqlValue[]) {
  const [page] = await db.all<{ leads: string; lastRow: number | null }>(
    `SELECT json_group_array(${leadAsJson(FACT_FIELDS)}) AS leads, max(position) AS lastRow
     FROM (SELECT rowid AS position, ${FACT_FIELDS.join(', ')} FROM leads ${clause})`,
    params
  );
  const leads = JSON.parse(page?.leads ?? '[]') as FactSource[];
  return { facts: leads.map(factsOf), lastRow: page?.lastRow ?? 0 };
}

/**
 * Every visible lead as the figures see it. Only the first read goes through the whole table; later
 * ones read the leads that changed. The database's queue keeps reads and changes from overlapping.
 */
export class LeadFactsCache {
  private leads: Map<string, LeadFacts> | null = null;
  private readonly stale = new Set<string>();

  noteChange(leadIds: readonly string[] | 'all'): void {
    if (leadIds === 'all') this.leads = null;
    else for (const id of leadIds) this.stale.add(id);
  }

  async read(db: SqlReader): Promise<LeadFacts[]> {
    const known = this.stale.size > PAGE_SIZE ? null : this.leads;
    const stale = [...this.stale];
    this.leads = null;
    this.stale.clear();

    const leads = known ? await refresh(db, known, stale) : await readAll(db);
    this.leads = leads;
    return [...leads.values()];
  }
}

async function refresh(db: SqlReader, leads: Map<string, LeadFacts>, ids: string[]) {
  const { facts } = await readFacts(db, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
  const gone = new Set(ids);
  for (const lead of facts) {
    leads.set(lead.id, lead);
    gone.delete(lead.id);
  }
  for (const id of gone) leads.delete(id);
  return leads;
}

async function readAll(db: SqlReader) {
  const leads = new Map<string, LeadFacts>();
  for (let after = 0; ;) {
    const page = await readFacts(db, 'WHERE rowid > ? ORDER BY rowid LIMIT ?', [after, PAGE_SIZE]);
    for (const lead of page.facts) leads.set(lead.id, lead);
    if (page.facts.length < PAGE_SIZE) return leads;
    after = page.lastRow;
  }
}
