import { applyCommand, rowsAfter, type LeadRows, type Outcome } from '@clinic-crm/core/leads';
import { Refusal } from '@clinic-crm/core/problems';

import type { ClinicDirectory } from './copyState';
import { OF_LEADS } from './leadNumbers';
import type { NewEntry, OutboxEntry } from './outbox';
import { deleteRows, putInteractions, putLeads, putReminders } from './rowWrites';
import { IN_LIST, type SqlReader, type SqlWriter } from './sql';
import {
  selectLeads,
  selectReminders,
  type VisibleLead,
  type VisibleReminder,
} from './visibleRows';

interface StoredRows {
  leadId: string;
  lead: VisibleLead | null;
  reminders: VisibleReminder[];
}

export async function readStoredRows(db: SqlReader, leadIds: string[]): Promise<StoredRows[]> {
  const ids = [JSON.stringify(leadIds)];
  const rows = new Map<string, StoredRows>(
    leadIds.map(leadId => [leadId, { leadId, lead: null, reminders: [] }])
  );
  for (const lead of await selectLeads(db, `WHERE id ${IN_LIST}`, ids)) {
    rows.set(lead.id, { leadId: lead.id, lead, reminders: [] });
  }
  for (const reminder of await selectReminders(db, `WHERE leadId ${IN_LIST}`, ids)) {
    rows.get(reminder.leadId)?.reminders.push(reminder);
  }
  return [...rows.values()];
}

async function writeStoredRows(tx: SqlWriter, rows: StoredRows[]): Promise<void> {
  const idsOf = (some: StoredRows[]) => some.map(({ leadId }) => leadId);
  await deleteRows(tx, 'leads', 'id', idsOf(rows.filter(({ lead }) => !lead)));
  await deleteRows(tx, 'reminders', 'leadId', idsOf(rows));
  await putLeads(
    tx,
    rows.flatMap(({ lead }) => lead ?? [])
  );
  await putReminders(
    tx,
    rows.flatMap(({ reminders }) => reminders)
  );
}

/** Puts the server's rows back, for these leads or else for all. Returns the leads it changed. */
export async function liftOverlay(tx: SqlWriter, leadIds?: string[]): Promise<string[]> {
  const covered = await tx.all<{ serverRows: string }>(
    `DELETE FROM covered ${leadIds ? `WHERE leadId ${IN_LIST}` : ''} RETURNING serverRows`,
    leadIds ? [JSON.stringify(leadIds)] : []
  );
  if (covered.length === 0) return [];
  const rows = covered.map(({ serverRows }) => JSON.parse(serverRows) as StoredRows);
  const lifted = rows.map(({ leadId }) => leadId);
  await writeStoredRows(tx, rows);
  // A seen command is not applied again, so its entry stays until the history feed brings the real one.
  await tx.run(
    `DELETE FROM interactions WHERE ${OF_LEADS} AND pendingKey IS NOT NULL
      AND pendingKey NOT IN (SELECT key FROM outbox WHERE state = 'seen')`,
    [JSON.stringify(lifted)]
  );
  return lifted;
}

/** Sets the server's rows aside and shows these commands applied. Their leads must be uncovered. */
export async function layOverlay(
  tx: SqlWriter,
  entries: OutboxEntry[],
  directory: ClinicDirectory
): Promise<void> {
  if (entries.length === 0) return;
  const entriesOf = new Map<string, OutboxEntry[]>();
  for (const entry of entries) {
    const { leadId } = entry.command;
    entriesOf.set(leadId, [...(entriesOf.get(leadId) ?? []), entry]);
  }
  const serverRows = await readStoredRows(tx, [...entriesOf.keys()]);
  const shown = serverRows.map(rows => project(rows, entriesOf.get(rows.leadId) ?? [], directory));
  await tx.run("INSERT INTO covered SELECT value ->> 'leadId', value FROM json_each(?)", [
    JSON.stringify(serverRows),
  ]);
  await writeStoredRows(tx, shown);
  await putInteractions(
    tx,
    shown.flatMap(({ interactions }) => interactions)
  );
}

export function runEntry(
  rows: LeadRows | undefined,
  { command, key, at }: NewEntry,
  directory: ClinicDirectory
): Outcome {
  return applyCommand(rows, command, { ...directory, memberId: directory.me.id, key, at });
}

function project(server: StoredRows, entries: OutboxEntry[], directory: ClinicDirectory) {
  let rows: LeadRows | undefined = server.lead ? { ...server, lead: server.lead } : undefined;
  const interactions = [];
  for (const entry of entries) {
    try {
      const outcome = runEntry(rows, entry, directory);
      rows = rowsAfter(rows, outcome);
      interactions.push(...outcome.interactions.map(row => ({ ...row, pendingKey: entry.key })));
    } catch (error) {
      // The server has the last word: it will refuse this too, or has already applied it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  const lead = rows && !rows.lead.deleted ? rows.lead : null;
  const untouched = new Set<object>(server.reminders);
  return {
    leadId: server.leadId,
    lead: lead && { ...lead, ...editBasis(server.lead, entries), pending: true },
    reminders: (rows?.reminders ?? []).map(row => ({ ...row, pending: !untouched.has(row) })),
    interactions,
  };
}

/**
 * A version is never predicted. A new edit is made from what the pending ones show, and the stalest
 * of them may be hiding a colleague's change, so it rests on what that one rested on.
 */
function editBasis(serverLead: VisibleLead | null, entries: OutboxEntry[]) {
  const [stalest] = entries
    .filter(({ command }) => ['createLead', 'editLead'].includes(command.type))
    .map(({ opened }) => basisOf(opened))
    .sort((one, other) => one.version - other.version);
  return stalest ?? basisOf(serverLead);
}

const basisOf = (read: VisibleLead | null) => ({
  version: read?.version ?? 0,
  anchor: read?.anchor ?? null,
});
