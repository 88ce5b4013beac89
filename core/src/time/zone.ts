import { tzOffset } from '@date-fns/tz';

import type { Day, Instant } from '../model';

import { dayFromNumber, dayNumber, type Period } from './days';
import { DAY_MS, MINUTE_MS, toInstant } from './instants';

/** A time zone's clock. A "wall" time is milliseconds whose UTC fields read as the local time. */
export interface Zone {
  toWall: (ms: number) => number;
  /** A time that the clocks skipped moves forward; one that came twice is the first. */
  fromWall: (wall: number) => number;
  dayOf: (at: Instant | number) => Day;
  startOf: (day: Day) => Instant;
  /** The period's first instant, and the first one after it. */
  bounds: (period: Period) => { start: Instant; end: Instant };
  /** Midnights passed between two times. */
  daysBetween: (earlier: Instant | number, later: Instant | number) => number;
}

const WEEK_MS = 7 * DAY_MS;
const zones = new Map<string, Zone>();

export function zoneOf(timeZone: string): Zone {
  const zone = zones.get(timeZone) ?? createZone(timeZone);
  zones.set(timeZone, zone);
  return zone;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name }).format();
    return true;
  } catch {
    return false;
  }
}

function createZone(timeZone: string): Zone {
  const lookUp = (ms: number) => Math.round(tzOffset(timeZone, new Date(ms)) * MINUTE_MS);

  // A look-up goes through Intl and is slow, so only weeks with a clock change pay one per time.
  const weekOffsets = new Map<number, number>();
  const weekOffset = (week: number) => {
    const offset = weekOffsets.get(week) ?? lookUp(week * WEEK_MS);
    weekOffsets.set(week, offset);
    return offset;
  };
  const offsetAt = (ms: number) => {
    const week = Math.floor(ms / WEEK_MS);
    const offset = weekOffset(week);
    return offset === weekOffset(week + 1) ? offset : lookUp(ms);
  };

  const toWall = (ms: number) => ms + offsetAt(ms);
  const fromWall = (wall: number) => {
    const byOldOffset = wall - offsetAt(wall - DAY_MS);
    const byNewOffset = wall - offsetAt(wall + DAY_MS);
    return toWall(byOldOffset) !== wall && toWall(byNewOffset) === wall ? byNewOffset : byOldOffset;
  };
  const dayNumberOf = (at: Instant | number) =>
    Math.floor(toWall(typeof at === 'number' ? at : Date.parse(at)) / DAY_MS);
  const midnight = (number: number) => toInstant(fromWall(number * DAY_MS));

  return {
    toWall,
    fromWall,
    dayOf: at => dayFromNumber(dayNumberOf(at)),
    startOf: day => midnight(dayNumber(day)),
    bounds: ({ from, to }) => ({
      start: midnight(dayNumber(from)),
      end: midnight(dayNumber(to) + 1),
    }),
    daysBetween: (earlier, later) => dayNumberOf(later) - dayNumberOf(earlier),
  };
}
