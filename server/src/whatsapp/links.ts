import { randomBytes } from 'node:crypto';

import type { Language } from '@clinic-crm/core/model';
import type { WhatsAppLinkFields } from '@clinic-crm/core/whatsapp';

import type { ClinicReader, ClinicWrite } from '../db/clinicStore';
import type { Row } from '../db/schema';

export type StoredLink = Row<'whatsappLinks'> & { number: string };

export const webhookPathOf = (clinicId: string): string => `/webhooks/whatsapp/${clinicId}`;

/** Also after an unlink, since erased senders are hashed with its verify token. */
export const findLastLink = (reader: ClinicReader) =>
  reader.select('whatsappLinks').selectAll().executeTakeFirst();

export async function findLink(reader: ClinicReader): Promise<StoredLink | undefined> {
  const link = await findLastLink(reader);
  const number = link && (await reader.directory()).clinic.whatsappNumber;
  return link && number ? { ...link, number } : undefined;
}

/** The verify token stays, so that a new secret needs no change on Meta's side. */
export async function saveLink(
  tx: ClinicWrite,
  { number, appSecret }: WhatsAppLinkFields,
  language: Language
): Promise<StoredLink> {
  const before = await findLink(tx);
  const link = {
    appSecret,
    language,
    verifyToken: (await findLastLink(tx))?.verifyToken ?? randomBytes(16).toString('hex'),
    lastMessageAt: before?.number === number ? before.lastMessageAt : null,
  };
  await tx.upsert('whatsappLinks', [link]);
  await tx.update('clinics', { whatsappNumber: number }).execute();
  return { ...link, number, clinicId: tx.clinicId };
}

export async function removeLink(tx: ClinicWrite): Promise<void> {
  await tx.update('whatsappLinks', { appSecret: '' }).execute();
  await tx.update('clinics', { whatsappNumber: null }).execute();
}
