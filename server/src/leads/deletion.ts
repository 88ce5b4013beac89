import type { Instant } from '@clinic-crm/core/model';
import { DAY_MS, shiftInstant } from '@clinic-crm/core/time';

import { inChunks } from '../db/chunks';
import type { ClinicWrite } from '../db/clinicStore';
import { tablesWith } from '../db/schema';
import type { Unscoped } from '../services';

const KEEP_DELETED_MS = 30 * DAY_MS;

/** Every subject's tables whose rows are about one patient. They go wherever their lead goes. */
export const PATIENT_TABLES = tablesWith('leadId');

/** Takes a soft-deleted lead out of the feeds, and starts its wait for the purge. */
export async function retireLead(tx: ClinicWrite, id: string): Promise<void> {
  await tx.update('interactions', { seq: 0 }).where('leadId', '=', id).execute();
  await tx.insert('deletions', [{ id, at: tx.now }]);
  await tx.remove([{ type: 'lead', id, reason: 'deleted' }]);
}

/** Deletes leads for good, with everything that hangs on them. The caller tells the feeds. */
export async function dropLeads(tx: ClinicWrite, leadIds: readonly string[]): Promise<void> {
  for (const table of PATIENT_TABLES) {
    await inChunks(leadIds, ids => tx.delete(table).where('leadId', 'in', ids).execute());
  }
  for (const table of ['leads', 'leadLines', 'deletions'] as const) {
    await inChunks(leadIds, ids => tx.delete(table).where('id', 'in', ids).execute());
  }
}

export async function purgeDeletedLeads({ db, storeOf }: Unscoped, now: Instant): Promise<void> {
  const cutoff = shiftInstant(now, -KEEP_DELETED_MS);
  const clinics = await db
    .selectFrom('deletions')
    .select('clinicId')
    .distinct()
    .where('at', '<=', cutoff)
    .execute();
  for (const { clinicId } of clinics) {
    await storeOf(clinicId).write(async tx => {
      const due = await tx.select('deletions').select('id').where('at', '<=', cutoff).execute();
      await dropLeads(
        tx,
        due.map(({ id }) => id)
      );
    });
  }
}
