import type { Strings } from './types';

export const reportsStrings = {
  title: ['Export', 'Exportar'],
  ownSummary: ['A summary of your own leads', 'Um resumo dos seus leads'],
  report: ['Report', 'Relatório'],
  report_leads: ['Leads', 'Leads'],
  report_interactions: ['Interactions', 'Interações'],
  report_summary: ['Summary', 'Resumo'],
  report_personal_data: ['A patient’s personal data', 'Dados pessoais de um paciente'],
  format: ['Format', 'Formato'],
  format_xlsx: ['XLSX', 'XLSX'],
  format_csv: ['CSV', 'CSV'],
  format_html: ['PDF', 'PDF'],
  format_json: ['JSON', 'JSON'],
  columns: ['Columns', 'Colunas'],
  columnsChosen: ['{{chosen}} of {{all}}', '{{chosen}} de {{all}}'],
  leaveOutImported: ['Leave out imported leads', 'Não incluir leads importados'],
  outsiders: ['For outsiders', 'Para terceiros'],
  outsidersHint: [
    'A summary with counts only: no patients and no staff names.',
    'Um resumo só com números: sem pacientes nem nomes da equipe.',
  ],

  rows_one: ['{{total}} row', '{{total}} linha'],
  rows_other: ['{{total}} rows', '{{total}} linhas'],
  leads_one: ['{{total}} lead', '{{total}} lead'],
  leads_other: ['{{total}} leads', '{{total}} leads'],
  wholeClinic: ['whole clinic', 'toda a clínica'],
  importedLeftOut: ['without imported', 'sem importados'],
  patientData: ['contains patient data', 'contém dados de pacientes'],
  noPatientData: ['no patient data', 'sem dados de pacientes'],
  countsOnly: ['counts only', 'somente números'],

  start: ['Export and share', 'Exportar e compartilhar'],
  step_preparing: ['Preparing the file…', 'Preparando o arquivo…'],
  step_downloading: ['Downloading…', 'Baixando…'],
  step_printing: ['Making the PDF…', 'Gerando o PDF…'],
  empty: [
    'No data in this period. Try a longer one, or fewer filters.',
    'Sem dados neste período. Tente um período maior ou menos filtros.',
  ],
  emptyList: ['There are no leads in this list.', 'Não há leads nesta lista.'],
  offline: [
    'Exporting needs a connection. Try again once you are back online.',
    'Para exportar é preciso estar conectado. Tente de novo quando a conexão voltar.',
  ],
  notSaved: [
    'The file could not be saved or shared. Check the free space on this device and try again.',
    'Não foi possível salvar ou compartilhar o arquivo. Verifique o espaço livre no aparelho e tente de novo.',
  ],
  unsent_one: [
    '{{count}} change on this device has not reached the server, and will be missing from the file.',
    '{{count}} alteração deste aparelho ainda não chegou ao servidor e ficará fora do arquivo.',
  ],
  unsent_other: [
    '{{count}} changes on this device have not reached the server, and will be missing from the file.',
    '{{count}} alterações deste aparelho ainda não chegaram ao servidor e ficarão fora do arquivo.',
  ],
  seeUnsent: ['View', 'Ver'],

  log: ['Export log', 'Exportações'],
  logEmpty: ['Nothing exported yet', 'Nada foi exportado ainda'],
  logEmptyHint: [
    'Each export will be listed here, with who made it and when.',
    'Cada exportação aparecerá aqui, com quem a fez e quando.',
  ],
  operator: ['Server operator', 'Operador do servidor'],
} as const satisfies Strings;
