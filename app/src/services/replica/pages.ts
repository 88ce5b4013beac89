import type { InteractionsPage, LeadsPage, Removal } from '@clinic-crm/core/sync';

import { emptyCopy, type ClinicDirectory } from './copyState';
import { numberAllLeads, OF_LEADS } from './leadNumbers';
import { layOverlay, liftOverlay } from './overlay';
import type { ReplicaWrite } from './replica';
import { deleteRows, putInteractions, putLeads, putReminders, putRemovedLeads } from './rowWrites';
import { LEAD_INDEXES } from './schema';
import { IN_LIST, type SqlWriter } from './sql';
import { keepStageCounts } from './stageCounts';

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);
const leadIdsOf = (rows: { leadId: string }[]) => rows.map(({ leadId }) => leadId);
const removalsOf = (page: LeadsPage, type: Removal['type']) =>
  page.removed.filter(removal => removal.type === type);

/**
 * Stores a page of the leads feed. Commands and pulls never overlap, so every command marked sent
 * was accepted before this page was read, and is part of any row in it.
 */
export async function storeLeadsPage(
  write: ReplicaWrite,
  page: LeadsPage,
  memberId: string
): Promise<void> {
  const { tx, outbox, state } = write;
  const directory = directoryAfter(state.leadsCursor ? state.directory : null, page, memberId);
  const isSameDirectory = JSON.stringify(directory) === JSON.stringify(state.directory);
  const pulledIds = idsOf(page.leads);
  const removed = removalsOf(page, 'lead');
  const erased = idsOf(removed.filter(({ reason }) => reason === 'erased'));

  if (!state.hasLeads && state.leadsCursor === null) await dropLeadIndexes(tx);
  await outbox.markSeen(page.more ? pulledIds : undefined);
  const ownIds = new Set(await liftOverlay(tx));
  await putLeads(
    tx,
    page.leads.map(lead => ({ ...lead, anchor: page.anchor, pending: false }))
  );
  await putReminders(
    tx,
    page.reminders.map(reminder => ({ ...reminder, pending: false }))
  );
  const lostReminders = await removeReminders(tx, idsOf(removalsOf(page, 'reminder')));
  await removeLeads(tx, removed);
  // From the outbox of every member who has used this device.
  await deleteRows(tx, 'outbox', 'leadId', erased);
  const showing = await outbox.showing();
  await layOverlay(tx, showing, directory);
  if (!state.hasLeads && !page.more) {
    await buildLeadIndexes(tx);
    await keepStageCounts(tx);
  }

  write.state = {
    ...state,
    directory: isSameDirectory ? state.directory : directory,
    leadsCursor: page.cursor,
    hasLeads: state.hasLeads || !page.more,
    needsScrub: state.needsScrub || erased.length > 0,
  };
  const touched = new Set([
    ...pulledIds,
    ...ownIds,
    ...idsOf(removed),
    ...leadIdsOf([...page.reminders, ...lostReminders, ...showing.map(({ command }) => command)]),
  ]);
  if (touched.size === 0) return;
  const isFirstLoad = state.historyCursor === null;
  const byOthers = isFirstLoad ? [] : pulledIds.filter(id => !ownIds.has(id));
  write.change = { leadIds: [...touched], byOthers, erased };
}

export async function storeHistoryPage(write: ReplicaWrite, page: InteractionsPage): Promise<void> {
  if (write.state.historyCursor === null) await numberAllLeads(write.tx);
  await putInteractions(write.tx, page.interactions);
  const settled = page.more ? [] : await write.outbox.dropSeen();
  write.state = { ...write.state, historyCursor: page.cursor };
  const touched = new Set([...leadIdsOf(page.interactions), ...settled]);
  if (touched.size === 0) return;
  write.change = { leadIds: [...touched], byOthers: [], erased: [], isHistoryOnly: true };
}

/** The server was restored. The directory stays until the first page, so open screens keep working. */
export async function startOver(write: ReplicaWrite): Promise<void> {
  await emptyCopy(write.tx);
  await write.outbox.requeueAccepted();
  write.state = { ...write.state, leadsCursor: null, historyCursor: null, needsScrub: true };
  write.change = { leadIds: 'all', byOthers: [], erased: [] };
}

async function dropLeadIndexes(tx: SqlWriter): Promise<void> {
  for (const name of Object.keys(LEAD_INDEXES)) await tx.run(`DROP INDEX IF EXISTS ${name}`);
}

async function buildLeadIndexes(tx: SqlWriter): Promise<void> {
  for (const [name, columns] of Object.entries(LEAD_INDEXES)) {
    await tx.run(`CREATE INDEX ${name} ON leads ${columns}`);
  }
}

async function removeReminders(tx: SqlWriter, ids: string[]): Promise<{ leadId: string }[]> {
  if (ids.length === 0) return [];
  return tx.all(`DELETE FROM reminders WHERE id ${IN_LIST} RETURNING leadId`, [
    JSON.stringify(ids),
  ]);
}

async function removeLeads(tx: SqlWriter, removals: Removal[]): Promise<void> {
  if (removals.length === 0) return;
  const leadIds = idsOf(removals);
  await deleteRows(tx, 'leads', 'id', leadIds);
  await tx.run(`DELETE FROM interactions WHERE ${OF_LEADS}`, [JSON.stringify(leadIds)]);
  await deleteRows(tx, 'reminders', 'leadId', leadIds);
  await putRemovedLeads(tx, removals);
}

function directoryAfter(
  before: ClinicDirectory | null,
  page: LeadsPage,
  memberId: string
): ClinicDirectory {
  const members = mergedByName(before?.members ?? [], page.members);
  const goneExams = idsOf(removalsOf(page, 'exam'));
  const exams = mergedByName(before?.exams ?? [], page.exams).filter(
    ({ id }) => !goneExams.includes(id)
  );
  const me = members.find(({ id }) => id === memberId);
  if (!me) throw new Error('The feed does not list the signed-in member.');
  return { clinic: page.clinic, members, exams, me };
}

function mergedByName<Row extends { id: string; name: string }>(known: Row[], changed: Row[]) {
  if (changed.length === 0) return known;
  const byId = new Map([...known, ...changed].map(row => [row.id, row]));
  return [...byId.values()].sort((one, other) => one.name.localeCompare(other.name));
}
