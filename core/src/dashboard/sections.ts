import { DAY_MS, dayNumber, type Period, type Zone } from '../time';

import { FUNNEL_STEPS, type LeadFacts } from './facts';
import { firstResponseOf, type PeriodLeads } from './headline';
import { hourOfWeek, isImported } from './measures';
import type { FunnelRow, LossRow, MemberRow, Summary } from './summaryTypes';
import { addTo, countOf, groupBy, largestFirst, rateOf, tallyOf, timingOf } from './tallies';

export function seriesOf(cohort: LeadFacts[], bars: Period[], zone: Zone): Summary['series'] {
  const byDay = groupBy(cohort, lead => Math.floor(zone.toWall(lead.createdAt) / DAY_MS));
  return bars.map(bar => {
    let leads: LeadFacts[] = [];
    for (let day = dayNumber(bar.from), last = dayNumber(bar.to); day <= last; day += 1) {
      const ofDay = byDay.get(day);
      if (ofDay) leads = leads.concat(ofDay);
    }
    return { ...bar, ...tallyOf(leads) };
  });
}

export function funnelOf(cohort: LeadFacts[]): FunnelRow[] {
  const byDepth = groupBy(cohort, lead => lead.depth);
  const timed = cohort.filter(lead => !isImported(lead));
  let wentOn = cohort.length;
  return FUNNEL_STEPS.map((step, depth) => {
    const stopped = byDepth.get(depth) ?? [];
    const lost = countOf(stopped, lead => lead.stage === 'lost');
    const reached = wentOn;
    wentOn -= stopped.length;
    return {
      step,
      reached,
      wentOn,
      wentOnRate: step === 'done' ? null : rateOf(wentOn, reached),
      open: stopped.length - lost,
      lost,
      timeInStage: timingOf(timed, lead => lead.stays[depth] ?? null),
    };
  });
}

export function stageCountsOf(cohort: LeadFacts[]): Summary['byStage'] {
  const counts = { new: 0, negotiating: 0, scheduled: 0, done: 0, aftercare: 0, lost: 0 };
  for (const lead of cohort) counts[lead.stage] += 1;
  return counts;
}

export function sourcesOf(cohort: LeadFacts[]): Summary['bySource'] {
  const groups = groupBy(cohort, lead => lead.source);
  return largestFirst(groups).map(([source, leads]) => ({ source, ...tallyOf(leads) }));
}

export function examsOf(cohort: LeadFacts[]): Summary['byExam'] {
  const groups = new Map<string | null, LeadFacts[]>();
  for (const lead of cohort) {
    if (lead.examIds.length === 0) addTo(groups, null, lead);
    for (const examId of lead.examIds) addTo(groups, examId, lead);
  }
  return largestFirst(groups).map(([examId, leads]) => ({ examId, ...tallyOf(leads) }));
}

export function membersOf({ cohort, done }: PeriodLeads): MemberRow[] {
  const owned = groupBy(cohort, lead => lead.ownerId);
  const finished = groupBy(done, lead => lead.ownerId);
  for (const memberId of finished.keys()) if (!owned.has(memberId)) owned.set(memberId, []);
  return largestFirst(owned).map(([memberId, leads]) => ({
    memberId,
    ...tallyOf(leads),
    doneInPeriod: finished.get(memberId)?.length ?? 0,
    firstResponse: firstResponseOf(leads),
  }));
}

export function lossReasonsOf(cohort: LeadFacts[]): LossRow[] {
  const lost = cohort.filter(lead => lead.stage === 'lost');
  return largestFirst(groupBy(lost, lead => lead.lossReason)).map(([reason, leads]) => ({
    reason,
    count: leads.length,
    from: largestFirst(groupBy(leads, lead => lead.previousStage)).map(([stage, { length }]) => ({
      stage,
      count: length,
    })),
  }));
}

/** Imported leads are left out: a spreadsheet does not say at what hour a patient got in touch. */
export function arrivalsOf(cohort: LeadFacts[], zone: Zone): number[][] {
  const hours = new Array<number>(7 * 24).fill(0);
  for (const lead of cohort) {
    if (isImported(lead)) continue;
    const hour = hourOfWeek(lead, zone);
    hours[hour] = (hours[hour] ?? 0) + 1;
  }
  return Array.from({ length: 7 }, (_, weekday) => hours.slice(weekday * 24, (weekday + 1) * 24));
}
