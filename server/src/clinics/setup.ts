import type { FirstClinicInput } from '@clinic-crm/core/accounts';
import type { Instant, Language } from '@clinic-crm/core/model';

import { deadLink, linkTo } from '../accounts/links';
import { ticketsIn } from '../accounts/tickets';
import type { Db } from '../db/schema';
import type { Services, Unscoped } from '../services';

import { openClinic } from './founding';

const hasClinic = async (db: Db) =>
  (await db.selectFrom('clinics').select('clinicId').limit(1).executeTakeFirst()) !== undefined;

/** The link that creates a server's first clinic, in place of any earlier one. */
export async function createSetupLink(db: Db, services: Services): Promise<string | undefined> {
  if (await hasClinic(db)) return undefined;
  const ticket = await ticketsIn(db, services.now()).issue('setup', true, 'setup');
  return linkTo(services.publicUrl(), 'setup', ticket).url;
}

export async function openFirstClinic(
  { db, storeOf }: Unscoped,
  input: FirstClinicInput,
  language: Language,
  now: Instant
) {
  const isValid = await ticketsIn(db, now).take('setup', input.code);
  if (!isValid || (await hasClinic(db))) throw deadLink();
  return openClinic(storeOf, input, language);
}
