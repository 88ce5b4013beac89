import type { Instant } from '../model';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toInstant = (ms: number): Instant => new Date(ms).toISOString();

export const shiftInstant = (at: Instant, ms: number): Instant => toInstant(Date.parse(at) + ms);

export function laterOf<T extends Instant | null>(one: Instant | null, other: T): Instant | T {
  return one !== null && (other === null || one > other) ? one : other;
}

export function earlierOf<T extends Instant | null>(one: Instant | null, other: T): Instant | T {
  return one !== null && (other === null || one < other) ? one : other;
}
