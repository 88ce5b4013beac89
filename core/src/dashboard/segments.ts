import { LIMITS, SOURCES, STAGES, type Day, type Source, type Stage } from '../model';
import { refuseField } from '../problems';
import { problem, stringField } from '../schemas';
import { isDay, zoneOf } from '../time';

import { FUNNEL_STEPS, type FunnelStep, type LeadFacts } from './facts';
import { passesFilters } from './filters';
import {
  cameByWhatsApp,
  hourOfWeek,
  isConverted,
  isImported,
  isPastAppointment,
  isStalled,
  isWithin,
  spanOf,
} from './measures';
import type { SummaryQuery } from './summaryTypes';

const MEASURES = [
  'created',
  'converted',
  'imported',
  'answered',
  'unanswered',
  'timeToSchedule',
  'timeToDone',
  'doneInPeriod',
  'waiting',
  'stalled',
  'pastAppointments',
] as const;
const STEP_OUTCOMES = ['reached', 'wentOn', 'openAt', 'lostAt', 'timeIn'] as const;

export type Measure = (typeof MEASURES)[number];
export type StepOutcome = (typeof STEP_OUTCOMES)[number];

/** An empty id, stage or reason stands for "none". */
type SliceText =
  | `source:${Source}`
  | `stage:${Stage}`
  | `${'exam' | 'member' | 'reason'}:${string}`
  | `lostFrom:${Stage | ''}:${string}`
  | `${StepOutcome}:${FunnelStep}`
  | `days:${Day}:${Day}`
  | `arrival:${number}:${number}`;

/** The leads behind one figure, as text that fits in a link: `converted:source:instagram`. */
export type Segment = Measure | `${Measure}:${SliceText}`;

export type Slice =
  | { by: 'source'; source: Source }
  | { by: 'stage'; stage: Stage }
  | { by: 'exam'; examId: string | null }
  | { by: 'member'; memberId: string }
  | { by: 'reason'; reason: string | null }
  | { by: 'lostFrom'; stage: Stage | null; reason: string | null }
  | { by: 'step'; outcome: StepOutcome; step: FunnelStep }
  | { by: 'days'; from: Day; to: Day }
  | { by: 'arrival'; weekday: number; hour: number };

type LeadTest = (lead: LeadFacts) => boolean;

const oneOf = <T extends string>(options: readonly T[], text: string | undefined) =>
  options.find(option => option === text);

function parseSlice([by, ...values]: string[]): Slice | undefined {
  const value = values.join(':');
  const [first = '', ...others] = values;
  const rest = others.join(':');
  switch (by) {
    case 'source': {
      const source = oneOf(SOURCES, value);
      return source && { by, source };
    }
    case 'stage': {
      const stage = oneOf(STAGES, value);
      return stage && { by, stage };
    }
    case 'exam':
      return { by, examId: value || null };
    case 'member':
      return { by, memberId: value };
    case 'reason':
      return { by, reason: value || null };
    case 'lostFrom': {
      const stage = first === '' ? null : oneOf(STAGES, first);
      return stage === undefined ? undefined : { by, stage, reason: rest || null };
    }
    case 'days':
      return isDay(first) && isDay(rest) ? { by, from: first, to: rest } : undefined;
    case 'arrival':
      return /^[0-6]:(1?\d|2[0-3])$/.test(value)
        ? { by, weekday: Number(first), hour: Number(rest) }
        : undefined;
    default: {
      const outcome = oneOf(STEP_OUTCOMES, by);
      const step = oneOf(FUNNEL_STEPS, value);
      return outcome && step && { by: 'step', outcome, step };
    }
  }
}

function parseSegment(text: string): { measure: Measure; slice?: Slice } | undefined {
  const [name, ...parts] = text.split(':');
  const measure = oneOf(MEASURES, name);
  if (!measure || parts.length === 0) return measure && { measure };
  const slice = parseSlice(parts);
  return slice && { measure, slice };
}

export const isSegment = (text: string): text is Segment => parseSegment(text) !== undefined;

