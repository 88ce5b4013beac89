import { phoneTail } from '@clinic-crm/core/phones';
import {
  Conversations,
  leadIdFor,
  senderKeys,
  type DeliveredMessage,
} from '@clinic-crm/core/whatsapp';

import { inChunks } from '../db/chunks';
import type { ClinicReader, ClinicWrite } from '../db/clinicStore';
import { leadsWithIds, leadsWithTails, removedLeadIds, saveOutcomes } from '../leads/leadStore';

import type { StoredLink } from './links';
import { withoutErased } from './senders';

/** Stores a delivery. The clinic's writes run in turn, so two first messages at once make one lead. */
export async function storeMessages(
  tx: ClinicWrite,
  link: StoredLink,
  delivered: DeliveredMessage[]
): Promise<void> {
  const fresh = await unseen(tx, delivered);
  const messages = await withoutErased(tx, link, [...fresh.values()]);
  if (messages.length === 0) return;

  const conversations = await conversationsFor(tx, messages);
  for (const message of messages) conversations.file(message);
  const { outcomes, learned, createdIds } = conversations;

  await saveOutcomes(tx, outcomes);
  await tx.upsertMany({
    whatsappMessages: [...fresh.keys()].map(id => ({ id })),
    whatsappSenders: [...learned].map(([sender, leadId]) => ({ sender, leadId })),
  });
  if (messages.some(({ direction }) => direction === 'inbound')) {
    await tx.update('whatsappLinks', { lastMessageAt: tx.now }).execute();
  }

  // One hint makes a device pull everything, so a batch sends no more than a single message does.
  const [createdId] = createdIds;
  if (createdId !== undefined) tx.announce('lead:created', { leadId: createdId });
  const last = outcomes.at(-1);
  if (last) tx.announce('interaction:added', { leadId: last.lead.id });
}

/** The messages that were not taken before, by the id under which they will be remembered. */
async function unseen(reader: ClinicReader, messages: DeliveredMessage[]) {
  const { clinicId } = reader;
  const fresh = new Map(messages.map(message => [leadIdFor(clinicId, message.key), message]));
  const ids = [...fresh.keys()];
  const seen = await inChunks(ids, chunk =>
    reader.select('whatsappMessages').select('id').where('id', 'in', chunk).execute()
  );
  for (const { id } of seen) fresh.delete(id);
  // A restore forgets messages but not erasures, and an erased lead has its first message's id.
  for (const id of await removedLeadIds(reader, ids)) fresh.delete(id);
  return fresh;
}

async function conversationsFor(reader: ClinicReader, messages: DeliveredMessage[]) {
  const identities = messages.flatMap(({ patient, becomes }) =>
    becomes ? [patient, becomes] : [patient]
  );
  const senders = await inChunks([...new Set(identities.flatMap(senderKeys))], keys =>
    reader
      .select('whatsappSenders')
      .select(['sender', 'leadId'])
      .where('sender', 'in', keys)
      .execute()
  );
  const remembered = await leadsWithIds(reader, [...new Set(senders.map(({ leadId }) => leadId))]);
  const live = remembered.filter(({ deleted }) => !deleted);
  const tails = [...identities, ...live].flatMap(({ phone }) => (phone ? [phoneTail(phone)] : []));
  return new Conversations(
    await reader.directory(),
    [...live, ...(await leadsWithTails(reader, tails))],
    new Map(senders.map(({ sender, leadId }) => [sender, leadId]))
  );
}
