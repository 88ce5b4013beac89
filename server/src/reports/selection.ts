import { setImmediate } from 'node:timers/promises';

import {
  factsOf,
  passesFilters,
  segmentMatcher,
  type LeadFilters,
  type SummaryQuery,
} from '@clinic-crm/core/dashboard';
import type { Instant, Interaction, Lead } from '@clinic-crm/core/model';
import { zoneOf } from '@clinic-crm/core/time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { ClinicReader } from '../db/clinicStore';
import { leadsWithIds, toInteraction, toLead } from '../leads/leadStore';

const PAGE_SIZE = 500;
/** A lead's interactions lie close in time, so a few leads serve many pages. */
const LEADS_REMEMBERED = 5000;

/** The rows of a list, oldest first, counted before any is read. */
export interface Selection<T> {
  count: number;
  pages: () => AsyncIterable<T[]>;
}

export interface Search extends SummaryQuery {
  reader: ClinicReader;
  signal: AbortSignal;
}

export type Patient = Pick<Lead, 'name' | 'phone'>;

interface Span {
  start: Instant;
  end: Instant;
}

type Position = [time: Instant, id: string];

const ALL_TIME: Span = { start: '0', end: '9' };

const isAfter = (column: 'createdAt' | 'at', [time, id]: Position) =>
  sql<boolean>`(${sql.ref(column)}, id) > (${time}, ${id})`;

const isFiltered = (filters: LeadFilters) =>
  Object.values(filters).some(value => value !== undefined);

/** Reads along an index of time and id. Between pages, other exports run and a cancel is heard. */
async function* walk<T>(
  { start }: Span,
  signal: AbortSignal,
  readAfter: (position: Position) => Promise<T[]>,
  positionOf: (row: T) => Position
): AsyncIterable<T[]> {
  for (let position: Position = [start, '']; ;) {
    const page = await readAfter(position);
    const last = page.at(-1);
    if (last === undefined) return;
    position = positionOf(last);
    yield page;
    await setImmediate(undefined, { signal });
  }
}

const liveLeads = (reader: ClinicReader, { end }: Span) =>
  reader.select('leads').where('deleted', '=', 0).where('createdAt', '<', end);

function leadPages({ reader, signal }: Search, span: Span): AsyncIterable<Lead[]> {
  const ordered = liveLeads(reader, span).select('doc').orderBy('createdAt').orderBy('id');
  const readAfter = async (position: Position) =>
    (await ordered.where(isAfter('createdAt', position)).limit(PAGE_SIZE).execute()).map(toLead);
  return walk(span, signal, readAfter, lead => [lead.createdAt, lead.id]);
}

async function idsOfLeads(search: Search, span: Span, matches: (lead: Lead) => boolean) {
  const ids: string[] = [];
  for await (const page of leadPages(search, span)) {
    ids.push(...page.filter(matches).map(lead => lead.id));
  }
  return ids;
}

async function* pagesOfIds({ reader, signal }: Search, ids: string[]): AsyncIterable<Lead[]> {
  for (let start = 0; start < ids.length; start += PAGE_SIZE) {
    const wanted = ids.slice(start, start + PAGE_SIZE);
    const found = new Map((await leadsWithIds(reader, wanted)).map(lead => [lead.id, lead]));
    yield wanted.flatMap(id => found.get(id) ?? []);
    await setImmediate(undefined, { signal });
  }
}

/** The leads created in the period, or those behind one of the dashboard's figures. */
export async function selectLeads(search: Search, segment?: string): Promise<Selection<Lead>> {
  const { reader, period, filters, timeZone } = search;
  const span = zoneOf(timeZone).bounds(period);
  const pick = async (within: Span, matches: (lead: Lead) => boolean) => {
    const ids = await idsOfLeads(search, within, matches);
    return { count: ids.length, pages: () => pagesOfIds(search, ids) };
  };

  if (segment !== undefined) {
    const matches = segmentMatcher(segment, search);
    // Some figures count leads that were created before the period.
    return pick(ALL_TIME, lead => matches(factsOf(lead)));
  }
  if (isFiltered(filters)) return pick(span, lead => passesFilters(lead, filters));

  const { count } = await liveLeads(reader, span)
    .where('createdAt', '>=', span.start)
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return { count, pages: () => leadPages(search, span) };
}

function patientFinder(reader: ClinicReader) {
  const known = new LRUCache<string, Patient>({ max: LEADS_REMEMBERED });
  return async (interactions: Interaction[]) => {
    const leadIds = new Set(interactions.map(({ leadId }) => leadId));
    const unknown = [...leadIds].filter(id => known.get(id) === undefined);
    for (const { id, name, phone, deleted } of await leadsWithIds(reader, unknown)) {
      if (!deleted) known.set(id, { name, phone });
    }
    return interactions.flatMap(interaction => {
      const patient = known.get(interaction.leadId);
      return patient ? { interaction, patient } : [];
    });
  };
}

/** The interactions made in the period, on leads of any age that pass the filters. */
export async function selectInteractions(
  search: Search
): Promise<Selection<{ interaction: Interaction; patient: Patient }>> {
  const { reader, signal, period, filters, timeZone } = search;
  const span = zoneOf(timeZone).bounds(period);
  // A deleted lead's interactions have sequence number zero.
  const live = reader.select('interactions').where('seq', '<>', 0).where('at', '<', span.end);
  const leadIds = isFiltered(filters)
    ? new Set(await idsOfLeads(search, ALL_TIME, lead => passesFilters(lead, filters)))
    : undefined;
  const isWanted = ({ leadId }: { leadId: string }) => leadIds?.has(leadId) ?? true;

  async function countRows(): Promise<number> {
    const counted = live
      .where('at', '>=', span.start)
      .select(eb => eb.fn.countAll<number>().as('count'));
    const groups = leadIds
      ? (await counted.select('leadId').groupBy('leadId').execute()).filter(isWanted)
      : await counted.execute();
    return groups.reduce((sum, { count }) => sum + count, 0);
  }

  async function* pages() {
    const ordered = live.selectAll().orderBy('at').orderBy('id').limit(PAGE_SIZE);
    const readAfter = (position: Position) => ordered.where(isAfter('at', position)).execute();
    const withPatients = patientFinder(reader);
    for await (const page of walk(span, signal, readAfter, row => [row.at, row.id])) {
      yield await withPatients(page.filter(isWanted).map(toInteraction));
    }
  }
  return { count: await countRows(), pages };
}
