import type { Language } from '../model';

export const LEAD_COLUMNS = [
  'name',
  'phone',
  'source',
  'exams',
  'owner',
  'stage',
  'daysInStage',
  'appointment',
  'lossReason',
  'converted',
  'created',
  'lastContact',
  'notes',
] as const;
export const INTERACTION_COLUMNS = ['at', 'lead', 'phone', 'type', 'member', 'text'] as const;

export type LeadColumn = (typeof LEAD_COLUMNS)[number];
export type InteractionColumn = (typeof INTERACTION_COLUMNS)[number];
export type ListColumn = LeadColumn | InteractionColumn;

/** The columns of each list, in the order in which they are exported. */
export const LIST_COLUMNS = { leads: LEAD_COLUMNS, interactions: INTERACTION_COLUMNS };

/** Between the exams of one lead. Not a comma, which exam names often hold. */
export const EXAM_SEPARATOR = '; ';

export const COLUMN_TITLES: Record<Language, Record<ListColumn, string>> = {
  en: {
    name: 'Name',
    phone: 'Phone',
    source: 'Source',
    exams: 'Exams',
    owner: 'Owner',
    stage: 'Stage',
    daysInStage: 'Days in stage',
    appointment: 'Appointment',
    lossReason: 'Loss reason',
    converted: 'Converted',
    created: 'Created',
    lastContact: 'Last contact',
    notes: 'Notes',
    at: 'Time',
    lead: 'Lead',
    type: 'Type',
    member: 'Member',
    text: 'Text',
  },
  'pt-BR': {
    name: 'Nome',
    phone: 'Telefone',
    source: 'Origem',
    exams: 'Exames',
    owner: 'Responsável',
    stage: 'Etapa',
    daysInStage: 'Dias na etapa',
    appointment: 'Agendamento',
    lossReason: 'Motivo da perda',
    converted: 'Convertido',
    created: 'Criado em',
    lastContact: 'Último contato',
    notes: 'Observações',
    at: 'Data e hora',
    lead: 'Lead',
    type: 'Tipo',
    member: 'Membro',
    text: 'Texto',
  },
};
