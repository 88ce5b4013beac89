import type { Instant } from '@clinic-crm/core/model';

import type { Unscoped } from '../services';

/**
 * Emits `reminder:due` for each reminder whose time has come. Marking it is a clinic write, so
 * only one process ever gets to, and a restart does not ring it again.
 */
export async function announceDueReminders({ db, storeOf }: Unscoped, now: Instant): Promise<void> {
  const clinics = await db
    .selectFrom('reminders')
    .select('clinicId')
    .distinct()
    .where('status', '=', 'open')
    .where('notifiedAt', 'is', null)
    .where('dueAt', '<=', now)
    .execute();

  for (const { clinicId } of clinics) {
    await storeOf(clinicId).write(async tx => {
      const due = await tx
        .update('reminders', { notifiedAt: now })
        .where('status', '=', 'open')
        .where('notifiedAt', 'is', null)
        .where('dueAt', '<=', now)
        .returning(['id', 'leadId'])
        .execute();
      for (const { id, leadId } of due) tx.announce('reminder:due', { reminderId: id, leadId });
    });
  }
}
