import { mergeLeads, type Outcome, type RuleContext } from '@clinic-crm/core/leads';
import { Refusal } from '@clinic-crm/core/problems';

import type { ClinicReader, ClinicWrite } from '../db/clinicStore';
import { keepSender } from '../whatsapp/senders';

import { dropLeads, PATIENT_TABLES } from './deletion';
import { loadLeadRows, saveOutcomes } from './leadStore';
import { checkBasis, type Basis } from './versions';

/** The ids that were merged into this lead, directly or through another. */
export async function mergedInto(reader: ClinicReader, leadId: string): Promise<string[]> {
  const rows = await reader.select('removals').select('id').where('into', '=', leadId).execute();
  return rows.map(({ id }) => id);
}

export async function mergeInto(
  tx: ClinicWrite,
  { leadId, fromLeadId, ...basis }: Basis & Record<'leadId' | 'fromLeadId', string>,
  context: RuleContext
): Promise<Outcome> {
  const kept = await loadLeadRows(tx, leadId);
  const absorbed = await loadLeadRows(tx, fromLeadId);
  if (!kept || !absorbed) throw new Refusal(404, 'lead_not_found');
  await checkBasis(tx, kept.lead, basis, kept.lead.version);
  const outcome = mergeLeads(kept, absorbed, context);

  for (const table of PATIENT_TABLES) {
    await tx.update(table, { leadId }).where('leadId', '=', fromLeadId).execute();
  }
  await saveOutcomes(tx, [outcome]);
  await keepSender(tx, absorbed.lead, outcome.lead);
  await dropLeads(tx, [fromLeadId]);
  // Earlier merges now point at the survivor too, so nobody has to follow a chain.
  const goneIds = [fromLeadId, ...(await mergedInto(tx, fromLeadId))];
  await tx.remove(goneIds.map(id => ({ type: 'lead', id, reason: 'merged', into: leadId })));
  tx.announce('lead:changed', { leadId });
  return outcome;
}
