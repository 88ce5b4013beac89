import type { Strings } from './types';

export const remindersStrings = {
  overdue: ['Overdue', 'Atrasados'],
  today: ['Today', 'Hoje'],
  upcoming: ['Upcoming', 'Próximos'],
  showMore: ['Show more', 'Mostrar mais'],
  emptyTitle: ['No open reminders', 'Nenhum lembrete em aberto'],
  emptyMessage: [
    'Your follow-ups and appointments appear here. To add one, open a lead and choose Add reminder.',
    'Aqui aparecem os contatos a retomar e os agendamentos. Para adicionar um, abra um lead e toque em Criar lembrete.',
  ],
  openLeads: ['Go to leads', 'Ver leads'],
  appointmentAt: ['Appointment on {{moment}}', 'Agendado para {{moment}}'],
  done: ['Done', 'Concluir'],
  snooze: ['Snooze 1 day', 'Adiar 1 dia'],
  markDone: ['Mark done: {{name}}', 'Concluir: {{name}}'],
  snoozeFor: ['Snooze 1 day: {{name}}', 'Adiar 1 dia: {{name}}'],
  markedDone: ['Reminder done', 'Lembrete concluído'],
  snoozedUntil: ['Snoozed until {{moment}}', 'Adiado para {{moment}}'],
  offTitle: ['Notifications are off', 'Notificações desativadas'],
  offMessage: [
    'Reminders still appear here, but this device will not alert you.',
    'Os lembretes continuam aqui, mas este aparelho não vai avisar você.',
  ],
  offInBrowser: [
    'Reminders still appear here. To be alerted, allow notifications in the browser’s settings for this site.',
    'Os lembretes continuam aqui. Para receber avisos, permita as notificações deste site nas configurações do navegador.',
  ],
  turnOn: ['Turn on', 'Ativar'],
  openSettings: ['Open settings', 'Abrir ajustes'],
  channel: ['Reminders', 'Lembretes'],
  noticeFollowUp: ['A follow-up is due', 'Hora de retomar um contato'],
  noticeAppointment: ['An appointment is coming up', 'Há um agendamento próximo'],
  noticeBody: ['Tap to open the lead.', 'Toque para abrir o lead.'],
  openLead: ['Open', 'Abrir'],
} as const satisfies Strings;
