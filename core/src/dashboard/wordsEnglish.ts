import { formatCount } from './formats';

const count = (value: number) => formatCount(value, 'en');

const figure = {
  conversionRate: 'Conversion rate',
  created: 'New leads',
  doneInPeriod: 'Done in this period',
  lost: 'Lost',
  firstResponse: 'First response',
  timeToSchedule: 'Time to schedule',
  timeToDone: 'Time to done',
  previous: 'Previous period',
  waiting: 'Waiting for reply',
  stalled: 'Stalled',
  pastAppointments: 'Past appointments',
  trend: 'Trend',
  funnel: 'Where leads drop out',
  timeInStage: 'Time in stage',
  stages: 'Stage counts',
  sources: 'Leads by source',
  exams: 'Leads by exam',
  lossReasons: 'Loss reasons',
  team: 'Team',
  arrivals: 'When leads arrive',
};

const counted: typeof figure = {
  conversionRate:
    'The share of the leads created in the period that have reached Done or After-care, even if they were lost since.',
  created: 'Leads created in the period, on the clinic’s clock, except deleted ones.',
  doneInPeriod:
    'Leads that first reached Done or After-care in the period, whenever they were created.',
  lost: 'Leads created in the period that are now in Lost.',
  firstResponse:
    'For leads that arrived by WhatsApp, the median time until the first call, message, visit, email or move to any stage but Lost.',
  timeToSchedule:
    'The median time from creation until a lead first got as far as Scheduled, without imported leads.',
  timeToDone:
    'The median time from creation until a lead first reached Done or After-care, without imported leads.',
  previous:
    'The same number of days just before (for a calendar month, the month before), as it stood that long ago, so that older leads get no head start.',
  waiting:
    'Leads of the whole clinic, in any stage and period, whose last message came after anything a member did.',
  stalled:
    'Leads from any period in New or In negotiation with no contact or move for 7 days, except imported ones that nobody has touched.',
  pastAppointments: 'Leads from any period that are still Scheduled after their appointment time.',
  trend: 'Each bar is the leads created on those days, and how many of them have converted since.',
  funnel:
    'The period’s leads that got at least as far as each step, a skipped step counting as passed; those that went no further are still open or lost.',
  timeInStage:
    'The median time spent in a stage by the leads that have left it, without imported leads.',
  stages: 'The stage that each lead created in the period is in now.',
  sources: 'The period’s leads by source, with the share that converted.',
  exams:
    'The period’s leads by exam, with the share that converted; a lead counts under each of its exams.',
  lossReasons: 'The period’s leads that are now in Lost, by reason and by the stage they were in.',
  team: 'Each lead counts for its current owner, deactivated members included.',
  arrivals:
    'The period’s leads by the weekday and hour of their creation, on the clinic’s clock, without imported leads.',
};

export const englishWords = {
  figure,
  counted,
  term: {
    all: 'All',
    attention: 'Needs attention',
    noData: 'No data in this period',
    created: 'Created',
    converted: 'Converted',
    imported: 'Imported',
    answered: 'Answered',
    unanswered: 'Never answered',
    reached: 'Reached',
    wentOn: 'Went on',
    stillOpen: 'Still open',
    member: 'Member',
    leads: 'Leads',
    done: 'Done',
    conversion: 'Conversion',
    noExam: 'No exam',
    noReason: 'No reason given',
    unknownStage: 'Imported as lost',
    unknownExam: 'Removed exam',
    unknownMember: 'Former member',
    points: 'pts',
    unchanged: 'No change',
  },
  trendTitle: { day: 'Leads per day', week: 'Leads per week', month: 'Leads per month' },
  weekdays: ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'],
  leads: (total: number) => `${count(total)} ${total === 1 ? 'lead' : 'leads'}`,
  ofLeads: (part: number, total: number) =>
    `${count(part)} of ${count(total)} ${total === 1 ? 'lead' : 'leads'}`,
  answered: (part: number, total: number) => `answered ${count(part)} of ${count(total)}`,
};

export type DashboardWords = typeof englishWords;
