import { applyCommand, isOpenStage } from '@clinic-crm/core/leads';
import { STAGES, type Reminder } from '@clinic-crm/core/model';

import type { ClinicWrite } from '../db/clinicStore';

import { remindersOf, saveOutcomes, toLead } from './leadStore';

/** Hands one member's open leads, and every reminder that still waits for them, to another. */
export async function reassignOpenLeads(
  tx: ClinicWrite,
  { from, to, by }: Record<'from' | 'to' | 'by', string>
): Promise<void> {
  const rows = await tx
    .select('leads')
    .select(['id', 'doc'])
    .where('ownerId', '=', from)
    .where('deleted', '=', 0)
    .where('stage', 'in', STAGES.filter(isOpenStage))
    .execute();
  const byLead = new Map<string, Reminder[]>(rows.map(({ id }) => [id, []]));
  for (const reminder of await remindersOf(tx, [...byLead.keys()])) {
    byLead.get(reminder.leadId)?.push(reminder);
  }

  const context = { ...(await tx.directory()), memberId: by, key: tx.anchor, at: tx.now };
  const outcomes = rows.map(row =>
    applyCommand(
      { lead: toLead(row), reminders: byLead.get(row.id) ?? [] },
      { type: 'editLead', leadId: row.id, changes: { ownerId: to } },
      context
    )
  );
  await saveOutcomes(tx, outcomes);
  await tx
    .update('reminders', { memberId: to })
    .where('memberId', '=', from)
    .where('status', '=', 'open')
    .execute();
}
