/**
 * History is indexed by a number for each lead, given out from the oldest lead on. Ids are random:
 * with an index on them, each page of a first sync would rewrite nearly all of that index.
 */
import { IN_LIST, type SqlWriter } from './sql';

/** Tests that an interaction belongs to one of a list of leads. */
export const OF_LEADS = `leadNumber IN (SELECT number FROM leadNumbers WHERE leadId ${IN_LIST})`;

export const numberAllLeads = (tx: SqlWriter): Promise<void> =>
  tx.run('INSERT OR IGNORE INTO leadNumbers (leadId) SELECT id FROM leads ORDER BY createdAt');

/** A lead without a number gets the next one: its history may arrive before it does. */
export async function numbersOf(tx: SqlWriter, leadIds: string[]): Promise<Record<string, number>> {
  const ids = [JSON.stringify([...new Set(leadIds)])];
  await tx.run('INSERT OR IGNORE INTO leadNumbers (leadId) SELECT value FROM json_each(?)', ids);
  const [row] = await tx.all<{ json: string }>(
    `SELECT json_group_object(leadId, number) AS json FROM leadNumbers WHERE leadId ${IN_LIST}`,
    ids
  );
  return JSON.parse(row?.json ?? '{}') as Record<string, number>;
}
