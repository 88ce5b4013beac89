import { zoneOf } from '../time';

import type { LeadFacts } from './facts';
import { passesFilters } from './filters';
import { headlineOf, type PeriodLeads } from './headline';
import { isImported, isPastAppointment, isStalled, isWithin, spanOf } from './measures';
import { previousPeriod, seriesUnitOf, splitPeriod } from './periods';
import {
  arrivalsOf,
  examsOf,
  funnelOf,
  lossReasonsOf,
  membersOf,
  seriesOf,
  sourcesOf,
  stageCountsOf,
} from './sections';
import type { Summary, SummaryQuery } from './summaryTypes';
import { countOf } from './tallies';

/** Every figure of the dashboard and of the summary report, from all of a clinic's live leads. */
export function summarize(leads: Iterable<LeadFacts>, query: SummaryQuery): Summary {
  const { period } = query;
  const zone = zoneOf(query.timeZone);
  const { current, previous, attention } = sift(leads, query);
  const { cohort } = current;
  const seriesUnit = seriesUnitOf(period);
  return {
    period,
    ...headlineOf(current),
    imported: countOf(cohort, isImported),
    previous: { period: previous.period, ...headlineOf(previous, previous.asOf) },
    attention,
    seriesUnit,
    series: seriesOf(cohort, splitPeriod(period, seriesUnit), zone),
    funnel: funnelOf(cohort),
    byStage: stageCountsOf(cohort),
    bySource: sourcesOf(cohort),
    byExam: examsOf(cohort),
    byMember: membersOf(current),
    lossReasons: lossReasonsOf(cohort),
    arrivals: arrivalsOf(cohort, zone),
  };
}

/** The only pass over the whole clinic. Everything else works on the two periods' leads. */
function sift(leads: Iterable<LeadFacts>, query: SummaryQuery) {
  const { filters, timeZone } = query;
  const now = Date.parse(query.now);
  const span = spanOf(query.period, timeZone);

  // The previous period is read as it stood that long ago, so older leads get no head start.
  const period = previousPeriod(query.period);
  const { start, end } = spanOf(period, timeZone);
  const asOf = now - (span.start - start);
  const spanBefore = { start, end: Math.min(end, asOf + 1) };

  const current: PeriodLeads = { cohort: [], done: [] };
  const before: PeriodLeads = { cohort: [], done: [] };
  const attention = { waiting: 0, stalled: 0, pastAppointments: 0 };
  for (const lead of leads) {
    if (lead.waitingSince !== null) attention.waiting += 1;
    // Most of a large clinic was settled long ago, and a phone has no JIT to make the rest cheap.
    const isSettled = lead.quietSince === null && lead.appointmentAt === null;
    if (isSettled && (lead.convertedAt ?? lead.createdAt) < start) continue;
    if (!passesFilters(lead, filters)) continue;
    if (isStalled(lead, now)) attention.stalled += 1;
    if (isPastAppointment(lead, now)) attention.pastAppointments += 1;

    if (isWithin(lead.createdAt, span)) current.cohort.push(lead);
    else if (isWithin(lead.createdAt, spanBefore)) before.cohort.push(lead);
    if (isWithin(lead.convertedAt, span)) current.done.push(lead);
    else if (isWithin(lead.convertedAt, spanBefore)) before.done.push(lead);
  }
  return { current, previous: { ...before, period, asOf }, attention };
}
