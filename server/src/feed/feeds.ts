import type { Instant } from '@clinic-crm/core/model';
import type { Removal } from '@clinic-crm/core/sync';

import type { ClinicDirectory } from '../clinics/directory';
import type { Head } from '../db/clinicReader';
import type { ClinicStore } from '../db/clinicStore';
import type { Row } from '../db/schema';
import { toInteraction, toReminder } from '../leads/leadStore';

import { readCursor, type Cursor } from './cursor';
import { endCursor, feedList, readPage, START, type FeedList, type Page } from './pages';

interface Feed {
  lists: Record<string, FeedList>;
  /** What each page carries beside its lists. */
  extras?: (directory: ClinicDirectory, since: Cursor) => object;
}

const removalJson = ({ type, id, reason, into }: Row<'removals'>) =>
  JSON.stringify({ type, id, reason, ...(into && { into }) } satisfies Removal);

export const LEADS_FEED: Feed = {
  lists: {
    leads: feedList(
      reader => reader.select('leads').select(['seq', 'id', 'doc']).where('deleted', '=', 0),
      ({ doc }) => doc
    ),
    reminders: feedList(
      reader => reader.select('reminders').selectAll(),
      row => JSON.stringify(toReminder(row))
    ),
    removed: feedList(reader => reader.select('removals').selectAll(), removalJson),
  },
  // These are few and the first screen needs them, so they do not wait for their turn in the order.
  extras({ clinic, members, exams, changedAt }, since) {
    const isNew = ({ id }: { id: string }) => (changedAt.get(id) ?? Infinity) > since.seq;
    return { clinic, members: members.filter(isNew), exams: exams.filter(isNew) };
  },
};

export const INTERACTIONS_FEED: Feed = {
  lists: {
    interactions: feedList(
      reader => reader.select('interactions').selectAll(),
      row => JSON.stringify(toInteraction(row))
    ),
    removed: feedList(
      reader => reader.select('removals').selectAll().where('type', '=', 'lead'),
      removalJson
    ),
  },
};

const emptyPage = (feed: Feed, head: Head): Page => ({
  lists: Object.fromEntries(Object.keys(feed.lists).map(name => [name, []])),
  cursor: endCursor(head),
  more: false,
  remaining: 0,
});

/** Joins rows that are JSON already, which spares a first sync from parsing every lead. */
function pageJson({ lists, ...progress }: Page, fields: object): string {
  const arrays = Object.entries(lists).map(([name, rows]) => `"${name}":[${rows.join(',')}],`);
  return `{${arrays.join('')}${JSON.stringify({ ...fields, ...progress }).slice(1)}`;
}

/** One page of a feed, as JSON. */
export async function pull(
  store: ClinicStore,
  feed: Feed,
  query: { since?: string; limit: number },
  serverTime: Instant
): Promise<string> {
  const since = query.since ? readCursor(query.since) : START;
  const finish = (page: Page, { anchor }: Head, directory: ClinicDirectory) =>
    pageJson(page, { ...feed.extras?.(directory, since), anchor, serverTime });

  // Most pulls find nothing, which one row can tell.
  const latest = await store.head();
  if (query.since === endCursor(latest)) {
    return finish(emptyPage(feed, latest), latest, await store.directoryAt(latest));
  }
  return store.snapshot(async reader => {
    const head = await reader.head();
    const page = await readPage(reader, head, feed.lists, since, query.limit);
    return finish(page, head, await reader.directoryAt(head));
  });
}
