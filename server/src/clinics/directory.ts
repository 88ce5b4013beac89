import type { Clinic, Exam, Member } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';

import type { Db, Row } from '../db/schema';

export interface ClinicDirectory {
  clinic: Clinic;
  members: Member[];
  exams: Exam[];
  /** The sequence number at which each member and exam last changed, by id. */
  changedAt: Map<string, number>;
}

export function toClinic(row: Row<'clinics'>): Clinic {
  const { clinicId, name, subscriptionStatus, timeZone, whatsappNumber, createdAt } = row;
  const lossReasons = JSON.parse(row.lossReasons) as string[];
  return {
    id: clinicId,
    name,
    subscriptionStatus,
    timeZone,
    whatsappNumber,
    lossReasons,
    createdAt,
  };
}

export function toMember(row: Row<'members'>): Member {
  const { id, clinicId, name, email, role, createdAt } = row;
  return { id, clinicId, name, email, role, active: row.active === 1, createdAt };
}

export const toExam = ({ id, clinicId, name, archived }: Row<'exams'>): Exam => ({
  id,
  clinicId,
  name,
  archived: archived === 1,
});

export async function loadDirectory(db: Db, clinicId: string): Promise<ClinicDirectory> {
  const clinic = await db
    .selectFrom('clinics')
    .selectAll()
    .where('clinicId', '=', clinicId)
    .executeTakeFirst();
  if (!clinic) throw new Refusal(404, 'not_found');
  const members = await db
    .selectFrom('members')
    .selectAll()
    .where('clinicId', '=', clinicId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  const exams = await db
    .selectFrom('exams')
    .selectAll()
    .where('clinicId', '=', clinicId)
    .orderBy('name')
    .execute();
  return {
    clinic: toClinic(clinic),
    members: members.map(toMember),
    exams: exams.map(toExam),
    changedAt: new Map([...members, ...exams].map(({ id, seq }) => [id, seq])),
  };
}
