import type { Day, Instant } from '../model';
import { DAY_MS, toInstant, zoneOf } from '../time';

export const REMINDER_GROUPS = ['overdue', 'today', 'upcoming'] as const;
export type ReminderGroup = (typeof REMINDER_GROUPS)[number];

/** From `start`, up to but without `end`. */
export interface DueRange {
  start: Instant;
  end: Instant;
}

/** Groups go by the clinic's days: a reminder stays under Today until midnight. */
export function reminderRanges(today: Day, timeZone: string): Record<ReminderGroup, DueRange> {
  const { start, end } = zoneOf(timeZone).bounds({ from: today, to: today });
  return {
    overdue: { start: '0000-01-01T00:00:00.000Z', end: start },
    today: { start, end },
    upcoming: { start: end, end: '9999-12-31T23:59:59.999Z' },
  };
}

/** The same time of day, a day later. An overdue reminder comes back tomorrow, not in the past. */
export function snoozedUntil(dueAt: Instant, now: Instant, timeZone: string): Instant {
  const zone = zoneOf(timeZone);
  const days = Math.max(0, zone.daysBetween(dueAt, now)) + 1;
  return toInstant(zone.fromWall(zone.toWall(Date.parse(dueAt)) + days * DAY_MS));
}
