import type { Strings } from './types';

export const funnelStrings = {
  title: ['Funnel', 'Funil'],
  search: ['Search leads', 'Buscar leads'],
  exam: ['Exam', 'Exame'],
  allOwners: ['All owners', 'Todos os responsáveis'],
  allSources: ['All sources', 'Todas as origens'],
  allExams: ['All exams', 'Todos os exames'],
  noMatches: ['No leads match these filters', 'Nenhum lead com estes filtros'],
  emptyStage: [
    'No leads in this stage. Hold a card to drag it here.',
    'Nenhum lead nesta etapa. Segure um cartão e arraste para cá.',
  ],
  dropOnStage: ['Drop on a stage', 'Solte em uma etapa'],
  today: ['today', 'hoje'],
  days: ['{{days}} d', '{{days}} d'],
} as const satisfies Strings;