export function readSegment(text: string): { measure: Measure; slice?: Slice } {
  const segment = parseSegment(text);
  if (!segment) throw refuseField('segment', 'invalid_value');
  return segment;
}

const LONGEST_SEGMENT = LIMITS.lossReason + 50;

export const segmentField = () =>
  stringField()
    .max(LONGEST_SEGMENT, problem('too_long', { max: LONGEST_SEGMENT }))
    .test('segment', problem('invalid_value'), text => typeof text !== 'string' || isSegment(text));

/** Tells whether a lead is one of those that the segment's figure counts under this query. */
export function segmentMatcher(segment: string, query: SummaryQuery): LeadTest {
  const { measure, slice } = readSegment(segment);
  const isMeasured = measureTest(measure, query);
  if (!slice) return isMeasured;
  const isInSlice = sliceTest(slice, query.timeZone);
  return lead => isMeasured(lead) && isInSlice(lead);
}

function measureTest(measure: Measure, query: SummaryQuery): LeadTest {
  const now = Date.parse(query.now);
  const span = spanOf(query.period, query.timeZone);
  const filtered =
    (test: LeadTest): LeadTest =>
    lead =>
      test(lead) && passesFilters(lead, query.filters);
  const inCohort = (test: LeadTest) =>
    filtered(lead => isWithin(lead.createdAt, span) && test(lead));

  const tests: Record<Measure, LeadTest> = {
    created: inCohort(() => true),
    converted: inCohort(isConverted),
    imported: inCohort(isImported),
    answered: inCohort(lead => cameByWhatsApp(lead) && lead.respondedAt !== null),
    unanswered: inCohort(lead => cameByWhatsApp(lead) && lead.respondedAt === null),
    timeToSchedule: inCohort(lead => !isImported(lead) && lead.bookedAt !== null),
    timeToDone: inCohort(lead => !isImported(lead) && isConverted(lead)),
    doneInPeriod: filtered(lead => isWithin(lead.convertedAt, span)),
    waiting: lead => lead.waitingSince !== null,
    stalled: filtered(lead => isStalled(lead, now)),
    pastAppointments: filtered(lead => isPastAppointment(lead, now)),
  };
  return tests[measure];
}

function sliceTest(slice: Slice, timeZone: string): LeadTest {
  switch (slice.by) {
    case 'source':
      return lead => lead.source === slice.source;
    case 'stage':
      return lead => lead.stage === slice.stage;
    case 'exam': {
      const { examId } = slice;
      return lead => (examId === null ? lead.examIds.length === 0 : lead.examIds.includes(examId));
    }
    case 'member':
      return lead => lead.ownerId === slice.memberId;
    case 'reason':
      return lead => isLostFor(lead, slice.reason);
    case 'lostFrom':
      return lead => isLostFor(lead, slice.reason) && lead.previousStage === slice.stage;
    case 'step':
      return lead => STEP_TESTS[slice.outcome](lead, FUNNEL_STEPS.indexOf(slice.step));
    case 'days': {
      const span = spanOf(slice, timeZone);
      return lead => isWithin(lead.createdAt, span);
    }
    case 'arrival': {
      const zone = zoneOf(timeZone);
      return lead =>
        !isImported(lead) && hourOfWeek(lead, zone) === slice.weekday * 24 + slice.hour;
    }
  }
}

const isLostFor = (lead: LeadFacts, reason: string | null) =>
  lead.stage === 'lost' && lead.lossReason === reason;

const STEP_TESTS: Record<StepOutcome, (lead: LeadFacts, depth: number) => boolean> = {
  reached: (lead, depth) => lead.depth >= depth,
  wentOn: (lead, depth) => lead.depth > depth,
  openAt: (lead, depth) => lead.depth === depth && lead.stage !== 'lost',
  lostAt: (lead, depth) => lead.depth === depth && lead.stage === 'lost',
  timeIn: (lead, depth) => !isImported(lead) && lead.stays[depth] !== null,
};
