import { Refusal } from '@clinic-crm/core/problems';

/** A place in a feed, whose rows are ordered by sequence number and then id. */
export interface Position {
  seq: number;
  id: string;
}

export interface Cursor extends Position {
  /** The newest write that the device has heard of. */
  anchor: string;
  /** The rows still to come, carried along so that a long sync counts them only once. */
  remaining: number;
}

/** Sorts after every UUID, and so stands for "all of this write". */
export const LAST_ID = 'z';

export const comparePositions = (one: Position, other: Position): number =>
  one.seq - other.seq || (one.id < other.id ? -1 : Number(one.id > other.id));

export const writeCursor = ({ seq, id, anchor, remaining }: Cursor): string =>
  [seq, id, anchor, remaining].join('~');

/** Text that is no cursor gets the answer for an unknown one, which makes a device start again. */
export function readCursor(text: string): Cursor {
  const [, seq, id, anchor, remaining] =
    /^(\d{1,15})~([\w-]+)~([\w.-]+)~(\d{1,15})$/.exec(text) ?? [];
  if (!id || !anchor) throw new Refusal(410, 'unknown_cursor');
  return { seq: Number(seq), id, anchor, remaining: Number(remaining) };
}
