import { isActiveAdmin } from '@clinic-crm/core/accounts';
import type { Language } from '@clinic-crm/core/model';

import { changeMember } from '../clinics/members';
import type { ClinicWrite } from '../db/clinicStore';
import type { AccountsDb } from '../db/schema';
import type { Unscoped } from '../services';

import type { Account } from './accountRows';
import { resetAccess } from './credentials';

const FORMER_MEMBER: Record<Language, string> = { en: 'Former member', 'pt-BR': 'Ex-membro' };

/** The member's row stays, nameless, since history and reports point at it. */
async function forgetMember(tx: ClinicWrite, memberId: string, language: Language): Promise<void> {
  await tx
    .update('members', { accountId: null, name: FORMER_MEMBER[language], email: '' })
    .where('id', '=', memberId)
    .execute();
}

async function leaveClinic(tx: ClinicWrite, memberId: string, language: Language): Promise<void> {
  const { members } = await tx.directory();
  const heir = members.find(member => member.id !== memberId && isActiveAdmin(member));
  await changeMember(tx, memberId, { active: false, reassignTo: heir?.id }, memberId);
  await forgetMember(tx, memberId, language);
}

/** The clinics that an account has moved away from still list it under its email. */
async function leaveFormerClinics({ db, storeOf }: Unscoped, email: string, language: Language) {
  const former = await db
    .selectFrom('members')
    .select(['clinicId', 'id'])
    .where('email', '=', email)
    .where('accountId', 'is', null)
    .execute();
  for (const { clinicId, id } of former) {
    await storeOf(clinicId).write(tx => forgetMember(tx, id, language));
  }
}

async function removeAccount(db: AccountsDb, id: string): Promise<void> {
  await resetAccess(db, { id, passwordHash: null });
  await db.deleteFrom('accounts').where('id', '=', id).execute();
}

/** Gives the identities that the account had, for their providers to be told. */
export async function deleteAccount(
  { db, storeOf }: Unscoped,
  { id, email, clinicId, memberId }: Account,
  language: Language
) {
  const identities = await db
    .selectFrom('identities')
    .selectAll()
    .where('accountId', '=', id)
    .execute();
  if (clinicId && memberId) {
    await storeOf(clinicId).write(async tx => {
      await leaveClinic(tx, memberId, language);
      await removeAccount(tx.accounts, id);
    });
  } else {
    await db.transaction().execute(transaction => removeAccount(transaction, id));
  }
  await leaveFormerClinics({ db, storeOf }, email, language);
  return identities;
}
