import type { LeadFacts } from './facts';
import type { Tally, Timing } from './summaryTypes';

/** A percentage to one decimal, half up. Whole numbers keep 6.25 from rounding as 6.2499…. */
export const rateOf = (part: number, whole: number): number | null =>
  whole === 0 ? null : Math.floor((part * 2000 + whole) / (2 * whole)) / 10;

export function countOf<T>(items: T[], isCounted: (item: T) => boolean): number {
  let count = 0;
  for (const item of items) if (isCounted(item)) count += 1;
  return count;
}

export function tallyOf(leads: LeadFacts[], asOf = Infinity): Tally {
  let converted = 0;
  for (const { convertedAt } of leads)
    if (convertedAt !== null && convertedAt <= asOf) converted += 1;
  return { created: leads.length, converted, conversionRate: rateOf(converted, leads.length) };
}

/** The median of the leads' durations. Those that have none are left out. */
export function timingOf(
  leads: LeadFacts[],
  durationOf: (lead: LeadFacts) => number | null
): Timing {
  const durations = new Float64Array(leads.length);
  let count = 0;
  for (const lead of leads) {
    const duration = durationOf(lead);
    if (duration !== null) durations[count++] = duration;
  }
  const sorted = durations.subarray(0, count).sort();
  const lower = sorted[(count - 1) >> 1];
  const upper = sorted[count >> 1];
  return {
    medianMs: lower === undefined || upper === undefined ? null : (lower + upper) / 2,
    count,
  };
}

export function addTo<K, T>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<K, T>(items: T[], keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

/** Ties go by key, so that the order never depends on how the leads were read. */
export function largestFirst<K extends string | null, T>(groups: Map<K, T[]>): [K, T[]][] {
  return [...groups].sort(
    ([oneKey, one], [otherKey, other]) =>
      other.length - one.length || ((oneKey ?? '') < (otherKey ?? '') ? -1 : 1)
  );
}
