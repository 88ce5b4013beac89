import { STAGES } from '../model';

import type { LeadFacts } from './facts';
import { readSegment, segmentMatcher, type Measure, type Segment, type Slice } from './segments';
import type { SummaryQuery } from './summaryTypes';
import type { FigureKey } from './words';

/** Leads that need attention come longest overdue first. */
const OVERDUE_SINCE: Partial<Record<Measure, (lead: LeadFacts) => number | null>> = {
  waiting: lead => lead.waitingSince,
  stalled: lead => lead.quietSince,
  pastAppointments: lead => lead.appointmentAt,
};

/** The ids of the leads that a figure counts, newest first unless they need attention. */
export function leadsBehind(leads: LeadFacts[], segment: string, query: SummaryQuery): string[] {
  const overdueSince = OVERDUE_SINCE[readSegment(segment).measure];
  const rank = (lead: LeadFacts) => overdueSince?.(lead) ?? -lead.createdAt;
  return leads
    .filter(segmentMatcher(segment, query))
    .sort((one, other) => rank(one) - rank(other) || (one.id < other.id ? -1 : 1))
    .map(({ id }) => id);
}

/** The segments of all the counts that share a row, a bar or a card with this one, itself included. */
export function relatedSegments(segment: Segment): Segment[] {
  const related = segmentsBeside(readSegment(segment));
  return related.includes(segment) ? related : [segment];
}

function segmentsBeside({ measure, slice }: { measure: Measure; slice?: Slice }): Segment[] {
  switch (slice?.by) {
    case undefined:
      return measure === 'answered' || measure === 'unanswered'
        ? ['answered', 'unanswered']
        : ['created', 'converted'];
    case 'source':
      return [`created:source:${slice.source}`, `converted:source:${slice.source}`];
    case 'exam':
      return [`created:exam:${slice.examId ?? ''}`, `converted:exam:${slice.examId ?? ''}`];
    case 'days':
      return [`created:days:${slice.from}:${slice.to}`, `converted:days:${slice.from}:${slice.to}`];
    case 'member':
      return (['created', 'converted', 'doneInPeriod', 'answered', 'unanswered'] as const).map(
        (each): Segment => `${each}:member:${slice.memberId}`
      );
    case 'step':
      return (['reached', 'wentOn', 'openAt', 'lostAt', 'timeIn'] as const).map(
        (outcome): Segment => `created:${outcome}:${slice.step}`
      );
    case 'reason':
    case 'lostFrom': {
      const reason = slice.reason ?? '';
      const stages = [...STAGES, '' as const];
      return [
        `created:reason:${reason}`,
        ...stages.map((stage): Segment => `created:lostFrom:${stage}:${reason}`),
      ];
    }
    case 'stage':
    case 'arrival':
      return [];
  }
}

const MEASURE_FIGURES: Record<Measure, FigureKey> = {
  created: 'created',
  converted: 'conversionRate',
  imported: 'created',
  answered: 'firstResponse',
  unanswered: 'firstResponse',
  timeToSchedule: 'timeToSchedule',
  timeToDone: 'timeToDone',
  doneInPeriod: 'doneInPeriod',
  waiting: 'waiting',
  stalled: 'stalled',
  pastAppointments: 'pastAppointments',
};

const SLICE_FIGURES: Record<Slice['by'], FigureKey> = {
  source: 'sources',
  stage: 'stages',
  exam: 'exams',
  member: 'team',
  reason: 'lossReasons',
  lostFrom: 'lossReasons',
  step: 'funnel',
  days: 'trend',
  arrival: 'arrivals',
};

/** The figure whose "how this is counted" explains a segment. */
export function figureOf(segment: Segment): FigureKey {
  const { measure, slice } = readSegment(segment);
  if (!slice || measure !== 'created') return MEASURE_FIGURES[measure];
  return slice.by === 'step' && slice.outcome === 'timeIn'
    ? 'timeInStage'
    : SLICE_FIGURES[slice.by];
}

/** Leads that need attention do so now, whatever the period. */
export const ignoresPeriod = (segment: Segment): boolean =>
  readSegment(segment).measure in OVERDUE_SINCE;
