import type { Language, StageMove } from '../model';
import { formatMoment } from '../time';

import { TERMS } from './terms';

const WORDS = {
  en: { undone: 'Move undone', rescheduled: 'Rescheduled', reasonChanged: 'Loss reason changed' },
  'pt-BR': {
    undone: 'Mudança desfeita',
    rescheduled: 'Reagendado',
    reasonChanged: 'Motivo da perda alterado',
  },
};

/** A stage change in words, such as "New → Lost (Price)". */
export function describeMove(move: StageMove, timeZone: string, language: Language): string {
  const words = WORDS[language];
  const { stage } = TERMS[language];
  const inPlace = move.to === 'lost' ? words.reasonChanged : words.rescheduled;
  const action = move.from === move.to ? inPlace : `${stage[move.from]} → ${stage[move.to]}`;
  const detail = move.scheduledAt
    ? formatMoment(move.scheduledAt, timeZone, language)
    : move.lossReason;
  return `${move.undo ? `${words.undone}: ` : ''}${action}${detail ? ` (${detail})` : ''}`;
}
