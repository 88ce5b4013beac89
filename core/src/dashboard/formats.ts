import type { Language } from '../model';
import { DAY_MS, formatDay, HOUR_MS, MINUTE_MS, type Period } from '../time';

import type { SeriesUnit } from './periods';

/** What stands in for a rate or a median that has nothing to be taken over. */
export const NO_FIGURE = '—';

const NOTATION = {
  en: { group: ',', decimal: '.', days: 'days' },
  'pt-BR': { group: '.', decimal: ',', days: 'dias' },
};

export const formatCount = (count: number, language: Language): string =>
  String(count).replace(/\B(?=(\d{3})+$)/g, NOTATION[language].group);

export const formatTenths = (value: number, language: Language): string =>
  value.toFixed(1).replace('.', NOTATION[language].decimal);

export const formatRate = (rate: number | null, language: Language): string =>
  rate === null ? NO_FIGURE : `${formatTenths(rate, language)}%`;

const DURATION_UNIT_MS = { s: 1000, min: MINUTE_MS, h: HOUR_MS, days: DAY_MS };
export type DurationUnit = keyof typeof DURATION_UNIT_MS;

/** Whole seconds or minutes, or tenths of hours or, from two days on, of days. */
export function roundDuration(ms: number): { amount: number; unit: DurationUnit } {
  for (const unit of ['s', 'min'] as const) {
    const amount = Math.round(ms / DURATION_UNIT_MS[unit]);
    if (amount < 60) return { amount, unit };
  }
  const inTenths = (unit: DurationUnit) => Number((ms / DURATION_UNIT_MS[unit]).toFixed(1));
  const unit = inTenths('h') < 48 ? 'h' : 'days';
  return { amount: inTenths(unit), unit };
}

export function shownDurationMs(ms: number): number {
  const { amount, unit } = roundDuration(ms);
  return amount * DURATION_UNIT_MS[unit];
}

export const durationUnitName = (unit: DurationUnit, language: Language): string =>
  unit === 'days' ? NOTATION[language].days : unit;

/** "40 s", "18 min", "5.5 h" or "2.5 days". */
export function formatDuration(ms: number | null, language: Language): string {
  if (ms === null) return NO_FIGURE;
  const { amount, unit } = roundDuration(ms);
  const number = String(amount).replace('.', NOTATION[language].decimal);
  return `${number} ${durationUnitName(unit, language)}`;
}

/** "8 Dec 2026 – 6 Jan 2027", naming a shared year once. */
export function formatPeriod({ from, to }: Period, language: Language): string {
  if (from === to) return formatDay(to, language);
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, language, isOneYear ? 'd MMM' : undefined)} – ${formatDay(to, language)}`;
}

/** The short name of one of the trend's bars. */
export const formatBucket = ({ from }: Period, unit: SeriesUnit, language: Language): string =>
  formatDay(from, language, unit === 'month' ? 'MMM yyyy' : 'd MMM');

/** "09:00–10:00". */
export function formatHour(hour: number): string {
  const clock = (at: number) => `${String(at).padStart(2, '0')}:00`;
  return `${clock(hour)}–${clock(hour + 1)}`;
}
