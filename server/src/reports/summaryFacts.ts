import { setImmediate as nextTurn } from 'node:timers/promises';

import { factsOf, type LeadFacts } from '@clinic-crm/core/dashboard';

import type { Head } from '../db/clinicReader';
import type { ClinicReader } from '../db/clinicStore';
import { LAST_ID, type Position } from '../feed/cursor';
import { feedList } from '../feed/pages';
import { toLead } from '../leads/leadStore';

/** A clinic's live leads as the figures see them, as of one write. */
export interface ClinicFacts {
  head: Head;
  leads: Map<string, LeadFacts>;
}

const PAGE_SIZE = 1000;

const liveLeads = feedList(
  reader => reader.select('leads').select(['seq', 'id', 'doc']).where('deleted', '=', 0),
  ({ doc }) => doc
);

/** The facts of the live leads that changed after this write. The reader must be a snapshot. */
export async function* changedFacts(reader: ClinicReader, seq: number): AsyncIterable<LeadFacts[]> {
  const end = { seq: (await reader.head()).seq, id: LAST_ID };
  for (let after: Position = { seq, id: LAST_ID }; ;) {
    const rows = await liveLeads.rowsBetween(reader, after, end, PAGE_SIZE);
    yield rows.map(row => factsOf(toLead(row)));
    const last = rows[PAGE_SIZE - 1];
    if (!last) return;
    after = last;
    // SQLite answers synchronously, so other requests would otherwise wait for the whole clinic.
    await nextTurn();
  }
}

/**
 * Brings known facts up to the reader's snapshot by reading only what has changed since, whichever
 * process wrote it. It takes `known` over. After a restore from backup it starts again.
 */
export async function catchUp(reader: ClinicReader, known?: ClinicFacts): Promise<ClinicFacts> {
  const head = await reader.head();
  if (known?.head.anchor === head.anchor) return known;
  const base = known && (await reader.knowsAnchor(known.head.anchor)) ? known : undefined;
  const leads = base?.leads ?? new Map<string, LeadFacts>();

  if (base) {
    const removals = await reader
      .select('removals')
      .select('id')
      .where('seq', '>', base.head.seq)
      .where('type', '=', 'lead')
      .execute();
    for (const { id } of removals) leads.delete(id);
  }

  for await (const page of changedFacts(reader, base?.head.seq ?? 0)) {
    for (const facts of page) leads.set(facts.id, facts);
  }
  return { head, leads };
}
