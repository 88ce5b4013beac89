import {
  leadsBehind,
  summarize,
  type LeadFacts,
  type Summary,
  type SummaryQuery,
} from '@clinic-crm/core/dashboard';
import { LRUCache } from 'lru-cache';

import type { ClinicStore } from '../db/clinicStore';

import { catchUp, type ClinicFacts } from './summaryFacts';

/** The clinic's zone completes it. */
export type SummaryRequest = Omit<SummaryQuery, 'timeZone'>;

export interface Summaries {
  summaryOf: (store: ClinicStore, request: SummaryRequest) => Promise<Summary>;
  /** The leads behind one figure, in the order in which the app lists them. */
  leadIdsIn: (store: ClinicStore, segment: string, request: SummaryRequest) => Promise<string[]>;
}

/** Across all clinics. A clinic that is larger by itself is kept alone. */
const MOST_LEADS_KEPT = 250_000;

/** Works out summaries with core's function, from facts that it keeps for the clinics last asked about. */
export function createSummaries(): Summaries {
  const kept = new LRUCache<string, ClinicFacts>({
    maxSize: MOST_LEADS_KEPT,
    sizeCalculation: ({ leads }) => Math.min(leads.size + 1, MOST_LEADS_KEPT),
  });
  const lastTurns = new Map<string, Promise<unknown>>();

  /** One at a time for each clinic, because catching up changes its facts in place. */
  function inTurn<T>(clinicId: string, work: () => Promise<T>): Promise<T> {
    const result = (lastTurns.get(clinicId) ?? Promise.resolve()).then(work);
    const turn = result
      .catch(() => undefined)
      .then(() => {
        if (lastTurns.get(clinicId) === turn) lastTurns.delete(clinicId);
      });
    lastTurns.set(clinicId, turn);
    return result;
  }

  function count<T>(
    store: ClinicStore,
    request: SummaryRequest,
    workOut: (leads: LeadFacts[], query: SummaryQuery) => T
  ): Promise<T> {
    return inTurn(store.clinicId, async () => {
      // Out of the cache meanwhile, so that a failure cannot leave half-updated facts there.
      const known = kept.get(store.clinicId);
      kept.delete(store.clinicId);
      const { facts, clinic } = await store.snapshot(async reader => {
        const current = await catchUp(reader, known);
        return { facts: current, clinic: (await reader.directoryAt(current.head)).clinic };
      });
      kept.set(store.clinicId, facts);
      return workOut([...facts.leads.values()], { ...request, timeZone: clinic.timeZone });
    });
  }

  return {
    summaryOf: (store, request) => count(store, request, summarize),
    leadIdsIn: (store, segment, request) =>
      count(store, request, (leads, query) => leadsBehind(leads, segment, query)),
  };
}
