import { TERMS } from '../labels';
import type { Exam, Language, Member, Stage } from '../model';

import { DASHBOARD_WORDS } from './words';

/** What to call the keys of a summary's rows. */
export interface RowNames {
  member: (id: string) => string;
  exam: (id: string | null) => string;
  reason: (reason: string | null) => string;
  lostFrom: (stage: Stage | null) => string;
}

interface NamedRows {
  members: readonly Pick<Member, 'id' | 'name'>[];
  exams: readonly Pick<Exam, 'id' | 'name'>[];
}

export function namesFor({ members, exams }: NamedRows, language: Language): RowNames {
  const { term } = DASHBOARD_WORDS[language];
  const memberNames = new Map(members.map(({ id, name }) => [id, name]));
  const examNames = new Map(exams.map(({ id, name }) => [id, name]));
  return {
    member: id => memberNames.get(id) ?? term.unknownMember,
    exam: id => (id === null ? term.noExam : (examNames.get(id) ?? term.unknownExam)),
    reason: reason => reason ?? term.noReason,
    lostFrom: stage => (stage === null ? term.unknownStage : TERMS[language].stage[stage]),
  };
}
