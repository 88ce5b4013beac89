import { createHmac } from 'node:crypto';

import type { Instant, Lead } from '@clinic-crm/core/model';
import { DAY_MS, shiftInstant } from '@clinic-crm/core/time';
import { senderKeys, type DeliveredMessage } from '@clinic-crm/core/whatsapp';

import { inChunks } from '../db/chunks';
import type { ClinicReader, ClinicWrite } from '../db/clinicStore';
import type { Db } from '../db/schema';
import { leadsWithIds } from '../leads/leadStore';

import { findLastLink, type StoredLink } from './links';

/** Meta retries a delivery for seven days. */
const ERASURE_KEPT_MS = 8 * DAY_MS;

const hashOf = (sender: string, { verifyToken }: Pick<StoredLink, 'verifyToken'>) =>
  createHmac('sha256', verifyToken).update(sender).digest('base64url');

/** After a merge, messages from the absorbed lead's number go to the kept one. */
export async function keepSender(tx: ClinicWrite, absorbed: Lead, kept: Lead): Promise<void> {
  if (absorbed.phone === null || absorbed.phone === kept.phone) return;
  await tx.upsert('whatsappSenders', [{ sender: absorbed.phone, leadId: kept.id }]);
}

/**
 * Notes when these people were erased, so that what they sent before then is dropped if it arrives
 * later. Call it while their rows are still there.
 */
export async function noteErasedSenders(tx: ClinicWrite, leadIds: string[]): Promise<void> {
  const link = await findLastLink(tx);
  if (!link) return;
  const leads = await leadsWithIds(tx, leadIds);
  const known = await inChunks(leadIds, ids =>
    tx.select('whatsappSenders').select('sender').where('leadId', 'in', ids).execute()
  );
  const senders = new Set([
    ...known.map(({ sender }) => sender),
    ...leads.flatMap(({ phone }) => phone ?? []),
  ]);
  await tx.upsert(
    'whatsappErasures',
    [...senders].map(sender => ({ senderHash: hashOf(sender, link), at: tx.now }))
  );
}

export async function withoutErased(
  reader: ClinicReader,
  link: StoredLink,
  messages: DeliveredMessage[]
): Promise<DeliveredMessage[]> {
  const rows = await reader.select('whatsappErasures').select(['senderHash', 'at']).execute();
  if (rows.length === 0) return messages;
  const erasedAt = new Map(rows.map(({ senderHash, at }) => [senderHash, at]));
  return messages.filter(({ patient, at }) =>
    senderKeys(patient).every(sender => at > (erasedAt.get(hashOf(sender, link)) ?? ''))
  );
}

export async function purgeErasedSenders(db: Db, now: Instant): Promise<void> {
  const cutoff = shiftInstant(now, -ERASURE_KEPT_MS);
  await db.deleteFrom('whatsappErasures').where('at', '<', cutoff).execute();
}
