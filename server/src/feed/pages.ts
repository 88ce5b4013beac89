import { Refusal } from '@clinic-crm/core/problems';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { Head } from '../db/clinicReader';
import type { ClinicReader } from '../db/clinicStore';
import type { Tables } from '../db/schema';

import { comparePositions, LAST_ID, writeCursor, type Cursor, type Position } from './cursor';

type FeedTable = 'leads' | 'interactions' | 'reminders' | 'removals';

/** One of the lists in a feed. */
export interface FeedList<Row extends Position = Position> {
  rowsBetween(reader: ClinicReader, after: Position, upTo: Position, limit: number): Promise<Row[]>;
  countAfter(reader: ClinicReader, after: Position): Promise<number>;
  toJson(row: Row): string;
}

export interface Page {
  /** Each list's rows, as JSON texts. */
  lists: Record<string, string[]>;
  cursor: string;
  more: boolean;
  remaining: number;
}

const isAfter = ({ seq, id }: Position) => sql<SqlBool>`(seq, id) > (${seq}, ${id})`;
const isUpTo = ({ seq, id }: Position) => sql<SqlBool>`(seq, id) <= (${seq}, ${id})`;

export function feedList<T extends FeedTable, Row extends Position>(
  query: (reader: ClinicReader) => SelectQueryBuilder<Tables, T, Row>,
  toJson: (row: Row) => string
): FeedList<Row> {
  return {
    toJson,
    rowsBetween: (reader, after, upTo, limit) =>
      query(reader)
        .where(isAfter(after))
        .where(isUpTo(upTo))
        .orderBy(sql`seq, id`)
        .limit(limit)
        .execute(),
    async countAfter(reader, after) {
      const { count } = await query(reader)
        .clearSelect()
        .where(isAfter(after))
        .select(sql<number>`count(*)`.as('count'))
        .$castTo<{ count: number }>()
        .executeTakeFirstOrThrow();
      return count;
    },
  };
}

/** Sequence number 0 is for rows that are out of the feeds. */
export const START: Cursor = { seq: 0, id: LAST_ID, anchor: '', remaining: 0 };

export const endCursor = ({ seq, anchor }: Head): string =>
  writeCursor({ seq, id: LAST_ID, anchor, remaining: 0 });

/**
 * The next rows of several lists, up to one position that they all share. The first list to fill
 * up sets that position. The reader must be a snapshot.
 */
export async function readPage(
  reader: ClinicReader,
  head: Head,
  feed: Record<string, FeedList>,
  since: Cursor,
  limit: number
): Promise<Page> {
  const isKnown =
    since === START || since.anchor === head.anchor || (await reader.knowsAnchor(since.anchor));
  if (!isKnown || since.seq > head.seq) throw new Refusal(410, 'unknown_cursor');

  let end: Position = { seq: head.seq, id: LAST_ID };
  const fetched = [];
  for (const [name, list] of Object.entries(feed)) {
    const rows = await list.rowsBetween(reader, since, end, limit + 1);
    if (rows.length > limit) end = rows[limit - 1] ?? end;
    fetched.push({ name, list, rows });
  }

  const lists: Page['lists'] = {};
  for (const { name, list, rows } of fetched) {
    lists[name] = rows.filter(row => comparePositions(row, end) <= 0).map(row => list.toJson(row));
  }
  if (end.id === LAST_ID) return { lists, cursor: endCursor(head), more: false, remaining: 0 };

  let remaining = since.remaining - Object.values(lists).flat().length;
  if (remaining <= 0) {
    remaining = 0;
    for (const { list } of fetched) remaining += await list.countAfter(reader, end);
  }
  const cursor = writeCursor({ seq: end.seq, id: end.id, anchor: head.anchor, remaining });
  return { lists, cursor, more: true, remaining };
}
