import type { Strings } from './types';

export const shellStrings = {
  tabFunnel: ['Funnel', 'Funil'],
  tabLeads: ['Leads', 'Leads'],
  tabReminders: ['Reminders', 'Lembretes'],
  tabDashboard: ['Dashboard', 'Painel'],
  tabSettings: ['Settings', 'Ajustes'],
  timeout: ['The server took too long to answer.', 'O servidor demorou demais para responder.'],
  unreachable: [
    'This needs a connection to the server. Check yours and try again.',
    'É preciso ter conexão com o servidor. Verifique a internet e tente de novo.',
  ],
  unexpectedAnswer: [
    'The server gave an unexpected answer ({{status}}). Try again in a moment.',
    'O servidor deu uma resposta inesperada ({{status}}). Tente de novo em instantes.',
  ],
  unexpected: ['Something went wrong. Try again.', 'Algo deu errado. Tente de novo.'],
  badAddress: [
    'Enter the server’s address, such as crm.example.com.',
    'Informe o endereço do servidor, como crm.exemplo.com.br.',
  ],
  httpsOnly: ['The address must start with https://.', 'O endereço deve começar com https://.'],
} as const satisfies Strings;
