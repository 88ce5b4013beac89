import { SOURCES, type Lead, type Source } from '../model';
import { choiceField, flagField, idField } from '../schemas';

export interface LeadFilters {
  ownerId?: string;
  source?: Source;
  examId?: string;
  /** False leaves imported leads out; true keeps only them. */
  imported?: boolean;
}

export const filterFields = {
  ownerId: idField(),
  source: choiceField(SOURCES),
  examId: idField(),
  imported: flagField(),
};

export function passesFilters(
  lead: Pick<Lead, 'ownerId' | 'source' | 'examIds' | 'origin'>,
  { ownerId, source, examId, imported }: LeadFilters
): boolean {
  return (
    (ownerId === undefined || lead.ownerId === ownerId) &&
    (source === undefined || lead.source === source) &&
    (examId === undefined || lead.examIds.includes(examId)) &&
    (imported === undefined || (lead.origin === 'import') === imported)
  );
}
