import type { LeadFacts } from './facts';
import { cameByWhatsApp, isImported } from './measures';
import type { Headline, ResponseTiming } from './summaryTypes';
import { countOf, tallyOf, timingOf } from './tallies';

/** The leads created in a period, and those that first converted in it. */
export interface PeriodLeads {
  cohort: LeadFacts[];
  done: LeadFacts[];
}

/** The headline as it stood at `asOf`: whatever happened to a lead later has not happened yet. */
export function headlineOf({ cohort, done }: PeriodLeads, asOf = Infinity): Headline {
  const timed = cohort.filter(lead => !isImported(lead));
  return {
    ...tallyOf(cohort, asOf),
    doneInPeriod: done.length,
    lost: countOf(cohort, lead => wasLost(lead, asOf)),
    firstResponse: firstResponseOf(cohort, asOf),
    timeToSchedule: timingOf(timed, lead => timeUntil(lead, lead.bookedAt, asOf)),
    timeToDone: timingOf(timed, lead => timeUntil(lead, lead.convertedAt, asOf)),
  };
}

export function firstResponseOf(cohort: LeadFacts[], asOf = Infinity): ResponseTiming {
  const arrived = cohort.filter(cameByWhatsApp);
  return {
    ...timingOf(arrived, lead => timeUntil(lead, lead.respondedAt, asOf)),
    of: arrived.length,
  };
}

const timeUntil = (lead: LeadFacts, at: number | null, asOf: number) =>
  at !== null && at <= asOf ? at - lead.createdAt : null;

const wasLost = ({ lossTurns }: LeadFacts, asOf: number) =>
  lossTurns.length > 0 && countOf(lossTurns, at => at <= asOf) % 2 === 1;
