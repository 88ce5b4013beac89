import type { Stage } from '@clinic-crm/core/model';
import { digitsOf, isDuplicate, phoneTail, readPhone } from '@clinic-crm/core/phones';
import { foldText } from '@clinic-crm/core/text';

import { OF_LEADS } from './leadNumbers';
import type { SqlReader } from './sql';
import {
  findLead,
  findRemoval,
  selectInteractions,
  selectLeads,
  selectReminders,
  type VisibleLead,
} from './visibleRows';

export interface LeadSearch {
  text: string;
  stage: Stage | null;
  sort: keyof typeof ORDERS;
}

interface Condition {
  sql: string;
  params: string[];
}

const ORDERS = { created: 'createdAt DESC', lastContact: 'lastContactAt DESC, createdAt DESC' };

const contains = (column: string, text: string): Condition => ({
  sql: `instr(${column}, ?)`,
  params: [text],
});

const joined = (operator: 'AND' | 'OR', parts: Condition[]): Condition => ({
  sql: `(${parts.map(({ sql }) => sql).join(` ${operator} `) || '1'})`,
  params: parts.flatMap(({ params }) => params),
});

/** Part of a phone, with or without the dialling zero; a whole one, in any form that it is typed. */
function matchesNumber(typed: string): Condition {
  const digits = digitsOf(typed);
  const forms = [digits, digits.replace(/^0(?=[1-9]{2})/, ''), readPhone(typed).phone?.slice(1)];
  const phones = [...new Set(forms)].flatMap(form => (form ? [contains('phone', form)] : []));
  return joined('OR', [...phones, contains('searchName', typed)]);
}

/** An iPhone's keyboard curls apostrophes, so D'Ávila is stored and searched for in both ways. */
function matchesWord(word: string): Condition {
  const spellings = new Set(["'", '’'].map(mark => word.replace(/['’]/g, mark)));
  return joined(
    'OR',
    [...spellings].map(spelling => contains('searchName', spelling))
  );
}

/** Every word is somewhere in the name, and whatever looks like a number is part of the phone. */
function matchesText(text: string): Condition[] {
  const words = foldText(text).split(' ');
  const isNumeric = (word: string) => /^[\d+().\-\u2010-\u2015]*$/.test(word);
  const number = words.filter(isNumeric).join(' ');
  return [
    ...words.filter(word => !isNumeric(word)).map(matchesWord),
    ...(digitsOf(number) === '' ? [] : [matchesNumber(number)]),
  ];
}

export async function searchLeads(db: SqlReader, { text, stage, sort }: LeadSearch, limit: number) {
  const textTests = matchesText(text);
  // The plus keeps SQLite on the index that is already in the wanted order and holds the names.
  const stageTest = stage ? [{ sql: '+stage = ?', params: [stage] }] : [];
  const { sql, params } = joined('AND', [...stageTest, ...textTests]);

  const leads = await selectLeads(db, `WHERE ${sql} ORDER BY ${ORDERS[sort]} LIMIT ?`, [
    ...params,
    limit,
  ]);
  if (leads.length < limit) return { leads, total: leads.length };
  const [row] = await db.all<{ total: number }>(
    `SELECT count(*) AS total FROM leads WHERE ${sql}`,
    params
  );
  return { leads, total: row?.total ?? leads.length };
}

/** In the order of `ids`; those that are gone are left out. */
export async function readLeadsById(db: SqlReader, ids: readonly string[]) {
  const leads = await selectLeads(db, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
  const byId = new Map(leads.map(lead => [lead.id, lead]));
  return ids.flatMap(id => byId.get(id) ?? []);
}

/** The other leads that the duplicate rules take for this person, newest first. */
export async function findDuplicates(
  db: SqlReader,
  person: Pick<VisibleLead, 'id' | 'name' | 'phone'>
): Promise<VisibleLead[]> {
  if (person.phone === null) return [];
  const candidates = await selectLeads(db, 'WHERE phoneTail = ? ORDER BY createdAt DESC', [
    phoneTail(person.phone),
  ]);
  return candidates.filter(lead => lead.id !== person.id && isDuplicate(lead, person));
}

/** All that Lead detail shows, or why the lead is gone. */
export async function readLeadRecord(db: SqlReader, leadId: string, historyLimit: number) {
  const lead = await findLead(db, leadId);
  if (!lead) return { lead, removal: await findRemoval(db, leadId) };
  return {
    lead,
    history: await selectInteractions(
      db,
      `WHERE ${OF_LEADS} ORDER BY at DESC, rowid DESC LIMIT ?`,
      [JSON.stringify([leadId]), historyLimit]
    ),
    reminders: await selectReminders(db, "WHERE leadId = ? AND status = 'open' ORDER BY dueAt", [
      leadId,
    ]),
    related: await findDuplicates(db, lead),
  };
}

export type LeadRecord = Extract<Awaited<ReturnType<typeof readLeadRecord>>, { lead: VisibleLead }>;
