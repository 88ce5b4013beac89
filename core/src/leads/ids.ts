import { parse as uuidBytes, v5 as uuidV5 } from 'uuid';

const ID_NAMESPACE = uuidBytes('7d1c0a52-3b0e-4f6a-9c55-6f1f6f0b8e21');
/** How a version 7 UUID starts: its time in milliseconds, then its version. */
const TIME_PART = /^[0-9a-f]{8}-[0-9a-f]{4}-7/;

const startingWith = (start: string, uuid: string) => start + uuid.slice(start.length);

/** A UUID that is the same wherever and however often it is worked out from these parts. */
export const derivedId = (...parts: string[]): string =>
  uuidV5(JSON.stringify(parts), ID_NAMESPACE);

/**
 * Turns a random UUID into one of version 7. Ids made close in time then share a page of an index,
 * where random ones cost a page each, read and written.
 */
export function timeOrderedId(ms: number, randomId: string): string {
  const time = Math.floor(ms).toString(16).padStart(12, '0');
  return startingWith(`${time.slice(0, 8)}-${time.slice(8)}-7`, randomId);
}

/** The id of a row that a member's command makes. It is time-ordered if the command's key is. */
export const commandRowId = (
  { memberId, key }: { memberId: string; key: string },
  row: 'move' | 'reminder'
): string => startingWith(TIME_PART.exec(key)?.[0] ?? '', derivedId(memberId, key, row));
