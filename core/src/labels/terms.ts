import type { InteractionType, Language, ReminderKind, Role, Source, Stage } from '../model';

interface Terms {
  stage: Record<Stage, string>;
  source: Record<Source, string>;
  interaction: Record<InteractionType, string>;
  reminder: Record<ReminderKind, string>;
  role: Record<Role, string>;
  defaultLossReasons: string[];
}

/** The words for the model's codes, shared by screens, exports and the importer. */
export const TERMS: Record<Language, Terms> = {
  en: {
    stage: {
      new: 'New',
      negotiating: 'In negotiation',
      scheduled: 'Scheduled',
      done: 'Done',
      aftercare: 'After-care',
      lost: 'Lost',
    },
    source: {
      instagram: 'Instagram',
      google: 'Google',
      referral: 'Referral',
      whatsapp: 'WhatsApp',
      other: 'Other',
    },
    interaction: {
      call: 'Call',
      whatsapp: 'WhatsApp',
      in_person: 'In person',
      email: 'Email',
      note: 'Note',
      stage_change: 'Stage change',
      inbound_message: 'Message received',
    },
    reminder: { follow_up: 'Follow-up', appointment: 'Appointment' },
    role: { admin: 'Admin', staff: 'Staff' },
    defaultLossReasons: [
      'Price',
      'No response',
      'Insurance not accepted',
      'Chose another clinic',
      'No suitable time',
      'Other',
    ],
  },
  'pt-BR': {
    stage: {
      new: 'Novo',
      negotiating: 'Em negociação',
      scheduled: 'Agendado',
      done: 'Realizado',
      aftercare: 'Pós-atendimento',
      lost: 'Perdido',
    },
    source: {
      instagram: 'Instagram',
      google: 'Google',
      referral: 'Indicação',
      whatsapp: 'WhatsApp',
      other: 'Outra',
    },
    interaction: {
      call: 'Ligação',
      whatsapp: 'WhatsApp',
      in_person: 'Presencial',
      email: 'E-mail',
      note: 'Anotação',
      stage_change: 'Mudança de etapa',
      inbound_message: 'Mensagem recebida',
    },
    reminder: { follow_up: 'Retomar contato', appointment: 'Agendamento' },
    role: { admin: 'Administrador', staff: 'Atendente' },
    defaultLossReasons: [
      'Preço',
      'Sem resposta',
      'Convênio não aceito',
      'Escolheu outra clínica',
      'Sem horário adequado',
      'Outro',
    ],
  },
};

/** The language for a locale or an `Accept-Language` header. */
export const languageOf = (locale: string | undefined): Language =>
  /^\s*pt/i.test(locale ?? '') ? 'pt-BR' : 'en';
