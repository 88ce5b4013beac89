import type { Messages } from './messages';

export const leadMessages = {
  version_conflict: ['Updated by another member', 'Atualizado por outro membro'],
  duplicate: [
    'This patient may already be registered.',
    'Este paciente talvez já esteja cadastrado.',
  ],
  lead_not_found: ['This lead no longer exists.', 'Este lead não existe mais.'],
  reminder_not_found: ['This reminder no longer exists.', 'Este lembrete não existe mais.'],
  id_taken: ['This id is already in use.', 'Este id já está em uso.'],
  loss_reason_required: ['Choose why the lead was lost.', 'Escolha o motivo da perda.'],
  loss_reason_unknown: [
    "This loss reason is not on the clinic's list.",
    'Este motivo de perda não está na lista da clínica.',
  ],
  loss_reason_not_lost: [
    'Only a lost lead has a loss reason.',
    'Só um lead perdido tem motivo de perda.',
  ],
  appointment_required: [
    'Choose the date and time of the appointment.',
    'Escolha a data e a hora do agendamento.',
  ],
  appointment_not_scheduled: [
    'Move the lead to Scheduled to set an appointment.',
    'Mova o lead para Agendado para marcar um horário.',
  ],
  exam_unavailable: [
    'This exam is not in the catalog, or was archived.',
    'Este exame não está no catálogo ou foi arquivado.',
  ],
  member_unavailable: [
    'This person is not an active member of the clinic.',
    'Esta pessoa não é membro ativo da clínica.',
  ],
  nothing_to_undo: ['This lead has no move to undo.', 'Este lead não tem mudança para desfazer.'],
  undo_with_move: [
    'Send either undoMove or a stage change, not both.',
    'Envie undoMove ou uma mudança de etapa, não os dois.',
  ],
  delete_not_allowed: [
    "Only an admin or the lead's owner can delete it.",
    'Só um administrador ou o responsável pode excluir este lead.',
  ],
  merge_with_itself: [
    'A lead cannot be merged with itself.',
    'Um lead não pode ser mesclado com ele mesmo.',
  ],
  merge_too_large: [
    'Together these leads have too many exams or too long notes. Shorten them first.',
    'Juntos, estes leads têm exames demais ou observações longas demais. Reduza antes.',
  ],
} as const satisfies Messages;
