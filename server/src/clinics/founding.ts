import { randomUUID } from 'node:crypto';

import type { NewClinicInput } from '@clinic-crm/core/accounts';
import { TERMS } from '@clinic-crm/core/labels';
import { DEFAULT_TIME_ZONE, type Language, type Role } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';

import { hashPassword } from '../accounts/passwords';
import type { ClinicWrite, StoreOf } from '../db/clinicStore';

interface Person {
  name: string;
  email: string;
  passwordHash: string | null;
}

interface Founding {
  name: string;
  timeZone?: string;
  /** Of the default loss reasons. */
  language?: Language;
  admin: Person;
}

export async function createAccount(tx: ClinicWrite, email: string, passwordHash: string | null) {
  const created = await tx.accounts
    .insertInto('accounts')
    .values({ id: randomUUID(), email, passwordHash, createdAt: tx.now })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!created) throw new Refusal(409, 'email_taken');
  return created.id;
}

/** Makes an account and its member. */
export async function enrolMember(
  tx: ClinicWrite,
  { name, email, passwordHash, role }: Person & { role: Role }
): Promise<{ memberId: string; accountId: string }> {
  const memberId = randomUUID();
  const accountId = await createAccount(tx, email, passwordHash);
  await tx.insert('members', [
    { id: memberId, accountId, name, email, role, active: 1, createdAt: tx.now },
  ]);
  return { memberId, accountId };
}

export function foundClinic(
  storeOf: StoreOf,
  { name, timeZone = DEFAULT_TIME_ZONE, language = 'en', admin }: Founding
): Promise<{ clinicId: string; memberId: string; accountId: string }> {
  return storeOf(randomUUID()).write(async tx => {
    const lossReasons = JSON.stringify(TERMS[language].defaultLossReasons);
    await tx.insert('clinics', [
      { name, timeZone, lossReasons, subscriptionStatus: 'active', createdAt: tx.now },
    ]);
    return { clinicId: tx.clinicId, ...(await enrolMember(tx, { ...admin, role: 'admin' })) };
  });
}

/** The same from a form, which has the admin's password itself. */
export async function openClinic(
  storeOf: StoreOf,
  { name, timeZone, admin: { password, ...admin } }: NewClinicInput,
  language: Language
) {
  const passwordHash = await hashPassword(password);
  const founding = { name, timeZone, language, admin: { ...admin, passwordHash } };
  return { ...(await foundClinic(storeOf, founding)), passwordHash };
}
