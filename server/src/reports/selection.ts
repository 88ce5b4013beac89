import { setImmediate } from 'node:timers/promises';

import {
  passesFilters,
  segmentMatcher,
  type LeadFilters,
  type SummaryQuery,
} from '@clinic-crm/core/dashboard';
import type { Instant, Interaction, Lead } from '@clinic-crm/core/model';
import { toInstant, zoneOf } from '@clinic-crm/core/time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';

import { inChunks } from '../db/chunks';
import type { ClinicReader } from '../db/clinicStore';
import { readLines, type ListedLead } from '../leads/leadLines';
import { toInteraction } from '../leads/leadStore';

import { changedFacts } from './summaryFacts';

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
  let page = await readAfter([start, '']);
  for (let last = page.at(-1); last !== undefined; last = page.at(-1)) {
    // PostgreSQL reads the next page while this one is written.
    const next = readAfter(positionOf(last));
    next.catch(() => undefined);
    await setImmediate(undefined, { signal });
    yield page;
    page = await next;
  }
}

const linesBefore = (reader: ClinicReader, { end }: Span) =>
  reader.select('leadLines').where('createdAt', '<', end);

function linePages({ reader, signal }: Search, span: Span) {
  const ordered = linesBefore(reader, span).orderBy('createdAt').orderBy('id').limit(PAGE_SIZE);
  const readAfter = (position: Position) =>
    readLines(reader, ordered.where(isAfter('createdAt', position)));
  return walk(span, signal, readAfter, lead => [toInstant(lead.createdMs), lead.id]);
}

async function idsPassingFilters(search: Search, span: Span): Promise<Set<string>> {
  const ids = new Set<string>();
  for await (const page of linePages(search, span)) {
    for (const lead of page) if (passesFilters(lead, search.filters)) ids.add(lead.id);
  }
  return ids;
}

async function idsInSegment(search: Search, segment: string): Promise<Set<string>> {
  const matches = segmentMatcher(segment, search);
  const ids = new Set<string>();
  for await (const page of changedFacts(search.reader, 0)) {
    search.signal.throwIfAborted();
    for (const facts of page) if (matches(facts)) ids.add(facts.id);
  }
  return ids;
}

/** The leads created in the period, or those behind one of the dashboard's figures. */
export async function selectLeads(
  search: Search,
  segment?: string
): Promise<Selection<ListedLead>> {
  const { reader, period, filters, timeZone } = search;
  // Some figures count leads that were created before the period.
  const span = segment === undefined ? zoneOf(timeZone).bounds(period) : ALL_TIME;
  async function* pages(ids?: Set<string>) {
    for await (const page of linePages(search, span)) {
      yield ids ? page.filter(({ id }) => ids.has(id)) : page;
    }
  }
  const only = (ids: Set<string>) => ({ count: ids.size, pages: () => pages(ids) });

  if (segment !== undefined) return only(await idsInSegment(search, segment));
  if (isFiltered(filters)) return only(await idsPassingFilters(search, span));
  const { count } = await linesBefore(reader, span)
    .where('createdAt', '>=', span.start)
    .select(eb => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return { count, pages };
}

function patientFinder(reader: ClinicReader) {
  const known = new LRUCache<string, Patient>({ max: LEADS_REMEMBERED });
  return async (interactions: Interaction[]) => {
    const leadIds = new Set(interactions.map(({ leadId }) => leadId));
    const unknown = [...leadIds].filter(id => known.get(id) === undefined);
    const leads = await inChunks(unknown, ids =>
      readLines(reader, reader.select('leadLines').where('id', 'in', ids))
    );
    for (const { id, name, phone } of leads) known.set(id, { name, phone });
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
  const leadIds = isFiltered(filters) ? await idsPassingFilters(search, ALL_TIME) : undefined;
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
