import { formatCount } from './formats';
import type { DashboardWords } from './wordsEnglish';

const count = (value: number) => formatCount(value, 'pt-BR');

export const portugueseWords: DashboardWords = {
  figure: {
    conversionRate: 'Taxa de conversão',
    created: 'Novos leads',
    doneInPeriod: 'Realizados no período',
    lost: 'Perdidos',
    firstResponse: 'Primeira resposta',
    timeToSchedule: 'Tempo até agendar',
    timeToDone: 'Tempo até realizar',
    previous: 'Período anterior',
    waiting: 'Aguardando resposta',
    stalled: 'Parados',
    pastAppointments: 'Agendamentos vencidos',
    trend: 'Evolução',
    funnel: 'Onde os leads param',
    timeInStage: 'Tempo na etapa',
    stages: 'Leads por etapa',
    sources: 'Leads por origem',
    exams: 'Leads por exame',
    lossReasons: 'Motivos de perda',
    team: 'Equipe',
    arrivals: 'Quando os leads chegam',
  },
  counted: {
    conversionRate:
      'Percentual dos leads criados no período que chegaram a Realizado ou Pós-atendimento, mesmo que tenham sido perdidos depois.',
    created: 'Leads criados no período, no horário da clínica, exceto os excluídos.',
    doneInPeriod:
      'Leads que chegaram pela primeira vez a Realizado ou Pós-atendimento no período, seja qual for a data de criação.',
    lost: 'Leads criados no período que agora estão em Perdido.',
    firstResponse:
      'Para leads que chegaram pelo WhatsApp, a mediana do tempo até a primeira ligação, mensagem, visita, e-mail ou mudança para qualquer etapa exceto Perdido.',
    timeToSchedule:
      'A mediana do tempo entre a criação do lead e a primeira vez que ele chegou a Agendado ou além, sem os importados.',
    timeToDone:
      'A mediana do tempo entre a criação do lead e a primeira vez que ele chegou a Realizado ou Pós-atendimento, sem os importados.',
    previous:
      'O mesmo número de dias logo antes (para um mês inteiro, o mês anterior), com os números que tinha no mesmo ponto, para que leads mais antigos não levem vantagem.',
    waiting:
      'Leads de toda a clínica, de qualquer etapa e período, cuja última mensagem veio depois da última ação da equipe.',
    stalled:
      'Leads de qualquer período em Novo ou Em negociação, sem contato nem mudança de etapa há 7 dias, exceto os importados em que ninguém mexeu.',
    pastAppointments:
      'Leads de qualquer período que continuam em Agendado depois do horário marcado.',
    trend: 'Cada barra mostra os leads criados naqueles dias e quantos deles já converteram.',
    funnel:
      'Os leads do período que chegaram pelo menos até cada etapa, contando as etapas puladas; os que não avançaram estão em aberto ou foram perdidos.',
    timeInStage:
      'A mediana do tempo passado em uma etapa pelos leads que já saíram dela, sem os importados.',
    stages: 'A etapa em que está agora cada lead criado no período.',
    sources: 'Os leads do período por origem, com a taxa de conversão.',
    exams:
      'Os leads do período por exame, com a taxa de conversão; um lead conta em cada um dos seus exames.',
    lossReasons:
      'Os leads do período que agora estão em Perdido, por motivo e pela etapa em que estavam.',
    team: 'Cada lead conta para o seu responsável atual, inclusive membros desativados.',
    arrivals:
      'Os leads do período por dia da semana e hora de criação, no horário da clínica, sem os importados.',
  },
  term: {
    all: 'Todos',
    attention: 'Precisa de atenção',
    noData: 'Sem dados neste período',
    created: 'Criados',
    converted: 'Convertidos',
    imported: 'Importados',
    answered: 'Respondidos',
    unanswered: 'Nunca respondidos',
    reached: 'Chegaram',
    wentOn: 'Avançaram',
    stillOpen: 'Em aberto',
    member: 'Membro',
    leads: 'Leads',
    done: 'Realizados',
    conversion: 'Conversão',
    noExam: 'Sem exame',
    noReason: 'Sem motivo informado',
    unknownStage: 'Importado como perdido',
    unknownExam: 'Exame removido',
    unknownMember: 'Ex-membro',
    points: 'p.p.',
    unchanged: 'Sem variação',
  },
  trendTitle: { day: 'Leads por dia', week: 'Leads por semana', month: 'Leads por mês' },
  weekdays: ['Segunda', 'Terça', 'Quarta', 'Quinta', 'Sexta', 'Sábado', 'Domingo'],
  leads: total => `${count(total)} ${total === 1 ? 'lead' : 'leads'}`,
  ofLeads: (part, total) => `${count(part)} de ${count(total)} ${total === 1 ? 'lead' : 'leads'}`,
  answered: (part, total) =>
    `${count(part)} de ${count(total)} ${part === 1 ? 'respondido' : 'respondidos'}`,
};
