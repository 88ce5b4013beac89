import { randomUUID } from 'node:crypto';

import type { ExamChanges } from '@clinic-crm/core/accounts';
import type { Exam } from '@clinic-crm/core/model';
import { Refusal } from '@clinic-crm/core/problems';
import { foldText } from '@clinic-crm/core/text';

import type { ClinicReader, ClinicWrite } from '../db/clinicStore';
import { toFlag } from '../db/columns';

export async function findExam(reader: ClinicReader, id: string): Promise<Exam> {
  const exam = (await reader.directory()).exams.find(each => each.id === id);
  if (!exam) throw new Refusal(404, 'not_found');
  return exam;
}

async function saveExam(tx: ClinicWrite, exam: Exam): Promise<Exam> {
  const { id, name, archived } = exam;
  const folded = foldText(name);
  const { exams } = await tx.directory();
  if (exams.some(other => other.id !== id && foldText(other.name) === folded)) {
    throw new Refusal(409, 'exam_name_taken', { fields: { name: { code: 'exam_name_taken' } } });
  }
  await tx.upsert('exams', [{ id, name, archived: toFlag(archived) }]);
  return exam;
}

export const addExam = (tx: ClinicWrite, name: string): Promise<Exam> =>
  saveExam(tx, { id: randomUUID(), clinicId: tx.clinicId, name, archived: false });

export async function changeExam(tx: ClinicWrite, id: string, changes: ExamChanges): Promise<Exam> {
  return saveExam(tx, { ...(await findExam(tx, id)), ...changes });
}
