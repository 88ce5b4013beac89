import { Refusal } from '@clinic-crm/core/problems';

import type { ClinicStore, ClinicWrite } from '../db/clinicStore';
import { dropLeads } from '../leads/deletion';
import { leadsWithIds } from '../leads/leadStore';
import { mergedInto } from '../leads/merge';
import type { Services, Unscoped } from '../services';
import { noteErasedSenders } from '../whatsapp/senders';

import { appendToLedger, readLedger, type ErasedLead } from './ledger';

/** Erases these leads and those merged into them, and returns all their ids. */
async function eraseRows(tx: ClinicWrite, leadIds: string[]): Promise<string[]> {
  const ids = new Set(leadIds);
  for (const leadId of leadIds) for (const id of await mergedInto(tx, leadId)) ids.add(id);
  await noteErasedSenders(tx, [...ids]);
  await dropLeads(tx, [...ids]);
  await tx.remove([...ids].map(id => ({ type: 'lead', id, reason: 'erased' })));
  return [...ids];
}

/** A merged lead's data is in the one that absorbed it, so erasing its id would erase nothing. */
async function checkErasable(tx: ClinicWrite, leadId: string): Promise<void> {
  if ((await leadsWithIds(tx, [leadId])).length > 0) return;
  const removal = await tx
    .select('removals')
    .select('reason')
    .where('type', '=', 'lead')
    .where('id', '=', leadId)
    .executeTakeFirst();
  if (!removal || removal.reason === 'merged') throw new Refusal(404, 'lead_not_found');
}

export async function erasePatient(
  store: ClinicStore,
  leadId: string,
  { settings, scrub }: Services
): Promise<void> {
  await store.writeOnce({
    async run(tx) {
      await checkErasable(tx, leadId);
      const ids = await eraseRows(tx, [leadId]);
      // Before the commit: after a crash in between, the next start completes the erasure.
      appendToLedger(
        settings.dataDir,
        ids.map(id => ({ clinicId: tx.clinicId, id }))
      );
      tx.announce('lead:changed', { leadId });
      return { receipt: null, answer: undefined };
    },
    replay: () => Promise.resolve(undefined),
  });
  await scrub();
}

function missingFrom(known: ErasedLead[], wanted: ErasedLead[]): ErasedLead[] {
  const keyOf = ({ clinicId, id }: ErasedLead) => `${clinicId} ${id}`;
  const keys = new Set(known.map(keyOf));
  return wanted.filter(each => !keys.has(keyOf(each)));
}

/**
 * Makes the ledger and the database agree: erases again whoever a restore brought back, and copies
 * into this server's ledger what other servers erased.
 */
export async function reconcileErasures({ db, storeOf }: Unscoped, dataDir: string): Promise<void> {
  const inLedger = readLedger(dataDir);
  const clinics = await db.selectFrom('clinics').select('clinicId').execute();
  const inDatabase = await db
    .selectFrom('removals')
    .select(['clinicId', 'id'])
    .where('reason', '=', 'erased')
    .execute();
  appendToLedger(dataDir, missingFrom(inLedger, inDatabase));

  const revived = new Map<string, string[]>(clinics.map(({ clinicId }) => [clinicId, []]));
  for (const { clinicId, id } of missingFrom(inDatabase, inLedger)) revived.get(clinicId)?.push(id);
  for (const [clinicId, ids] of revived) {
    if (ids.length > 0) await storeOf(clinicId).write(tx => eraseRows(tx, ids));
  }
}
