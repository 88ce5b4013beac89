import type { Instant, Source, Stage } from '../model';
import type { Period } from '../time';

import type { FunnelStep } from './facts';
import type { LeadFilters } from './filters';
import type { SeriesUnit } from './periods';

export interface SummaryQuery {
  period: Period;
  filters: LeadFilters;
  timeZone: string;
  now: Instant;
}

export interface Tally {
  created: number;
  converted: number;
  /** 40 means 40.0%. Null when nothing was created. */
  conversionRate: number | null;
}

/** A median, and how many leads it was taken over. */
export interface Timing {
  medianMs: number | null;
  count: number;
}

/** `count` leads were answered, `of` those that arrived by WhatsApp. */
export interface ResponseTiming extends Timing {
  of: number;
}

export interface Headline extends Tally {
  doneInPeriod: number;
  lost: number;
  firstResponse: ResponseTiming;
  timeToSchedule: Timing;
  timeToDone: Timing;
}

export interface Attention {
  waiting: number;
  stalled: number;
  pastAppointments: number;
}

/** `reached` is always `wentOn + open + lost`. */
export interface FunnelRow {
  step: FunnelStep;
  reached: number;
  wentOn: number;
  /** Null for the last step, and when nobody reached this one. */
  wentOnRate: number | null;
  open: number;
  lost: number;
  timeInStage: Timing;
}

export interface MemberRow extends Tally {
  memberId: string;
  doneInPeriod: number;
  firstResponse: ResponseTiming;
}

/** An imported lead can be lost for no given reason, and from no known stage. */
export interface LossRow {
  reason: string | null;
  count: number;
  from: { stage: Stage | null; count: number }[];
}

export interface Summary extends Headline {
  period: Period;
  /** How many of the period's leads were imported. */
  imported: number;
  previous: Headline & { period: Period };
  attention: Attention;
  seriesUnit: SeriesUnit;
  series: (Tally & Period)[];
  funnel: FunnelRow[];
  byStage: Record<Stage, number>;
  bySource: (Tally & { source: Source })[];
  /** A null `examId` stands for the leads without an exam. */
  byExam: (Tally & { examId: string | null })[];
  byMember: MemberRow[];
  lossReasons: LossRow[];
  /** Leads by weekday (Monday first), then by hour. */
  arrivals: number[][];
}
