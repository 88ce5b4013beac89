import { TERMS } from '../labels';
import {
  LANGUAGES,
  LIMITS,
  SOURCES,
  STAGES,
  type Clinic,
  type Exam,
  type Member,
  type Source,
  type Stage,
} from '../model';

import { glossary } from './words';

const SOURCE_WORDS: Record<Source, string[]> = {
  instagram: ['insta', 'ig', 'instagram ads'],
  google: ['google ads', 'google maps', 'google meu negócio'],
  referral: ['indicado', 'indicada', 'indicações', 'indicação médica', 'referred'],
  whatsapp: ['whats', 'wpp', 'zap', 'whatsapp business'],
  other: ['outro', 'outros', 'outras', 'others'],
};

const STAGE_WORDS: Record<Stage, string[]> = {
  new: ['nova', 'novos', 'novo lead'],
  negotiating: ['negociação', 'negociando', 'negotiation'],
  scheduled: ['agendada', 'agendados', 'marcado', 'marcada', 'booked'],
  done: ['realizada', 'realizados', 'concluído', 'concluída', 'feito', 'completed'],
  aftercare: ['pós-venda', 'pós-exame', 'pós'],
  lost: ['perdida', 'perdidos'],
};

/** The longest exam name, in pieces, that is still found when it holds separators itself. */
const MAX_EXAM_PIECES = 5;

export interface ClinicLists {
  clinic: Pick<Clinic, 'lossReasons'>;
  members: readonly Pick<Member, 'id' | 'name' | 'email' | 'active'>[];
  exams: readonly Pick<Exam, 'id' | 'name' | 'archived'>[];
}

export type Vocabulary = ReturnType<typeof vocabularyOf>;

/** Looks up a cell's words among the model's codes, in both languages, and the clinic's own lists. */
export function vocabularyOf({ clinic, members, exams }: ClinicLists) {
  const team = members.filter(({ active }) => active);
  const byFullName = glossary(team.map(({ id, name, email }) => [id, [name, email]]));
  const byFirstName = glossary(members.map(member => [member, member.name.split(' ', 1)]));
  const exam = glossary(
    exams.filter(({ archived }) => !archived).map(({ id, name }) => [id, [name]])
  );
  return {
    source: glossary(
      SOURCES.map(code => [
        code,
        [code, ...LANGUAGES.map(language => TERMS[language].source[code]), ...SOURCE_WORDS[code]],
      ])
    ),
    stage: glossary(
      STAGES.map(code => [
        code,
        [code, ...LANGUAGES.map(language => TERMS[language].stage[code]), ...STAGE_WORDS[code]],
      ])
    ),
    lossReason: glossary(clinic.lossReasons.map(reason => [reason, [reason]])),
    owner: (text: string) => byFullName(text) ?? team.find(one => one === byFirstName(text))?.id,
    exams: (text: string) => readExams(text, exam),
  };
}

/** Takes the longest name at each point, so "MRI, knee, X-ray" can be "MRI, knee" and "X-ray". */
function readExams(text: string, examNamed: (name: string) => string | undefined) {
  const pieces = text.split(/[,;/|+\n]| e | and /i);
  if (pieces.length > LIMITS.examsPerLead * 2) return { ids: [], unknown: [text] };
  // The separators are no part of a name's key, but the two words are.
  const joints = text.match(/[,;/|+\n]| e | and /gi) ?? [];
  const span = (from: number, to: number) =>
    pieces
      .slice(from, to)
      .map((piece, index) => (index === 0 ? piece : `${joints[from + index - 1] ?? ''}${piece}`))
      .join('');

  const ids: string[] = [];
  const unknown: string[] = [];
  for (let from = 0; from < pieces.length;) {
    let to = Math.min(pieces.length, from + MAX_EXAM_PIECES);
    while (to > from + 1 && examNamed(span(from, to)) === undefined) to -= 1;
    const name = span(from, to).trim();
    const id = examNamed(name);
    if (id !== undefined && ids.length < LIMITS.examsPerLead) ids.push(id);
    else if (name !== '') unknown.push(name);
    from = to;
  }
  return { ids, unknown: ids.length === 0 ? [text] : unknown };
}
