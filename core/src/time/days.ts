import type { Day } from '../model';

import { DAY_MS, toInstant } from './instants';

/** Whole days in the clinic's zone, both included. */
export interface Period {
  from: Day;
  to: Day;
}

/** Days since 1970-01-01. Calendar days need no zone, so they are counted in UTC. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export const dayFromNumber = (number: number): Day => toInstant(number * DAY_MS).slice(0, 10);

export const shiftDay = (day: Day, days: number): Day => dayFromNumber(dayNumber(day) + days);

export const periodLength = ({ from, to }: Period): number => dayNumber(to) - dayNumber(from) + 1;

/** Today and the days before it. */
export const lastDays = (count: number, today: Day): Period => ({
  from: shiftDay(today, 1 - count),
  to: today,
});

export function isDay(text: string): boolean {
  const number = /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) ? dayNumber(text) : NaN;
  return !Number.isNaN(number) && dayFromNumber(number) === text;
}
