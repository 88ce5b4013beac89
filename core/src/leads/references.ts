import { refuseField } from '../problems';

import type { Directory } from './outcome';

export function checkMember({ members }: Directory, field: string, memberId: string): void {
  if (!members.some(({ id, active }) => id === memberId && active)) {
    throw refuseField(field, 'member_unavailable');
  }
}

/** A lead keeps an archived exam that it already has, but cannot gain one. */
export function checkExams(
  { exams }: Directory,
  examIds: string[],
  alreadyLinked: string[] = []
): void {
  const isAllowed = (examId: string) =>
    alreadyLinked.includes(examId) || exams.some(({ id, archived }) => id === examId && !archived);
  if (!examIds.every(isAllowed)) throw refuseField('examIds', 'exam_unavailable');
}
