import { randomUUID } from 'node:crypto';

import { TERMS } from '@clinic-crm/core/labels';
import { DEFAULT_TIME_ZONE, type Language, type Role } from '@clinic-crm/core/model';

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

/** Makes an account and its member. */
export async function enrolMember(
  tx: ClinicWrite,
  { name, email, passwordHash, role }: Person & { role: Role }
): Promise<{ memberId: string; accountId: string }> {
  const [memberId, accountId, createdAt] = [randomUUID(), randomUUID(), tx.now];
  await tx.accounts
    .insertInto('accounts')
    .values({ id: accountId, email, passwordHash, createdAt })
    .execute();
  await tx.insert('members', [
    { id: memberId, accountId, name, email, role, active: 1, createdAt },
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
